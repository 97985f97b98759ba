import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, isAfterTimeCursor } from '../../db/pagination.ts';
import { questions, tasks, users } from '../../db/schema/index.ts';
import { isAnswerVisible, isQuestionVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { isAllowed, listAllowedActions } from '../../policy.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { getVisibleTask } from '../tasks/visibleTask.ts';
import { buildUserSummary, userSummaryColumns, type UserSummaryRow } from '../users/userSummary.ts';
import { questionPolicy, type QuestionState } from './questionPolicy.ts';
import type { Question, QuestionListQuery, QuestionPage } from './schemas.ts';

export type QuestionRecord = QuestionState & { asker: UserSummaryRow; isAnswerVisible: boolean };

async function listQuestionRecords(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<QuestionRecord[]> {
  const rows = await context.db
    .select({
      question: questions,
      task: { ownerId: tasks.ownerId, status: tasks.status },
      asker: userSummaryColumns,
      isAnswerVisible: isAnswerVisible(viewerId),
    })
    .from(questions)
    .innerJoin(tasks, eq(tasks.id, questions.taskId))
    .innerJoin(users, eq(users.id, questions.askerId))
    .where(and(condition, isQuestionVisible(viewerId)))
    .orderBy(desc(questions.createdAt), desc(questions.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, viewerId }));
}

function buildQuestion(record: QuestionRecord): Question {
  const { question } = record;
  return {
    id: question.id,
    taskId: question.taskId,
    taskOwnerId: record.task.ownerId,
    asker: buildUserSummary(record.asker),
    body: question.body,
    answer: record.isAnswerVisible ? question.answer : null,
    answerHiddenReason: record.isAnswerVisible ? question.answerHiddenReason : null,
    createdAt: question.createdAt.toISOString(),
    answeredAt: question.answeredAt?.toISOString() ?? null,
    hiddenReason: question.hiddenAt ? (question.hiddenReason ?? '') : null,
    allowedActions: listAllowedActions(questionPolicy, record),
  };
}

export async function getQuestionRecord(
  context: Context,
  viewerId: string,
  questionId: string,
): Promise<QuestionRecord> {
  const [record] = await listQuestionRecords(context, viewerId, eq(questions.id, questionId), 1);
  if (!record) {
    throw createNotFoundError('question', questionId);
  }
  return record;
}

export async function getQuestion(
  context: Context,
  viewerId: string,
  questionId: string,
): Promise<Question> {
  return buildQuestion(await getQuestionRecord(context, viewerId, questionId));
}

export async function hasUnansweredQuestion(
  context: Context,
  viewerId: string,
  taskId: string,
): Promise<boolean> {
  const condition = and(
    eq(questions.taskId, taskId),
    eq(questions.askerId, viewerId),
    isNull(questions.answeredAt),
  );
  return (await context.db.$count(questions, condition)) > 0;
}

export async function listQuestions(
  context: Context,
  viewerId: string,
  taskId: string,
  { cursor, limit, status }: QuestionListQuery,
): Promise<QuestionPage> {
  const task = await getVisibleTask(context, viewerId, taskId);
  const records = await listQuestionRecords(
    context,
    viewerId,
    and(
      eq(questions.taskId, taskId),
      status && isNull(questions.answeredAt),
      isAfterTimeCursor(cursor, questions.createdAt, questions.id),
    ),
    limit + 1,
  );
  const page = buildPage(
    records,
    limit,
    ({ question }) => [question.createdAt, question.id],
    buildQuestion,
  );
  const canAsk =
    isAllowed(taskPolicy, task, 'ask') && !(await hasUnansweredQuestion(context, viewerId, taskId));
  return { ...page, canAsk };
}
