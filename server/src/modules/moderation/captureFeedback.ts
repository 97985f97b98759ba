import { and, eq, isNull, or } from 'drizzle-orm';
import { questions, reviewReplies, reviews, tasks, users } from '../../db/schema/index.ts';
import {
  isAnswerVisible,
  isQuestionVisible,
  isReviewPublic,
  isUserVisible,
} from '../../db/visibility.ts';
import { buildSnapshot, type Capture } from './snapshot.ts';

// The targets that one person writes to or about another in public.

export const captureReview: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ review: reviews, subject: users.displayName })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.subjectId))
    .where(and(eq(reviews.id, id), isReviewPublic(), isUserVisible(viewerId, reviews.subjectId)));
  if (!row) {
    return undefined;
  }
  const { authorId, subjectId, rating, comment } = row.review;
  return {
    authorId,
    affectedUserId: subjectId,
    snapshot: buildSnapshot(comment, { comment, rating: `${rating} / 5`, subject: row.subject }),
  };
};

export const captureQuestion: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ question: questions, task: tasks.title, ownerId: tasks.ownerId })
    .from(questions)
    .innerJoin(tasks, eq(tasks.id, questions.taskId))
    .where(and(eq(questions.id, id), isQuestionVisible(viewerId)));
  if (!row) {
    return undefined;
  }
  const { askerId, body } = row.question;
  return {
    authorId: askerId,
    affectedUserId: row.ownerId,
    snapshot: buildSnapshot(body, { question: body, task: row.task }),
  };
};

export const captureAnswer: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ question: questions, task: tasks.title, ownerId: tasks.ownerId })
    .from(questions)
    .innerJoin(tasks, eq(tasks.id, questions.taskId))
    .where(and(eq(questions.id, id), isQuestionVisible(viewerId), isAnswerVisible(viewerId)));
  if (!row?.question.answer) {
    return undefined;
  }
  const { askerId, body, answer } = row.question;
  return {
    authorId: row.ownerId,
    affectedUserId: askerId,
    snapshot: buildSnapshot(answer, { question: body, answer, task: row.task }),
  };
};

export const captureReviewReply: Capture = async ({ db }, viewerId, id) => {
  const [row] = await db
    .select({ reply: reviewReplies, review: reviews })
    .from(reviewReplies)
    .innerJoin(reviews, eq(reviews.id, reviewReplies.id))
    .where(
      and(
        eq(reviewReplies.id, id),
        isNull(reviewReplies.hiddenAt),
        isReviewPublic(),
        // The review's author reads the reply in the collaboration, even after a block.
        or(eq(reviews.authorId, viewerId), isUserVisible(viewerId, reviews.subjectId)),
      ),
    );
  if (!row) {
    return undefined;
  }
  const { authorId, body } = row.reply;
  const { rating, comment } = row.review;
  return {
    authorId,
    affectedUserId: row.review.authorId ?? undefined,
    snapshot: buildSnapshot(body, { reply: body, comment, rating: `${rating} / 5` }),
  };
};
