import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { isUserVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';

/** Throws a 404 unless `viewerId` may follow or contact `userId`. */
export async function assertUserVisible(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<void> {
  const isVisible = and(eq(users.id, userId), isUserVisible(viewerId, users.id));
  if ((await context.db.$count(users, isVisible)) === 0) {
    throw createNotFoundError('profile', userId);
  }
}
