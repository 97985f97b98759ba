import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { connections, users } from '../../db/schema/index.ts';
import { isProfileVisible, isUserVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { listAllowedActions } from '../../policy.ts';
import { getConnectionState, isConnectionBetween } from '../network/connectionState.ts';
import { selectListedFollowerCount } from '../network/follows.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { selectIsFollowing } from '../network/relationship.ts';
import { selectHasSharedWork } from '../network/sharedWork.ts';
import { selectUserTagIds } from '../users/userTagIds.ts';
import { listEducation } from './education.ts';
import { buildProfileDetails, profileDetailsColumns } from './profileDetails.ts';
import type { Profile } from './schemas.ts';

const getProfileQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  const userId = sql.placeholder('userId');
  return db
    .select({
      ...profileDetailsColumns,
      viewerTagIds: selectUserTagIds(viewerId),
      isUserVisible: isUserVisible(viewerId, userId),
      connection: connections,
      isFollowing: selectIsFollowing(viewerId, userId),
      hasSharedWork: selectHasSharedWork(viewerId, userId),
      followsViewer: selectIsFollowing(userId, viewerId),
    })
    .from(users)
    .leftJoin(connections, isConnectionBetween(viewerId, userId))
    .where(and(eq(users.id, userId), isProfileVisible(viewerId)))
    .prepare('get_profile');
});

/** Not prepared, because its best plan depends on the number of followers. */
async function countFollowers({ db }: Context, userId: string): Promise<number> {
  const rows = await db
    .select({ followerCount: selectListedFollowerCount(userId) })
    .from(users)
    .where(eq(users.id, userId));
  return getFirstRow(rows).followerCount;
}

export async function getProfile(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const [row] = await getProfileQuery(context.db).execute({ viewerId, userId });
  if (!row) {
    throw createNotFoundError('profile', userId);
  }
  const { user, isFollowing, followsViewer } = row;
  const followerCount = await countFollowers(context, userId);
  const isSelf = userId === viewerId;
  const connection = row.connection && getConnectionState(row.connection, viewerId);
  // `users.tagIds` concatenates the three lists in this order.
  const sharedTags = [...row.fields, ...row.methods, ...row.instruments].filter(
    (_, index) => !isSelf && row.viewerTagIds.some((tagId) => tagId === user.tagIds[index]),
  );
  return {
    ...buildProfileDetails({ ...row, followerCount }, await listEducation(context, userId)),
    sharedTags,
    isFollowing,
    followsViewer,
    connection,
    hiddenReason: user.hiddenAt ? (user.hiddenReason ?? '') : null,
    allowedActions: !row.isUserVisible
      ? []
      : listAllowedActions(profilePolicy, {
          viewerId,
          userId,
          isFollowing,
          connection,
          hasSharedWork: row.hasSharedWork,
        }),
  };
}
