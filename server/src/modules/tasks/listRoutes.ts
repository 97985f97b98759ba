import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { listOwnTasks, ownTaskSchema } from './listOwnTasks.ts';
import { listUserTasks } from './listUserTasks.ts';
import { listSavedTasks, saveTask, unsaveTask } from './savedTasks.ts';
import { taskSummaryPageSchema } from './taskSummary.ts';

export const taskListsRouter = createRouter();

taskListsRouter.openapi(
  defineRoute({
    operationId: 'listOwnTasks',
    summary: 'List the viewer’s tasks, those that need attention first',
    method: 'get',
    path: '/me/tasks',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(ownTaskSchema), 'A page of tasks') },
  }),
  async (c) =>
    c.json(await listOwnTasks(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

taskListsRouter.openapi(
  defineRoute({
    operationId: 'listUserTasks',
    summary: 'List a user’s open tasks',
    method: 'get',
    path: '/users/{id}/tasks',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(taskSummaryPageSchema, 'A page of tasks, newest first') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listUserTasks(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

taskListsRouter.openapi(
  defineRoute({
    operationId: 'listSavedTasks',
    summary: 'List the viewer’s saved tasks',
    method: 'get',
    path: '/me/saved-tasks',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(taskSummaryPageSchema, 'A page of tasks, last saved first') },
  }),
  async (c) =>
    c.json(await listSavedTasks(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

taskListsRouter.openapi(
  defineRoute({
    operationId: 'saveTask',
    summary: 'Save a task',
    method: 'put',
    path: '/me/saved-tasks/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The task is saved' } },
  }),
  async (c) => {
    await saveTask(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

taskListsRouter.openapi(
  defineRoute({
    operationId: 'unsaveTask',
    summary: 'Remove a task from the saved tasks',
    method: 'delete',
    path: '/me/saved-tasks/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The task is not saved' } },
  }),
  async (c) => {
    await unsaveTask(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
