import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  collaborations,
  detailGrants,
  invitations,
  proposals,
  questions,
  similarIdeaTaps,
  tasks,
} from '../../../db/schema/index.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { resolveNotifications } from '../../notifications/resolveNotifications.ts';
import { changeTaskStatus } from '../../tasks/changeTaskStatus.ts';
import { eraseTasks } from '../../tasks/eraseTasks.ts';
import { updateProposalCounts } from '../../tasks/proposalCount.ts';
import type { LockedAccount } from './deletionLocks.ts';

export async function eraseOwnTasks(context: Context, { ownTasks }: LockedAccount): Promise<void> {
  const openTaskIds = ownTasks.filter((task) => task.status === 'open').map((task) => task.id);
  await changeTaskStatus(context, openTaskIds, 'close');
  await eraseTasks(
    context,
    ownTasks.map((task) => task.id),
  );
}

/** A proposal that a collaboration references stays as a withdrawn one without text. */
async function eraseProposals(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const isOwnProposal = eq(proposals.proposerId, userId);
  const collaboration = db
    .select()
    .from(collaborations)
    .where(eq(collaborations.proposalId, proposals.id));
  const deletedProposals = await db
    .delete(proposals)
    .where(and(isOwnProposal, notExists(collaboration)))
    .returning({ id: proposals.id });
  await db
    .update(proposals)
    .set({
      status: 'withdrawn',
      approach: '',
      terms: '',
      contributionRoles: [],
      hiddenReason: null,
    })
    .where(isOwnProposal);
  await resolveNotifications(context, {
    types: ['proposal_received', 'proposal_edited'],
    refIds: deletedProposals.map((proposal) => proposal.id),
  });
}

async function eraseQuestions(context: Context, userId: string): Promise<void> {
  const deletedQuestions = await context.db
    .delete(questions)
    .where(eq(questions.askerId, userId))
    .returning({ id: questions.id });
  await resolveNotifications(context, {
    types: ['question_asked'],
    refIds: deletedQuestions.map((question) => question.id),
  });
}

/** A matched partner waits for the next pairing again. Their conversation stays in Messages. */
async function eraseTaps(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const isOwnTap = eq(similarIdeaTaps.userId, userId);
  const tappedTaskIds = db.select({ id: similarIdeaTaps.taskId }).from(similarIdeaTaps);
  const partnerTaps = await db
    .update(similarIdeaTaps)
    .set({ matchedUserId: null, conversationId: null })
    .where(
      and(
        inArray(similarIdeaTaps.taskId, tappedTaskIds.where(isOwnTap)),
        eq(similarIdeaTaps.matchedUserId, userId),
      ),
    )
    .returning();
  await db
    .update(tasks)
    .set({ similarCount: sql`${tasks.similarCount} - 1` })
    .from(similarIdeaTaps)
    .where(and(isOwnTap, eq(similarIdeaTaps.taskId, tasks.id), eq(similarIdeaTaps.isActive, true)));
  await db.delete(similarIdeaTaps).where(isOwnTap);
  await publishChanges(
    context,
    partnerTaps.map((tap) => ({ resource: 'task', id: tap.taskId, userIds: [tap.userId] })),
  );
}

/** Erases the user's rows on other users' tasks and corrects the counters of those tasks. */
export async function eraseContributions(
  context: Context,
  { user, otherTasks }: LockedAccount,
): Promise<void> {
  await eraseProposals(context, user.id);
  await eraseQuestions(context, user.id);
  await eraseTaps(context, user.id);
  await context.db.delete(detailGrants).where(eq(detailGrants.userId, user.id));
  await context.db.delete(invitations).where(eq(invitations.userId, user.id));
  await updateProposalCounts(
    context,
    otherTasks.map((task) => task.id),
  );
  await publishChanges(
    context,
    otherTasks.map(({ id, ownerId }) => ({ resource: 'task', id, userIds: [ownerId] })),
  );
}
