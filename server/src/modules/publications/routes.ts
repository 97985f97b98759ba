import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { importRouter } from './importRoutes.ts';
import { getOwnPublication, listPublications } from './publicationQueries.ts';
import { createPublication, deletePublication, updatePublication } from './savePublications.ts';
import {
  publicationInputSchema,
  publicationPageSchema,
  publicationSchema,
  publicationTagsSchema,
  publicationUpdateSchema,
} from './schemas.ts';
import { suggestProfileTags } from './suggestProfileTags.ts';

// These routes are open to an incomplete profile, since Profile setup uses them.
export const publicationsRouter = createRouter();

publicationsRouter.route('/', importRouter);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'listPublications',
    summary: 'List a user’s publications',
    method: 'get',
    path: '/users/{id}/publications',
    access: 'unsuspended',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(publicationPageSchema, 'Publications, the latest year first') },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(
      await listPublications(c.var.context, c.var.viewer.id, id, c.req.valid('query')),
      200,
    );
  },
);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'createPublication',
    summary: 'Add a publication',
    method: 'post',
    path: '/me/publications',
    access: 'unsuspended',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(publicationInputSchema) },
    responses: { 201: describeJson(publicationSchema, 'The publication') },
  }),
  async (c) => {
    const id = await createOnce(c, (context) =>
      createPublication(context, c.var.viewer.id, c.req.valid('json')),
    );
    return c.json(await getOwnPublication(c.var.context, c.var.viewer.id, id), 201);
  },
);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'getPublication',
    summary: 'Get one of the viewer’s publications',
    method: 'get',
    path: '/me/publications/{id}',
    access: 'unsuspended',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(publicationSchema, 'The publication') },
  }),
  async (c) =>
    c.json(await getOwnPublication(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'updatePublication',
    summary: 'Change a publication',
    method: 'patch',
    path: '/me/publications/{id}',
    access: 'unsuspended',
    request: { params: idParamsSchema, body: describeJsonBody(publicationUpdateSchema) },
    responses: { 200: describeJson(publicationSchema, 'The publication') },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    await updatePublication(c.var.context, c.var.viewer.id, id, c.req.valid('json'));
    return c.json(await getOwnPublication(c.var.context, c.var.viewer.id, id), 200);
  },
);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'deletePublication',
    summary: 'Delete a publication',
    method: 'delete',
    path: '/me/publications/{id}',
    access: 'unsuspended',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The viewer has no such publication' } },
  }),
  async (c) => {
    await deletePublication(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

publicationsRouter.openapi(
  defineRoute({
    operationId: 'suggestProfileTags',
    summary: 'Suggest tags from the viewer’s publications',
    description:
      'It reads the titles, keywords and venues of about 300 latest publications, and orders ' +
      'the tags by how many show each.',
    method: 'get',
    path: '/me/tag-suggestions',
    access: 'unsuspended',
    responses: { 200: describeJson(publicationTagsSchema, 'By kind, the most frequent first') },
  }),
  async (c) => c.json({ items: await suggestProfileTags(c.var.context, c.var.viewer.id) }, 200),
);
