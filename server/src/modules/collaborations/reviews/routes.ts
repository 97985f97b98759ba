import { createOnce, idempotencyHeadersSchema } from '../../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { getReview, listUserReviews } from './getReviews.ts';
import { replyToReview } from './replyToReview.ts';
import { newReplySchema, newReviewSchema, reviewChangesSchema, reviewSchema } from './schemas.ts';
import { submitReview, updateReview } from './writeReview.ts';

export const reviewsRouter = createRouter();

reviewsRouter.openapi(
  defineRoute({
    operationId: 'submitReview',
    summary: 'Review the other member of a completed collaboration',
    method: 'post',
    path: '/collaborations/{id}/reviews',
    access: 'member',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newReviewSchema),
    },
    responses: { 201: describeJson(reviewSchema, 'The review, released if it was the second') },
  }),
  async (c) => {
    const { viewer } = c.var;
    const reviewId = await createOnce(c, (context) =>
      submitReview(context, viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.json(await getReview(c.var.context, viewer.id, reviewId), 201);
  },
);

reviewsRouter.openapi(
  defineRoute({
    operationId: 'updateReview',
    summary: 'Edit your review before it is released',
    method: 'patch',
    path: '/reviews/{id}',
    access: 'member',
    request: { params: idParamsSchema, body: describeJsonBody(reviewChangesSchema) },
    responses: { 200: describeJson(reviewSchema, 'The review') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await updateReview(context, viewer.id, id, c.req.valid('json'));
    return c.json(await getReview(context, viewer.id, id), 200);
  },
);

reviewsRouter.openapi(
  defineRoute({
    operationId: 'replyToReview',
    summary: 'Reply once to a review about you, within 28 days of its release',
    method: 'post',
    path: '/reviews/{id}/reply',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newReplySchema),
    },
    responses: { 201: describeJson(reviewSchema, 'The review with its reply') },
  }),
  async (c) => {
    const { viewer } = c.var;
    const reviewId = await createOnce(c, (context) =>
      replyToReview(context, viewer.id, c.req.valid('param').id, c.req.valid('json').body),
    );
    return c.json(await getReview(c.var.context, viewer.id, reviewId), 201);
  },
);

reviewsRouter.openapi(
  defineRoute({
    operationId: 'listUserReviews',
    summary: 'List the released reviews about a researcher',
    method: 'get',
    path: '/users/{id}/reviews',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(reviewSchema), 'A page, newest first') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listUserReviews(context, viewer.id, id, c.req.valid('query')), 200);
  },
);
