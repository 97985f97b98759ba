import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { offerings } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { deleteUnusedCustomTags } from '../../tags/deleteUnusedCustomTags.ts';
import { lockAccount, type LockedAccount } from './deletionLocks.ts';
import { eraseCollaborations, eraseReviews } from './eraseCollaborations.ts';
import { eraseMessages, eraseNetwork } from './eraseContacts.ts';
import { eraseCredentials, erasePrivateRows, eraseProfile } from './eraseProfile.ts';
import { eraseContributions, eraseOwnTasks } from './eraseTasks.ts';

type DeletionStep = (context: Context, account: LockedAccount) => Promise<void>;

/** A step reads the account from its argument, so the result does not depend on their order. */
export const DELETION_STEPS: DeletionStep[] = [
  eraseCredentials,
  eraseCollaborations,
  eraseReviews,
  eraseOwnTasks,
  eraseContributions,
  eraseMessages,
  eraseNetwork,
  erasePrivateRows,
  eraseProfile,
];

async function listOwnTagIds(
  { db }: Context,
  { user, ownTasks }: LockedAccount,
): Promise<number[]> {
  const ownOfferings = await db
    .select({ tagIds: offerings.tagIds })
    .from(offerings)
    .where(eq(offerings.ownerId, user.id));
  return [...new Set([user, ...ownTasks, ...ownOfferings].flatMap((row) => row.tagIds))];
}

/** Erases the user's data in one transaction. Deleting a deleted account changes nothing. */
export async function deleteAccount(context: Context, viewerId: string): Promise<void> {
  const formerTagIds = await runTransaction(context, async (context) => {
    const account = await lockAccount(context, viewerId);
    if (account.user.deletedAt) {
      return [];
    }
    const tagIds = await listOwnTagIds(context, account);
    for (const runStep of DELETION_STEPS) {
      await runStep(context, account);
    }
    return tagIds;
  });
  // After the commit, which releases the rows of common tags that other users' writes wait for.
  await deleteUnusedCustomTags(context, formerTagIds).catch((error: unknown) => {
    context.logger.warn({ error }, 'tag clean-up failed and is left to the daily job');
  });
}
