import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { offerings, tasks, type TaskRow } from '../../db/schema/index.ts';
import { isOfferingListed } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { listOfferingsByIds } from '../offerings/getOfferings.ts';
import { hasAnyTag, selectOverlapScore } from '../tags/tagOverlap.ts';
import { hasPrivateContent } from '../tasks/detailGrants.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { getVisibleTask } from '../tasks/visibleTask.ts';
import { selectInvitationState } from './invitations.ts';
import type { SuggestedOffering } from './schemas.ts';

const cursorSchema = z.object({ score: z.int32(), id: z.guid() });

/** A shared field is enough only if the task or the offering names no method and no instrument. */
function isMatchingOffering(task: TaskRow): SQL | undefined {
  const sharesField = hasAnyTag(offerings.tagIds, task.fieldIds);
  const specificTagIds = [...task.techniqueIds, ...task.instrumentIds];
  if (specificTagIds.length === 0) {
    return sharesField;
  }
  return or(
    hasAnyTag(offerings.tagIds, specificTagIds),
    and(sharesField, sql`${offerings.tagIds} = ${offerings.fieldIds}`),
  );
}

export async function listSuggestedOfferings(
  context: Context,
  viewerId: string,
  taskId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<SuggestedOffering>> {
  const task = await getVisibleTask(context, viewerId, taskId);
  assertAllowed(taskPolicy, task, 'invite');
  const after = cursor === undefined ? undefined : decodeCursor(cursor, cursorSchema);
  const score = selectOverlapScore(
    { field: offerings.fieldIds, method: offerings.methodIds, instrument: offerings.instrumentIds },
    task.tagIds,
  );
  const rows = await context.db
    .select({
      id: offerings.id,
      score: score.as('score'),
      hasPrivateDetails: hasPrivateContent(),
      invitationState: selectInvitationState(taskId, offerings.ownerId),
    })
    .from(offerings)
    .innerJoin(tasks, eq(tasks.id, taskId))
    .where(
      and(
        isMatchingOffering(task),
        isOfferingListed(viewerId),
        ne(offerings.ownerId, viewerId),
        after && sql`(${score}, ${offerings.id}) < (${after.score}, ${after.id})`,
      ),
    )
    .orderBy(sql`score desc`, desc(offerings.id))
    .limit(limit + 1);
  const page = buildPage(
    rows,
    limit,
    (row) => ({ score: row.score, id: row.id }),
    (row) => row.id,
  );

  const items = (await listOfferingsByIds(context, viewerId, page.items)).flatMap((offering) =>
    rows
      .filter((row) => row.id === offering.id)
      .map(({ invitationState, hasPrivateDetails }) => ({
        ...offering,
        invitationState,
        hasPrivateDetails,
      })),
  );
  return { ...page, items };
}
