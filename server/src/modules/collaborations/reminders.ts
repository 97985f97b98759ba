import { and, eq, gt, lte, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { collaborations, notifications, type CollaborationRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { processEach } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { getNextAction, REVIEW_WINDOW_MS } from './collaborationPolicy.ts';
import { getCollaborationRecord } from './collaborationRecords.ts';
import { lockCollaboration, updateLockedCollaboration } from './lockCollaboration.ts';
import { getMemberIds, getPartnerId, publishCollaborationChange } from './members.ts';

const CONFIRMATION_REMINDER_DAYS = [5, 12];
const REVIEW_REMINDER_DAYS = [7, 12];

interface ReminderSchedule {
  /** Selects the collaborations that the schedule applies to. */
  condition: SQL;
  /** The number of reminders that have fallen due. */
  dueCount: SQL;
  countColumn: 'confirmationReminderCount' | 'reviewReminderCount';
}

function countElapsedDelays(startedAt: SQLWrapper, delayDays: number[], now: Date): SQL {
  const cutoffs = delayDays.map((days) => addMilliseconds(now, -days * DAY_MS));
  return sql`(select count(*) from unnest(${sql.param(cutoffs)}::timestamptz[]) cutoff where ${startedAt} <= cutoff)`;
}

async function remindMember(
  context: Context,
  collaboration: CollaborationRow,
  memberId: string,
): Promise<void> {
  const target = { refId: collaboration.id, taskId: collaboration.taskId };
  const action = getNextAction(await getCollaborationRecord(context, memberId, collaboration.id));
  if (action === 'confirm') {
    const actorId = getPartnerId(collaboration, memberId);
    await notifyUsers(context, [memberId], { type: 'confirmation_needed', actorId, ...target });
    await updateLockedCollaboration(context, collaboration.id, {
      confirmationRemindedAt: context.clock.now(),
    });
    await publishCollaborationChange(context, collaboration);
  } else if (action === 'review') {
    // No actorId: a block does not remove the right to review.
    await notifyUsers(context, [memberId], { type: 'review_due', ...target });
  }
}

/**
 * The transaction that raises the stored count to the due count sends the reminder. Concurrent runs
 * therefore send it once, and reminders that were missed during downtime merge into one.
 */
async function sendDueReminders(context: Context, schedule: ReminderSchedule): Promise<void> {
  const { condition, dueCount, countColumn } = schedule;
  const isDue = and(condition, sql`${collaborations[countColumn]} < ${dueCount}`);
  const candidates = await context.db.select().from(collaborations).where(isDue);
  await processEach(candidates, (candidate) =>
    runTransaction(context, async (context) => {
      const collaboration = await lockCollaboration(context, candidate);
      const { rowCount } = await context.db
        .update(collaborations)
        .set({ [countColumn]: dueCount })
        .where(and(eq(collaborations.id, collaboration.id), isDue));
      if (rowCount === 0) {
        return;
      }
      for (const memberId of getMemberIds(collaboration)) {
        await remindMember(context, collaboration, memberId);
      }
    }),
  );
}

export function sendConfirmationReminders(context: Context): Promise<void> {
  const confirmedAt = sql`coalesce(${collaborations.ownerConfirmedAt}, ${collaborations.collaboratorConfirmedAt})`;
  return sendDueReminders(context, {
    condition: eq(collaborations.status, 'active'),
    dueCount: countElapsedDelays(confirmedAt, CONFIRMATION_REMINDER_DAYS, context.clock.now()),
    countColumn: 'confirmationReminderCount',
  });
}

export function sendReviewReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  return sendDueReminders(context, {
    condition: gt(collaborations.completedAt, addMilliseconds(now, -REVIEW_WINDOW_MS)),
    dueCount: countElapsedDelays(collaborations.completedAt, REVIEW_REMINDER_DAYS, now),
    countColumn: 'reviewReminderCount',
  });
}

/** Resolves the reminders to write a review that can no longer be written. */
export async function expireReviewReminders(context: Context): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -REVIEW_WINDOW_MS);
  const rows = await context.db
    .selectDistinct({ collaboration: collaborations })
    .from(notifications)
    .innerJoin(collaborations, eq(collaborations.id, notifications.refId))
    .where(
      and(
        eq(notifications.type, 'review_due'),
        not(notifications.read),
        lte(collaborations.completedAt, cutoff),
      ),
    );
  await processEach(rows, ({ collaboration }) =>
    runTransaction(context, async (context) => {
      await resolveNotifications(context, { types: ['review_due'], refIds: [collaboration.id] });
      await publishCollaborationChange(context, collaboration);
    }),
  );
}
