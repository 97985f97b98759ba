import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { isProfileVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';

/** Throws a 404 unless `viewerId` may read the profile of `userId`. */
export async function assertProfileVisible(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<void> {
  const isVisible = and(eq(users.id, userId), isProfileVisible(viewerId));
  if ((await context.db.$count(users, isVisible)) === 0) {
    throw createNotFoundError('profile', userId);
  }
}
