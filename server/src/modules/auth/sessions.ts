import { hash, randomBytes } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { sessions, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Viewer } from '../../http/viewer.ts';
import { publishChanges, publishEvents } from '../../realtime/events.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

// Writing `lastUsedAt` on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the session's token, which is stored only as a hash. */
export async function createSession(
  context: Context,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.now();
  await context.db.insert(sessions).values({
    userId,
    tokenHash: hashSessionToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

const getSessionQuery = cachePreparedQuery((db) =>
  db
    .select({
      lastUsedAt: sessions.lastUsedAt,
      id: users.id,
      sessionId: sessions.id,
      isProfileComplete: sql<boolean>`${users.profileCompletedAt} is not null`,
      isSuspended: sql<boolean>`${users.suspendedAt} is not null`,
      isHidden: sql<boolean>`${users.hiddenAt} is not null`,
      isModerator: users.isModerator,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('get_session'),
);

/** Returns undefined if `token` is unknown or expired. */
export async function authenticateToken(
  context: Context,
  token: string,
): Promise<Viewer | undefined> {
  const [row] = await getSessionQuery(context.db).execute({ tokenHash: hashSessionToken(token) });
  if (!row) {
    return undefined;
  }
  const { lastUsedAt, ...viewer } = row;
  const now = context.clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return undefined;
  }
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await context.db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, viewer.sessionId));
  }
  return viewer;
}

/** Ends one session of the user, or all of them if `sessionId` is absent, and closes their sockets. */
export function revokeSessions(
  context: Context,
  userId: string,
  sessionId?: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await context.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
    await publishEvents(context, [{ type: 'sockets.close', userIds: [userId], sessionId }]);
    await publishChanges(context, [{ resource: 'account', id: userId, userIds: [userId] }]);
  });
}
