import { useEffect } from 'react';

import { updateDraft, useDraftStore, type DraftId } from '@/stores/drafts';

/** Keeps a draft that can never be sent readable, but stops it counting as unsent work at sign-out. */
export function useDraftExpiry(draftId: DraftId, isObsolete: boolean): void {
  const needsExpiry = useDraftStore(
    ({ drafts }) => isObsolete && draftId in drafts && !drafts[draftId]?.expiresAt,
  );
  useEffect(() => {
    if (needsExpiry) updateDraft(draftId, { expiresAt: new Date().toISOString() });
  }, [draftId, needsExpiry]);
}
