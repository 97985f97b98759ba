import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { emailSchema } from '../auth/emailAddress.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';

/** Only the command line calls this: no route changes the role. */
export async function setModeratorRole(
  context: Context,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const address = emailSchema.safeParse(email);
  if (!address.success) {
    throw new Error(`email "${email}" is not a valid address`);
  }
  const [user] = await context.db
    .update(users)
    .set({ isModerator })
    .where(eq(users.email, address.data))
    .returning({ id: users.id });
  if (!user) {
    throw new Error(`no account has email "${address.data}"; its owner must sign in once first`);
  }
  if (!isModerator) {
    await resolveNotifications(context, { types: ['report_received'], userIds: [user.id] });
  }
  await publishChanges(context, [{ resource: 'user', id: user.id, userIds: [user.id] }]);
  context.logger.info({ userId: user.id, isModerator }, 'moderator role changed');
}
