import type { Context } from '../../context.ts';
import { connections } from '../../db/schema/index.ts';
import { isConnectionBetween } from './connectionState.ts';
import { endLockedConnection } from './connectionTransitions.ts';
import { deleteFollow } from './follows.ts';

/**
 * Ends the follows and the connection or request of a pair, without telling the other user. The
 * caller holds both users' locks.
 */
export async function removeRelations(
  context: Context,
  viewerId: string,
  otherUserId: string,
): Promise<void> {
  await deleteFollow(context, viewerId, otherUserId);
  await deleteFollow(context, otherUserId, viewerId);
  const [row] = await context.db
    .select()
    .from(connections)
    .where(isConnectionBetween(viewerId, otherUserId));
  if (row && !row.withdrawnAt) {
    await endLockedConnection(context, row, [viewerId]);
  }
}
