import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import {
  moderationActions,
  reports,
  retainedEmailHashes,
  users,
  type UserRow,
} from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { updateUser } from '../users/updateUser.ts';
import { hashEmail } from './emailCodes.ts';

// Deleting an account and signing up again must not lift a suspension or evade an open report.

function isUnderModeration(userId: UserIdExpression): SQL {
  return sql`(
    exists (select from ${users} suspended where suspended.id = ${userId} and suspended.suspended_at is not null)
    or exists (select from ${reports} where ${reports.targetUserId} = ${userId} and ${reports.status} = 'open'))`;
}

/** Stores the hash of `email` if the locked user is suspended or has an open report. */
export async function retainEmailHash(
  context: Context,
  userId: string,
  email: string,
): Promise<void> {
  await context.db.execute(sql`
    insert into ${retainedEmailHashes} (email_hash, user_id)
    select ${hashEmail(context, email)}, ${userId} where ${isUnderModeration(userId)}
    on conflict (email_hash) do update set user_id = excluded.user_id`);
}

/** Returns the id of the deleted user who had `email` and is still suspended or reported. */
export async function findRetainedUserId(
  context: Context,
  email: string,
): Promise<string | undefined> {
  const [row] = await context.db
    .select({ userId: retainedEmailHashes.userId })
    .from(retainedEmailHashes)
    .where(
      and(
        eq(retainedEmailHashes.emailHash, hashEmail(context, email)),
        isUnderModeration(retainedEmailHashes.userId),
      ),
    );
  return row?.userId;
}

/** Moves the suspension, reports and audit entries of a deleted user to the new `user` who has the same `email`. */
export async function inheritModerationRecord(
  context: Context,
  user: UserRow,
  email: string,
): Promise<void> {
  const deletedUserId = await findRetainedUserId(context, email);
  if (deletedUserId !== undefined) {
    // No other transaction can see `user` yet, so locking a second user here cannot deadlock.
    const deletedUser = getFirstRow(await lockUsers(context, [deletedUserId]));
    const { suspendedAt, suspensionReason } = deletedUser;
    await updateUser(context, user, { suspendedAt, suspensionReason });
    await updateUser(context, deletedUser, { suspendedAt: null, suspensionReason: null });
    await context.db
      .update(reports)
      .set({ targetUserId: user.id })
      .where(eq(reports.targetUserId, deletedUserId));
    await context.db
      .update(moderationActions)
      .set({ targetUserId: user.id })
      .where(eq(moderationActions.targetUserId, deletedUserId));
  }
  await context.db
    .delete(retainedEmailHashes)
    .where(eq(retainedEmailHashes.emailHash, hashEmail(context, email)));
}

export async function purgeRetainedEmailHashes({ db }: Context): Promise<void> {
  await db.delete(retainedEmailHashes).where(not(isUnderModeration(retainedEmailHashes.userId)));
}
