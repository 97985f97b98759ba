import { z } from '@hono/zod-openapi';
import { workMode } from '../../db/schema/index.ts';
import {
  countrySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { createTagListSchema } from '../tags/schemas.ts';
import { userSummarySchema } from '../users/userSummary.ts';
import { OFFERING_ACTIONS } from './offeringPolicy.ts';

const workModeSchema = z.enum(workMode.enumValues);

// A request copies the title and the tags into a task, so their limits must not exceed a task's.
const offeringInputShape = {
  title: createTextSchema(5, 120),
  description: createTextSchema(1, 1000),
  fields: createTagListSchema(5).min(1, 'Choose at least one field'),
  methods: createTagListSchema(10).optional(),
  instruments: createTagListSchema(10).optional(),
  workMode: workModeSchema.nullable().optional(),
  country: countrySchema.nullable().optional(),
  isAvailable: z.boolean().optional(),
};

export const offeringInputSchema = z.object(offeringInputShape).openapi('OfferingInput');
export const offeringUpdateSchema = z
  .object(offeringInputShape)
  .partial()
  .openapi('OfferingUpdate');

export const offeringSchema = z
  .object({
    id: idSchema,
    owner: userSummarySchema,
    title: z.string(),
    description: z.string(),
    fields: z.array(z.string()),
    methods: z.array(z.string()),
    instruments: z.array(z.string()),
    workMode: workModeSchema.nullable(),
    country: z.string().nullable(),
    isAvailable: z.boolean(),
    /** Set when a moderator has hidden the offering, which only its owner can then read. */
    hiddenReason: z.string().nullable(),
    createdAt: instantSchema,
    allowedActions: z.array(z.enum(OFFERING_ACTIONS)),
  })
  .openapi('Offering');

export const offeringListSchema = createPageSchema(offeringSchema).extend({
  /** The list is the viewer's own and has room for another offering. */
  canAdd: z.boolean(),
});

export type Offering = z.infer<typeof offeringSchema>;
export type OfferingInput = z.infer<typeof offeringInputSchema>;
export type OfferingUpdate = z.infer<typeof offeringUpdateSchema>;
