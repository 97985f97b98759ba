import dayjs from 'dayjs';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import {
  detailGrants,
  invitations,
  proposals,
  tasks,
  type TaskRow,
} from '../../db/schema/index.ts';
import { formatUtcDate } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { setNextTask } from './nextTask.ts';
import { publishTaskChanges } from './publishTaskChanges.ts';
import { copyTaskFiles } from './taskFiles.ts';
import type { Timeline } from './taskInput.ts';

/** A past start becomes today. A past due date moves so that the task takes as long as before. */
function moveTimelineForward({ startDate, dueDate }: Timeline, today: string): Timeline {
  if (dueDate >= today) {
    return { startDate: startDate < today ? today : startDate, dueDate };
  }
  const dayCount = dayjs(dueDate).diff(startDate, 'day');
  return { startDate: today, dueDate: dayjs(today).add(dayCount, 'day').format('YYYY-MM-DD') };
}

async function insertCopy(context: Context, task: TaskRow): Promise<string> {
  const now = context.clock.now();
  const rows = await context.db
    .insert(tasks)
    .values({
      ownerId: task.ownerId,
      title: task.title,
      type: task.type,
      objective: task.objective,
      deliverables: task.deliverables,
      fieldIds: task.fieldIds,
      techniqueIds: task.techniqueIds,
      instrumentIds: task.instrumentIds,
      openTo: task.openTo,
      workMode: task.workMode,
      country: task.country,
      visibility: task.visibility,
      privateDetails: task.privateDetails,
      ...moveTimelineForward(task, formatUtcDate(now)),
      createdAt: now,
    })
    .returning({ id: tasks.id });
  return getFirstRow(rows).id;
}

/** Pending proposers become invitees of an invited-only copy, which they could not open otherwise. */
async function copyInvitees(context: Context, task: TaskRow, copyId: string): Promise<void> {
  const now = context.clock.now();
  await context.db.execute(sql`
    insert into ${invitations} (task_id, user_id, created_at)
    select ${copyId}, user_id, ${now} from (
      select user_id from ${invitations} where task_id = ${task.id}
      union
      select proposer_id from ${proposals}
      where task_id = ${task.id} and status = 'pending' and ${task.visibility === 'invited'}
    ) invitee`);
  await context.db.execute(sql`
    insert into ${detailGrants} (task_id, user_id, created_at)
    select ${copyId}, user_id, ${now}
    from ${detailGrants} join ${invitations} using (task_id, user_id)
    where task_id = ${task.id}`);
}

/** An invitee who has sent a proposal hears about that proposal instead. */
async function notifyInvitees(context: Context, task: TaskRow, copyId: string): Promise<void> {
  const { db } = context;
  const sentProposals = db
    .select()
    .from(proposals)
    .where(and(eq(proposals.taskId, task.id), eq(proposals.proposerId, invitations.userId)));
  const rows = await db
    .select({ userId: invitations.userId })
    .from(invitations)
    .where(and(eq(invitations.taskId, task.id), notExists(sentProposals)));
  await notifyUsers(
    context,
    rows.map((row) => row.userId),
    { type: 'invitation', refId: copyId, actorId: task.ownerId, taskId: copyId },
  );
}

/**
 * Publishes a copy of `task` as its successor. Only invitees keep their grants. The caller holds the
 * locks of the owner and the task, and has not yet declined the pending proposals.
 */
export async function republishTask(context: Context, task: TaskRow): Promise<void> {
  await consumeRateLimit(context, 'tasks', task.ownerId);
  const copyId = await insertCopy(context, task);
  await copyTaskFiles(context, task.id, copyId);
  await copyInvitees(context, task, copyId);
  await notifyInvitees(context, task, copyId);
  await setNextTask(context, task.id, copyId);
  await publishTaskChanges(context, [copyId]);
}
