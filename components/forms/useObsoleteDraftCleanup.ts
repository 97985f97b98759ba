import { useEffect } from 'react';

import { deleteDraft, useDraftStore, type DraftId } from '@/stores/drafts';

/** Deletes a draft that can never be sent, which would otherwise count as unsent work at sign-out. */
export function useObsoleteDraftCleanup(draftId: DraftId, isObsolete: boolean): void {
  const needsDeletion = useDraftStore(({ drafts }) => isObsolete && draftId in drafts);
  useEffect(() => {
    if (needsDeletion) deleteDraft(draftId);
  }, [draftId, needsDeletion]);
}
