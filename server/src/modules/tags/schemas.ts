import { z } from '@hono/zod-openapi';
import { tagKind } from '../../db/schema/index.ts';
import { createTextSchema, pageQuerySchema } from '../../http/schemas.ts';

export const tagLabelSchema = createTextSchema(1, 80);

export function createTagListSchema(maxItems: number): z.ZodArray<z.ZodString> {
  return z.array(tagLabelSchema).max(maxItems, `Choose at most ${maxItems}`);
}

/** A repeated query parameter, which arrives as a string when it occurs once. */
export const tagListParameterSchema = z
  .preprocess((value) => (typeof value === 'string' ? [value] : value), createTagListSchema(10))
  .optional();

export const commonTagQuerySchema = z.object({ fields: tagListParameterSchema });

const MAX_SUGGESTION_TEXT_LENGTH = 10_000;

const tagKindSchema = z.enum(tagKind.enumValues).openapi('TagKind');

export const tagQuerySchema = pageQuerySchema.extend({
  kind: tagKindSchema,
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

export const tagReferenceSchema = z
  .object({ kind: tagKindSchema, label: z.string() })
  .openapi('TagReference');

export const tagSuggestionRequestSchema = z
  .object({ text: createTextSchema(0, MAX_SUGGESTION_TEXT_LENGTH) })
  .openapi('TagSuggestionRequest');

export const tagSuggestionsSchema = z.object({ items: z.array(tagReferenceSchema) });

export type TagReference = z.infer<typeof tagReferenceSchema>;
export type TagQuery = z.infer<typeof tagQuerySchema>;
export type Tag = z.infer<typeof tagSchema>;
