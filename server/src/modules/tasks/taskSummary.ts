import { z } from '@hono/zod-openapi';
import { eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, isInIdList } from '../../db/database.ts';
import { savedTasks, similarIdeaTaps, tasks, users } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { createPageSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { listAllowedActions } from '../../policy.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { buildUserSummary, userSummaryColumns, userSummarySchema } from '../users/userSummary.ts';
import { selectUserTagIds } from '../users/userTagIds.ts';
import { selectFromNextTask } from './nextTask.ts';
import { selectProposalCount } from './proposalCount.ts';
import {
  taskOfferSchema,
  taskStatusSchema,
  taskTypeSchema,
  taskVisibilitySchema,
  workModeSchema,
} from './schemas.ts';
import { TASK_ACTIONS, taskPolicy } from './taskPolicy.ts';
import { selectViewerProposal, viewerProposalSchema } from './viewerProposal.ts';
import { selectHasCollaboration } from './visibleTask.ts';

const similarIdeaSchema = z.object({
  active: z.boolean(),
  /** Set once the viewer has been matched. */
  conversationId: idSchema.nullable(),
});

/** Includes the task's text, so that the app can open a task from a list without a request. */
export const taskSummaryShape = {
  id: idSchema,
  ownerId: idSchema,
  owner: userSummarySchema,
  title: z.string(),
  type: taskTypeSchema,
  objective: z.string(),
  fields: z.array(z.string()),
  techniques: z.array(z.string()),
  instruments: z.array(z.string()),
  deliverables: z.string(),
  startDate: dateSchema,
  dueDate: dateSchema,
  openTo: z.array(taskOfferSchema),
  version: z.int(),
  workMode: workModeSchema.nullable(),
  country: z.string().nullable(),
  visibility: taskVisibilitySchema,
  status: taskStatusSchema,
  nextTaskId: idSchema
    .nullable()
    .openapi({ description: 'The task that posted this one again, if the viewer can see it.' }),
  proposalCount: z.int(),
  similarCount: z.int(),
  createdAt: instantSchema,
  /** Only the owner can read a hidden task. */
  hiddenReason: z.string().nullable(),
  /** The task's tags that the viewer also has. Empty for the owner. */
  sharedTags: z.array(z.string()),
  isSaved: z.boolean(),
  hasApplied: z.boolean(),
  similarIdea: similarIdeaSchema,
  viewerProposal: viewerProposalSchema.nullable(),
  allowedActions: z.array(z.enum(TASK_ACTIONS)),
};

export const taskSummarySchema = z.object(taskSummaryShape).openapi('TaskSummary');
export const taskSummaryPageSchema = createPageSchema(taskSummarySchema);

export type TaskSummary = z.infer<typeof taskSummarySchema>;

/** The columns for `buildTaskSummary`. The query must join `users` on `tasks.ownerId`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column types.
export function getTaskSummaryColumns(viewerId: UserIdExpression) {
  return {
    id: tasks.id,
    ownerId: tasks.ownerId,
    owner: userSummaryColumns,
    title: tasks.title,
    type: tasks.type,
    objective: tasks.objective,
    tagIds: tasks.tagIds,
    viewerTagIds: selectUserTagIds(viewerId),
    fields: selectTagLabels(tasks.fieldIds),
    techniques: selectTagLabels(tasks.techniqueIds),
    instruments: selectTagLabels(tasks.instrumentIds),
    deliverables: tasks.deliverables,
    startDate: tasks.startDate,
    dueDate: tasks.dueDate,
    openTo: tasks.openTo,
    version: tasks.version,
    workMode: tasks.workMode,
    country: tasks.country,
    visibility: tasks.visibility,
    status: tasks.status,
    nextTaskId: selectFromNextTask(viewerId, sql<string>`${tasks.id}`),
    hasCollaboration: selectHasCollaboration(viewerId),
    proposalCount: selectProposalCount(viewerId),
    similarCount: tasks.similarCount,
    createdAt: tasks.createdAt,
    hiddenAt: tasks.hiddenAt,
    hiddenReason: tasks.hiddenReason,
    isSaved: sql<boolean>`exists (
      select from ${savedTasks} saved where saved.user_id = ${viewerId} and saved.task_id = ${tasks.id})`,
    similarIdea: sql<z.infer<typeof similarIdeaSchema> | null>`(
      select json_build_object('active', tap.is_active, 'conversationId', tap.conversation_id)
      from ${similarIdeaTaps} tap where tap.task_id = ${tasks.id} and tap.user_id = ${viewerId})`,
    viewerProposal: selectViewerProposal(viewerId),
  };
}

export type TaskSummaryRow = SelectResultFields<ReturnType<typeof getTaskSummaryColumns>>;

function getSharedTags(row: TaskSummaryRow, viewerId: string): string[] {
  if (row.ownerId === viewerId) {
    return [];
  }
  // `tagIds` concatenates the three kinds in this order.
  const labels = [...row.fields, ...row.techniques, ...row.instruments];
  const isShared = row.tagIds.map((tagId) => row.viewerTagIds.includes(tagId));
  return labels.filter((_, index) => isShared[index]);
}

export function buildTaskSummary(row: TaskSummaryRow, viewerId: string): TaskSummary {
  const { status: proposalStatus, collaborationStatus } = row.viewerProposal ?? {};
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: buildUserSummary(row.owner),
    title: row.title,
    type: row.type,
    objective: row.objective,
    fields: row.fields,
    techniques: row.techniques,
    instruments: row.instruments,
    deliverables: row.deliverables,
    startDate: row.startDate,
    dueDate: row.dueDate,
    openTo: row.openTo,
    version: row.version,
    workMode: row.workMode,
    country: row.country,
    visibility: row.visibility,
    status: row.status,
    nextTaskId: row.nextTaskId,
    proposalCount: row.proposalCount,
    similarCount: row.similarCount,
    createdAt: row.createdAt.toISOString(),
    hiddenReason: row.hiddenAt ? (row.hiddenReason ?? '') : null,
    sharedTags: getSharedTags(row, viewerId),
    isSaved: row.isSaved,
    hasApplied:
      proposalStatus === 'pending' ||
      (proposalStatus === 'accepted' && collaborationStatus !== 'cancelled'),
    similarIdea: row.similarIdea ?? { active: false, conversationId: null },
    viewerProposal: row.viewerProposal,
    allowedActions: listAllowedActions(taskPolicy, { ...row, viewerId }),
  };
}

const getTaskSummariesQuery = cachePreparedQuery((db) =>
  db
    .select(getTaskSummaryColumns(sql.placeholder('viewerId')))
    .from(tasks)
    .innerJoin(users, eq(users.id, tasks.ownerId))
    .where(isInIdList(tasks.id, 'taskIds'))
    .prepare('get_task_summaries'),
);

/**
 * Adds the summary to each item of a ranked list, in one query and in the list's order. The caller
 * has checked that the viewer may see the tasks.
 */
export async function addTaskSummaries<Item extends { id: string }>(
  context: Context,
  viewerId: string,
  items: Item[],
): Promise<(Omit<Item, keyof TaskSummary> & TaskSummary)[]> {
  const rows = await getTaskSummariesQuery(context.db).execute({
    viewerId,
    taskIds: items.map((item) => item.id),
  });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return items.flatMap((item) => {
    const row = rowsById.get(item.id);
    return row ? [{ ...item, ...buildTaskSummary(row, viewerId) }] : [];
  });
}
