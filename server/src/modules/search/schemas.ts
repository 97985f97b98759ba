import { z } from '@hono/zod-openapi';
import { searchScope } from '../../db/schema/index.ts';
import {
  countrySchema,
  createPageSchema,
  dateSchema,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { offeringSchema } from '../offerings/schemas.ts';
import { tagLabelSchema } from '../tags/schemas.ts';
import { taskOfferSchema, taskTypeSchema, workModeSchema } from '../tasks/schemas.ts';
import { taskSummarySchema } from '../tasks/taskSummary.ts';
import { userSummaryShape } from '../users/userSummary.ts';

/** `type`, `dueBefore` and `openTo` apply to tasks only, and `workMode` to all but researchers. */
export const searchQuerySchema = pageQuerySchema.extend({
  scope: z.enum(searchScope.enumValues).openapi('SearchScope').default('tasks'),
  q: z.string().default(''),
  field: tagLabelSchema.optional(),
  method: tagLabelSchema.optional(),
  instrument: tagLabelSchema.optional(),
  following: z.enum(['true', 'false']).optional(),
  type: taskTypeSchema.optional(),
  dueBefore: dateSchema.optional().openapi({ description: 'The latest due date, inclusive' }),
  openTo: taskOfferSchema.optional(),
  workMode: workModeSchema.optional(),
  country: countrySchema.optional(),
});

const researcherSummarySchema = z
  .object({
    ...userSummaryShape,
    country: z.string().nullable(),
    fields: z.array(z.string()),
    methods: z.array(z.string()),
    instruments: z.array(z.string()),
    /** The tags that the viewer also has. */
    sharedTags: z.array(z.string()),
  })
  .openapi('ResearcherSummary');

const matchShape = {
  /** The item has only some of the words of `q`. Such items follow those that have every word. */
  isPartialMatch: z.boolean(),
};

export const searchPageSchema = createPageSchema(
  z.union([
    taskSummarySchema.extend(matchShape),
    researcherSummarySchema.extend(matchShape),
    offeringSchema.extend(matchShape),
  ]),
).extend({
  /** A word of `q` matched nothing as typed, so its close spellings were searched for. */
  isCorrected: z.boolean(),
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type ResearcherSummary = z.infer<typeof researcherSummarySchema>;
export type SearchPage = z.infer<typeof searchPageSchema>;
