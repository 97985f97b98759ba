import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { detailGrants, invitations, tasks } from '../../db/schema/index.ts';
import { canReadPrivateDetails, type UserIdExpression } from '../../db/visibility.ts';
import { hasPrivateFiles } from './taskFiles.ts';

/** The row of `tasks` has something that only a grant opens. */
export function hasPrivateContent(): SQL<boolean> {
  return sql<boolean>`(${tasks.privateDetails} <> '' or ${hasPrivateFiles()})`;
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

/** The private details of the row of `tasks`, or null if the viewer may not read them. */
export function selectPrivateDetails(viewerId: UserIdExpression): SQL<string | null> {
  return sql<
    string | null
  >`case when ${canReadPrivateDetails(viewerId)} then ${tasks.privateDetails} end`;
}

/** `userId` has a grant on the row of `tasks`. */
export function hasDetailGrant(userId: UserIdExpression): SQL<boolean> {
  const grant = sql`select from ${detailGrants} where ${detailGrants.taskId} = ${tasks.id} and ${detailGrants.userId} = ${userId}`;
  return sql<boolean>`exists (${grant})`;
}

/** An invitee who has no access to the source's private content gets none to that of the copy. */
export async function deleteWithheldGrants(
  context: Context,
  ownerId: string,
  sourceTaskId: string,
  copyId: string,
): Promise<void> {
  await context.db.execute(sql`
    delete from ${detailGrants} copied
    where copied.task_id = ${copyId} and copied.user_id in (
      select ${invitations.userId} from ${invitations} join ${tasks} on ${tasks.id} = ${invitations.taskId}
      where ${tasks.id} = ${sourceTaskId} and ${tasks.ownerId} = ${ownerId}
        and ${hasPrivateContent()} and not ${hasDetailGrant(invitations.userId)})`);
}

/** Deletes the grants that either user has given the other. The caller holds both users' locks. */
export async function deleteGrantsBetween(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await context.db.execute(sql`
    delete from ${detailGrants} using ${tasks}
    where ${tasks.id} = ${detailGrants.taskId}
      and (${detailGrants.userId}, ${tasks.ownerId}) in ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))`);
}
