import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { collaborations, reviewReplies, reviews, tasks, users } from '../../../db/schema/index.ts';
import {
  isReviewPublic,
  isReviewReplyVisible,
  isReviewVisible,
  isTaskTitlePublic,
} from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { listAllowedActions } from '../../../policy.ts';
import { assertProfileVisible } from '../../users/assertProfileVisible.ts';
import {
  buildParticipant,
  selectParticipantColumns,
  type ParticipantRow,
} from '../../users/userSummary.ts';
import { getReplyDeadline, reviewPolicy, type ReviewState } from './reviewPolicy.ts';
import type { Review } from './schemas.ts';

const MAX_REVIEWS_PER_COLLABORATION = 2;

interface ReviewRecord extends ReviewState {
  /** Null unless the viewer may read it. */
  reply: typeof reviewReplies.$inferSelect | null;
  author: ParticipantRow | null;
  taskTitle: string | null;
}

/** Every review in a response comes from here, so none escapes the visibility conditions. */
async function findReviewRecords(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<ReviewRecord[]> {
  const rows = await context.db
    .select({
      review: reviews,
      reply: reviewReplies,
      isReplyVisible: isReviewReplyVisible(viewerId),
      author: selectParticipantColumns(viewerId),
      taskTitle: collaborations.title,
      isTitlePublic: isTaskTitlePublic(),
    })
    .from(reviews)
    .innerJoin(collaborations, eq(collaborations.id, reviews.collaborationId))
    .innerJoin(tasks, eq(tasks.id, collaborations.taskId))
    .leftJoin(users, eq(users.id, reviews.authorId))
    .leftJoin(reviewReplies, eq(reviewReplies.id, reviews.id))
    .where(and(isReviewVisible(viewerId), condition))
    .orderBy(desc(reviews.releasedAt), desc(reviews.id))
    .limit(limit);
  const now = context.clock.now();
  return rows.map((row) => ({
    review: row.review,
    hasReply: row.reply !== null,
    reply: row.isReplyVisible ? row.reply : null,
    author: row.review.authorId === null ? null : row.author,
    taskTitle: row.isTitlePublic ? row.taskTitle : null,
    viewerId,
    now,
  }));
}

function buildReview(record: ReviewRecord): Review {
  const { review, reply } = record;
  const author = buildParticipant(record.author);
  return {
    id: review.id,
    collaborationId: review.collaborationId,
    authorId: author.id,
    author,
    subjectId: review.subjectId,
    taskTitle: record.taskTitle,
    rating: review.rating,
    comment: review.comment,
    submittedAt: review.submittedAt.toISOString(),
    releasedAt: review.releasedAt?.toISOString() ?? null,
    hiddenReason: review.hiddenAt ? (review.hiddenReason ?? '') : null,
    reply: reply && { body: reply.body, createdAt: reply.createdAt.toISOString() },
    replyHiddenReason: reply?.hiddenReason ?? null,
    replyDeadline: getReplyDeadline(review)?.toISOString() ?? null,
    allowedActions: listAllowedActions(reviewPolicy, record),
  };
}

async function findVisibleReviews(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Review[]> {
  return (await findReviewRecords(context, viewerId, condition, limit)).map(buildReview);
}

export async function getReviewRecord(
  context: Context,
  viewerId: string,
  reviewId: string,
): Promise<ReviewRecord> {
  const [record] = await findReviewRecords(context, viewerId, eq(reviews.id, reviewId), 1);
  if (!record) {
    throw createNotFoundError('review', reviewId);
  }
  return record;
}

export async function getReview(
  context: Context,
  viewerId: string,
  reviewId: string,
): Promise<Review> {
  return buildReview(await getReviewRecord(context, viewerId, reviewId));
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
  await assertProfileVisible(context, viewerId, userId);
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
