import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getUserMessage, invalidate } from '@/api';
import {
  updateCachedMilestones,
  upsertMilestone,
  type Collaboration,
  type Milestone,
} from '@/api/collaborations';
import { useConnectivityStore } from '@/stores/connectivity';
import { showToast } from '@/ui/Toast';

/** Must be idempotent: it is also applied to a response that already includes it. */
type MilestoneUpdate = (milestones: Milestone[]) => Milestone[];

export interface MilestoneControls {
  /** The server's milestones with the pending updates applied. */
  milestones: Milestone[];
  setDone(milestone: Milestone, done: boolean): void;
  deleteMilestone(milestone: Milestone): void;
}

/**
 * Applies ticks, deletions and undos optimistically. Pending updates stay outside the cache, so a
 * refetch cannot revert them, and their requests are sent in order, so the last tap wins.
 */
export function useMilestones({ id, milestones }: Collaboration): MilestoneControls {
  const { t } = useTranslation(['collaborations', 'common']);
  const [pendingUpdates, setPendingUpdates] = useState<MilestoneUpdate[]>([]);
  const requestQueueRef = useRef(Promise.resolve());

  /** Returns false if the device is offline. */
  function enqueueUpdate(update: MilestoneUpdate, sendRequest: () => Promise<unknown>): boolean {
    if (!useConnectivityStore.getState().isOnline) {
      showToast(t('common:errors.offline'), { tone: 'offline' });
      return false;
    }
    setPendingUpdates((updates) => [...updates, update]);
    requestQueueRef.current = requestQueueRef.current
      .then(sendRequest)
      .then(() => updateCachedMilestones(id, update))
      .catch((error: unknown) => showToast(getUserMessage(error), { tone: 'error' }))
      .finally(() => {
        setPendingUpdates((updates) => updates.slice(1));
        void invalidate('/collaborations*');
      });
    return true;
  }

  function setDone(milestone: Milestone, done: boolean): void {
    enqueueUpdate(
      (items) => items.map((item) => (item.id === milestone.id ? { ...item, done } : item)),
      () => api.patch('/milestones/{id}', { path: { id: milestone.id }, body: { done } }),
    );
  }

  function restoreMilestone(milestone: Milestone): void {
    enqueueUpdate(
      (items) => upsertMilestone(items, milestone),
      () => api.post('/collaborations/{id}/milestones', { path: { id }, body: milestone }),
    );
  }

  function deleteMilestone(milestone: Milestone): void {
    const isQueued = enqueueUpdate(
      (items) => items.filter((item) => item.id !== milestone.id),
      () => api.delete('/milestones/{id}', { path: { id: milestone.id } }),
    );
    if (!isQueued) return;
    showToast(t('milestones.deleted'), {
      icon: 'delete',
      action: { label: t('milestones.undo'), onPress: () => restoreMilestone(milestone) },
    });
  }

  return {
    milestones: pendingUpdates.reduce((items, update) => update(items), milestones),
    setDone,
    deleteMilestone,
  };
}
