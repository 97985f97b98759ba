import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { detailGrants, tasks } from '../../db/schema/index.ts';

/** The row of `tasks` has something that only a grant opens. */
export function hasPrivateContent(): SQL<boolean> {
  return sql<boolean>`(${tasks.privateDetails} <> '')`;
}

/**
 * Adds the grants that come with an invitation or an acceptance. A task without private content
 * gets none, so that what its owner adds later is not shared unasked. The task must be locked.
 */
export async function addImpliedGrants(
  context: Context,
  taskId: string,
  userIds: string[],
): Promise<void> {
  await context.db.execute(sql`
    insert into ${detailGrants} (task_id, user_id, created_at)
    select ${tasks.id}, unnest(${sql.param(userIds)}::uuid[]), ${context.clock.now()}
    from ${tasks} where ${tasks.id} = ${taskId} and ${hasPrivateContent()}
    on conflict do nothing`);
}
