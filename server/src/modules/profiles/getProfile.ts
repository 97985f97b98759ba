import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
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

export async function getProfile(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const [row] = await context.db
    .select({
      ...profileDetailsColumns,
      followerCount: selectListedFollowerCount(userId),
      viewerTagIds: selectUserTagIds(viewerId),
      isUserVisible: isUserVisible(viewerId, userId),
      connection: connections,
      isFollowing: selectIsFollowing(viewerId, userId),
      hasSharedWork: selectHasSharedWork(viewerId, userId),
      followsViewer: selectIsFollowing(userId, viewerId),
    })
    .from(users)
    .leftJoin(connections, isConnectionBetween(viewerId, userId))
    .where(and(eq(users.id, userId), isProfileVisible(viewerId)));
  if (!row) {
    throw createNotFoundError('profile', userId);
  }
  const { user, isFollowing, followsViewer } = row;
  const isSelf = userId === viewerId;
  const connection = row.connection && getConnectionState(row.connection, viewerId);
  // `users.tagIds` concatenates the three lists in this order.
  const sharedTags = [...row.fields, ...row.methods, ...row.instruments].filter(
    (_, index) => !isSelf && row.viewerTagIds.some((tagId) => tagId === user.tagIds[index]),
  );
  return {
    ...buildProfileDetails(row, await listEducation(context, userId)),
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
