import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { milestones } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { collaborationPolicy } from './collaborationPolicy.ts';
import type { CollaborationRecord } from './collaborationRecords.ts';
import { getMilestone } from './getMilestones.ts';
import { lockCollaborationAsMember } from './lockCollaboration.ts';
import { publishCollaborationChange } from './members.ts';
import {
  MAX_MILESTONE_COUNT,
  type Milestone,
  type MilestoneChanges,
  type NewMilestone,
} from './schemas.ts';

/** Runs `edit` in a transaction that holds the collaboration's lock, and publishes the change. */
function runMilestoneEdit<Result>(
  context: Context,
  viewerId: string,
  collaborationId: string,
  action: 'edit_milestones' | 'tick_milestones',
  edit: (context: Context, record: CollaborationRecord) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    const record = await lockCollaborationAsMember(context, viewerId, collaborationId);
    assertAllowed(collaborationPolicy, record, action);
    await publishCollaborationChange(context, record.collaboration);
    return edit(context, record);
  });
}

/** Returns the id of the new milestone. */
export function createMilestone(
  context: Context,
  viewerId: string,
  collaborationId: string,
  { id, title, dueDate, done, position }: NewMilestone,
): Promise<string> {
  return runMilestoneEdit(
    context,
    viewerId,
    collaborationId,
    'edit_milestones',
    async (context, record) => {
      if (record.milestoneCount >= MAX_MILESTONE_COUNT) {
        throw new ApiError(
          'invalid_input',
          `A collaboration can have at most ${MAX_MILESTONE_COUNT} milestones`,
          { detail: `collaboration ${collaborationId} has ${record.milestoneCount} milestones` },
        );
      }
      const endPosition = sql`(
      select coalesce(max(${milestones.position}) + 1, 0) from ${milestones}
      where ${milestones.collaborationId} = ${collaborationId})`;
      const [milestone] = await context.db
        .insert(milestones)
        .values({
          id,
          collaborationId,
          title,
          dueDate,
          done,
          position: position ?? endPosition,
          createdAt: record.now,
        })
        .onConflictDoNothing()
        .returning({ id: milestones.id });
      if (!milestone) {
        throw new ApiError('conflict', 'This milestone already exists', {
          detail: `milestone id ${id} is in use`,
        });
      }
      return milestone.id;
    },
  );
}

export async function updateMilestone(
  context: Context,
  viewerId: string,
  milestoneId: string,
  changes: MilestoneChanges,
): Promise<Milestone> {
  const { collaborationId } = await getMilestone(context, viewerId, milestoneId);
  const isTick = Object.keys(changes).every((name) => name === 'done');
  const action = isTick ? 'tick_milestones' : 'edit_milestones';
  return runMilestoneEdit(context, viewerId, collaborationId, action, async (context) => {
    if (Object.keys(changes).length > 0) {
      await context.db.update(milestones).set(changes).where(eq(milestones.id, milestoneId));
    }
    return getMilestone(context, viewerId, milestoneId);
  });
}

export async function deleteMilestone(
  context: Context,
  viewerId: string,
  milestoneId: string,
): Promise<void> {
  const { collaborationId } = await getMilestone(context, viewerId, milestoneId);
  await runMilestoneEdit(context, viewerId, collaborationId, 'edit_milestones', (context) =>
    context.db.delete(milestones).where(eq(milestones.id, milestoneId)),
  );
}
