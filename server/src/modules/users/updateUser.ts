import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { tags, users, type UserRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';

function getCountedTagIds(user: UserRow | undefined): number[] {
  return user?.isListed ? user.tagIds : [];
}

/** Keeps `tags.userCount` equal to the number of listed users with each tag. */
export async function adjustTagUserCounts(
  context: Context,
  before: UserRow | undefined,
  after: UserRow,
): Promise<void> {
  const previousIds = getCountedTagIds(before);
  const currentIds = getCountedTagIds(after);
  const addedIds = currentIds.filter((tagId) => !previousIds.includes(tagId));
  const changedIds = [...addedIds, ...previousIds.filter((tagId) => !currentIds.includes(tagId))];
  if (changedIds.length === 0) {
    return;
  }
  const isChanged = inArray(tags.id, changedIds);
  await context.db
    .select({ id: tags.id })
    .from(tags)
    .where(isChanged)
    .orderBy(tags.id)
    .for('no key update');
  await context.db
    .update(tags)
    .set({
      userCount: sql`${tags.userCount} + case when ${inArray(tags.id, addedIds)} then 1 else -1 end`,
    })
    .where(isChanged);
}

/** Updates a locked user. Every change to a user's tags or to whether they are listed goes here. */
export async function updateUser(
  context: Context,
  user: UserRow,
  changes: Partial<typeof users.$inferInsert>,
): Promise<UserRow> {
  const updatedUser = getFirstRow(
    await context.db.update(users).set(changes).where(eq(users.id, user.id)).returning(),
  );
  await adjustTagUserCounts(context, user, updatedUser);
  await publishChanges(context, [{ resource: 'user', id: user.id, userIds: [user.id] }]);
  return updatedUser;
}
