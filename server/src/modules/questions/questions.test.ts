import { beforeEach, expect, test } from 'vitest';
import { createBlock, createTask, createUser } from '../../../test/factories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner, asker, unrelatedUser, task;

beforeEach(async () => {
  [owner, asker, unrelatedUser] = await Promise.all(
    [1, 2, 3].map(() => createUser(server.context)),
  );
  task = await createTask(server.context, owner);
});

function askQuestion(user = asker, taskId = task.id) {
  return server
    .as(user)
    .post(`/tasks/${taskId}/questions`, { body: 'Are the samples air-sensitive?' });
}

function answerQuestion(question, user = owner, answer = 'Two of them are.') {
  return server.as(user).post(`/questions/${question.id}/answer`, { answer });
}

async function listQuestions(user) {
  return (await server.as(user).get(`/tasks/${task.id}/questions`)).body;
}

test('listQuestions shows an unanswered question to its asker and the owner only', async () => {
  await askQuestion();

  expect((await listQuestions(asker)).items).toMatchObject([{ allowedActions: ['delete'] }]);
  expect((await listQuestions(owner)).items).toMatchObject([
    { allowedActions: ['answer', 'delete', 'report'] },
  ]);
  expect((await listQuestions(unrelatedUser)).items).toEqual([]);
});

test('answerQuestion shows the question to everyone', async () => {
  await answerQuestion((await askQuestion()).body);

  expect((await listQuestions(unrelatedUser)).items).toMatchObject([
    { answer: 'Two of them are.' },
  ]);
});

test('askQuestion and answerQuestion each notify the other party once', async () => {
  const { body: question } = await askQuestion();
  await answerQuestion(question);
  await answerQuestion(question);

  expect(
    await server.context.db.select().from(notifications).orderBy(notifications.createdAt),
  ).toMatchObject([
    { userId: owner.id, type: 'question_asked', eventCount: 1 },
    { userId: asker.id, type: 'question_answered', eventCount: 1 },
  ]);
});

test('askQuestion returns 409 until the previous question is answered', async () => {
  const { body: question } = await askQuestion();
  expect((await askQuestion()).status).toBe(409);
  expect((await listQuestions(asker)).canAsk).toBe(false);

  await answerQuestion(question);

  expect((await askQuestion()).status).toBe(201);
});

test('askQuestion returns 409 when the task is closed', async () => {
  const closedTask = await createTask(server.context, owner, { status: 'closed' });

  expect(await askQuestion(asker, closedTask.id)).toMatchObject({
    status: 409,
    body: { code: 'task_not_open' },
  });
});

test('askQuestion returns 429 on the 21st question of a day', async () => {
  for (let index = 0; index < 20; index += 1) {
    await server.as(asker).delete(`/questions/${(await askQuestion()).body.id}`);
  }

  expect(await askQuestion()).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', message: expect.stringContaining('20') },
  });
});

test('answerQuestion returns 409 when the question has another answer', async () => {
  const { body: question } = await askQuestion();
  await answerQuestion(question);

  expect((await answerQuestion(question, owner, 'None of them.')).status).toBe(409);
});

test('answerQuestion returns 403 for the asker', async () => {
  expect((await answerQuestion((await askQuestion()).body, asker)).status).toBe(403);
});

test('deleteQuestion removes the question and its notification', async () => {
  const { body: question } = await askQuestion();

  await server.as(asker).delete(`/questions/${question.id}`);

  expect((await listQuestions(owner)).items).toEqual([]);
  expect(await server.context.db.$count(notifications)).toBe(0);
});

test('deleteQuestion tells the owner’s devices to refetch the task and the notifications', async () => {
  const { body: question } = await askQuestion();
  const socket = await connectSocket(server.url, owner);

  await server.as(asker).delete(`/questions/${question.id}`);

  expect(await socket.waitForFrames('resource.changed', 2)).toMatchObject([
    { resource: 'task', id: task.id },
    { resource: 'notification' },
  ]);
});

test('listQuestions leaves out a question whose asker the viewer has blocked', async () => {
  await answerQuestion((await askQuestion()).body);
  await createBlock(server.context, unrelatedUser, asker);

  expect((await listQuestions(unrelatedUser)).items).toEqual([]);
});

test('listQuestions leaves out the answered ones when status is "unanswered"', async () => {
  await answerQuestion((await askQuestion(unrelatedUser)).body);
  const { body: question } = await askQuestion();

  const { body } = await server.as(owner).get(`/tasks/${task.id}/questions?status=unanswered`);

  expect(body.items).toMatchObject([{ id: question.id }]);
});
