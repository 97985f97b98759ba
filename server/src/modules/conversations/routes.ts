import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { createPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { attachmentsRouter } from './attachments/routes.ts';
import { countUnreadMessages, getConversation, getConversationPage } from './getConversations.ts';
import { getMessagePage } from './getMessages.ts';
import { openConversation } from './openConversation.ts';
import {
  conversationQuerySchema,
  conversationSchema,
  messageQuerySchema,
  messageSchema,
  openConversationRequestSchema,
  unreadMessageCountSchema,
} from './schemas.ts';

export const conversationsRouter = createRouter();

conversationsRouter.route('/', attachmentsRouter);

conversationsRouter.openapi(
  defineRoute({
    operationId: 'listConversations',
    summary: 'List the viewer’s conversations, most recently active first',
    description:
      'A participant who is hidden, suspended or blocked has no details but `id` and ' +
      '`displayName`.',
    method: 'get',
    path: '/conversations',
    access: 'member',
    request: { query: conversationQuerySchema },
    responses: {
      200: describeJson(createPageSchema(conversationSchema), 'A page of conversations'),
    },
  }),
  async (c) =>
    c.json(await getConversationPage(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

conversationsRouter.openapi(
  defineRoute({
    operationId: 'openConversation',
    summary: 'Get or create the conversation with a person, or about a proposal',
    method: 'post',
    path: '/conversations',
    access: 'listed',
    request: {
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(openConversationRequestSchema),
    },
    responses: { 201: describeJson(conversationSchema, 'The new or existing conversation') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const id = await createOnce(c, (context) =>
      openConversation(context, viewer.id, c.req.valid('json')),
    );
    return c.json(await getConversation(context, viewer.id, id), 201);
  },
);

conversationsRouter.openapi(
  defineRoute({
    operationId: 'countUnreadMessages',
    summary: 'Count the viewer’s unread messages in all conversations',
    method: 'get',
    path: '/conversations/unread-count',
    access: 'member',
    responses: { 200: describeJson(unreadMessageCountSchema, 'The total') },
  }),
  async (c) =>
    c.json({ unreadCount: await countUnreadMessages(c.var.context, c.var.viewer.id) }, 200),
);

conversationsRouter.openapi(
  defineRoute({
    operationId: 'getConversation',
    summary: 'Get a conversation',
    method: 'get',
    path: '/conversations/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(conversationSchema, 'The conversation') },
  }),
  async (c) =>
    c.json(await getConversation(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

conversationsRouter.openapi(
  defineRoute({
    operationId: 'listMessages',
    summary: 'List the messages of a conversation, newest first',
    method: 'get',
    path: '/conversations/{id}/messages',
    access: 'member',
    request: { params: idParamsSchema, query: messageQuerySchema },
    responses: { 200: describeJson(createPageSchema(messageSchema), 'A page of messages') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await getMessagePage(context, viewer.id, id, c.req.valid('query')), 200);
  },
);
