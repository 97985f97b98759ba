import { z } from '@hono/zod-openapi';
import { tagKind } from '../../../db/schema/index.ts';
import { createTextSchema, MAX_INTEGER, pageQuerySchema } from '../../../http/schemas.ts';
import { tagLabelSchema } from '../../tags/schemas.ts';
import { actionReasonSchema } from '../schemas.ts';

export const tagParamsSchema = z.object({ id: z.coerce.number().int().min(1).max(MAX_INTEGER) });

export const customTagQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 80).default(''),
});

export const customTagSchema = z
  .object({
    id: z.int(),
    kind: z.enum(tagKind.enumValues),
    label: z.string(),
    userCount: z.int(),
    taskCount: z.int(),
    offeringCount: z.int(),
  })
  .openapi('CustomTag');

export const tagChangeSchema = z
  .object({ label: tagLabelSchema, reason: actionReasonSchema })
  .openapi('TagChangeInput');

export const tagRemovalSchema = z.object({ reason: actionReasonSchema }).openapi('TagRemovalInput');

export type CustomTagQuery = z.infer<typeof customTagQuerySchema>;
export type CustomTag = z.infer<typeof customTagSchema>;
export type TagChange = z.infer<typeof tagChangeSchema>;
