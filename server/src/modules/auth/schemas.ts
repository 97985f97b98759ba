import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../http/schemas.ts';
import { meSchema } from '../profiles/schemas.ts';
import { emailSchema } from './emailAddress.ts';

export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the six digits from the email');

export const codeRequestSchema = z.object({ email: emailSchema }).openapi('CodeRequest');

export const signInRequestSchema = z
  .object({ email: emailSchema, code: codeSchema, deviceName: createTextSchema(0, 200).optional() })
  .openapi('SignInRequest');

export const signInResultSchema = z
  .object({ token: z.string(), user: meSchema })
  .openapi('SignInResult');

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
