import type { Context } from '../../context.ts';
import { getNextDailyRun } from '../../jobs/job.ts';
import { buildAmendment, findAmendedAt } from './amendments/getAmendments.ts';
import { getReviewDeadline } from './collaborationPolicy.ts';
import {
  buildCommonProperties,
  getCollaborationRecord,
  type CollaborationRecord,
} from './collaborationRecords.ts';
import { getEscalationOpensAt, getStatementDeadline } from './escalation.ts';
import { listMilestones } from './getMilestones.ts';
import { listCollaborationReviews } from './reviews/getReviews.ts';
import type { Collaboration } from './schemas.ts';

function getPartnerReviewStatus(record: CollaborationRecord): Collaboration['partnerReviewStatus'] {
  if (!record.partnerReview) {
    return 'none';
  }
  if (!record.partnerReview.releasedAt) {
    return 'submitted';
  }
  return record.isPartnerReviewPublic ? 'released' : 'removed';
}

function buildEscalation({
  collaboration,
  escalation,
  viewerId,
}: CollaborationRecord): Collaboration['escalation'] {
  if (!escalation) {
    return null;
  }
  const outcome = collaboration.deliveredAt ? 'delivered' : 'dismissed';
  return {
    status: escalation.status === 'open' ? 'open' : outcome,
    createdAt: escalation.createdAt.toISOString(),
    statementDeadline: getStatementDeadline(escalation).toISOString(),
    statementAt: escalation.statementAt?.toISOString() ?? null,
    viewerStatement: viewerId === collaboration.ownerId ? escalation.statement : escalation.details,
  };
}

/** Only the two members can read a collaboration. A block, suspension or deletion keeps it readable. */
export async function getCollaboration(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<Collaboration> {
  const record = await getCollaborationRecord(context, viewerId, collaborationId);
  const { collaboration, agreementTexts, pendingAmendment, isTaskHidden, isProposalHidden } =
    record;
  const common = buildCommonProperties(record);
  const isOwner = common.viewerRole === 'owner';
  const milestones = await listMilestones(context, collaborationId);
  const visibleReviews = await listCollaborationReviews(context, viewerId, collaborationId);
  const amendedAt = await findAmendedAt(context, collaborationId);
  const reviewDeadline = getReviewDeadline(collaboration);
  return {
    ...common,
    proposalId: collaboration.proposalId,
    ownerId: isOwner ? viewerId : common.partner.id,
    collaboratorId: isOwner ? common.partner.id : viewerId,
    deliverables: agreementTexts.deliverables,
    approach: agreementTexts.approach,
    terms: agreementTexts.terms,
    contributionRoles: collaboration.contributionRoles,
    pendingAmendment:
      pendingAmendment &&
      buildAmendment({ ...pendingAmendment, isTaskHidden, isProposalHidden }, viewerId),
    amendedAt: amendedAt?.toISOString() ?? null,
    milestones,
    cancellation:
      collaboration.cancelledById === null
        ? null
        : {
            isByViewer: collaboration.cancelledById === viewerId,
            reason: record.cancellationReason,
          },
    confirmationRemindedAt: collaboration.confirmationRemindedAt?.toISOString() ?? null,
    escalationOpensAt: getEscalationOpensAt(collaboration)?.toISOString() ?? null,
    escalation: buildEscalation(record),
    reviewReleaseAt: reviewDeadline && getNextDailyRun(reviewDeadline).toISOString(),
    isTaskVisible: record.isTaskVisible,
    isPartnerVisible: record.partner.isVisible,
    isPartnerSuspended: record.partner.suspendedAt !== null && record.partner.deletedAt === null,
    viewerReview: visibleReviews.find((review) => review.subjectId !== viewerId) ?? null,
    partnerReview: visibleReviews.find((review) => review.subjectId === viewerId) ?? null,
    partnerReviewStatus: getPartnerReviewStatus(record),
  };
}
