import { z } from '@hono/zod-openapi';
import {
  taskOffer,
  taskStatus,
  taskType,
  taskVisibility,
  workMode,
} from '../../db/schema/index.ts';
import { countrySchema, createTextSchema, dateSchema, idSchema } from '../../http/schemas.ts';
import { createTagListSchema } from '../tags/schemas.ts';
import { taskFileLinksSchema } from './taskFiles.ts';

export const taskTypeSchema = z.enum(taskType.enumValues, 'Choose a task type');
export const taskStatusSchema = z.enum(taskStatus.enumValues);
export const taskOfferSchema = z.enum(taskOffer.enumValues);
export const taskVisibilitySchema = z.enum(taskVisibility.enumValues);
export const workModeSchema = z.enum(workMode.enumValues);

const taskInputSchema = z.object({
  title: createTextSchema(5, 120),
  type: taskTypeSchema,
  objective: createTextSchema(1, 4000),
  fields: createTagListSchema(5).min(1, 'Choose at least one field'),
  techniques: createTagListSchema(10).optional(),
  instruments: createTagListSchema(10).optional(),
  deliverables: createTextSchema(1, 4000),
  startDate: dateSchema,
  dueDate: dateSchema,
  openTo: z.array(taskOfferSchema).max(taskOffer.enumValues.length).optional(),
  workMode: workModeSchema.nullable().optional(),
  country: countrySchema.nullable().optional(),
  files: taskFileLinksSchema.optional(),
  visibility: taskVisibilitySchema.optional(),
  privateDetails: createTextSchema(0, 4000).optional(),
});

export const createTaskRequestSchema = taskInputSchema
  .extend({
    inviteeIds: z.array(idSchema).max(50, 'You can invite up to 50 people').optional(),
    sourceTaskId: idSchema.nullable().optional().openapi({
      description:
        'The viewer’s task that this one copies. Unless that is still open, it gets this one as its `nextTaskId`.',
    }),
  })
  .openapi('CreateTaskRequest');
export const updateTaskRequestSchema = taskInputSchema.partial().openapi('UpdateTaskRequest');

export type CreateTaskRequest = z.infer<typeof createTaskRequestSchema>;
export type UpdateTaskRequest = z.infer<typeof updateTaskRequestSchema>;
