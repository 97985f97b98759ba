import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { connections, type ConnectionRow, type UserRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { assertUserVisible } from '../users/assertUserVisible.ts';
import { isConnectionBetween } from './connectionState.ts';
import { acceptLockedRequest, publishConnectionChange } from './connectionTransitions.ts';
import { profilePolicy } from './profilePolicy.ts';
import { getRelationship } from './relationship.ts';

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

function isInCooldown(context: Context, row: ConnectionRow): boolean {
  return (
    row.status === 'declined' &&
    row.respondedAt !== null &&
    context.clock.now() < addMilliseconds(row.respondedAt, DECLINE_COOLDOWN_MS)
  );
}

async function deliverRequest(
  context: Context,
  requester: UserRow,
  row: ConnectionRow,
): Promise<void> {
  // The addressee cannot see a request from a hidden profile.
  if (requester.isListed) {
    await notifyUsers(context, [row.addresseeId], {
      type: 'connection_request',
      refId: row.id,
      actorId: requester.id,
    });
  }
  await publishConnectionChange(context, row, [row.addresseeId]);
}

/** During a cooldown the new row starts as declined, so it never reaches the addressee. */
async function createRequest(
  context: Context,
  requester: UserRow,
  addresseeId: string,
  withdrawnRow: ConnectionRow | undefined,
): Promise<string> {
  await consumeRateLimit(context, 'connectionRequests', requester.id);
  if (withdrawnRow) {
    await context.db.delete(connections).where(eq(connections.id, withdrawnRow.id));
  }
  const isSuppressed =
    withdrawnRow?.requesterId === requester.id && isInCooldown(context, withdrawnRow);
  const row = getFirstRow(
    await context.db
      .insert(connections)
      .values({
        requesterId: requester.id,
        addresseeId,
        createdAt: context.clock.now(),
        status: isSuppressed ? 'declined' : 'pending',
        respondedAt: isSuppressed ? withdrawnRow.respondedAt : null,
      })
      .returning(),
  );
  if (!isSuppressed) {
    await deliverRequest(context, requester, row);
  }
  await publishConnectionChange(context, row, [requester.id]);
  return row.id;
}

/** Returns the id of the pair's row. Crossed requests accept each other. */
export function requestConnection(
  context: Context,
  viewerId: string,
  addresseeId: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const requester = await lockActor(context, viewerId, [addresseeId]);
    await assertUserVisible(context, viewerId, addresseeId);
    const [row] = await context.db
      .select()
      .from(connections)
      .where(isConnectionBetween(viewerId, addresseeId));
    if (!row || row.withdrawnAt) {
      assertAllowed(
        profilePolicy,
        await getRelationship(context, viewerId, addresseeId),
        'connect',
      );
      return createRequest(context, requester, addresseeId, row);
    }
    if (row.status !== 'accepted' && row.addresseeId === viewerId) {
      await acceptLockedRequest(context, row);
    } else if (row.status === 'declined' && !isInCooldown(context, row)) {
      await context.db
        .update(connections)
        .set({ status: 'pending', respondedAt: null })
        .where(eq(connections.id, row.id));
      await deliverRequest(context, requester, row);
    }
    return row.id;
  });
}
