import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { collaborations, reviews, type CollaborationRow } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { processEach } from '../../../jobs/job.ts';
import { addMilliseconds } from '../../../utils/time.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { REVIEW_WINDOW_MS } from '../collaborationPolicy.ts';
import { lockCollaboration } from '../lockCollaboration.ts';
import { publishCollaborationChange, publishMemberChanges } from '../members.ts';
import { recomputeUserRating } from './recomputeUserRating.ts';

/** Releases the unreleased reviews of a locked collaboration and notifies their subjects. */
export async function releaseLockedReviews(
  context: Context,
  collaboration: CollaborationRow,
): Promise<void> {
  const releasedReviews = await context.db
    .update(reviews)
    .set({ releasedAt: context.clock.now() })
    .where(and(eq(reviews.collaborationId, collaboration.id), isNull(reviews.releasedAt)))
    .returning({ subjectId: reviews.subjectId });
  const subjectIds = releasedReviews.map((review) => review.subjectId);
  for (const subjectId of subjectIds) {
    await recomputeUserRating(context, subjectId);
  }
  // No actorId: a block does not hide a review.
  await notifyUsers(context, subjectIds, {
    type: 'review_released',
    refId: collaboration.id,
    taskId: collaboration.taskId,
  });
  await publishCollaborationChange(context, collaboration);
  await publishMemberChanges(context, collaboration);
}

/** Releases the reviews of every collaboration whose review window has ended. */
export async function releaseDueReviews(context: Context): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -REVIEW_WINDOW_MS);
  const unreleasedCollaborationIds = context.db
    .select({ id: reviews.collaborationId })
    .from(reviews)
    .where(isNull(reviews.releasedAt));
  const dueCollaborations = await context.db
    .select()
    .from(collaborations)
    .where(
      and(
        inArray(collaborations.id, unreleasedCollaborationIds),
        lte(collaborations.completedAt, cutoff),
      ),
    );
  await processEach(dueCollaborations, (collaboration) =>
    runTransaction(context, async (context) => {
      await releaseLockedReviews(context, await lockCollaboration(context, collaboration));
    }),
  );
}
