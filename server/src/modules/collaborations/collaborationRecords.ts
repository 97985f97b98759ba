import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.ts';
import {
  amendments,
  collaborations,
  milestones,
  reports,
  reviews,
  tasks,
  users,
  type TaskRow,
} from '../../db/schema/index.ts';
import {
  agreementTextColumns,
  isAgreedProposalHidden,
  isAgreedTaskHidden,
  isReviewPublic,
  isTaskVisible,
  selectCancellationReason,
} from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { listAllowedActions } from '../../policy.ts';
import {
  buildParticipant,
  selectParticipantColumns,
  type ParticipantRow,
} from '../users/userSummary.ts';
import {
  collaborationPolicy,
  getNextAction,
  getReviewDeadline,
  type CollaborationState,
} from './collaborationPolicy.ts';
import { escalationColumns } from './escalation.ts';
import { getMemberRole, isCollaborationMember } from './members.ts';
import type { Collaboration, CollaborationSummary } from './schemas.ts';

/** Everything that the guards and the responses read about a collaboration. */
export interface CollaborationRecord extends CollaborationState {
  partner: ParticipantRow & { suspendedAt: Date | null };
  /** What a response may carry of the texts in `collaboration`. */
  agreementTexts: Record<keyof typeof agreementTextColumns, string>;
  cancellationReason: string | null;
  taskType: TaskRow['type'];
  isTaskVisible: boolean;
  isPartnerReviewPublic: boolean;
  milestoneCount: number;
  doneMilestoneCount: number;
}

const viewerReviews = alias(reviews, 'viewer_reviews');

/** Selects among the collaborations of which `viewerId` is a member. */
export async function findCollaborationRecords(
  { db, clock }: Context,
  viewerId: string,
  condition: SQL | undefined,
): Promise<CollaborationRecord[]> {
  const isOwnMilestone = eq(milestones.collaborationId, collaborations.id);
  const partnerId = sql`case when ${collaborations.ownerId} = ${viewerId} then ${collaborations.collaboratorId} else ${collaborations.ownerId} end`;
  const rows = await db
    .select({
      collaboration: collaborations,
      partner: { ...selectParticipantColumns(viewerId), suspendedAt: users.suspendedAt },
      agreementTexts: agreementTextColumns,
      isTaskHidden: isAgreedTaskHidden(),
      isProposalHidden: isAgreedProposalHidden(),
      cancellationReason: selectCancellationReason(viewerId),
      pendingAmendment: amendments,
      escalation: escalationColumns,
      viewerReview: viewerReviews,
      partnerReview: reviews,
      taskType: tasks.type,
      isTaskVisible: isTaskVisible(viewerId),
      isPartnerReviewPublic: isReviewPublic(),
      milestoneCount: db.$count(milestones, isOwnMilestone),
      doneMilestoneCount: db.$count(milestones, and(isOwnMilestone, eq(milestones.done, true))),
    })
    .from(collaborations)
    .innerJoin(tasks, eq(tasks.id, collaborations.taskId))
    .innerJoin(users, eq(users.id, partnerId))
    .leftJoin(
      amendments,
      and(eq(amendments.collaborationId, collaborations.id), eq(amendments.status, 'pending')),
    )
    .leftJoin(reports, eq(reports.id, collaborations.escalationId))
    // Reviews are matched by subject, because a deleted author's review has no authorId.
    .leftJoin(
      reviews,
      and(eq(reviews.collaborationId, collaborations.id), eq(reviews.subjectId, viewerId)),
    )
    .leftJoin(
      viewerReviews,
      and(
        eq(viewerReviews.collaborationId, collaborations.id),
        ne(viewerReviews.subjectId, viewerId),
      ),
    )
    .where(and(isCollaborationMember(viewerId), condition));
  const now = clock.now();
  return rows.map((row) => ({ ...row, viewerId, now }));
}

export async function getCollaborationRecord(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<CollaborationRecord> {
  const condition = eq(collaborations.id, collaborationId);
  const [record] = await findCollaborationRecords(context, viewerId, condition);
  if (!record) {
    throw createNotFoundError('collaboration', collaborationId);
  }
  return record;
}

/** Builds the properties that a list item and the full resource have in common. */
export function buildCommonProperties(
  record: CollaborationRecord,
): Pick<Collaboration, keyof Collaboration & keyof CollaborationSummary> {
  const { collaboration } = record;
  return {
    id: collaboration.id,
    taskId: collaboration.taskId,
    title: record.agreementTexts.title,
    taskType: record.taskType,
    status: collaboration.status,
    viewerRole: getMemberRole(collaboration, record.viewerId),
    partner: buildParticipant(record.partner),
    dueDate: collaboration.dueDate,
    createdAt: collaboration.createdAt.toISOString(),
    ownerConfirmedAt: collaboration.ownerConfirmedAt?.toISOString() ?? null,
    collaboratorConfirmedAt: collaboration.collaboratorConfirmedAt?.toISOString() ?? null,
    completedAt: collaboration.completedAt?.toISOString() ?? null,
    cancelledAt: collaboration.cancelledAt?.toISOString() ?? null,
    deliveredAt: collaboration.deliveredAt?.toISOString() ?? null,
    conversationId: collaboration.conversationId,
    reviewDeadline: getReviewDeadline(collaboration)?.toISOString() ?? null,
    nextAction: getNextAction(record),
    allowedActions: listAllowedActions(collaborationPolicy, record),
  };
}
