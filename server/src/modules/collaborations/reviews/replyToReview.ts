import type { Context } from '../../../context.ts';
import { lockActor } from '../../../db/locks.ts';
import { reviewReplies, type ReviewRow } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { assertAllowed } from '../../../policy.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { getReviewRecord } from './getReviews.ts';
import { reviewPolicy } from './reviewPolicy.ts';

/** Returns the id of the review, which is also that of the reply. */
export function replyToReview(
  context: Context,
  viewerId: string,
  reviewId: string,
  body: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const { authorId } = (await getReviewRecord(context, viewerId, reviewId)).review;
    const authorIds = authorId ? [authorId] : [];
    await lockActor(context, viewerId, authorIds);
    const record = await getReviewRecord(context, viewerId, reviewId);
    assertAllowed(reviewPolicy, record, 'reply');
    await context.db
      .insert(reviewReplies)
      .values({ id: reviewId, authorId: viewerId, body, createdAt: record.now });
    // No actorId: a block hides neither a review nor its reply.
    await notifyUsers(context, authorIds, {
      type: 'review_replied',
      refId: record.review.collaborationId,
    });
    await publishReviewChange(context, record.review);
    return reviewId;
  });
}

/** Tells a review's author and subject that what the profile shows of it has changed. */
export function publishReviewChange(
  context: Context,
  { authorId, subjectId, collaborationId }: ReviewRow,
): Promise<void> {
  const userIds = authorId ? [authorId, subjectId] : [subjectId];
  return publishChanges(context, [
    { resource: 'user', id: subjectId, userIds },
    { resource: 'collaboration', id: collaborationId, userIds },
  ]);
}
