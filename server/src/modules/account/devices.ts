import { and, desc, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { sessions } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../errors.ts';
import { publishChanges, publishEvents } from '../../realtime/events.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { revokeSessions, SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions.ts';
import type { Session } from './schemas.ts';

function isLiveSession(context: Context, viewerId: string): SQL | undefined {
  const cutoff = addMilliseconds(context.clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  return and(eq(sessions.userId, viewerId), gt(sessions.lastUsedAt, cutoff));
}

/** Lists the viewer's sessions, the latest sign-in first. */
export async function listSessions(
  context: Context,
  viewerId: string,
  currentSessionId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Session>> {
  const rows = await context.db
    .select()
    .from(sessions)
    .where(
      and(
        isLiveSession(context, viewerId),
        isAfterTimeCursor(cursor, sessions.createdAt, sessions.id),
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => ({
      id: row.id,
      deviceName: row.deviceName || null,
      createdAt: row.createdAt.toISOString(),
      lastUsedAt: row.lastUsedAt.toISOString(),
      isCurrent: row.id === currentSessionId,
    }),
  );
}

export async function revokeOwnSession(
  context: Context,
  viewerId: string,
  sessionId: string,
): Promise<void> {
  const isOwnSession = and(isLiveSession(context, viewerId), eq(sessions.id, sessionId));
  if ((await context.db.$count(sessions, isOwnSession)) === 0) {
    throw createNotFoundError('device', sessionId);
  }
  await revokeSessions(context, viewerId, sessionId);
}

export function revokeOtherSessions(
  context: Context,
  viewerId: string,
  currentSessionId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const revokedSessions = await context.db
      .delete(sessions)
      .where(and(eq(sessions.userId, viewerId), ne(sessions.id, currentSessionId)))
      .returning({ id: sessions.id });
    await publishEvents(
      context,
      revokedSessions.map(({ id }) => ({
        type: 'sockets.close',
        userIds: [viewerId],
        sessionId: id,
      })),
    );
    await publishChanges(context, [{ resource: 'account', id: viewerId, userIds: [viewerId] }]);
  });
}
