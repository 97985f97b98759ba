import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { publishEvents } from '../../realtime/events.ts';
import { emailSchema } from '../auth/schemas.ts';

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
  await publishEvents(context, [
    { type: 'resource.changed', resource: 'user', id: user.id, userIds: [user.id] },
  ]);
  context.logger.info({ userId: user.id, isModerator }, 'moderator role changed');
}
