import { expect, test } from 'vitest';
import { createOpenCase } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function getQuestion(user, taskId) {
  return (await server.as(user).get(`/tasks/${taskId}/questions`)).body.items[0];
}

async function createHiddenAnswer() {
  const fixture = await createOpenCase(server.context, 'answer');
  await server.as(fixture.moderator).post(fixture.resolvePath, { action: 'hide', reason: 'Rude.' });
  return fixture;
}

test('listQuestions lets the asker report the answer, and the owner the question', async () => {
  const { author, reader, taskId } = await createOpenCase(server.context, 'answer');

  expect((await getQuestion(reader, taskId)).allowedActions).toEqual(['report_answer']);
  expect((await getQuestion(author, taskId)).allowedActions).toEqual(['report']);
});

test('createReport of an answer opens a case against the task’s owner', async () => {
  const { moderator, author, casePath } = await createOpenCase(server.context, 'answer');

  expect((await server.as(moderator).get(casePath)).body).toMatchObject({
    headline: 'Only a fool would ask.',
    author: { id: author.id },
  });
});

test('listQuestions keeps the question and omits a hidden answer for the asker', async () => {
  const { reader, taskId } = await createHiddenAnswer();

  expect(await getQuestion(reader, taskId)).toMatchObject({
    body: 'Are the powders toxic?',
    answer: null,
    answerHiddenReason: null,
  });
});

test('listQuestions shows the owner their hidden answer with the reason', async () => {
  const { author, taskId } = await createHiddenAnswer();

  expect(await getQuestion(author, taskId)).toMatchObject({
    answer: 'Only a fool would ask.',
    answerHiddenReason: 'Rude.',
  });
});

test('createReport returns 404 for a hidden answer', async () => {
  const { reader, targetId } = await createHiddenAnswer();

  const response = await server
    .as(reader)
    .post('/reports', { targetType: 'answer', targetId, reason: 'spam' });

  expect(response.status).toBe(404);
});
