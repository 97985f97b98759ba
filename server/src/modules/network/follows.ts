import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { follows, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isUserListed } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { assertUserVisible } from '../users/assertUserVisible.ts';
import { buildUserSummary, userSummaryColumns } from '../users/userSummary.ts';
import { profilePolicy } from './profilePolicy.ts';
import { getRelationship, selectIsFollowing } from './relationship.ts';
import type { Follow } from './schemas.ts';

/**
 * The stored count of the row of `users` without the unlisted followers, whom the list omits. With
 * `userId` as a parameter, PostgreSQL starts from the followers or the unlisted, whichever are fewer.
 */
export function selectListedFollowerCount(userId: string): SQL<number> {
  const unlistedCount = sql`
    select count(*)::int from ${follows} edge join ${users} follower on follower.id = edge.follower_id
    where edge.followee_id = ${userId} and not follower.is_listed`;
  return sql<number>`${users.followerCount} - (${unlistedCount})`;
}

async function adjustFollowCounts(
  context: Context,
  followerId: string,
  followeeId: string,
  delta: 1 | -1,
): Promise<void> {
  await context.db
    .update(users)
    .set({
      followingCount: sql`${users.followingCount} + (${users.id} = ${followerId})::int * ${delta}`,
      followerCount: sql`${users.followerCount} + (${users.id} = ${followeeId})::int * ${delta}`,
    })
    .where(inArray(users.id, [followerId, followeeId]));
}

/** Returns false if there was no such follow. The caller holds both users' locks. */
export async function deleteFollow(
  context: Context,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const { rowCount } = await context.db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  if (rowCount === 1) {
    await adjustFollowCounts(context, followerId, followeeId, -1);
  }
  return rowCount === 1;
}

export function followUser(context: Context, viewerId: string, followeeId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, [followeeId]);
    await assertUserVisible(context, viewerId, followeeId);
    const relationship = await getRelationship(context, viewerId, followeeId);
    if (relationship.isFollowing) {
      return;
    }
    assertAllowed(profilePolicy, relationship, 'follow');
    await context.db
      .insert(follows)
      .values({ followerId: viewerId, followeeId, createdAt: context.clock.now() });
    await adjustFollowCounts(context, viewerId, followeeId, 1);
    await publishChanges(context, [
      { resource: 'user', id: followeeId, userIds: [viewerId, followeeId] },
    ]);
  });
}

export function unfollowUser(
  context: Context,
  viewerId: string,
  followeeId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, [followeeId]);
    if (await deleteFollow(context, viewerId, followeeId)) {
      await publishChanges(context, [
        { resource: 'user', id: followeeId, userIds: [viewerId, followeeId] },
      ]);
    }
  });
}

/** Lists the viewer's followers, or the users whom the viewer follows, newest first. */
export async function listFollows(
  context: Context,
  viewerId: string,
  direction: 'followers' | 'following',
  { cursor, limit }: PageRequest,
): Promise<Page<Follow>> {
  const [viewerColumn, otherColumn] =
    direction === 'followers'
      ? [follows.followeeId, follows.followerId]
      : [follows.followerId, follows.followeeId];
  const rows = await context.db
    .select({
      user: userSummaryColumns,
      createdAt: follows.createdAt,
      isFollowing: selectIsFollowing(viewerId, users.id),
    })
    .from(follows)
    .innerJoin(users, eq(users.id, otherColumn))
    .where(
      and(
        eq(viewerColumn, viewerId),
        isUserListed(viewerId, otherColumn),
        isAfterTimeCursor(cursor, follows.createdAt, otherColumn),
      ),
    )
    .orderBy(desc(follows.createdAt), desc(otherColumn))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.user.id],
    (row) => ({ user: buildUserSummary(row.user), isFollowing: row.isFollowing }),
  );
}
