import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getMe } from './getMe.ts';
import { getProfile } from './getProfile.ts';
import { photosRouter } from './photoRoutes.ts';
import { meSchema, profileSchema, profileUpdateSchema } from './schemas.ts';
import { updateProfile } from './updateProfile.ts';

export const profilesRouter = createRouter();

profilesRouter.route('/', photosRouter);

profilesRouter.openapi(
  defineRoute({
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    access: 'session',
    responses: { 200: describeJson(meSchema, 'The signed-in user') },
  }),
  async (c) => c.json(await getMe(c.var.context, c.var.viewer.id), 200),
);

profilesRouter.openapi(
  defineRoute({
    operationId: 'updateMe',
    summary: 'Change properties of the signed-in user’s profile',
    method: 'patch',
    path: '/me',
    access: 'unsuspended',
    request: { body: describeJsonBody(profileUpdateSchema) },
    responses: { 200: describeJson(meSchema, 'The signed-in user') },
  }),
  async (c) => {
    await updateProfile(c.var.context, c.var.viewer.id, c.req.valid('json'));
    return c.json(await getMe(c.var.context, c.var.viewer.id), 200);
  },
);

profilesRouter.openapi(
  defineRoute({
    operationId: 'getProfile',
    summary: 'Get a profile and the viewer’s relationship to it',
    method: 'get',
    path: '/users/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(profileSchema, 'The profile') },
  }),
  async (c) =>
    c.json(await getProfile(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);
