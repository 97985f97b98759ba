import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { getMe } from '../users/getMe.ts';
import { consumeEmailCode } from './emailCodes.ts';
import type { SignInRequest, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';

async function findOrCreateUser(context: Context, email: string): Promise<string> {
  await context.db
    .insert(users)
    .values({ email, createdAt: context.clock.now() })
    .onConflictDoNothing();
  return getFirstRow(
    await context.db.select({ id: users.id }).from(users).where(eq(users.email, email)),
  ).id;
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
    const userId = await findOrCreateUser(context, email);
    const token = await createSession(context, userId, deviceName);
    return { token, user: await getMe(context, userId) };
  });
}
