import { useEffect } from 'react';

import { isDraftExpired, updateDraft, useDraftStore, type DraftId } from '@/stores/drafts';

/** Keeps a draft that can never be sent readable, but stops it counting as unsent work at sign-out. */
export function useDraftExpiry(draftId: DraftId, isObsolete: boolean): void {
  const needsExpiry = useDraftStore(({ drafts }) => {
    const draft = drafts[draftId];
    return isObsolete && draft !== undefined && !isDraftExpired(draft);
  });
  useEffect(() => {
    if (needsExpiry) updateDraft(draftId, { expiresAt: new Date().toISOString() });
  }, [draftId, needsExpiry]);
}
