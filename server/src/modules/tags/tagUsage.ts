import { sql, type SQL } from 'drizzle-orm';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';

// Users and tasks each have two partial indexes that cover all rows between them. The planner uses
// them only if the condition names both predicates, and would otherwise scan the table.

export function isUserWithTag(tagId: number | SQL): SQL {
  return sql`(${users.tagIds} @> array[${tagId}::int] and (${users.isListed} or not ${users.isListed}))`;
}

export function isTaskWithTag(tagId: number | SQL): SQL {
  return sql`(${tasks.tagIds} @> array[${tagId}::int] and (${tasks.status} = 'open' or ${tasks.status} <> 'open'))`;
}

/** Whether anyone but `userId` has a row of `tags`. */
export function isTagUsedByOthers(userId: string): SQL {
  const tagId = sql`${tags}.id`;
  // With `exists`, the planner expects an early match and scans the tables, all of them for a rare tag.
  return sql`${userId} <> any(array(
    select ${users.id} from ${users} where ${isUserWithTag(tagId)}
    union all
    select ${offerings.ownerId} from ${offerings} where ${offerings.tagIds} @> array[${tagId}]
    union all
    select ${tasks.ownerId} from ${tasks} where ${isTaskWithTag(tagId)}))`;
}
