import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { reviews } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError } from '../../../errors.ts';
import { assertAllowed } from '../../../policy.ts';
import { resolveNotifications } from '../../notifications/resolveNotifications.ts';
import { collaborationPolicy } from '../collaborationPolicy.ts';
import { lockCollaborationAsMember } from '../lockCollaboration.ts';
import { publishCollaborationChange } from '../members.ts';
import { getReview } from './getReviews.ts';
import { releaseLockedReviews } from './releaseReviews.ts';
import type { NewReview, ReviewChanges } from './schemas.ts';

/** Returns the id of the new review. The second review releases both. */
export function submitReview(
  context: Context,
  viewerId: string,
  collaborationId: string,
  { rating, comment }: NewReview,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    assertAllowed(collaborationPolicy, state, 'review');
    const rows = await context.db
      .insert(reviews)
      .values({
        collaborationId,
        authorId: viewerId,
        subjectId: state.partner.id,
        rating,
        comment,
        submittedAt: state.now,
      })
      .returning({ id: reviews.id });
    await resolveNotifications(context, {
      types: ['collaboration_completed', 'review_due'],
      refIds: [collaborationId],
      userIds: [viewerId],
    });
    if (state.partnerReview) {
      await releaseLockedReviews(context, state.collaboration);
    } else {
      await publishCollaborationChange(context, state.collaboration);
    }
    return getFirstRow(rows).id;
  });
}

/** An edit that changes nothing succeeds even after release, so that a retry is harmless. */
export async function updateReview(
  context: Context,
  viewerId: string,
  reviewId: string,
  changes: ReviewChanges,
): Promise<void> {
  const review = await getReview(context, viewerId, reviewId);
  if (review.authorId !== viewerId) {
    throw new ApiError('forbidden', 'Only its author can edit a review', {
      detail: `user ${viewerId} is not the author of review ${reviewId}`,
    });
  }
  const { rating = review.rating, comment = review.comment } = changes;
  if (rating === review.rating && comment === review.comment) {
    return;
  }
  await runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, review.collaborationId);
    assertAllowed(collaborationPolicy, state, 'edit_review');
    await context.db.update(reviews).set(changes).where(eq(reviews.id, reviewId));
    // The subject must not learn that the review was edited.
    await publishCollaborationChange(context, state.collaboration, [viewerId]);
  });
}
