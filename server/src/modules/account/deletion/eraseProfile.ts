import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  educationEntries,
  emailChanges,
  emailCodes,
  idempotencyKeys,
  matchAlerts,
  notificationPreferences,
  notifications,
  offerings,
  profilePhotos,
  publications,
  reports,
  savedTasks,
} from '../../../db/schema/index.ts';
import { hashEmail } from '../../auth/emailCodes.ts';
import { retainEmailHash } from '../../auth/retainedEmailHashes.ts';
import { revokeSessions } from '../../auth/sessions.ts';
import { updateUser } from '../../users/updateUser.ts';
import type { LockedAccount } from './deletionLocks.ts';

/** Keeps the row, which other rows reference, and its suspension. */
export async function eraseProfile(context: Context, { user }: LockedAccount): Promise<void> {
  await updateUser(context, user, {
    deletedAt: context.clock.now(),
    email: null,
    emailDomain: null,
    displayName: '',
    photoId: null,
    careerStage: null,
    affiliation: null,
    country: null,
    bio: '',
    orcid: null,
    fieldIds: [],
    methodIds: [],
    instrumentIds: [],
    skills: [],
    capabilities: [],
    ratingSum: 0,
    reviewCount: 0,
    completedCount: 0,
    publicationCount: 0,
    followerCount: 0,
    followingCount: 0,
    isModerator: false,
    hiddenReason: null,
  });
  await context.db.delete(profilePhotos).where(eq(profilePhotos.userId, user.id));
  await context.db.delete(educationEntries).where(eq(educationEntries.userId, user.id));
  await context.db.delete(offerings).where(eq(offerings.ownerId, user.id));
  await context.db.delete(publications).where(eq(publications.userId, user.id));
}

export async function eraseCredentials(context: Context, { user }: LockedAccount): Promise<void> {
  await revokeSessions(context, user.id);
  await context.db.delete(emailChanges).where(eq(emailChanges.userId, user.id));
  if (user.email !== null) {
    await context.db
      .delete(emailCodes)
      .where(eq(emailCodes.emailHash, hashEmail(context, user.email)));
    await retainEmailHash(context, user.id, user.email);
  }
}

/** The user's reports stay for the moderators, without the text that the user wrote. */
export async function erasePrivateRows({ db }: Context, { user }: LockedAccount): Promise<void> {
  for (const table of [
    savedTasks,
    matchAlerts,
    notifications,
    notificationPreferences,
    idempotencyKeys,
  ]) {
    await db.delete(table).where(eq(table.userId, user.id));
  }
  await db.update(reports).set({ details: null }).where(eq(reports.reporterId, user.id));
}
