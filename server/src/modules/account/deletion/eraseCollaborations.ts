import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { collaborations, milestones, reviews, users } from '../../../db/schema/index.ts';
import { cancelLockedCollaboration } from '../../collaborations/cancelCollaboration.ts';
import { isCollaborationMember, publishCollaborationChange } from '../../collaborations/members.ts';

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
    .set({ title: '', deliverables: '', approach: '', terms: '' })
    .where(inArray(collaborations.id, collaborationIds));
}

/** Cancels the active collaborations. The other member keeps each one with its agreement. */
export async function eraseCollaborations(context: Context, userId: string): Promise<void> {
  const lockedCollaborations = await context.db
    .select()
    .from(collaborations)
    .where(isCollaborationMember(userId))
    .for('no key update');
  for (const collaboration of lockedCollaborations) {
    if (collaboration.status === 'active') {
      await cancelLockedCollaboration(context, collaboration, { cancelledById: userId });
    } else {
      await publishCollaborationChange(context, collaboration);
    }
  }
  await context.db
    .update(collaborations)
    .set({ cancellationReason: null })
    .where(and(isCollaborationMember(userId), eq(collaborations.cancelledById, userId)));
  await eraseUnreadableAgreements(context, userId);
}

/** The user's own reviews stay without an author, so no other user's rating changes. */
export async function eraseReviews({ db }: Context, userId: string): Promise<void> {
  await db.delete(reviews).where(eq(reviews.subjectId, userId));
  await db.update(reviews).set({ authorId: null }).where(eq(reviews.authorId, userId));
}
