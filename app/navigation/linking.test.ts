import { APP_LINK_PATHS } from '../../server/src/mail/appLinks';
import { getDeepLinkAction } from './linking';

test.each([
  ['etal://tasks/t1', 'Task', { taskId: 't1' }],
  ['https://etal.example.org/web/tasks/t1', 'Task', { taskId: 't1' }],
  ['etal://tasks/t1/proposals', 'Proposals', { taskId: 't1' }],
  ['etal://collaborations/c1/review', 'ReviewForm', { collaborationId: 'c1' }],
  ['etal://network?segment=requests', 'Network', { segment: 'requests' }],
  ['etal://settings/notifications', 'NotificationSettings', undefined],
])('getDeepLinkAction opens %s as %s', (url, name, params) => {
  expect(getDeepLinkAction(url)).toMatchObject({ type: 'NAVIGATE', payload: { name, params } });
});

test('getDeepLinkAction returns to the existing tabs for the link of a tab', () => {
  expect(getDeepLinkAction('etal://collaborations?segment=tasks')).toMatchObject({
    type: 'POP_TO',
    payload: { name: 'Tabs', params: { screen: 'Collaborations', params: { segment: 'tasks' } } },
  });
});

test.each(['etal://', 'etal://unknown/1', 'etal://tasks/%', 'other://tasks/t1'])(
  'getDeepLinkAction ignores %s',
  (url) => {
    expect(getDeepLinkAction(url)).toBeUndefined();
  },
);

test.each(APP_LINK_PATHS)('getDeepLinkAction opens the universal link %s', (path) => {
  expect(getDeepLinkAction(`https://etal.example.org${path.replace('*', 'id1')}`)).toBeDefined();
});
