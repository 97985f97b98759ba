import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getQuestion, listQuestions } from './getQuestions.ts';
import {
  newAnswerSchema,
  newQuestionSchema,
  questionListQuerySchema,
  questionPageSchema,
  questionSchema,
} from './schemas.ts';
import { answerQuestion, askQuestion, deleteQuestion } from './writeQuestion.ts';

export const questionsRouter = createRouter();

questionsRouter.openapi(
  defineRoute({
    operationId: 'listQuestions',
    summary: 'List the questions on a task',
    description: 'A hidden answer is null although `answeredAt` is set.',
    method: 'get',
    path: '/tasks/{id}/questions',
    access: 'member',
    request: { params: idParamsSchema, query: questionListQuerySchema },
    responses: {
      200: describeJson(
        questionPageSchema,
        'Newest first. Only its asker and the owner see an unanswered one.',
      ),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    return c.json(
      await listQuestions(context, viewer.id, c.req.valid('param').id, c.req.valid('query')),
      200,
    );
  },
);

questionsRouter.openapi(
  defineRoute({
    operationId: 'askQuestion',
    summary: 'Ask a question on an open task',
    method: 'post',
    path: '/tasks/{id}/questions',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newQuestionSchema),
    },
    responses: { 201: describeJson(questionSchema, 'The unanswered question') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const id = await createOnce(c, (context) =>
      askQuestion(context, viewer.id, c.req.valid('param').id, c.req.valid('json').body),
    );
    return c.json(await getQuestion(context, viewer.id, id), 201);
  },
);

questionsRouter.openapi(
  defineRoute({
    operationId: 'answerQuestion',
    summary: 'Answer a question, which shows it to everyone',
    method: 'post',
    path: '/questions/{id}/answer',
    access: 'listed',
    request: { params: idParamsSchema, body: describeJsonBody(newAnswerSchema) },
    responses: { 200: describeJson(questionSchema, 'The answered question') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await answerQuestion(context, viewer.id, id, c.req.valid('json').answer);
    return c.json(await getQuestion(context, viewer.id, id), 200);
  },
);

questionsRouter.openapi(
  defineRoute({
    operationId: 'deleteQuestion',
    summary: 'Delete an unanswered question',
    method: 'delete',
    path: '/questions/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The question is deleted' } },
  }),
  async (c) => {
    await deleteQuestion(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
