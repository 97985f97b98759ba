import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { tasks, users } from '../../../db/schema/index.ts';
import { isTaskVisible, isUserVisible } from '../../../db/visibility.ts';

/** Loads the value of one property of the export. It names each column that it exports. */
export type SectionLoader = (context: Context, userId: string) => Promise<unknown>;

/** Selects another user's id and name, or null if the exporting user may not see them. */
export function selectPerson(viewerId: string, personId: SQLWrapper): SQL {
  const query = sql`
    select json_build_object('id', person.id, 'displayName', person.display_name) from ${users} person
    where person.id = ${personId} and ${isUserVisible(viewerId, sql`person.id`)}`;
  return sql`(${query})`;
}

/** Selects a task's id and title, or null if the exporting user may not see it. */
export function selectTask(viewerId: string, taskId: SQLWrapper): SQL {
  const query = sql`
    select json_build_object('id', ${tasks.id}, 'title', ${tasks.title}) from ${tasks}
    where ${tasks.id} = ${taskId} and ${isTaskVisible(viewerId)}`;
  return sql`(${query})`;
}
