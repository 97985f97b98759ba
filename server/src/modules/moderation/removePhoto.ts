import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { deleteProfilePhoto } from '../profiles/profilePhoto.ts';

/** Deletes the photo of a locked user, and tells them the reason of the logged action `actionId`. */
export async function removePhoto(
  context: Context,
  userId: string,
  actionId: string,
): Promise<void> {
  const user = getFirstRow(await context.db.select().from(users).where(eq(users.id, userId)));
  await deleteProfilePhoto(context, user);
  await notifyUsers(context, [userId], { type: 'photo_removed', refId: actionId });
}
