import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createBlock,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { waitForBlockedQueries } from '../../../test/overlap.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { matchAlerts, notifications, tasks } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { DAY_MS } from '../../utils/time.ts';
import { alertResearchers } from './alertResearchers.ts';
import { sendMatchAlerts } from './sendMatchAlerts.ts';

const METHOD = 'X-ray diffraction';

const server = setUpTestServer();

let owner: TestUser;
let expert: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context, { displayName: 'Lena Brandt', methods: [METHOD] });
  expert = await createUser(server.context, { methods: [METHOD] });
});

function createMethodTask(overrides = {}) {
  return createTask(server.context, owner, { techniques: [METHOD], ...overrides });
}

/** Runs the job, and returns a user's id once for each alert that they have had so far. */
async function runJob(): Promise<string[]> {
  await sendMatchAlerts(server.context);
  const rows = await server.context.db
    .select()
    .from(notifications)
    .where(eq(notifications.type, 'task_match'));
  return rows.flatMap((row) => Array(row.eventCount).fill(row.userId));
}

describe('sendMatchAlerts', () => {
  test('tells a recipient’s devices to refetch their task lists', async () => {
    const task = await createMethodTask();
    const socket = await connectSocket(server.url, expert);

    await sendMatchAlerts(server.context);

    expect(await socket.waitForFrames('resource.changed')).toMatchObject([
      { resource: 'task', id: task.id },
    ]);
  });

  test.each([
    [true, [{ title: 'Lena Brandt posted a task that matches Glovebox' }]],
    [false, []],
  ])(
    'counts the tags of an offering if it is available: %s',
    async (isAvailable, expectedItems) => {
      await createTestOffering(server.context, expert, { instruments: ['Glovebox'], isAvailable });
      await createTask(server.context, owner, { fields: ['History'], instruments: ['Glovebox'] });

      await runJob();

      expect((await server.as(expert).get('/notifications')).body.items).toMatchObject(
        expectedItems,
      );
    },
  );

  test('tells a researcher which tags matched, methods first', async () => {
    const task = await createMethodTask({ instruments: ['Glovebox'] });

    await runJob();

    expect((await server.as(expert).get('/notifications')).body.items).toMatchObject([
      {
        type: 'task_match',
        category: 'matching_tasks',
        title: 'Lena Brandt posted a task that matches X-ray diffraction and Materials chemistry',
        taskTitle: task.title,
        link: `tasks/${task.id}`,
        isAlertEnabled: true,
      },
    ]);
  });

  test('requires a shared method or instrument when the task names one', async () => {
    await createUser(server.context);
    const operator = await createUser(server.context, { fields: ['Ecology'], instruments: ['I1'] });
    await createMethodTask({ instruments: ['I1'] });

    expect((await runJob()).sort()).toEqual([expert.id, operator.id].sort());
  });

  test('requires a shared field when the task names no method or instrument', async () => {
    await createUser(server.context, { fields: ['Ecology'], methods: [METHOD] });
    await createTask(server.context, owner);

    expect(await runJob()).toEqual([expert.id]);
  });

  test('alerts the 50 highest scores', async () => {
    await createUser(server.context, { fields: ['Ecology'], methods: [METHOD], completedCount: 9 });
    const expectedIds = [expert.id];
    while (expectedIds.length < 50) {
      expectedIds.push((await createUser(server.context, { methods: [METHOD] })).id);
    }
    await createMethodTask();

    expect((await runJob()).sort()).toEqual(expectedIds.sort());
  });

  test('alerts once when runs overlap and repeat', async () => {
    await createMethodTask();

    await Promise.all([runJob(), runJob(), runJob()]);

    expect(await runJob()).toEqual([expert.id]);
  });

  test('does not alert someone who joins after the run', async () => {
    await createMethodTask();
    await runJob();

    await createUser(server.context, { methods: [METHOD] });

    expect(await runJob()).toEqual([expert.id]);
  });

  test('alerts a person three times in 24 hours, and again after them', async () => {
    await Promise.all(Array.from({ length: 5 }, () => createMethodTask()));
    await Promise.all([runJob(), runJob()]);
    expect(await runJob()).toHaveLength(3);

    server.clock.advance(DAY_MS);
    await createMethodTask();

    expect(await runJob()).toHaveLength(4);
  });

  test.each(['owner', 'expert'])('skips the expert when the %s has blocked', async (role) => {
    const [blocker, blocked] = role === 'owner' ? [owner, expert] : [expert, owner];
    await createBlock(server.context, blocker, blocked);
    await createMethodTask();

    await runJob();

    expect(await server.context.db.$count(matchAlerts)).toBe(0);
  });

  test('skips a suspended researcher', async () => {
    await createUser(server.context, { methods: [METHOD], suspendedAt: server.clock.now() });
    await createMethodTask();

    expect(await runJob()).toEqual([expert.id]);
  });

  test('skips an invitee', async () => {
    const task = await createMethodTask();
    await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: expert.id });

    expect(await runJob()).toEqual([]);
  });

  test('skips a proposer of the task that was published again on acceptance', async () => {
    const copy = await createMethodTask();
    const original = await createMethodTask({ status: 'in_progress', nextTaskId: copy.id });
    await createProposal(server.context, original, expert, { status: 'accepted' });

    expect(await runJob()).toEqual([]);
  });

  test.each([
    ['invited-only', { visibility: 'invited' }],
    ['hidden', { hiddenAt: new Date() }],
    ['closed', { status: 'closed' }],
  ])('alerts nobody when the task is %s', async (_, overrides) => {
    await createMethodTask(overrides);

    expect(await runJob()).toEqual([]);
  });

  test('alerts once an edit opens an invited-only task to members', async () => {
    const task = await createMethodTask({ visibility: 'invited' });
    await runJob();

    await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'members' });

    expect(await runJob()).toEqual([expert.id]);
  });

  test.each([
    [[], 0],
    [['acknowledgement'], 0],
    [['acknowledgement', 'paid_work'], 1],
  ])('gives a user who wants paid work a task open to %j %i times', async (openTo, alertCount) => {
    const offers = [{ offer: 'paid_work', isSelected: true }];
    await server.as(expert).patch('/notification-preferences', { offers });
    await createMethodTask({ openTo });

    expect(await runJob()).toHaveLength(alertCount);
  });

  test('neither loses nor repeats an alert when its connection is killed before the commit', async () => {
    await createMethodTask();
    const { db } = server.context;

    // The run has claimed the task and recorded the alert when it waits to store the notification.
    await runTransaction(server.context, async (blocker) => {
      await blocker.db.execute(sql`lock table ${notifications} in share mode`);
      const run = expect(sendMatchAlerts(server.context)).rejects.toThrow('1 of 1 items failed');
      await waitForBlockedQueries(server.context, 1);
      await db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      await run;
    });

    expect(await db.$count(tasks, tasks.isAlertDue)).toBe(1);
    expect(await runJob()).toEqual([expert.id]);
  });
});

test('closing a task marks its alerts as read', async () => {
  const task = await createMethodTask();
  await runJob();

  await server.as(owner).post(`/tasks/${task.id}/close`);

  expect((await server.as(expert).get('/notifications/unread-count')).body.unreadCount).toBe(0);
});

test('alertResearchers alerts only those who have not been told, whatever their tags', async () => {
  const task = await createMethodTask();
  await runJob();
  const ecologist = await createUser(server.context, { fields: ['Ecology'] });

  const alertedIds = await alertResearchers(server.context, task, [expert.id, ecologist.id]);

  expect(alertedIds).toEqual([ecologist.id]);
});

test('GET /tasks/{id} gives the number of alerts to the owner only', async () => {
  const path = `/tasks/${(await createMethodTask()).id}`;

  await runJob();

  expect((await server.as(owner).get(path)).body.alertCount).toBe(1);
  expect((await server.as(expert).get(path)).body.alertCount).toBeNull();
});
