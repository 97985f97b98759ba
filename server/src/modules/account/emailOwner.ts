import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users, type UserRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { findRetainedUserId } from '../auth/retainedEmailHashes.ts';
import { recomputeEmailDomain } from '../users/emailDomain.ts';
import { updateUser } from '../users/updateUser.ts';

export async function findUserByEmail(
  context: Context,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  return user;
}

/** An address is also taken while it carries a deleted user's suspension or open report. */
export async function isEmailTaken(context: Context, email: string): Promise<boolean> {
  const user = await findUserByEmail(context, email);
  const retainedUserId = await findRetainedUserId(context, email);
  return user !== undefined || retainedUserId !== undefined;
}

/** Sets the address of a locked user, and the domain badge that derives from it. */
export async function setUserEmail(context: Context, user: UserRow, email: string): Promise<void> {
  await updateUser(context, user, { email, emailDomain: recomputeEmailDomain(user, email) });
  await publishChanges(context, [{ resource: 'account', id: user.id, userIds: [user.id] }]);
}
