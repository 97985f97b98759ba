import { z } from '@hono/zod-openapi';
import { tagKind } from '../../db/schema/index.ts';
import { createTextSchema, pageQuerySchema } from '../../http/schemas.ts';

export const tagLabelSchema = createTextSchema(1, 80);

export function createTagListSchema(maxItems: number): z.ZodArray<z.ZodString> {
  return z.array(tagLabelSchema).max(maxItems, `Choose at most ${maxItems}`);
}

export const tagQuerySchema = pageQuerySchema.extend({
  kind: z.enum(tagKind.enumValues).openapi('TagKind'),
  q: z.string().default(''),
});

export const tagSchema = z
  .object({
    label: z.string(),
    aliases: z.array(z.string()),
    userCount: z.int(),
    /** `q` is the label or one of the aliases. Several exact matches make `q` ambiguous. */
    isExactMatch: z.boolean(),
  })
  .openapi('Tag');

export type TagQuery = z.infer<typeof tagQuerySchema>;
export type Tag = z.infer<typeof tagSchema>;
