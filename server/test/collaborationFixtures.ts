import { and, eq } from 'drizzle-orm';
import type { Context } from '../src/context.ts';
import { getFirstRow } from '../src/db/database.ts';
import {
  notifications,
  reviews,
  users,
  type CollaborationRow,
  type TaskRow,
  type UserRow,
} from '../src/db/schema/index.ts';
import { cancelCollaboration } from '../src/modules/collaborations/cancelCollaboration.ts';
import { confirmCompletion } from '../src/modules/collaborations/confirmCompletion.ts';
import type { NotificationType } from '../src/modules/notifications/notificationTypes.ts';
import { updateUser } from '../src/modules/users/updateUser.ts';
import { createCollaboration, createTask, createUser, type TestUser } from './factories.ts';

export interface CollaborationFixture {
  owner: TestUser;
  collaborator: TestUser;
  task: TaskRow;
  collaboration: CollaborationRow;
  /** The collaboration's API path. */
  path: string;
}

export const REVIEW_INPUT = { rating: 4, comment: 'Careful measurements and clear notes.' };

export const AMENDMENT_INPUT = {
  terms: 'Second author.',
  note: 'The reviewer asked for eight more films.',
};

export const STATEMENT_INPUT = { details: 'I sent all twelve patterns on 4 March.' };

/** The owner cancels after the collaborator has confirmed, which allows an escalation at once. */
export async function cancelAfterDelivery(
  context: Context,
  { id, ownerId, collaboratorId }: Pick<CollaborationRow, 'id' | 'ownerId' | 'collaboratorId'>,
): Promise<void> {
  await confirmCompletion(context, collaboratorId, id);
  await cancelCollaboration(context, ownerId, id);
}

export async function createActiveCollaboration(context: Context): Promise<CollaborationFixture> {
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const collaborator = await createUser(context, { displayName: 'Kwame Asante' });
  const task = await createTask(context, owner);
  const collaboration = await createCollaboration(context, task, collaborator);
  return { owner, collaborator, task, collaboration, path: `/collaborations/${collaboration.id}` };
}

export async function createCompletedCollaboration(
  context: Context,
): Promise<CollaborationFixture> {
  const fixture = await createActiveCollaboration(context);
  await confirmCompletion(context, fixture.owner.id, fixture.collaboration.id);
  await confirmCompletion(context, fixture.collaborator.id, fixture.collaboration.id);
  return fixture;
}

export async function getUserRow(context: Context, user: { id: string }): Promise<UserRow> {
  return getFirstRow(await context.db.select().from(users).where(eq(users.id, user.id)));
}

/** Applies only the parts of account deletion that collaborations and reviews read. */
export async function markUserDeleted(context: Context, user: UserRow): Promise<void> {
  await updateUser(context, user, { deletedAt: context.clock.now() });
  await context.db.update(reviews).set({ authorId: null }).where(eq(reviews.authorId, user.id));
}

/** Counts the events of `type` that `user` was notified of, collapsed ones included. */
export async function countNotificationEvents(
  context: Context,
  user: { id: string },
  type: NotificationType,
): Promise<number> {
  const rows = await context.db
    .select({ eventCount: notifications.eventCount })
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), eq(notifications.type, type)));
  return rows.reduce((total, row) => total + row.eventCount, 0);
}
