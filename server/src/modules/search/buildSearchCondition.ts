import { and, arrayContains, eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { follows, searchDocuments, tasks, users, type SearchScope } from '../../db/schema/index.ts';
import { isTaskListed, isUserListed } from '../../db/visibility.ts';
import { findTagIds } from '../tags/resolveTags.ts';
import type { SearchQuery } from './schemas.ts';

/** Builds the filters that both scopes have, for the columns of one scope. */
async function buildSharedFilters(
  context: Context,
  viewerId: string,
  query: SearchQuery,
  columns: { userId: SQLWrapper; tagIds: SQLWrapper },
): Promise<SQL[]> {
  const filters: SQL[] = [];
  if (query.field !== undefined) {
    const [fieldId] = await findTagIds(context, 'field', [query.field], 'field');
    filters.push(fieldId ? sql`${columns.tagIds} @> array[${fieldId}::integer]` : sql`false`);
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
  const passesFilters =
    filters.length === 0
      ? sql`true`
      : sql`${searchDocuments.id} in (select ${users.id} from ${users} where ${and(users.isListed, ...filters)})`;
  return sql`${searchDocuments.scope} = 'researchers'
    and ${isUserListed(viewerId, searchDocuments.id)}
    and ${passesFilters}`;
}

/** Selects the documents of `scope` that the viewer may see. */
export function buildVisibilityCondition(viewerId: string, scope: SearchScope): SQL {
  switch (scope) {
    case 'tasks':
      return selectVisibleTasks(viewerId, []);
    case 'researchers':
      return selectVisibleResearchers(viewerId, []);
  }
}

/** Selects the documents of the query's scope that pass its filters and that the viewer may see. */
export async function buildSearchCondition(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<SQL> {
  if (query.scope === 'researchers') {
    const columns = { userId: users.id, tagIds: users.tagIds };
    const filters = await buildSharedFilters(context, viewerId, query, columns);
    return selectVisibleResearchers(viewerId, filters);
  }

  const columns = { userId: tasks.ownerId, tagIds: tasks.tagIds };
  return selectVisibleTasks(viewerId, [
    ...(await buildSharedFilters(context, viewerId, query, columns)),
    query.type && eq(tasks.type, query.type),
    query.dueBefore === undefined ? undefined : lte(tasks.dueDate, query.dueBefore),
    query.openTo && arrayContains(tasks.openTo, [query.openTo]),
    query.workMode && eq(tasks.workMode, query.workMode),
    query.country === undefined ? undefined : eq(tasks.country, query.country),
  ]);
}
