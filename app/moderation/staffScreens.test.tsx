import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { getScreens } from '@/app/navigation/screens';
import { FakeApi } from '@/test/FakeApi';
import { createCase, createCaseReport } from '@/test/fixtures/moderation';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

function getScreenComponent(screenName: string) {
  return getScreens('active').find(({ name }) => name === screenName)!.component;
}

const Staff = getScreenComponent('Staff');
const StaffCase = getScreenComponent('StaffCase');
const me = createMe({ isModerator: true });
const params = { targetType: 'task', targetId: 'task-1' } as const;

function createCaseApi(moderationCase: Schemas['ModerationCase']): FakeApi {
  return new FakeApi().on('get', '/moderation/cases/{targetType}/{targetId}', moderationCase);
}

async function submitAction(
  footerLabel: string,
  actionLabel: string,
  reason: string,
): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name: footerLabel }));
  await fireEvent.press(await screen.findByRole('button', { name: actionLabel }));
  await fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  await fireEvent.press(screen.getByRole('button', { name: actionLabel }));
}

test('Staff requests nothing when the user is not a moderator', async () => {
  const api = new FakeApi();

  await renderScreen(Staff, { api });

  expect(screen.getByText(/no longer available/i)).toBeOnTheScreen();
  expect(api.getRequests('get', '/moderation/reports')).toEqual([]);
});

test('Staff opens the case of a pressed card', async () => {
  const api = new FakeApi().on('get', '/moderation/reports', {
    items: [createCase()],
    nextCursor: null,
    withheldCount: 0,
  });
  const { getCurrentRoute } = await renderScreen(Staff, { api, me });

  await fireEvent.press(await screen.findByRole('button', { name: /Author positions for sale/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'StaffCase', params });
});

test('StaffCase sends no action when the reason is blank', async () => {
  const api = createCaseApi(createCase());
  await renderScreen(StaffCase, { params, api, me });

  await submitAction('Decide', 'Hide task', ' ');

  expect(await screen.findByText('Fill this in to continue')).toBeOnTheScreen();
  expect(api.getRequests('post', '/moderation/reports/{id}/resolve')).toEqual([]);
});

test('StaffCase restores a hidden target with the typed reason', async () => {
  const hiddenCase = createCase({
    status: 'resolved',
    hiddenReason: 'Spam.',
    allowedActions: ['restore'],
  });
  const api = createCaseApi(hiddenCase).on('post', '/moderation/reports/{id}/reverse', hiddenCase);
  await renderScreen(StaffCase, { params, api, me });

  await submitAction('Change decision', 'Restore task', 'A mistake.');

  expect(await screen.findByText('Restored Victor Hale’s task')).toBeOnTheScreen();
  expect(api.getRequests('post', '/moderation/reports/{id}/reverse')).toMatchObject([
    { path: { id: 'report-1' }, body: { action: 'restore', reason: 'A mistake.' } },
  ]);
});

test('StaffCase shows an earlier snapshot on request when the target changed between reports', async () => {
  const snapshot = { headline: 'The first title', properties: [], messages: [] };
  const reports = [createCaseReport(), createCaseReport({ id: 'report-0', snapshot })];
  await renderScreen(StaffCase, { params, api: createCaseApi(createCase({ reports })), me });

  await fireEvent.press(await screen.findByRole('button', { name: 'Show earlier version' }));

  expect(screen.getByText('The first title')).toBeOnTheScreen();
});

test('StaffCase explains an erased snapshot', async () => {
  const reports = [createCaseReport({ snapshot: null })];

  await renderScreen(StaffCase, { params, api: createCaseApi(createCase({ reports })), me });

  expect(await screen.findByText(/was erased 90 days after/)).toBeOnTheScreen();
});

test('Staff says that a case needs another moderator instead of "All clear"', async () => {
  const api = new FakeApi().on('get', '/moderation/reports', {
    items: [],
    nextCursor: null,
    withheldCount: 1,
  });

  await renderScreen(Staff, { api, me });

  expect(await screen.findByText('1 case needs another moderator')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test.each([
  ['review', { hideContent: true }],
  ['message', { hideContent: true }],
  ['user', {}],
])('StaffCase suspends over a %s with %j by default', async (targetType, expected) => {
  const moderationCase = createCase({ targetType });
  const api = createCaseApi(moderationCase).on(
    'post',
    '/moderation/reports/{id}/resolve',
    moderationCase,
  );
  await renderScreen(StaffCase, { params, api, me });

  await submitAction('Decide', 'Suspend account', 'Abusive.');

  await screen.findByText('Suspended Victor Hale');
  expect(api.getRequests('post', '/moderation/reports/{id}/resolve')[0].body).toEqual({
    action: 'suspend',
    reason: 'Abusive.',
    ...expected,
  });
});

test('StaffCase names the author in the message of a suspension, not in its title', async () => {
  await renderScreen(StaffCase, { params, api: createCaseApi(createCase()), me });

  await fireEvent.press(await screen.findByRole('button', { name: 'Decide' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Suspend account' }));

  expect(await screen.findByText('Suspend this account?')).toBeOnTheScreen();
  expect(screen.getByText(/proposals of Victor Hale are unlisted/)).toBeOnTheScreen();
});

test.each([
  ['user', /can’t post, propose or message/],
  ['task', /Pending proposals go on hold/],
  ['review', /will no longer see it\. You can restore/],
] as const)('StaffAction states the effect of hiding a %s', async (targetType, expectedText) => {
  await renderScreen(getScreenComponent('StaffAction'), {
    params: { targetType, targetId: 'target-1', action: 'hide', authorName: 'Victor Hale' },
    me,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
