import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { connections, type ConnectionRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { connectionPolicy } from './connectionPolicy.ts';
import { listConnectionRows } from './connectionQueries.ts';
import { classifyConnection } from './connectionState.ts';
import {
  acceptLockedRequest,
  declineLockedRequest,
  endLockedConnection,
} from './connectionTransitions.ts';
import type { ConnectionAction } from './schemas.ts';

const TRANSITIONS: Record<
  ConnectionAction,
  (context: Context, row: ConnectionRow) => Promise<void>
> = {
  accept: acceptLockedRequest,
  decline: declineLockedRequest,
  withdraw: endLockedConnection,
  remove: endLockedConnection,
};

/** Locks both members, then reads the row again, since it can change until the locks are held. */
async function lockConnection(
  context: Context,
  viewerId: string,
  connectionId: string,
): Promise<ConnectionRow | undefined> {
  const isRow = eq(connections.id, connectionId);
  const [unlockedRow] = await listConnectionRows(context, viewerId, isRow, 1);
  if (!unlockedRow) {
    return undefined;
  }
  await lockActor(context, viewerId, [unlockedRow.user.id]);
  const [row] = await listConnectionRows(context, viewerId, isRow, 1);
  return row?.connection;
}

/** Applies `action` for the viewer. Repeating an action that has succeeded does nothing. */
export function changeConnection(
  context: Context,
  viewerId: string,
  connectionId: string,
  action: ConnectionAction,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const row = await lockConnection(context, viewerId, connectionId);
    const filter = row && classifyConnection(row, viewerId);
    if (!row || !filter) {
      // The other three actions aim at the row's absence, which already holds.
      if (action === 'accept') {
        throw createNotFoundError('request', connectionId);
      }
      return;
    }
    if (action === 'accept' && row.status === 'accepted' && row.addresseeId === viewerId) {
      return;
    }
    assertAllowed(connectionPolicy, { id: row.id, filter }, action);
    await TRANSITIONS[action](context, row);
  });
}
