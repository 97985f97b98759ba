import { act, renderHook } from '@testing-library/react-native';

import { getDraft, MAX_DRAFT_LENGTH, saveDraft } from '@/stores/drafts';
import { setUpSession } from '@/test/session';
import { showToast } from '@/ui/Toast';

import { useDraftForm } from './useDraftForm';

jest.mock('@/ui/Toast');

const SAVED = { title: 'Raman maps', venue: 'Nature', skills: ['R', 'SQL'] };

function renderForm(savedValues = SAVED, options = {}) {
  return renderHook((values) => useDraftForm('example', values, options), {
    initialProps: savedValues,
  });
}

async function renderEditedForm(name, value) {
  const view = await renderForm();
  await act(async () => view.result.current.setValue(name, value));
  return view;
}

beforeEach(() => setUpSession());

test('useDraftForm stores only the edited fields', async () => {
  await renderEditedForm('title', 'XRD');

  expect(getDraft('example')?.values).toEqual({ title: 'XRD' });
});

test('useDraftForm deletes the draft when an edit is undone', async () => {
  const { result } = await renderEditedForm('title', 'XRD');

  await act(async () => result.current.setValue('title', SAVED.title));

  expect(getDraft('example')).toBeUndefined();
});

test('useDraftForm updates only the untouched fields when the saved values change', async () => {
  const { result, rerender } = await renderEditedForm('title', 'XRD');

  await rerender({ ...SAVED, title: 'Other', venue: 'Science' });

  expect(result.current.getValues()).toMatchObject({ title: 'XRD', venue: 'Science' });
});

test('useDraftForm merges an edited list with a saved list that changes', async () => {
  const { result, rerender } = await renderEditedForm('skills', ['R', 'Python']);

  await rerender({ ...SAVED, skills: ['SQL', 'Julia'] });

  expect(result.current.getValues('skills')).toEqual(['Python', 'Julia']);
});

test('useDraftForm merges a restored list with a saved list that has changed since', async () => {
  const { unmount } = await renderEditedForm('skills', ['R', 'Python']);
  await unmount();

  const { result } = await renderForm({ ...SAVED, skills: ['R', 'SQL', 'Julia'] });

  expect(result.current.getValues('skills')).toEqual(['R', 'Python', 'Julia']);
});

test('useDraftForm deletes the draft when the saved values come to equal it', async () => {
  const { rerender } = await renderEditedForm('title', 'XRD');

  await rerender({ ...SAVED, title: 'XRD' });

  expect(getDraft('example')).toBeUndefined();
});

test('useDraftForm prefers a draft to the prefill', async () => {
  saveDraft('example', { values: { title: 'XRD' } });

  const { result } = await renderForm(SAVED, { prefill: { ...SAVED, title: 'Copy' } });

  expect(result.current.getValues('title')).toBe('XRD');
});

test('useDraftForm stores the prefill with the first edit', async () => {
  const { result } = await renderForm(SAVED, { prefill: { ...SAVED, title: 'Copy' } });

  await act(async () => result.current.setValue('venue', 'Science'));

  expect(getDraft('example')?.values).toEqual({ title: 'Copy', venue: 'Science' });
});

test('discardDraft deletes the draft and shows the saved values', async () => {
  const { result } = await renderEditedForm('title', 'XRD');

  await act(async () => result.current.discardDraft());

  expect([getDraft('example'), result.current.getValues()]).toEqual([undefined, SAVED]);
});

test('useDraftForm tells the user when the text is too long to store', async () => {
  await renderEditedForm('title', 'x'.repeat(MAX_DRAFT_LENGTH));

  expect(showToast).toHaveBeenLastCalledWith(expect.stringMatching(/too long/), expect.anything());
});

test('useDraftForm tells the user when an edit evicts an older draft', async () => {
  const text = 'x'.repeat(MAX_DRAFT_LENGTH * 0.8);
  for (const id of ['first', 'second']) saveDraft(id, { values: { text } });

  await renderEditedForm('title', text);

  expect(showToast).toHaveBeenLastCalledWith(expect.stringMatching(/oldest/), expect.anything());
});
