import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  collaborations,
  invitations,
  proposals,
  questions,
  similarIdeaTaps,
  tasks,
  type TaskRow,
} from '../../../db/schema/index.ts';
import { publishEvents } from '../../../realtime/events.ts';
import { updateProposalCount } from '../../tasks/proposalCount.ts';
import { closeLockedTask } from '../../tasks/closeTask.ts';

/** Keeps the rows, which other users' proposals, collaborations and conversations reference. */
export async function eraseOwnTasks(
  context: Context,
  userId: string,
  lockedTasks: TaskRow[],
): Promise<void> {
  const { db } = context;
  for (const task of lockedTasks.filter((task) => task.status === 'open')) {
    await closeLockedTask(context, task);
  }
  const isOwnTask = eq(tasks.ownerId, userId);
  const ownTaskIds = db.select({ id: tasks.id }).from(tasks).where(isOwnTask);
  await db.delete(questions).where(inArray(questions.taskId, ownTaskIds));
  await db.delete(invitations).where(inArray(invitations.taskId, ownTaskIds));
  await db
    .update(tasks)
    .set({
      deletedAt: context.clock.now(),
      title: '',
      objective: '',
      deliverables: '',
      fieldIds: [],
      techniqueIds: [],
      instrumentIds: [],
      openTo: [],
      workMode: null,
      country: null,
      hiddenReason: null,
    })
    .where(isOwnTask);
}

/** A proposal that a collaboration references stays as a withdrawn one without text. */
async function eraseProposals({ db }: Context, userId: string): Promise<void> {
  const isOwnProposal = eq(proposals.proposerId, userId);
  const collaboration = db
    .select()
    .from(collaborations)
    .where(eq(collaborations.proposalId, proposals.id));
  await db.delete(proposals).where(and(isOwnProposal, notExists(collaboration)));
  await db
    .update(proposals)
    .set({ status: 'withdrawn', approach: '', terms: '', hiddenReason: null })
    .where(isOwnProposal);
}

/** A matched partner keeps their `conversationId`, and so is not matched a second time. */
async function eraseTaps({ db }: Context, userId: string): Promise<void> {
  const isOwnTap = eq(similarIdeaTaps.userId, userId);
  const tappedTaskIds = db.select({ id: similarIdeaTaps.taskId }).from(similarIdeaTaps);
  await db
    .update(similarIdeaTaps)
    .set({ matchedUserId: null })
    .where(
      and(
        inArray(similarIdeaTaps.taskId, tappedTaskIds.where(isOwnTap)),
        eq(similarIdeaTaps.matchedUserId, userId),
      ),
    );
  await db
    .update(tasks)
    .set({ similarCount: sql`${tasks.similarCount} - 1` })
    .from(similarIdeaTaps)
    .where(and(isOwnTap, eq(similarIdeaTaps.taskId, tasks.id), eq(similarIdeaTaps.isActive, true)));
  await db.delete(similarIdeaTaps).where(isOwnTap);
}

/** Erases the user's rows on other users' tasks and corrects the counters of those tasks. */
export async function eraseContributions(
  context: Context,
  userId: string,
  lockedTasks: TaskRow[],
): Promise<void> {
  await eraseProposals(context, userId);
  await eraseTaps(context, userId);
  await context.db.delete(questions).where(eq(questions.askerId, userId));
  await context.db.delete(invitations).where(eq(invitations.userId, userId));
  for (const task of lockedTasks) {
    await updateProposalCount(context, task.id);
  }
  await publishEvents(
    context,
    lockedTasks.map(({ id, ownerId }) => ({
      type: 'resource.changed',
      resource: 'task',
      id,
      userIds: [ownerId],
    })),
  );
}
