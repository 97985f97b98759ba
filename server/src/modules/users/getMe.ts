import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import type { Me } from './schemas.ts';
import { buildUserSummary } from './userSummary.ts';

export async function getMe(context: Context, userId: string): Promise<Me> {
  const { user, ...tagLabels } = getFirstRow(
    await context.db
      .select({
        user: users,
        fields: selectTagLabels(users.fieldIds),
        methods: selectTagLabels(users.methodIds),
        instruments: selectTagLabels(users.instrumentIds),
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return {
    ...buildUserSummary(user),
    ...tagLabels,
    email: user.email ?? '',
    bio: user.bio,
    skills: user.skills,
    capabilities: user.capabilities,
    createdAt: user.createdAt.toISOString(),
    isProfileComplete: user.profileCompletedAt !== null,
    isModerator: user.isModerator,
    suspension: user.suspendedAt ? { reason: user.suspensionReason ?? '' } : null,
  };
}
