import { z } from '@hono/zod-openapi';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../users/userSummary.ts';

export const connectionActionSchema = z.enum(['accept', 'decline', 'withdraw', 'remove']);
const connectionFilterSchema = z.enum(['accepted', 'incoming', 'outgoing']);

const connectionStateShape = {
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  /** A declined request stays "pending" for its requester. */
  status: z.enum(['pending', 'accepted']),
  createdAt: instantSchema,
  allowedActions: z.array(connectionActionSchema),
};

export const connectionStateSchema = z.object(connectionStateShape).openapi('ConnectionState');

export const connectionSchema = z
  .object({ ...connectionStateShape, user: userSummarySchema })
  .openapi('Connection');

export const connectionPageSchema = createPageSchema(connectionSchema);

export const connectionQuerySchema = pageQuerySchema.extend({
  filter: connectionFilterSchema.default('accepted'),
});

export const connectionRequestSchema = z
  .object({ addresseeId: idSchema })
  .openapi('ConnectionRequest');

const followSchema = z
  .object({ user: userSummarySchema, isFollowing: z.boolean() })
  .openapi('Follow');

export const followPageSchema = createPageSchema(followSchema);

export const networkCountsSchema = z
  .object({ connectionCount: z.int(), incomingCount: z.int() })
  .openapi('NetworkCounts');

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionAction = z.infer<typeof connectionActionSchema>;
export type ConnectionFilter = z.infer<typeof connectionFilterSchema>;
export type ConnectionState = z.infer<typeof connectionStateSchema>;
export type Follow = z.infer<typeof followSchema>;
export type NetworkCounts = z.infer<typeof networkCountsSchema>;
