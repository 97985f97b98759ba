import { sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { lockUsers } from '../../../db/locks.ts';
import {
  blocks,
  collaborations,
  connections,
  follows,
  invitations,
  proposals,
  questions,
  similarIdeaTaps,
  tasks,
  users,
  type TaskRow,
  type UserRow,
} from '../../../db/schema/index.ts';

/** The rows of an account as they were before its deletion. */
export interface LockedAccount {
  user: UserRow;
  ownTasks: TaskRow[];
  /** Other users' tasks on which the user has a proposal, a question, a tap or an invitation. */
  otherTasks: TaskRow[];
}

// Every write that relates the user to another user or to a task holds the user's lock. Both sets
// below are therefore stable once the deletion holds that lock, and can grow until then.

/** Returns the users whose counters or shared rows the deletion changes. */
async function findRelatedUserIds({ db }: Context, userId: string): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select followee_id as id from ${follows} where follower_id = ${userId}
    union select follower_id from ${follows} where followee_id = ${userId}
    union select addressee_id from ${connections} where requester_id = ${userId}
    union select requester_id from ${connections} where addressee_id = ${userId}
    union select blocked_id from ${blocks} where blocker_id = ${userId}
    union select blocker_id from ${blocks} where blocked_id = ${userId}
    union select collaborator_id from ${collaborations} where owner_id = ${userId}
    union select owner_id from ${collaborations} where collaborator_id = ${userId}`);
  return rows.map((row) => row.id);
}

/** As `lockUsers`, without the rows: decoding those of thousands of followers blocks the event loop. */
async function lockUserIds({ db }: Context, userIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)})`)
    .orderBy(users.id)
    .for('no key update');
  return new Set(rows.map((row) => row.id));
}

/** Returns the user, or undefined if another user became related while the locks were awaited. */
async function tryLockRelatedUsers(context: Context, userId: string): Promise<UserRow | undefined> {
  const lockedIds = await lockUserIds(context, [
    userId,
    ...(await findRelatedUserIds(context, userId)),
  ]);
  const [user] = await lockUsers(context, [userId]);
  if (!user) {
    throw new Error(`user ${userId} does not exist`);
  }
  const currentIds = await findRelatedUserIds(context, userId);
  return currentIds.every((id) => lockedIds.has(id)) ? user : undefined;
}

/**
 * Locks the user with every related user and returns the user. Locking a newly related user would
 * break the lock order, so a rollback to the savepoint releases the locks before the next attempt.
 */
async function lockRelatedUsers(context: Context, userId: string): Promise<UserRow> {
  await context.db.execute(sql`savepoint related_users`);
  let user = await tryLockRelatedUsers(context, userId);
  while (!user) {
    await context.db.execute(sql`rollback to savepoint related_users`);
    user = await tryLockRelatedUsers(context, userId);
  }
  await context.db.execute(sql`release savepoint related_users`);
  return user;
}

/** Locks the user's tasks and those on which they have a row. A task's lock guards those rows. */
function lockRelatedTasks({ db }: Context, userId: string): Promise<TaskRow[]> {
  const taskIds = sql`
    select own.id from ${tasks} own where own.owner_id = ${userId}
    union select task_id from ${proposals} where proposer_id = ${userId}
    union select task_id from ${questions} where asker_id = ${userId}
    union select task_id from ${similarIdeaTaps} where user_id = ${userId}
    union select task_id from ${invitations} where user_id = ${userId}`;
  return db
    .select()
    .from(tasks)
    .where(sql`${tasks.id} = any(array(${taskIds}))`)
    .orderBy(tasks.id)
    .for('no key update');
}

/** Locks the user, every related user and every related task. */
export async function lockAccount(context: Context, userId: string): Promise<LockedAccount> {
  const user = await lockRelatedUsers(context, userId);
  const relatedTasks = await lockRelatedTasks(context, userId);
  return {
    user,
    ownTasks: relatedTasks.filter((task) => task.ownerId === userId),
    otherTasks: relatedTasks.filter((task) => task.ownerId !== userId),
  };
}
