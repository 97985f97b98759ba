import { and, eq, isNotNull } from 'drizzle-orm';
import {
  collaborations,
  milestones,
  reports,
  reviewReplies,
  reviews,
} from '../../../db/schema/index.ts';
import {
  agreementTextColumns,
  isReviewPublic,
  selectCancellationReason,
} from '../../../db/visibility.ts';
import {
  buildAmendment,
  findAmendmentRows,
} from '../../collaborations/amendments/getAmendments.ts';
import { isCollaborationMember } from '../../collaborations/members.ts';
import { selectPerson, type SectionLoader } from './section.ts';

const reviewColumns = {
  collaborationId: reviews.collaborationId,
  rating: reviews.rating,
  comment: reviews.comment,
  submittedAt: reviews.submittedAt,
  releasedAt: reviews.releasedAt,
};

export const COLLABORATION_SECTIONS: Record<string, SectionLoader> = {
  collaborations: ({ db }, userId) =>
    db
      .select({
        id: collaborations.id,
        owner: selectPerson(userId, collaborations.ownerId),
        collaborator: selectPerson(userId, collaborations.collaboratorId),
        conversationId: collaborations.conversationId,
        status: collaborations.status,
        ...agreementTextColumns,
        contributionRoles: collaborations.contributionRoles,
        dueDate: collaborations.dueDate,
        createdAt: collaborations.createdAt,
        completedAt: collaborations.completedAt,
        cancelledAt: collaborations.cancelledAt,
        deliveredAt: collaborations.deliveredAt,
        cancellationReason: selectCancellationReason(userId),
      })
      .from(collaborations)
      .where(isCollaborationMember(userId))
      .orderBy(collaborations.createdAt),

  amendments: async (context, userId) =>
    (await findAmendmentRows(context, userId)).map((row) => buildAmendment(row, userId)),

  statementsToStaff: ({ db }, userId) =>
    db
      .select({
        collaborationId: reports.targetId,
        details: reports.statement,
        createdAt: reports.statementAt,
      })
      .from(reports)
      .where(and(eq(reports.targetUserId, userId), isNotNull(reports.statement)))
      .orderBy(reports.sequence),

  milestones: ({ db }, userId) =>
    db
      .select({
        collaborationId: milestones.collaborationId,
        title: milestones.title,
        dueDate: milestones.dueDate,
        done: milestones.done,
      })
      .from(milestones)
      .innerJoin(collaborations, eq(collaborations.id, milestones.collaborationId))
      .where(isCollaborationMember(userId))
      .orderBy(milestones.collaborationId, milestones.position),

  reviewsWritten: ({ db }, userId) =>
    db
      .select({
        ...reviewColumns,
        subject: selectPerson(userId, reviews.subjectId),
        hiddenReason: reviews.hiddenReason,
      })
      .from(reviews)
      .where(eq(reviews.authorId, userId))
      .orderBy(reviews.submittedAt),

  reviewsReceived: ({ db }, userId) =>
    db
      .select({ ...reviewColumns, author: selectPerson(userId, reviews.authorId) })
      .from(reviews)
      .where(and(eq(reviews.subjectId, userId), isReviewPublic()))
      .orderBy(reviews.releasedAt),

  reviewReplies: ({ db }, userId) =>
    db
      .select({
        reviewId: reviewReplies.id,
        body: reviewReplies.body,
        createdAt: reviewReplies.createdAt,
        hiddenReason: reviewReplies.hiddenReason,
      })
      .from(reviewReplies)
      .where(eq(reviewReplies.authorId, userId))
      .orderBy(reviewReplies.createdAt),
};
