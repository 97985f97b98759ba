import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { emailSchema } from '../auth/emailAddress.ts';
import { codeSchema } from '../auth/schemas.ts';

export const emailChangeRequestSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .openapi('EmailChangeRequest');

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: instantSchema,
    /** Accurate to an hour. */
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .openapi('Session');

export type EmailChangeRequest = z.infer<typeof emailChangeRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
