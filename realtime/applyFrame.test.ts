import { invalidate, type Schemas } from '@/api';

import { applyFrame } from './applyFrame';

jest.mock('@/api', () => ({ invalidate: jest.fn() }));

test.each([
  ['question_answered', '/tasks*'],
  ['proposal_declined', '/proposals*'],
  ['task_closed', '/conversations/{id}'],
  ['connection_request', '/connections*'],
  ['review_released', '/collaborations*'],
] as const)('applyFrame refetches, for the notification %s, the list and %s', (type, path) => {
  const notification = { type } as Schemas['Notification'];

  applyFrame({ type: 'notification.new', notification }, 'user-me');

  expect(jest.mocked(invalidate).mock.lastCall).toEqual(
    expect.arrayContaining(['/notifications*', path]),
  );
});
