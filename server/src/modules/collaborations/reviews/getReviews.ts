import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { collaborations, reviews, tasks, users } from '../../../db/schema/index.ts';
import { isReviewPublic, isReviewVisible } from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { assertUserVisible } from '../../users/assertUserVisible.ts';
import { buildParticipant, userSummaryColumns } from '../../users/userSummary.ts';
import type { Review } from './schemas.ts';

const MAX_REVIEWS_PER_COLLABORATION = 2;

/** Every review in a response comes from here, so none escapes the visibility condition. */
async function findVisibleReviews(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Review[]> {
  const rows = await context.db
    .select({
      review: reviews,
      author: userSummaryColumns,
      taskTitle: collaborations.title,
      taskHiddenAt: tasks.hiddenAt,
    })
    .from(reviews)
    .innerJoin(collaborations, eq(collaborations.id, reviews.collaborationId))
    .innerJoin(tasks, eq(tasks.id, collaborations.taskId))
    .leftJoin(users, eq(users.id, reviews.authorId))
    .where(and(isReviewVisible(viewerId), condition))
    .orderBy(desc(reviews.releasedAt), desc(reviews.id))
    .limit(limit);
  return rows.map(({ review, ...row }) => {
    const author = buildParticipant(row.author);
    return {
      id: review.id,
      collaborationId: review.collaborationId,
      authorId: author.id,
      author,
      subjectId: review.subjectId,
      taskTitle: row.taskHiddenAt ? null : row.taskTitle,
      rating: review.rating,
      comment: review.comment,
      submittedAt: review.submittedAt.toISOString(),
      releasedAt: review.releasedAt?.toISOString() ?? null,
      hiddenReason: review.hiddenAt ? (review.hiddenReason ?? '') : null,
    };
  });
}

export async function getReview(
  context: Context,
  viewerId: string,
  reviewId: string,
): Promise<Review> {
  const [review] = await findVisibleReviews(context, viewerId, eq(reviews.id, reviewId), 1);
  if (!review) {
    throw createNotFoundError('review', reviewId);
  }
  return review;
}

export function listCollaborationReviews(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<Review[]> {
  const condition = eq(reviews.collaborationId, collaborationId);
  return findVisibleReviews(context, viewerId, condition, MAX_REVIEWS_PER_COLLABORATION);
}

/** Lists the released reviews about `userId`, newest first. */
export async function listUserReviews(
  context: Context,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Review>> {
  await assertUserVisible(context, viewerId, userId);
  const condition = and(
    eq(reviews.subjectId, userId),
    isReviewPublic(),
    isAfterTimeCursor(cursor, reviews.releasedAt, reviews.id),
  );
  return buildPage(
    await findVisibleReviews(context, viewerId, condition, limit + 1),
    limit,
    (review) => [review.releasedAt, review.id],
    (review) => review,
  );
}
