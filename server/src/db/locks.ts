import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { ApiError, createNotFoundError } from '../errors.ts';
import { cachePreparedQuery, isInIdList } from './database.ts';
import { tasks, users, type TaskRow, type UserRow } from './schema/index.ts';

// Lock order, which prevents deadlocks: users by id, then tasks, then a proposal, collaboration or
// conversation, then tags by id.

const getLockUsersQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(users)
    .where(isInIdList(users.id, 'userIds'))
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_users'),
);

const getLockTaskQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(tasks)
    .where(eq(tasks.id, sql.placeholder('taskId')))
    .for('no key update')
    .prepare('lock_task'),
);

/** Locks every user that the transaction depends on. Call it once, before any other lock. */
export function lockUsers(context: Context, userIds: string[]): Promise<UserRow[]> {
  return getLockUsersQuery(context.db).execute({ userIds });
}

/**
 * Locks the acting user with `otherUserIds` and returns the acting user. Refuses an actor who was
 * deleted or suspended after the request was authenticated.
 */
export async function lockActor(
  context: Context,
  viewerId: string,
  otherUserIds: string[] = [],
): Promise<UserRow> {
  const lockedUsers = await lockUsers(context, [viewerId, ...otherUserIds]);
  const actor = lockedUsers.find((user) => user.id === viewerId);
  if (!actor || actor.deletedAt) {
    throw new ApiError('unauthenticated', 'Sign in to continue', {
      detail: `user ${viewerId} is deleted`,
    });
  }
  if (actor.suspendedAt) {
    throw new ApiError('account_suspended', 'Your account is suspended', {
      detail: `user ${viewerId} is suspended`,
    });
  }
  return actor;
}

/** Locks a task without checking its visibility. */
export async function lockTask(context: Context, taskId: string): Promise<TaskRow> {
  const [task] = await getLockTaskQuery(context.db).execute({ taskId });
  if (!task) {
    throw createNotFoundError('task', taskId);
  }
  return task;
}
