import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { lockRelatedTasks, tryLockRelatedUsers } from './deletionLocks.ts';
import { eraseCollaborations, eraseReviews } from './eraseCollaborations.ts';
import { eraseMessages, eraseNetwork } from './eraseContacts.ts';
import { eraseCredentials, erasePrivateRows, eraseProfile } from './eraseProfile.ts';
import { eraseContributions, eraseOwnTasks } from './eraseTasks.ts';

/** Returns false, having changed nothing, if the transaction must be repeated. */
async function tryDeleteAccount(context: Context, userId: string): Promise<boolean> {
  const user = await tryLockRelatedUsers(context, userId);
  if (!user) {
    return false;
  }
  if (user.deletedAt) {
    return true;
  }
  const relatedTasks = await lockRelatedTasks(context, userId);
  const ownTasks = relatedTasks.filter((task) => task.ownerId === userId);
  const otherTasks = relatedTasks.filter((task) => task.ownerId !== userId);

  // The later steps read `deletedAt`: they notify no deleted user and reopen none of their tasks.
  await eraseProfile(context, user);
  await eraseCredentials(context, user);
  await eraseCollaborations(context, userId);
  await eraseReviews(context, userId);
  await eraseOwnTasks(context, userId, ownTasks);
  await eraseContributions(context, userId, otherTasks);
  await eraseMessages(context, userId);
  await eraseNetwork(context, userId);
  await erasePrivateRows(context, userId);
  return true;
}

/**
 * Erases the user's data in one transaction. Deleting a deleted account changes nothing. Call it
 * outside a transaction, because a repeated attempt must first release its locks.
 */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  let isDeleted = false;
  while (!isDeleted) {
    isDeleted = await runTransaction(context, (context) => tryDeleteAccount(context, userId));
  }
}
