import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  amendments,
  messages,
  offerings,
  proposals,
  questions,
  reviewReplies,
  reviews,
  tasks,
  users,
} from '../../db/schema/index.ts';
import type { Target } from './schemas.ts';

const SOURCE_BY_TYPE = {
  task: { table: tasks, authorId: tasks.ownerId },
  user: { table: users, authorId: users.id },
  message: { table: messages, authorId: messages.senderId },
  proposal: { table: proposals, authorId: proposals.proposerId },
  review: { table: reviews, authorId: reviews.authorId },
  question: { table: questions, authorId: questions.askerId },
  offering: { table: offerings, authorId: offerings.ownerId },
  amendment: { table: amendments, authorId: amendments.proposerId },
  review_reply: { table: reviewReplies, authorId: reviewReplies.authorId },
};

export interface TargetState {
  authorId: string | null;
  hiddenAt: Date | null;
  hiddenReason: string | null;
}

async function findAnswerState({ db }: Context, id: string): Promise<TargetState | undefined> {
  const [state] = await db
    .select({
      authorId: tasks.ownerId,
      hiddenAt: questions.answerHiddenAt,
      hiddenReason: questions.answerHiddenReason,
    })
    .from(questions)
    .innerJoin(tasks, eq(tasks.id, questions.taskId))
    .where(eq(questions.id, id));
  return state;
}

/** Returns undefined if the target has been deleted since it was reported. */
export async function findTargetState(
  context: Context,
  { targetType, targetId }: Target,
): Promise<TargetState | undefined> {
  if (targetType === 'collaboration') {
    // It is never hidden or deleted.
    return { authorId: null, hiddenAt: null, hiddenReason: null };
  }
  if (targetType === 'answer') {
    return findAnswerState(context, targetId);
  }
  const { table, authorId } = SOURCE_BY_TYPE[targetType];
  const [state] = await context.db
    .select({ authorId, hiddenAt: table.hiddenAt, hiddenReason: table.hiddenReason })
    .from(table)
    .where(and(eq(table.id, targetId), 'deletedAt' in table ? isNull(table.deletedAt) : undefined));
  return state;
}
