import { and, isNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { isOwnCase } from './caseConditions.ts';
import type { Target } from './schemas.ts';

/** Finds the active moderators: all of them, or those who may decide the case of `target`. */
export async function findModeratorIds(context: Context, target?: Target): Promise<string[]> {
  const moderators = await context.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.isModerator}`,
        isNull(users.suspendedAt),
        target && not(isOwnCase(users.id, target)),
      ),
    );
  return moderators.map((moderator) => moderator.id);
}
