import { z } from '@hono/zod-openapi';
import { createPageSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const blockResultSchema = z
  .object({
    /** A block cancels none of these; the app offers to. */
    activeCollaborations: z.array(z.object({ id: idSchema, title: z.string() })),
  })
  .openapi('BlockResult');

/** Has no profile details, since the blocked user may have blocked the viewer too. */
const blockedUserSchema = z
  .object({ id: idSchema, displayName: z.string(), blockedAt: instantSchema })
  .openapi('BlockedUser');

export const blockedUserPageSchema = createPageSchema(blockedUserSchema);

export type BlockResult = z.infer<typeof blockResultSchema>;
export type BlockedUser = z.infer<typeof blockedUserSchema>;
