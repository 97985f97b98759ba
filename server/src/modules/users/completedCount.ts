import { sql, type SQL } from 'drizzle-orm';
import { collaborations, tasks, users } from '../../db/schema/index.ts';

/** The stored count of the row of `users` without the hidden tasks, which the profile's list omits. */
export function selectListedCompletedCount(): SQL<number> {
  const hiddenCount = sql`
    select count(*)::int from ${collaborations} completed
    join ${tasks} hidden on hidden.id = completed.task_id
    where (completed.owner_id = ${users.id} or completed.collaborator_id = ${users.id})
      and completed.status = 'completed' and hidden.hidden_at is not null`;
  return sql<number>`${users.completedCount} - (${hiddenCount})`;
}
