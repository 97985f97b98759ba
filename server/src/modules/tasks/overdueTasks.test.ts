import { beforeEach, describe, expect, test } from 'vitest';
import { createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications, tasks, type TaskRow } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import { closeExpiredTasks, remindOverdueTaskOwners } from './overdueTasks.ts';

const server = setUpTestServer();
let owner: TestUser;
let task: TaskRow;

beforeEach(async () => {
  server.clock.freeze('2030-03-16T12:00:00Z');
  owner = await createUser(server.context);
  task = await createTask(server.context, owner, {
    startDate: '2030-03-01',
    dueDate: '2030-03-15',
  });
});

async function getTaskStatus(): Promise<string> {
  return (await server.as(owner).get(`/tasks/${task.id}`)).body.status;
}

describe('remindOverdueTaskOwners', () => {
  test('reminds the owner once when it runs concurrently and repeatedly', async () => {
    await Promise.all([1, 2].map(() => remindOverdueTaskOwners(server.context)));
    await remindOverdueTaskOwners(server.context);

    expect(await server.context.db.select().from(notifications)).toMatchObject([
      { userId: owner.id, type: 'task_overdue', refId: task.id, eventCount: 1 },
    ]);
  });

  test('sends nothing while the due date is still today in some time zone', async () => {
    server.clock.advance(-1);

    await remindOverdueTaskOwners(server.context);

    expect(await server.context.db.$count(notifications)).toBe(0);
  });

  test('sends nothing when the task is in progress', async () => {
    await server.context.db.update(tasks).set({ status: 'in_progress' });

    await remindOverdueTaskOwners(server.context);

    expect(await server.context.db.$count(notifications)).toBe(0);
  });
});

describe('closeExpiredTasks', () => {
  beforeEach(() => remindOverdueTaskOwners(server.context));

  test('closes the task with notice 14 days after the reminder', async () => {
    server.clock.advance(14 * DAY_MS);

    await closeExpiredTasks(server.context);

    expect(await getTaskStatus()).toBe('closed');
    expect(await server.context.db.select().from(notifications)).toContainEqual(
      expect.objectContaining({ userId: owner.id, type: 'task_expired' }),
    );
  });

  test('leaves the task open before 14 days have passed', async () => {
    server.clock.advance(14 * DAY_MS - 1);

    await closeExpiredTasks(server.context);

    expect(await getTaskStatus()).toBe('open');
  });

  test.each([
    [{ dueDate: '2030-03-20' }, 'open'],
    [{ title: 'A new title' }, 'closed'],
  ])('after the edit %o leaves the task %s', async (changes, expectedStatus) => {
    await server.as(owner).patch(`/tasks/${task.id}`, changes);
    server.clock.advance(14 * DAY_MS);

    await closeExpiredTasks(server.context);

    expect(await getTaskStatus()).toBe(expectedStatus);
  });
});
