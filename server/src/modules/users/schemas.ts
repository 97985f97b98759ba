import { z } from '@hono/zod-openapi';
import { instantSchema } from '../../http/schemas.ts';
import { userSummaryShape } from './userSummary.ts';

export const meSchema = z
  .object({
    ...userSummaryShape,
    email: z.string(),
    bio: z.string(),
    fields: z.array(z.string()),
    methods: z.array(z.string()),
    instruments: z.array(z.string()),
    skills: z.array(z.string()),
    capabilities: z.array(z.string()),
    createdAt: instantSchema,
    isProfileComplete: z.boolean(),
    isModerator: z.boolean(),
    suspension: z.object({ reason: z.string() }).nullable(),
  })
  .openapi('Me');

export type Me = z.infer<typeof meSchema>;
