import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import { selectListedFollowerCount } from '../network/follows.ts';
import { getBadgeDomain } from '../users/emailDomain.ts';
import { listEducation } from './education.ts';
import { buildProfileDetails, profileDetailsColumns } from './profileDetails.ts';
import type { Me } from './schemas.ts';

export async function getMe(context: Context, viewerId: string): Promise<Me> {
  const row = getFirstRow(
    await context.db
      .select({ ...profileDetailsColumns, followerCount: selectListedFollowerCount(viewerId) })
      .from(users)
      .where(eq(users.id, viewerId)),
  );
  const { user } = row;
  const email = user.email ?? '';
  return {
    ...buildProfileDetails(row, await listEducation(context, viewerId)),
    email,
    availableEmailDomain: getBadgeDomain(email),
    isProfileComplete: user.profileCompletedAt !== null,
    isModerator: user.isModerator,
    suspension: user.suspendedAt ? { reason: user.suspensionReason ?? '' } : null,
  };
}
