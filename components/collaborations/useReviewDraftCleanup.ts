import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { useObsoleteDraftCleanup } from '@/components/forms/useObsoleteDraftCleanup';
import type { DraftId } from '@/stores/drafts';

export function getReviewDraftId(collaborationId: string): DraftId {
  return `review:${collaborationId}`;
}

/**
 * Deletes the review draft once it proves to be sent, the user's review is released or the partner
 * is deleted. Until `reviewDeadline` it would count as unsent work at sign-out.
 */
export function useReviewDraftCleanup({ id, viewerReview, partner }: Collaboration): void {
  const { t } = useTranslation('collaborations');
  const draftId = getReviewDraftId(id);
  useLostCreateLookup(draftId, { sentMessage: t('reviewForm.wentThrough') });
  useObsoleteDraftCleanup(draftId, Boolean(viewerReview?.releasedAt) || partner.id === null);
}
