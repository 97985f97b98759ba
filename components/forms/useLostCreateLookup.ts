import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { ApiError } from '@/api';
import { useIsOnline } from '@/stores/connectivity';
import type { DraftId } from '@/stores/drafts';
import { showToast } from '@/ui/Toast';

import { applyLookup, lookUpAttempt, type CreateOptions, type KeyLookup } from './createAttempts';

/**
 * For whatever shows the draft `draftId`. When its screen gains focus or a connection, it finds out
 * whether a create whose response was lost went through, and tells the user.
 */
export function useLostCreateLookup(
  draftId: DraftId | null,
  create: CreateOptions | undefined,
): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const startLookup = useEffectEvent(async (id: DraftId) => {
    try {
      return create && (await lookUpAttempt(id, create));
    } catch (error) {
      // The draft keeps its key, so sending it is safe without the answer.
      if (error instanceof ApiError) return undefined;
      throw error;
    }
  });
  const finishLookup = useEffectEvent((id: DraftId, lookup: KeyLookup) => {
    const outcome = applyLookup(id, lookup);
    if (outcome && create) showToast(create.sentMessage);
    if (outcome === 'deleted') create?.onRecognized?.(lookup.createdId);
  });

  useEffect(() => {
    if (draftId === null || !isFocused || !isOnline) return undefined;
    let isCurrent = true;
    void startLookup(draftId).then((lookup) => {
      if (isCurrent && lookup) finishLookup(draftId, lookup);
    });
    return () => {
      isCurrent = false;
    };
  }, [draftId, isFocused, isOnline]);
}
