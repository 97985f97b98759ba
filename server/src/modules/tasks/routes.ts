import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { taskAccessRouter } from './accessRoutes.ts';
import { closeTask } from './closeTask.ts';
import { deleteTask } from './deleteTask.ts';
import { getTask, taskSchema } from './getTask.ts';
import { taskListsRouter } from './listRoutes.ts';
import { publishTask } from './publishTask.ts';
import { createTaskRequestSchema, updateTaskRequestSchema } from './schemas.ts';
import { updateTask } from './updateTask.ts';

export const tasksRouter = createRouter();

tasksRouter.openapi(
  defineRoute({
    operationId: 'publishTask',
    summary: 'Publish a task',
    description: 'The start date must not have ended in every time zone.',
    method: 'post',
    path: '/tasks',
    access: 'listed',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(createTaskRequestSchema) },
    responses: { 201: describeJson(taskSchema, 'The open task') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const id = await createOnce(c, (context) =>
      publishTask(context, viewer.id, c.req.valid('json')),
    );
    return c.json(await getTask(context, viewer.id, id), 201);
  },
);

tasksRouter.openapi(
  defineRoute({
    operationId: 'getTask',
    summary: 'Read a task',
    method: 'get',
    path: '/tasks/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(taskSchema, 'The task') },
  }),
  async (c) => c.json(await getTask(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

tasksRouter.openapi(
  defineRoute({
    operationId: 'updateTask',
    summary: 'Edit an open task',
    description:
      'A date that has since passed can be kept. A list of files replaces the previous one. ' +
      'Opening an invited-only task to members sends its match alerts, and no other edit does.',
    method: 'patch',
    path: '/tasks/{id}',
    access: 'member',
    request: { params: idParamsSchema, body: describeJsonBody(updateTaskRequestSchema) },
    responses: { 200: describeJson(taskSchema, 'The edited task') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await updateTask(context, viewer.id, id, c.req.valid('json'));
    return c.json(await getTask(context, viewer.id, id), 200);
  },
);

tasksRouter.openapi(
  defineRoute({
    operationId: 'closeTask',
    summary: 'Close an open task and decline its pending proposals',
    method: 'post',
    path: '/tasks/{id}/close',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(taskSchema, 'The closed task') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await closeTask(context, viewer.id, id);
    return c.json(await getTask(context, viewer.id, id), 200);
  },
);

tasksRouter.openapi(
  defineRoute({
    operationId: 'deleteTask',
    summary: 'Erase a task that never had a collaboration, and decline its pending proposals',
    description:
      'Its text, files and questions are erased. Proposers keep their proposals, and ' +
      'conversations and reports stay.',
    method: 'delete',
    path: '/tasks/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The task is deleted' } },
  }),
  async (c) => {
    await deleteTask(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

tasksRouter.route('/', taskAccessRouter);
tasksRouter.route('/', taskListsRouter);
