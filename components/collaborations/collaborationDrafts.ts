import type { DraftId } from '@/stores/drafts';

export function getAmendmentDraftId(collaborationId: string): DraftId {
  return `amendment:${collaborationId}`;
}

export function getCancellationDraftId(collaborationId: string): DraftId {
  return `cancellation:${collaborationId}`;
}

export function getReviewDraftId(collaborationId: string): DraftId {
  return `review:${collaborationId}`;
}

export function getStatementDraftId(collaborationId: string): DraftId {
  return `statement:${collaborationId}`;
}

/** Without `milestoneId`, it is the id of a new milestone's draft and a prefix of the others. */
export function getMilestoneDraftId(collaborationId: string, milestoneId = ''): DraftId {
  return `milestone:${collaborationId}:${milestoneId}`;
}
