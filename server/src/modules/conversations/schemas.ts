import { z } from '@hono/zod-openapi';
import { collaborationStatus, conversationKind } from '../../db/schema/index.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  MAX_INTEGER,
} from '../../http/schemas.ts';
import { attachmentSchema } from '../attachments/schemas.ts';
import { participantSchema } from '../users/userSummary.ts';
import { READ_ONLY_REASONS } from './readOnlyReason.ts';

export const sequenceSchema = z.int().min(0).max(MAX_INTEGER);

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    /** Null once the sender has deleted their account. */
    senderId: idSchema.nullable(),
    clientId: idSchema,
    sequence: sequenceSchema,
    /** A message that is not "visible" has an empty body and no attachment. */
    status: z.enum(['visible', 'hidden', 'deleted']),
    body: z.string(),
    attachment: z.union([attachmentSchema, z.null()]),
    /** The message carried a file, which its sender has deleted since. */
    isAttachmentDeleted: z.boolean(),
    /** Set only for the sender of a hidden message. */
    hiddenReason: z.string().nullable(),
    sentAt: instantSchema,
  })
  .openapi('Message');

const kindSchema = z.enum(conversationKind.enumValues);

export const conversationSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    /** Excludes a member who has deleted their account. */
    memberIds: z.array(idSchema),
    otherMember: participantSchema,
    /** Null if there is no task or the viewer may no longer read it. */
    taskId: idSchema.nullable(),
    taskTitle: z.string().nullable(),
    collaborationId: idSchema.nullable(),
    collaborationStatus: z.enum(collaborationStatus.enumValues).nullable(),
    isDelivered: z
      .boolean()
      .openapi({ description: 'True if staff closed the collaboration as delivered.' }),
    /** Set for a direct conversation about a proposal that the viewer may read. */
    proposalId: idSchema.nullable(),
    lastMessage: z.union([messageSchema, z.null()]),
    lastMessageAt: instantSchema,
    unreadCount: z.int(),
    lastReadSequence: sequenceSchema,
    otherLastReadSequence: sequenceSchema,
    readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
  })
  .openapi('Conversation');

// The properties are checked before the union, whose error cannot name the invalid one.
export const openConversationRequestSchema = z
  .object({ userId: idSchema.optional(), proposalId: idSchema.optional() })
  .pipe(
    z.union(
      [z.strictObject({ userId: z.string() }), z.strictObject({ proposalId: z.string() })],
      'Choose either a person or a proposal',
    ),
  )
  .openapi('OpenConversationRequest', { description: 'Send exactly one of the properties.' });

export const conversationQuerySchema = pageQuerySchema.extend({
  kind: kindSchema.optional(),
  /** Each word must occur in the other member's name or in the task's title. */
  q: createTextSchema(0, 100).optional(),
});

export const messageQuerySchema = pageQuerySchema.extend({
  /** Limits the list to the messages that a client has missed. */
  afterSequence: z.coerce.number().int().min(0).max(MAX_INTEGER).default(0),
});

export const unreadMessageCountSchema = z.object({ unreadCount: z.int() });

export type Message = z.infer<typeof messageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type OpenConversationRequest = z.infer<typeof openConversationRequestSchema>;
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
