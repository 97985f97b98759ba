import { z } from '@hono/zod-openapi';
import { amendmentStatus } from '../../../db/schema/index.ts';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import { contributionRolesSchema } from '../contributionRoles.ts';
import { AMENDMENT_ACTIONS } from './amendmentPolicy.ts';

/** The values of a collaboration that its members can amend. */
export const agreementSchema = z
  .object({
    terms: z.string(),
    deliverables: z.string(),
    dueDate: dateSchema,
    contributionRoles: contributionRolesSchema,
  })
  .openapi('Agreement');

export const newAmendmentSchema = z
  .object({
    terms: createTextSchema(0, 1000),
    deliverables: createTextSchema(1, 4000),
    dueDate: dateSchema,
    contributionRoles: contributionRolesSchema,
    note: createTextSchema(0, 500),
  })
  .partial()
  .openapi('NewAmendment', { description: 'At least one value must differ from the agreement.' });

export const amendmentSchema = z
  .object({
    id: idSchema,
    collaborationId: idSchema,
    status: z.enum(amendmentStatus.enumValues),
    isByViewer: z.boolean(),
    terms: z.string().nullable(),
    deliverables: z.string().nullable(),
    dueDate: dateSchema.nullable(),
    contributionRoles: contributionRolesSchema.nullable(),
    previous: agreementSchema,
    note: z.string().nullable(),
    createdAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
    hiddenReason: z.string().nullable().openapi({
      description: 'Why a moderator hid the amendment. Only its proposer receives it.',
    }),
    allowedActions: z.array(z.enum(AMENDMENT_ACTIONS)),
  })
  .openapi('Amendment', {
    description: 'A null value is unchanged. `previous` is the agreement when it was proposed.',
  });

export type Agreement = z.infer<typeof agreementSchema>;
export type NewAmendment = z.infer<typeof newAmendmentSchema>;
export type Amendment = z.infer<typeof amendmentSchema>;
