import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { tasks, users } from '../../db/schema/index.ts';
import { assertAllowed } from '../../policy.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { hasPrivateContent } from '../tasks/detailGrants.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { getVisibleTask } from '../tasks/visibleTask.ts';
import { buildUserSummary, userSummaryColumns } from '../users/userSummary.ts';
import { selectInvitationState } from './invitations.ts';
import { rankedResearcherSchema, rankResearchers } from './rankResearchers.ts';
import type { SuggestedResearcher } from './schemas.ts';

export async function listSuggestedResearchers(
  context: Context,
  viewerId: string,
  taskId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<SuggestedResearcher>> {
  const task = await getVisibleTask(context, viewerId, taskId);
  assertAllowed(taskPolicy, task, 'invite');
  const after = cursor === undefined ? undefined : decodeCursor(cursor, rankedResearcherSchema);
  const page = buildPage(
    await rankResearchers(context, { task, after, rowCount: limit + 1 }),
    limit,
    (researcher) => researcher,
    (researcher) => researcher,
  );

  const userIds = page.items.map((researcher) => researcher.id);
  const rows = await context.db
    .select({
      ...userSummaryColumns,
      sharedTags: selectTagLabels(sql`${users.tagIds} & ${sql.param(task.tagIds)}::int[]`),
      hasPrivateDetails: hasPrivateContent(),
      invitationState: selectInvitationState(taskId, users.id),
    })
    .from(users)
    .innerJoin(tasks, eq(tasks.id, taskId))
    .where(inArray(users.id, userIds));
  const items = page.items.flatMap(({ id, score }) =>
    rows
      .filter((row) => row.id === id)
      .map((row) => ({
        ...buildUserSummary(row),
        score,
        sharedTags: row.sharedTags,
        hasPrivateDetails: row.hasPrivateDetails,
        invitationState: row.invitationState,
      })),
  );
  return { ...page, items };
}
