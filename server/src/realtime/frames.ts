import { z } from '@hono/zod-openapi';
import { createTextSchema, errorSchema, idSchema } from '../http/schemas.ts';
import {
  conversationSchema,
  messageSchema,
  sequenceSchema,
} from '../modules/conversations/schemas.ts';
import { notificationSchema } from '../modules/notifications/schemas.ts';
import { CHANGED_RESOURCES } from './events.ts';

export const MAX_FRAME_BYTES = 64 * 1024;

export const CLOSE_CODES = {
  shuttingDown: 1001,
  /** The client may have missed frames. It reconnects and catches up. */
  interrupted: 1013,
  /** The session was revoked, or its user suspended or deleted. */
  sessionEnded: 4401,
  /** The user opened a newer socket past the limit. Reconnecting at once would close another. */
  tooManySockets: 4429,
} as const;

const sendMessageFrameSchema = z
  .object({
    type: z.literal('message.send'),
    clientId: idSchema,
    conversationId: idSchema,
    /** May be empty only with an attachment. */
    body: createTextSchema(0, 4000),
    attachmentId: idSchema.optional(),
  })
  .refine((frame) => frame.body !== '' || frame.attachmentId !== undefined, {
    path: ['body'],
    error: 'Write a message first',
  })
  .openapi('SendMessageFrame');

export const clientFrameSchema = z.discriminatedUnion('type', [
  sendMessageFrameSchema,
  z.object({
    type: z.literal('conversation.read'),
    conversationId: idSchema,
    sequence: sequenceSchema,
  }),
  // A client cannot observe protocol-level pings, so it tests the connection with this frame.
  z.object({ type: z.literal('ping') }),
]);

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.ack'), clientId: idSchema, message: messageSchema }),
  z.object({
    type: z.literal('message.error'),
    /** Null if the failed frame had no valid `clientId`. */
    clientId: idSchema.nullable(),
    error: errorSchema,
    /** Present if the failure is transient: the same frame may succeed after this delay. */
    retryAfterSeconds: z.int().optional(),
  }),
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('conversation.new'), conversation: conversationSchema }),
  z.object({
    type: z.literal('conversation.read'),
    conversationId: idSchema,
    userId: idSchema,
    sequence: sequenceSchema,
  }),
  z.object({
    type: z.literal('resource.changed'),
    resource: z.enum(CHANGED_RESOURCES),
    id: idSchema,
  }),
  z.object({ type: z.literal('notification.new'), notification: notificationSchema }),
  z.object({ type: z.literal('pong') }),
]);

export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
