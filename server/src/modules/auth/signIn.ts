import { isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users, type UserRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { publishChanges } from '../../realtime/events.ts';
import { getMe } from '../profiles/getMe.ts';
import { consumeEmailCode } from './emailCodes.ts';
import { inheritModerationRecord } from './retainedEmailHashes.ts';
import type { SignInRequest, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';

/**
 * The redundant update locks an existing user. A concurrent deletion or change of address therefore
 * either commits first and frees the address, or waits and then sees the new session.
 */
async function lockOrCreateUser(context: Context, email: string): Promise<UserRow> {
  return getFirstRow(
    await context.db
      .insert(users)
      .values({ email, createdAt: context.clock.now() })
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNotNull(users.email),
        set: { email },
      })
      .returning(),
  );
}

/** The first sign-in with an address creates the account. */
export async function signIn(
  context: Context,
  request: SignInRequest,
  clientAddress: string,
): Promise<SignInResult> {
  const { email, code, deviceName } = request;
  await consumeEmailCode(context, { email, purpose: 'sign_in', clientAddress }, code);

  return runTransaction(context, async (context) => {
    const user = await lockOrCreateUser(context, email);
    await inheritModerationRecord(context, user, email);
    const token = await createSession(context, user.id, deviceName);
    await publishChanges(context, [{ resource: 'account', id: user.id, userIds: [user.id] }]);
    return { token, user: await getMe(context, user.id) };
  });
}
