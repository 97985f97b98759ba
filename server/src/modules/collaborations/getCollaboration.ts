import type { Context } from '../../context.ts';
import {
  buildCommonProperties,
  getCollaborationRecord,
  type CollaborationRecord,
} from './collaborationRecords.ts';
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

/** Only the two members can read a collaboration. A block, suspension or deletion keeps it readable. */
export async function getCollaboration(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<Collaboration> {
  const record = await getCollaborationRecord(context, viewerId, collaborationId);
  const { collaboration } = record;
  const common = buildCommonProperties(record);
  const isOwner = common.viewerRole === 'owner';
  const milestones = await listMilestones(context, collaborationId);
  const visibleReviews = await listCollaborationReviews(context, viewerId, collaborationId);
  return {
    ...common,
    proposalId: collaboration.proposalId,
    ownerId: isOwner ? viewerId : common.partner.id,
    collaboratorId: isOwner ? common.partner.id : viewerId,
    deliverables: collaboration.deliverables,
    approach: collaboration.approach,
    terms: collaboration.terms,
    contributionRoles: collaboration.contributionRoles,
    milestones,
    cancellation: collaboration.cancelledAt && {
      isByViewer: collaboration.cancelledById === viewerId,
      reason: collaboration.cancellationReason,
    },
    isTaskVisible: record.isTaskVisible,
    isPartnerVisible: record.isPartnerVisible,
    isPartnerSuspended: record.partner.suspendedAt !== null && record.partner.deletedAt === null,
    viewerReview: visibleReviews.find((review) => review.subjectId !== viewerId) ?? null,
    partnerReview: visibleReviews.find((review) => review.subjectId === viewerId) ?? null,
    partnerReviewStatus: getPartnerReviewStatus(record),
  };
}
