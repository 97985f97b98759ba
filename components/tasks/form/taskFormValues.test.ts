import { createOwnedTask } from '@/test/fixtures/tasks';
import { createUserSummary } from '@/test/fixtures/users';
import { addDays, getToday } from '@/utils/dates';

import { buildTaskRequest, getCopyValues } from './taskFormValues';

const getDate = (dayCount: number): string => addDays(getToday(), dayCount);

test.each([
  [2, 10, 2, 10],
  [-5, 10, 0, 10],
  [-30, -2, 0, 28],
])('getCopyValues moves the days %i to %i to the days %i to %i', (start, due, ...expectedDays) => {
  const task = createOwnedTask({ startDate: getDate(start), dueDate: getDate(due) });

  const { startDate, dueDate } = getCopyValues(task, []);

  expect([startDate, dueDate]).toEqual(expectedDays.map(getDate));
});

test('the request for a copy has the source’s visibility, details and invitees', () => {
  const task = createOwnedTask({ visibility: 'invited', privateDetails: 'A second phase.' });

  const request = buildTaskRequest(getCopyValues(task, [createUserSummary({ id: 'user-hiro' })]));

  expect(request).toMatchObject({
    visibility: 'invited',
    privateDetails: 'A second phase.',
    inviteeIds: ['user-hiro'],
    sourceTaskId: task.id,
  });
});
