import { and, eq, gt, gte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { emailChanges, type EmailChangeRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { deleteAccount } from './deletion/deleteAccount.ts';
import { hashUndoToken } from './emailChangeNotices.ts';
import { findUserByEmail, isEmailTaken, setUserEmail } from './emailOwner.ts';

export type UndoResult = 'restored' | 'address_taken' | 'invalid_token';

export async function findUndoableChange(
  context: Context,
  token: string,
): Promise<EmailChangeRow | undefined> {
  const [change] = await context.db
    .select()
    .from(emailChanges)
    .where(
      and(
        eq(emailChanges.undoTokenHash, hashUndoToken(context, token)),
        gt(emailChanges.expiresAt, context.clock.now()),
      ),
    );
  return change;
}

/** A locked-out user who signs in with the previous address creates an account without a profile. */
async function deleteEmptyAccount(context: Context, change: EmailChangeRow): Promise<void> {
  const user = await findUserByEmail(context, change.previousEmail);
  if (user && user.id !== change.userId && user.profileCompletedAt === null) {
    await deleteAccount(context, user.id);
  }
}

/**
 * Revokes every session and restores the previous address. If another account has that address by
 * now, it only revokes the sessions, and `token` stays valid.
 */
export async function undoEmailChange(context: Context, token: string): Promise<UndoResult> {
  const change = await findUndoableChange(context, token);
  if (!change) {
    return 'invalid_token';
  }
  await deleteEmptyAccount(context, change);

  return runTransaction(context, async (context) => {
    const user = getFirstRow(await lockUsers(context, [change.userId]));
    // A deletion or another undo may have committed while the lock was awaited.
    if (!(await findUndoableChange(context, token))) {
      return 'invalid_token';
    }
    await revokeSessions(context, user.id);
    if (
      user.email !== change.previousEmail &&
      (await isEmailTaken(context, change.previousEmail))
    ) {
      return 'address_taken';
    }
    await setUserEmail(context, user, change.previousEmail);
    // The links of later changes went to addresses that an intruder may control.
    await context.db
      .delete(emailChanges)
      .where(and(eq(emailChanges.userId, user.id), gte(emailChanges.sequence, change.sequence)));
    return 'restored';
  });
}
