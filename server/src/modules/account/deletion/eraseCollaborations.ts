import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { collaborations, milestones, reviews, users } from '../../../db/schema/index.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { cancelLockedCollaboration } from '../../collaborations/cancelCollaboration.ts';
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
  await db.delete(milestones).where(inArray(milestones.collaborationId, collaborationIds));
  await db
    .update(collaborations)
    .set({ title: '', deliverables: '', approach: '', terms: '', contributionRoles: [] })
    .where(inArray(collaborations.id, collaborationIds));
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
  await context.db
    .update(collaborations)
    .set({ cancellationReason: null })
    .where(and(isCollaborationMember(user.id), eq(collaborations.cancelledById, user.id)));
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

/** The user's own reviews stay without an author, so no other user's rating changes. */
export async function eraseReviews({ db }: Context, { user }: LockedAccount): Promise<void> {
  await db.delete(reviews).where(eq(reviews.subjectId, user.id));
  await db.update(reviews).set({ authorId: null }).where(eq(reviews.authorId, user.id));
}
