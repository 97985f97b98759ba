import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockTask } from '../../db/locks.ts';
import {
  amendments,
  collaborations,
  messages,
  offerings,
  proposals,
  questions,
  reviewReplies,
  reviews,
  tasks,
} from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { endPendingAmendment } from '../collaborations/amendments/endAmendment.ts';
import { publishCollaborationChange } from '../collaborations/members.ts';
import { recomputeUserRating } from '../collaborations/reviews/recomputeUserRating.ts';
import { publishReviewChange } from '../collaborations/reviews/replyToReview.ts';
import { getMemberIds } from '../conversations/membership.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { resolveOpenTaskNotifications } from '../tasks/changeTaskStatus.ts';
import { updateProposalCounts } from '../tasks/proposalCount.ts';
import { publishTaskChanges } from '../tasks/publishTaskChanges.ts';
import { announceHold, publishAgreementChanges, publishNameChange } from './hidingEffects.ts';
import type { Target, TargetType } from './schemas.ts';
import { updateListing } from './updateListing.ts';

interface HiddenColumns {
  hiddenAt: Date | null;
  hiddenReason: string | null;
}

type Update = (context: Context, id: string, columns: HiddenColumns) => Promise<void>;

const updateTask: Update = async (context, id, columns) => {
  await lockTask(context, id);
  await context.db.update(tasks).set(columns).where(eq(tasks.id, id));
  if (columns.hiddenAt) {
    await resolveOpenTaskNotifications(context, [id]);
  }
  await announceHold(context, id, columns.hiddenAt !== null);
  await publishTaskChanges(context, [id]);
  await publishAgreementChanges(context, eq(collaborations.taskId, id));
};

const updateProfile: Update = async (context, id, columns) => {
  await updateListing(context, id, columns);
  await publishNameChange(context, id);
};

const updateMessage: Update = async (context, id, columns) => {
  const { conversationId } = getFirstRow(
    await context.db.update(messages).set(columns).where(eq(messages.id, id)).returning(),
  );
  const userIds = await getMemberIds(context, conversationId);
  await publishChanges(context, [{ resource: 'conversation', id: conversationId, userIds }]);
};

const updateProposal: Update = async (context, id, columns) => {
  const { taskId, proposerId } = getFirstRow(
    await context.db.select().from(proposals).where(eq(proposals.id, id)),
  );
  const task = await lockTask(context, taskId);
  await context.db.update(proposals).set(columns).where(eq(proposals.id, id));
  await updateProposalCounts(context, [task.id]);
  if (columns.hiddenAt) {
    await resolveNotifications(context, {
      types: ['proposal_received', 'proposal_edited'],
      refIds: [id],
    });
  }
  await publishChanges(context, [
    { resource: 'proposal', id, userIds: [proposerId, task.ownerId] },
  ]);
  await publishAgreementChanges(context, eq(collaborations.proposalId, id));
};

const updateReview: Update = async (context, id, columns) => {
  const review = getFirstRow(
    await context.db.update(reviews).set(columns).where(eq(reviews.id, id)).returning(),
  );
  const { subjectId, collaborationId } = review;
  await recomputeUserRating(context, subjectId);
  if (columns.hiddenAt) {
    await resolveNotifications(context, {
      types: ['review_released'],
      refIds: [collaborationId],
      userIds: [subjectId],
    });
  }
  await publishReviewChange(context, review);
};

const updateReviewReply: Update = async (context, id, columns) => {
  await context.db.update(reviewReplies).set(columns).where(eq(reviewReplies.id, id));
  const review = getFirstRow(await context.db.select().from(reviews).where(eq(reviews.id, id)));
  if (columns.hiddenAt && review.authorId) {
    await resolveNotifications(context, {
      types: ['review_replied'],
      refIds: [review.collaborationId],
      userIds: [review.authorId],
    });
  }
  await publishReviewChange(context, review);
};

/** A pending amendment lapses for good. The values of an accepted one remain the agreement. */
const updateAmendment: Update = async (context, id, columns) => {
  const { collaborationId, status } = getFirstRow(
    await context.db.update(amendments).set(columns).where(eq(amendments.id, id)).returning(),
  );
  if (status === 'pending') {
    await endPendingAmendment(context, collaborationId, 'lapsed');
  }
  const collaboration = getFirstRow(
    await context.db.select().from(collaborations).where(eq(collaborations.id, collaborationId)),
  );
  await publishCollaborationChange(context, collaboration);
};

const updateQuestion: Update = async (context, id, columns) => {
  const { taskId, askerId } = getFirstRow(
    await context.db.select().from(questions).where(eq(questions.id, id)),
  );
  const { ownerId } = await lockTask(context, taskId);
  await context.db.update(questions).set(columns).where(eq(questions.id, id));
  if (columns.hiddenAt) {
    await resolveNotifications(context, {
      types: ['question_asked', 'question_answered'],
      refIds: [id],
    });
  }
  await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [askerId, ownerId] }]);
};

const updateOffering: Update = async (context, id, columns) => {
  const { ownerId } = getFirstRow(
    await context.db.update(offerings).set(columns).where(eq(offerings.id, id)).returning(),
  );
  await publishChanges(context, [{ resource: 'user', id: ownerId, userIds: [ownerId] }]);
};

const updateAnswer: Update = async (context, id, { hiddenAt, hiddenReason }) => {
  const { taskId } = getFirstRow(
    await context.db.select().from(questions).where(eq(questions.id, id)),
  );
  await lockTask(context, taskId);
  await context.db
    .update(questions)
    .set({ answerHiddenAt: hiddenAt, answerHiddenReason: hiddenReason })
    .where(eq(questions.id, id));
  if (hiddenAt) {
    await resolveNotifications(context, { types: ['question_answered'], refIds: [id] });
  }
  await publishTaskChanges(context, [taskId]);
};

const UPDATE_BY_TYPE: Record<TargetType, Update> = {
  task: updateTask,
  user: updateProfile,
  message: updateMessage,
  proposal: updateProposal,
  review: updateReview,
  question: updateQuestion,
  answer: updateAnswer,
  offering: updateOffering,
  amendment: updateAmendment,
  review_reply: updateReviewReply,
  collaboration: (_context, id) =>
    Promise.reject(new Error(`collaboration ${id} cannot be hidden`)),
};

// The caller of these functions holds the locks of the target's author and of the affected user.

export function hideTarget(
  context: Context,
  { targetType, targetId }: Target,
  reason: string,
): Promise<void> {
  return UPDATE_BY_TYPE[targetType](context, targetId, {
    hiddenAt: context.clock.now(),
    hiddenReason: reason,
  });
}

export function restoreTarget(context: Context, { targetType, targetId }: Target): Promise<void> {
  return UPDATE_BY_TYPE[targetType](context, targetId, { hiddenAt: null, hiddenReason: null });
}
