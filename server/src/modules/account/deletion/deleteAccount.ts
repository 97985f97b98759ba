import type { Context } from '../../../context.ts';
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

/** Erases the user's data in one transaction. Deleting a deleted account changes nothing. */
export function deleteAccount(context: Context, viewerId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const account = await lockAccount(context, viewerId);
    if (account.user.deletedAt) {
      return;
    }
    for (const runStep of DELETION_STEPS) {
      await runStep(context, account);
    }
    // Last, because it locks other users' tags: waiting for any lock after it could deadlock.
    await deleteUnusedCustomTags(context);
  });
}
