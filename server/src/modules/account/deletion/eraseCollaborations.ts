import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  amendments,
  collaborations,
  milestones,
  reports,
  reviews,
  users,
} from '../../../db/schema/index.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { cancelLockedCollaboration } from '../../collaborations/cancelCollaboration.ts';
import { closeEscalation } from '../../collaborations/closeEscalation.ts';
import { getPartnerId, isCollaborationMember } from '../../collaborations/members.ts';
import { resolveNotifications } from '../../notifications/resolveNotifications.ts';
import type { LockedAccount } from './deletionLocks.ts';

/** An agreement is kept for the other member, so it goes when both members are deleted. */
async function eraseUnreadableAgreements({ db }: Context, userId: string): Promise<void> {
  const isPartner = and(
    or(eq(users.id, collaborations.ownerId), eq(users.id, collaborations.collaboratorId)),
    ne(users.id, userId),
  );
  const collaborationIds = db
    .select({ id: collaborations.id })
    .from(collaborations)
    .innerJoin(users, isPartner)
    .where(and(isCollaborationMember(userId), isNotNull(users.deletedAt)));
  await db.delete(amendments).where(inArray(amendments.collaborationId, collaborationIds));
  await db.delete(milestones).where(inArray(milestones.collaborationId, collaborationIds));
  await db
    .update(collaborations)
    .set({ title: '', deliverables: '', approach: '', terms: '', contributionRoles: [] })
    .where(inArray(collaborations.id, collaborationIds));
}

/** An accepted amendment is part of the agreement, so only its note goes. */
async function eraseOwnTexts({ db }: Context, userId: string): Promise<void> {
  const isOwnAmendment = eq(amendments.proposerId, userId);
  await db.delete(amendments).where(and(isOwnAmendment, ne(amendments.status, 'accepted')));
  await db.update(amendments).set({ note: null, hiddenReason: null }).where(isOwnAmendment);
  await db
    .update(collaborations)
    .set({ cancellationReason: null })
    .where(and(isCollaborationMember(userId), eq(collaborations.cancelledById, userId)));
  await db.update(reports).set({ statement: null }).where(eq(reports.targetUserId, userId));
}

/** Cancels the active collaborations. The other member keeps each one with its agreement. */
export async function eraseCollaborations(
  context: Context,
  { user }: LockedAccount,
): Promise<void> {
  const lockedCollaborations = await context.db
    .select()
    .from(collaborations)
    .where(isCollaborationMember(user.id))
    .for('no key update');
  await resolveNotifications(context, {
    types: ['review_due'],
    refIds: lockedCollaborations.map((collaboration) => collaboration.id),
  });
  for (const collaboration of lockedCollaborations.filter(({ status }) => status === 'active')) {
    await cancelLockedCollaboration(context, collaboration, {
      cancelledById: user.id,
      taskTransition: collaboration.ownerId === user.id ? 'terminate' : 'reopen',
    });
  }
  // Without the collaborator's profile, staff have nobody to credit.
  for (const collaboration of lockedCollaborations) {
    if (collaboration.collaboratorId === user.id && collaboration.deliveredAt === null) {
      await closeEscalation(context, collaboration);
    }
  }
  await eraseOwnTexts(context, user.id);
  await eraseUnreadableAgreements(context, user.id);
  await publishChanges(
    context,
    lockedCollaborations.map((collaboration) => ({
      resource: 'collaboration',
      id: collaboration.id,
      userIds: [getPartnerId(collaboration, user.id)],
    })),
  );
}

/** The user's own reviews stay without an author, so no rating changes. A reply goes with its review. */
export async function eraseReviews({ db }: Context, { user }: LockedAccount): Promise<void> {
  await db.delete(reviews).where(eq(reviews.subjectId, user.id));
  await db.update(reviews).set({ authorId: null }).where(eq(reviews.authorId, user.id));
}
