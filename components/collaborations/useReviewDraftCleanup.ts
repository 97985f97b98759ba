import { useEffect } from 'react';

import type { Collaboration } from '@/api/collaborations';
import { deleteFormDraft } from '@/stores/formDrafts';
import { useReviewDraftsStore } from '@/stores/reviewDrafts';

/**
 * Deletes the review draft once the user's review is released or the partner is deleted. No form
 * opens it again, and until `reviewDeadline` it would count as unsent work at sign-out.
 */
export function useReviewDraftCleanup({ id, viewerReview, partner }: Collaboration): void {
  const hasDraft = useReviewDraftsStore(({ drafts }) => id in drafts);
  const isObsolete = hasDraft && (Boolean(viewerReview?.releasedAt) || partner.id === null);
  useEffect(() => {
    if (isObsolete) deleteFormDraft(useReviewDraftsStore, id);
  }, [id, isObsolete]);
}
