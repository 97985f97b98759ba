import { randomUUID } from 'node:crypto';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { conversationMembers, profilePhotos, users, type UserRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isProfileVisible, isUserVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { publishChanges } from '../../realtime/events.ts';
import { resizeImage } from '../../utils/resizeImage.ts';
import { updateUser } from '../users/updateUser.ts';

/** Covers the app's largest avatar at three pixels a point. */
const PHOTO_SIDE_LENGTH = 384;

/** Tells the devices of the user, and of everyone who sees them in a conversation. */
async function updatePhotoId(
  context: Context,
  user: UserRow,
  photoId: string | null,
): Promise<void> {
  await updateUser(context, user, { photoId });
  const { userId, otherUserId } = conversationMembers;
  const partners = await context.db
    .selectDistinct({ id: otherUserId })
    .from(conversationMembers)
    .where(and(eq(userId, user.id), isUserVisible(otherUserId, userId)));
  await publishChanges(context, [
    { resource: 'user', id: user.id, userIds: partners.map((partner) => partner.id) },
  ]);
}

/** New content gets a new id, so a device can cache it for good. A repeat changes nothing. */
export async function setProfilePhoto(
  context: Context,
  viewerId: string,
  upload: Buffer,
): Promise<void> {
  // Outside the transaction, so that a refused image counts and a resize holds no connection.
  await consumeRateLimit(context, 'profilePhotos', viewerId);
  const content = await resizeImage(upload, PHOTO_SIDE_LENGTH);
  await runTransaction(context, async (context) => {
    const user = await lockActor(context, viewerId);
    const { rowCount } = await context.db
      .insert(profilePhotos)
      .values({ userId: viewerId, content })
      .onConflictDoUpdate({
        target: profilePhotos.userId,
        set: { content },
        setWhere: ne(profilePhotos.content, content),
      });
    if (rowCount !== 0) {
      await updatePhotoId(context, user, randomUUID());
    }
  });
}

/** The caller holds the lock of `user`. */
export async function deleteProfilePhoto(context: Context, user: UserRow): Promise<void> {
  if (user.photoId === null) {
    return;
  }
  await context.db.delete(profilePhotos).where(eq(profilePhotos.userId, user.id));
  await updatePhotoId(context, user, null);
}

export function deleteOwnProfilePhoto(context: Context, viewerId: string): Promise<void> {
  return runTransaction(context, async (context) =>
    deleteProfilePhoto(context, await lockActor(context, viewerId)),
  );
}

/** Checks no visibility but `condition`, which can read `users`. */
export async function findProfilePhoto(
  { db }: Context,
  userId: string,
  condition?: SQL,
): Promise<Buffer | undefined> {
  const [photo] = await db
    .select({ content: profilePhotos.content })
    .from(profilePhotos)
    .innerJoin(users, eq(users.id, profilePhotos.userId))
    .where(and(eq(users.id, userId), condition));
  return photo?.content;
}

/** Throws a 404 unless `photoId` is the current photo of a profile that the viewer may read. */
export async function getProfilePhoto(
  context: Context,
  viewerId: string,
  userId: string,
  photoId: string,
): Promise<Buffer> {
  const condition = and(eq(users.photoId, photoId), isProfileVisible(viewerId));
  const content = await findProfilePhoto(context, userId, condition);
  if (!content) {
    throw createNotFoundError('photo', photoId);
  }
  return content;
}
