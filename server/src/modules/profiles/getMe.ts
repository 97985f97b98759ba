import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { reports, users } from '../../db/schema/index.ts';
import { selectListedFollowerCount } from '../network/follows.ts';
import { getBadgeDomain } from '../users/emailDomain.ts';
import { listEducation } from './education.ts';
import { buildProfileDetails, profileDetailsColumns } from './profileDetails.ts';
import type { Me } from './schemas.ts';

/** Selects the report in which a hidden user asks staff to look at their corrected profile. */
export function isOpenProfileReview(userId: string): SQL | undefined {
  return and(
    eq(reports.targetType, 'user'),
    eq(reports.targetId, userId),
    eq(reports.reason, 'profile_corrected'),
    eq(reports.status, 'open'),
  );
}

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
    hiding: user.hiddenAt && {
      reason: user.hiddenReason ?? '',
      isReviewRequested: (await context.db.$count(reports, isOpenProfileReview(viewerId))) > 0,
    },
    suspension: user.suspendedAt ? { reason: user.suspensionReason ?? '' } : null,
  };
}
