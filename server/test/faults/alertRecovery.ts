import assert from 'node:assert/strict';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { notifications, tasks, type TaskRow } from '../../src/db/schema/index.ts';
import { runTransaction } from '../../src/db/transaction.ts';
import { createTask, createUser, type TestUser } from '../factories.ts';
import type { Deployment } from './Deployment.ts';
import { waitUntil } from './waitUntil.ts';

const TASK_COUNT = 20;
const EXPERTS_PER_TASK = 5;

interface AlertCase {
  task: TaskRow;
  experts: TestUser[];
}

/** Creates tasks that are not due yet, each with a method and experts of its own. */
async function createAlertCases(context: Context): Promise<AlertCase[]> {
  const owner = await createUser(context);
  const alertCases: AlertCase[] = [];
  for (let index = 0; index < TASK_COUNT; index += 1) {
    const methods = [`Method ${index}`];
    const task = await createTask(context, owner, { techniques: methods, isAlertDue: false });
    const experts: TestUser[] = [];
    while (experts.length < EXPERTS_PER_TASK) {
      experts.push(await createUser(context, { methods }));
    }
    alertCases.push({ task, experts });
  }
  return alertCases;
}

async function hasBlockedQuery({ db }: Context): Promise<boolean> {
  const { rows } = await db.execute(
    sql`select from pg_stat_activity where wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

/** Kills every process while the job has finished half of the tasks and is writing the next one's alerts. */
export async function killAlertJob(deployment: Deployment): Promise<AlertCase[]> {
  const { context } = deployment;
  const alertCases = await createAlertCases(context);
  const { task, experts } = alertCases[TASK_COUNT / 2];
  const processIndexes = [...deployment.processes.keys()];

  await runTransaction(context, async ({ db, clock }) => {
    // The job's last write for `task` waits on this row's unique key.
    const [blockingRow] = await db
      .insert(notifications)
      .values({ userId: experts[0].id, type: 'task_match', refId: task.id, createdAt: clock.now() })
      .returning();
    await context.db.update(tasks).set({ isAlertDue: true }).where(eq(tasks.ownerId, task.ownerId));
    await waitUntil('the alert job is blocked', () => hasBlockedQuery(context));
    await Promise.all(processIndexes.map((index) => deployment.stopProcess(index, 'SIGKILL')));
    await db.delete(notifications).where(eq(notifications.id, blockingRow.id));
  });

  assert.equal(await context.db.$count(tasks, tasks.isAlertDue), TASK_COUNT / 2);
  await Promise.all(processIndexes.map((index) => deployment.startProcess(index)));
  return alertCases;
}

export async function checkAlertDelivery({ db }: Context, alertCases: AlertCase[]): Promise<void> {
  const isDue = and(tasks.isAlertDue, eq(tasks.ownerId, alertCases[0].task.ownerId));
  await waitUntil('no task is due', async () => (await db.$count(tasks, isDue)) === 0);
  for (const { task, experts } of alertCases) {
    const rows = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.type, 'task_match'), eq(notifications.refId, task.id)));
    assert.deepEqual(
      rows.map(({ userId, eventCount }) => [userId, eventCount]).sort(),
      experts.map(({ id }) => [id, 1]).sort(),
    );
  }
  console.log(`ok: ${TASK_COUNT * EXPERTS_PER_TASK} alerts of a killed job were stored once each`);
}
