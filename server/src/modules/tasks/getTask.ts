import { z } from '@hono/zod-openapi';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { collaborations, matchAlerts, tasks, users } from '../../db/schema/index.ts';
import { isTaskVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { hasPrivateContent, selectPrivateDetails } from './detailGrants.ts';
import { selectTaskFiles, taskFileSchema } from './taskFiles.ts';
import { buildTaskSummary, getTaskSummaryColumns, taskSummaryShape } from './taskSummary.ts';

export const taskSchema = z
  .object({
    ...taskSummaryShape,
    /** The task's active or completed collaboration, if the viewer is a member of it. */
    collaborationId: idSchema.nullable(),
    alertCount: z
      .int()
      .nullable()
      .describe('How many researchers were alerted; only for the owner.'),
    hasPrivateDetails: z
      .boolean()
      .openapi({ description: 'There is private text or a private file.' }),
    privateDetails: z
      .string()
      .nullable()
      .openapi({ description: 'Null unless the viewer is the owner or has a grant.' }),
    files: z.array(taskFileSchema).describe('Private files are listed only with a grant.'),
  })
  .openapi('Task');

export type Task = z.infer<typeof taskSchema>;

const getTaskQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({
      ...getTaskSummaryColumns(viewerId),
      files: selectTaskFiles(viewerId),
      hasPrivateDetails: hasPrivateContent(),
      privateDetails: selectPrivateDetails(viewerId),
      alertCount: sql<number | null>`case when ${tasks.ownerId} = ${viewerId} then (
        select count(*)::int from ${matchAlerts} where ${matchAlerts.taskId} = ${tasks.id}) end`,
      collaborationId: sql<string | null>`case when ${tasks.status} <> 'open' then (
        select ${collaborations.id} from ${collaborations}
        where ${collaborations.taskId} = ${tasks.id} and ${collaborations.status} <> 'cancelled'
          and ${viewerId} in (${collaborations.ownerId}, ${collaborations.collaboratorId})) end`,
    })
    .from(tasks)
    .innerJoin(users, eq(users.id, tasks.ownerId))
    .where(and(eq(tasks.id, sql.placeholder('taskId')), isTaskVisible(viewerId)))
    .prepare('get_task');
});

export async function getTask(context: Context, viewerId: string, taskId: string): Promise<Task> {
  const [row] = await getTaskQuery(context.db).execute({ viewerId, taskId });
  if (!row) {
    throw createNotFoundError('task', taskId);
  }
  const { alertCount, collaborationId, hasPrivateDetails, privateDetails, files } = row;
  return {
    ...buildTaskSummary(row, viewerId),
    alertCount,
    collaborationId,
    hasPrivateDetails,
    privateDetails,
    files,
  };
}
