import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { createNotFoundError } from '../errors.ts';
import { users } from './schema/index.ts';
import { isUserVisible } from './visibility.ts';

/** Guards the lists that belong to a profile. */
export async function assertUserVisible(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<void> {
  const condition = and(eq(users.id, userId), isUserVisible(viewerId, users.id));
  if ((await context.db.$count(users, condition)) === 0) {
    throw createNotFoundError('profile', userId);
  }
}
