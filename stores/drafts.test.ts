import { getDraft, MAX_DRAFT_LENGTH, saveDraft, useDraftStore } from './drafts';
import { eraseUserStores, hasUnsentUserWork, loadUserStores } from './userStores';

beforeEach(loadUserStores);
afterEach(eraseUserStores);

test('saveDraft deletes the least recently edited draft when the total length is exceeded', () => {
  const text = 'x'.repeat(MAX_DRAFT_LENGTH * 0.8);

  for (const id of ['first', 'second', 'first', 'third']) saveDraft(id, { values: { text } });

  expect(Object.keys(useDraftStore.getState().drafts)).toEqual(['third', 'first']);
});

test('saveDraft keeps the other drafts when one is too long to store', () => {
  saveDraft('short', { values: { text: 'Hello' } });

  saveDraft('long', { values: { text: 'x'.repeat(MAX_DRAFT_LENGTH) } });

  expect(Object.keys(useDraftStore.getState().drafts)).toEqual(['short']);
});

test('saveDraft keeps the idempotency key across edits', () => {
  saveDraft('example', { values: { text: 'Hel' } });
  const idempotencyKey = getDraft('example')?.idempotencyKey;

  saveDraft('example', { values: { text: 'Hello' } });

  expect(getDraft('example')).toMatchObject({ values: { text: 'Hello' }, idempotencyKey });
});

test.each([
  [true, { values: { text: 'Hello' } }],
  [false, { values: { text: ' \n' } }],
  [false, { values: { text: 'Hello' }, expiresAt: '2020-01-01T00:00:00.000Z' }],
])('hasUnsentUserWork returns %s for the draft %j', (expected, content) => {
  saveDraft('example', content);

  expect(hasUnsentUserWork()).toBe(expected);
});
