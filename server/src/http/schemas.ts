import { z } from '@hono/zod-openapi';
import { countries } from 'countries-list';
import { ERROR_CODES } from '../errors.ts';
import { countVisibleCharacters, removeInvisibleCharacters } from '../utils/text.ts';

/** The largest value of a PostgreSQL integer column. */
export const MAX_INTEGER = 2 ** 31 - 1;

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 3166-1 alpha-2 code. */
export const countrySchema = z
  .string()
  .refine((code) => Object.hasOwn(countries, code), 'Choose a country from the list');

export const instantSchema = z.iso.datetime();

/** A calendar date as YYYY-MM-DD, never an instant. */
export const dateSchema = z.iso
  .date('Choose a valid date')
  .refine((date) => date >= '1900' && date < '2200', 'Choose a date between 1900 and 2199');

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

/**
 * Text that a user types. It is trimmed, and its limits count Unicode code points. Invisible ones do
 * not count towards `minLength`, and text with nothing else is empty.
 */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => (removeInvisibleCharacters(text).trim() === '' ? '' : text))
    .refine(isStorableText, 'Remove the unsupported characters')
    .refine(
      (text) => minLength === 0 || countVisibleCharacters(text) >= minLength,
      minLength === 1 ? 'Fill this in' : `Use at least ${minLength} characters`,
    )
    .refine(
      (text) => text.length <= maxLength || [...text].length <= maxLength,
      `Use at most ${maxLength.toLocaleString('en')} characters`,
    )
    .openapi({ minLength, maxLength });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(50, 'A page holds at most 50 items').default(20),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    createdId: z
      .uuid()
      .optional()
      .describe('With idempotency_key_reused: what the earlier request created'),
  })
  .openapi('Error');
