import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockTask, lockUsers } from '../../db/locks.ts';
import { tasks, users, type TaskRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { processEach } from '../../jobs/job.ts';
import { hasAnyTag, selectOverlapScore } from '../tags/tagOverlap.ts';
import { hasMatchedTag, selectMatchedTagIds } from '../users/matchedTags.ts';
import { alertResearchers, canReceiveAlert, isTaskAlertable } from './alertResearchers.ts';
import { rankByOverlap } from './rankByOverlap.ts';

const MAX_RECIPIENTS_PER_TASK = 50;
const MAX_TASKS_PER_RUN = 500;

type Match = { id: string; score: number };

/** A field counts towards the score, but qualifies only if the task has no method or instrument. */
async function listTopMatches(
  context: Context,
  task: TaskRow,
  candidateTagIds: number[],
): Promise<Match[]> {
  const specificTagIds = [...task.techniqueIds, ...task.instrumentIds];
  const score = selectOverlapScore(
    {
      field: sql`${sql.param(task.fieldIds)}::int[]`,
      method: sql`${sql.param(task.techniqueIds)}::int[]`,
      instrument: sql`${sql.param(task.instrumentIds)}::int[]`,
    },
    sql`matched.tag_ids`,
  );
  const qualifyingTagIds = specificTagIds.length > 0 ? specificTagIds : task.fieldIds;
  // `offset 0` computes a user's tags once. Sorting first lets the eligibility checks stop at the limit.
  const { rows } = await context.db.execute<Match>(sql`
    select ranked.id, ranked.score from (
      select ${users.id}, ${score} as score, ${users.completedCount}
      from ${users}, lateral (select ${selectMatchedTagIds()} as tag_ids offset 0) matched
      where ${users.isListed} and ${hasMatchedTag(candidateTagIds)}
        and ${hasAnyTag(sql`matched.tag_ids`, qualifyingTagIds)}
      order by score desc, completed_count desc, id desc
    ) ranked
    join ${users} on ${users.id} = ranked.id
    where ${canReceiveAlert(task, context.clock.now())}
    order by ranked.score desc, ranked.completed_count desc, ranked.id desc
    limit ${MAX_RECIPIENTS_PER_TASK}`);
  return rows;
}

async function findBestMatchIds(context: Context, task: TaskRow): Promise<string[]> {
  const matches = await rankByOverlap(context, {
    tagIds: task.tagIds,
    rowCount: MAX_RECIPIENTS_PER_TASK,
    listTopUsers: (candidateTagIds) => listTopMatches(context, task, candidateTagIds),
  });
  return matches.map((match) => match.id);
}

/** The alerts commit with `isAlertDue`, so an interrupted run neither loses nor repeats any. */
async function sendTaskAlerts(context: Context, taskId: string): Promise<void> {
  const isDueTask = and(eq(tasks.id, taskId), tasks.isAlertDue, isTaskAlertable());
  const [task] = await context.db.select().from(tasks).where(isDueTask);
  if (!task) {
    return;
  }
  const userIds = await findBestMatchIds(context, task);
  await runTransaction(context, async (context) => {
    await lockUsers(context, [task.ownerId, ...userIds]);
    await lockTask(context, taskId);
    // After an edit since the ranking, the task stays due for the next run.
    const claimedTasks = await context.db
      .update(tasks)
      .set({ isAlertDue: false })
      .where(and(isDueTask, eq(tasks.version, task.version)))
      .returning({ id: tasks.id });
    if (claimedTasks.length > 0) {
      await alertResearchers(context, task, userIds);
    }
  });
}

/** Alerts the best matches of each task that members can see and that has had no alerts yet. */
export async function sendMatchAlerts(context: Context): Promise<void> {
  const dueTasks = await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(tasks.isAlertDue, isTaskAlertable()))
    .orderBy(tasks.createdAt)
    .limit(MAX_TASKS_PER_RUN);
  await processEach(dueTasks, ({ id }) => sendTaskAlerts(context, id));
}
