import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { questions } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { publishTaskChanges } from '../tasks/publishTaskChanges.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { lockVisibleTask } from '../tasks/visibleTask.ts';
import { getQuestionRecord, hasUnansweredQuestion, type QuestionRecord } from './getQuestions.ts';
import { questionPolicy } from './questionPolicy.ts';

/** Locks the asker, the owner and the task, whose lock guards all of its questions. */
async function lockQuestion(
  context: Context,
  viewerId: string,
  questionId: string,
): Promise<QuestionRecord> {
  const { question } = await getQuestionRecord(context, viewerId, questionId);
  await lockVisibleTask(context, viewerId, question.taskId, [question.askerId]);
  return getQuestionRecord(context, viewerId, questionId);
}

/** Returns the new question's id. */
export function askQuestion(
  context: Context,
  viewerId: string,
  taskId: string,
  body: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    assertAllowed(taskPolicy, task, 'ask');
    if (await hasUnansweredQuestion(context, viewerId, taskId)) {
      throw new ApiError('conflict', 'Wait for the answer to your last question first', {
        detail: `user ${viewerId} has an unanswered question on task ${taskId}`,
      });
    }
    await consumeRateLimit(context, 'questions', viewerId);

    const { id } = getFirstRow(
      await context.db
        .insert(questions)
        .values({ taskId, askerId: viewerId, body, createdAt: context.clock.now() })
        .returning({ id: questions.id }),
    );
    await notifyUsers(context, [task.ownerId], {
      type: 'question_asked',
      refId: id,
      actorId: viewerId,
      taskId,
    });
    await publishChanges(context, [
      { resource: 'task', id: taskId, userIds: [viewerId, task.ownerId] },
    ]);
    return id;
  });
}

/** Repeating the same answer changes nothing and succeeds. */
export function answerQuestion(
  context: Context,
  viewerId: string,
  questionId: string,
  answer: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockQuestion(context, viewerId, questionId);
    const { question, task } = record;
    if (question.answer === answer && task.ownerId === viewerId) {
      return;
    }
    assertAllowed(questionPolicy, record, 'answer');

    await context.db
      .update(questions)
      .set({ answer, answeredAt: context.clock.now() })
      .where(eq(questions.id, questionId));
    await resolveNotifications(context, { types: ['question_asked'], refIds: [questionId] });
    await notifyUsers(context, [question.askerId], {
      type: 'question_answered',
      refId: questionId,
      actorId: viewerId,
      taskId: question.taskId,
    });
    await publishTaskChanges(context, [question.taskId]);
  });
}

export function deleteQuestion(
  context: Context,
  viewerId: string,
  questionId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockQuestion(context, viewerId, questionId);
    assertAllowed(questionPolicy, record, 'delete');

    const { askerId, taskId } = record.question;
    const { ownerId } = record.task;
    await context.db.delete(questions).where(eq(questions.id, questionId));
    await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [askerId, ownerId] }]);
    await resolveNotifications(context, {
      types: ['question_asked'],
      refIds: [questionId],
      isRetracted: true,
    });
  });
}
