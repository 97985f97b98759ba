import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { deleteUnusedCustomTags } from '../../tags/deleteUnusedCustomTags.ts';
import { lockRelatedTasks, lockRelatedUsers } from './deletionLocks.ts';
import { eraseCollaborations, eraseReviews } from './eraseCollaborations.ts';
import { eraseMessages, eraseNetwork } from './eraseContacts.ts';
import { eraseCredentials, erasePrivateRows, eraseProfile } from './eraseProfile.ts';
import { eraseContributions, eraseOwnTasks } from './eraseTasks.ts';

/** Erases the user's data in one transaction. Deleting a deleted account changes nothing. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const user = await lockRelatedUsers(context, userId);
    if (user.deletedAt) {
      return;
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
    // Last, because it locks other users' tags: waiting for any lock after it could deadlock.
    await deleteUnusedCustomTags(context);
  });
}
