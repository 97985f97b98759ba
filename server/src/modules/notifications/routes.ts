import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { countUnreadNotifications, listNotifications } from './getNotification.ts';
import { markNotificationRead, markNotificationsRead } from './markNotificationsRead.ts';
import { getPreferences, updatePreferences } from './preferences.ts';
import {
  notificationSchema,
  preferenceChangesSchema,
  preferencesSchema,
  readNotificationsInputSchema,
  unreadNotificationCountSchema,
} from './schemas.ts';

export const notificationsRouter = createRouter();

notificationsRouter.openapi(
  defineRoute({
    operationId: 'listNotifications',
    summary: 'List your notifications, newest first',
    method: 'get',
    path: '/notifications',
    access: 'unsuspended',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(notificationSchema), 'A page of the list') },
  }),
  async (c) =>
    c.json(await listNotifications(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

notificationsRouter.openapi(
  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: 'Count your unread notifications',
    method: 'get',
    path: '/notifications/unread-count',
    access: 'unsuspended',
    responses: { 200: describeJson(unreadNotificationCountSchema, 'The count') },
  }),
  async (c) =>
    c.json({ unreadCount: await countUnreadNotifications(c.var.context, c.var.viewer.id) }, 200),
);

notificationsRouter.openapi(
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark all your notifications as read, or those about one resource',
    method: 'post',
    path: '/notifications/read',
    access: 'unsuspended',
    request: { body: describeJsonBody(readNotificationsInputSchema) },
    responses: { 204: { description: 'They are read' } },
  }),
  async (c) => {
    await markNotificationsRead(c.var.context, c.var.viewer.id, c.req.valid('json').refId);
    return c.body(null, 204);
  },
);

notificationsRouter.openapi(
  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    method: 'post',
    path: '/notifications/{id}/read',
    access: 'unsuspended',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'It is read' } },
  }),
  async (c) => {
    await markNotificationRead(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

notificationsRouter.openapi(
  defineRoute({
    operationId: 'getNotificationPreferences',
    summary: 'Get your alert and email preferences',
    method: 'get',
    path: '/notification-preferences',
    access: 'unsuspended',
    responses: { 200: describeJson(preferencesSchema, 'The preferences') },
  }),
  async (c) => c.json(await getPreferences(c.var.context, c.var.viewer.id), 200),
);

notificationsRouter.openapi(
  defineRoute({
    operationId: 'updateNotificationPreferences',
    summary: 'Change some of your alert and email preferences',
    method: 'patch',
    path: '/notification-preferences',
    access: 'unsuspended',
    request: { body: describeJsonBody(preferenceChangesSchema) },
    responses: { 200: describeJson(preferencesSchema, 'The changed preferences') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    await updatePreferences(context, viewer.id, c.req.valid('json'));
    return c.json(await getPreferences(context, viewer.id), 200);
  },
);
