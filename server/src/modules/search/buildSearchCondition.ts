import { and, arrayContains, eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  follows,
  offerings,
  searchDocuments,
  tagKind,
  tasks,
  users,
  type SearchScope,
} from '../../db/schema/index.ts';
import { isOfferingListed, isTaskListed, isUnblocked, isUserListed } from '../../db/visibility.ts';
import { findTagIds } from '../tags/resolveTags.ts';
import type { SearchQuery } from './schemas.ts';

type FilterColumns = Record<'userId' | 'tagIds' | 'country', SQLWrapper>;

/** Builds the filters that every scope has, for the columns of one scope. */
async function buildSharedFilters(
  context: Context,
  viewerId: string,
  query: SearchQuery,
  columns: FilterColumns,
): Promise<SQL[]> {
  const filters: SQL[] = [];
  for (const kind of tagKind.enumValues) {
    const label = query[kind];
    if (label !== undefined) {
      const [tagId] = await findTagIds(context, kind, [label], kind);
      filters.push(tagId ? sql`${columns.tagIds} @> array[${tagId}::integer]` : sql`false`);
    }
  }
  if (query.country !== undefined) {
    filters.push(sql`${columns.country} = ${query.country}`);
  }
  if (query.following === 'true') {
    filters.push(sql`${columns.userId} = any(array(
      select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${viewerId}))`);
  }
  return filters;
}

function selectVisibleTasks(viewerId: string, filters: (SQL | undefined)[]): SQL {
  const isMatchingTask = and(eq(tasks.status, 'open'), isTaskListed(viewerId), ...filters);
  return sql`${searchDocuments.scope} = 'tasks'
    and ${searchDocuments.id} in (select ${tasks.id} from ${tasks} where ${isMatchingTask})`;
}

function selectVisibleResearchers(viewerId: string, filters: SQL[]): SQL {
  if (filters.length === 0) {
    return sql`${searchDocuments.scope} = 'researchers' and ${isUserListed(viewerId, searchDocuments.id)}`;
  }
  // Outside the subquery, the planner can check the visibility of every document before filtering.
  const isMatchingUser = and(users.isListed, isUnblocked(viewerId, users.id), ...filters);
  return sql`${searchDocuments.scope} = 'researchers'
    and ${searchDocuments.id} in (select ${users.id} from ${users} where ${isMatchingUser})`;
}

function selectVisibleOfferings(viewerId: string, filters: (SQL | undefined)[]): SQL {
  const isMatchingOffering = and(isOfferingListed(viewerId), ...filters);
  return sql`${searchDocuments.scope} = 'offerings'
    and ${searchDocuments.id} in (select ${offerings.id} from ${offerings} where ${isMatchingOffering})`;
}

/**
 * Selects the documents of `scope` that the viewer may see. If the query reads no document older
 * than `oldestCreatedAt`, passing it replaces a lookup for each task with one range scan.
 */
export function buildVisibilityCondition(
  viewerId: string,
  scope: SearchScope,
  oldestCreatedAt: string | null = null,
): SQL {
  switch (scope) {
    case 'tasks':
      return selectVisibleTasks(
        viewerId,
        oldestCreatedAt === null ? [] : [sql`${tasks.createdAt} >= ${oldestCreatedAt}`],
      );
    case 'researchers':
      return selectVisibleResearchers(viewerId, []);
    case 'offerings':
      return selectVisibleOfferings(viewerId, []);
  }
}

/** Selects the documents of the query's scope that pass its filters and that the viewer may see. */
export async function buildSearchCondition(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<SQL> {
  const buildFilters = (columns: FilterColumns): Promise<SQL[]> =>
    buildSharedFilters(context, viewerId, query, columns);
  switch (query.scope) {
    case 'tasks':
      return selectVisibleTasks(viewerId, [
        ...(await buildFilters({
          userId: tasks.ownerId,
          tagIds: tasks.tagIds,
          country: tasks.country,
        })),
        query.type && eq(tasks.type, query.type),
        query.dueBefore === undefined ? undefined : lte(tasks.dueDate, query.dueBefore),
        query.openTo && arrayContains(tasks.openTo, [query.openTo]),
        query.workMode && eq(tasks.workMode, query.workMode),
      ]);
    case 'researchers':
      return selectVisibleResearchers(
        viewerId,
        await buildFilters({ userId: users.id, tagIds: users.tagIds, country: users.country }),
      );
    case 'offerings':
      return selectVisibleOfferings(viewerId, [
        ...(await buildFilters({
          userId: offerings.ownerId,
          tagIds: offerings.tagIds,
          country: offerings.country,
        })),
        query.workMode && eq(offerings.workMode, query.workMode),
      ]);
  }
}
