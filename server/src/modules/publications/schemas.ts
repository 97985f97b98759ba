import { z } from '@hono/zod-openapi';
import { createPageSchema, createTextSchema, idSchema } from '../../http/schemas.ts';
import { tagReferenceSchema } from '../tags/schemas.ts';
import {
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_PUBLICATION_COUNT,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  MAX_VENUE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
  PUBLICATION_LIMIT_MESSAGE,
} from './limits.ts';
import { parseDoi, parseWebUrl } from './links.ts';

const YEAR_MESSAGE = 'Enter a four-digit year, like 2024';

/** Normalises the text with `parse`. An empty string yields null. */
function createLinkSchema(
  parse: (text: string) => string | null,
  message: string,
): z.ZodType<string | null | undefined, string | null | undefined> {
  return createTextSchema(0, MAX_URL_LENGTH)
    .refine((text) => text === '' || parse(text) !== null, message)
    .transform(parse)
    .nullable()
    .optional();
}

const publicationInputShape = {
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  venue: createTextSchema(0, MAX_VENUE_LENGTH).optional(),
  year: z.int(YEAR_MESSAGE).min(MIN_YEAR, YEAR_MESSAGE).max(MAX_YEAR, YEAR_MESSAGE),
  doi: createLinkSchema(parseDoi, 'A DOI looks like 10.1000/xyz123'),
  url: createLinkSchema(parseWebUrl, 'Enter a web address, like https://example.org/paper'),
};

export const publicationInputSchema = z.object(publicationInputShape).openapi('PublicationInput');

export const publicationUpdateSchema = z
  .object(publicationInputShape)
  .partial()
  .openapi('PublicationUpdate');

const importedPublicationSchema = z
  .object({
    ...publicationInputShape,
    keywords: z.array(createTextSchema(0, MAX_KEYWORD_LENGTH)).max(MAX_KEYWORD_COUNT).optional(),
  })
  .openapi('ImportedPublication');

/** Zod validates every element before the length, which would be slow for a huge array. */
function truncateItems(items: unknown): unknown {
  return Array.isArray(items) ? items.slice(0, MAX_PUBLICATION_COUNT + 1) : items;
}

export const publicationImportSchema = z
  .object({
    items: z.preprocess(
      truncateItems,
      z.array(importedPublicationSchema).max(MAX_PUBLICATION_COUNT, PUBLICATION_LIMIT_MESSAGE),
    ),
  })
  .openapi('PublicationImport');

export const importResultSchema = z
  .object({ importedCount: z.int(), duplicateCount: z.int() })
  .openapi('ImportResult');

const citationSchema = z.object({
  title: z.string(),
  venue: z.string(),
  year: z.int(),
  doi: z.string().nullable(),
  url: z.string().nullable(),
});

export const publicationSchema = z
  .object({
    id: idSchema,
    ...citationSchema.shape,
    /** The address to open: the DOI's if there is one, otherwise `url`. */
    link: z.string().nullable(),
  })
  .openapi('Publication');

export const publicationPageSchema = createPageSchema(publicationSchema);

const parsedCitationSchema = citationSchema.extend({
  keywords: z
    .array(z.string())
    .describe('The keywords that the file gives, used only to suggest tags'),
});

const parsedPublicationSchema = z
  .object({
    ...parsedCitationSchema.shape,
    /** Where the same work already is: on the profile, or earlier in the file. */
    duplicateIn: z.enum(['profile', 'file']).nullable(),
    addsDetails: z
      .boolean()
      .describe('Importing it gives its duplicate on the profile a missing venue, DOI or link'),
  })
  .openapi('ParsedPublication');

const skippedEntrySchema = z
  .object({ line: z.int(), label: z.string(), reason: z.string() })
  .openapi('SkippedEntry');

export const importPreviewSchema = z
  .object({ items: z.array(parsedPublicationSchema), skipped: z.array(skippedEntrySchema) })
  .openapi('ImportPreview');

const publicationTagSchema = z
  .object({ ...tagReferenceSchema.shape, publicationCount: z.int() })
  .openapi('PublicationTag');

export const publicationTagsSchema = z.object({ items: z.array(publicationTagSchema) });

export type PublicationTag = z.infer<typeof publicationTagSchema>;
export type ImportedPublication = z.infer<typeof importedPublicationSchema>;
export type Citation = z.infer<typeof citationSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ParsedCitation = z.infer<typeof parsedCitationSchema>;
export type ParsedPublication = z.infer<typeof parsedPublicationSchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type PublicationInput = z.infer<typeof publicationInputSchema>;
export type PublicationUpdate = z.infer<typeof publicationUpdateSchema>;
export type SkippedEntry = z.infer<typeof skippedEntrySchema>;
