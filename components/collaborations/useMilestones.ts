import { useTranslation } from 'react-i18next';

import {
  setMilestoneDeleted,
  setMilestoneDone,
  type Collaboration,
  type Milestone,
} from '@/api/collaborations';
import { useConnectivityStore } from '@/stores/connectivity';
import { showToast } from '@/ui/Toast';

export interface MilestoneControls {
  milestones: Milestone[];
  setDone(milestone: Milestone, done: boolean): void;
  deleteMilestone(milestone: Milestone): void;
}

export function useMilestones({ id, milestones }: Collaboration): MilestoneControls {
  const { t } = useTranslation('collaborations');

  function deleteMilestone(milestone: Milestone): void {
    void setMilestoneDeleted(id, milestone, true);
    if (!useConnectivityStore.getState().isOnline) return;
    showToast(t('milestones.deleted'), {
      icon: 'delete',
      action: {
        label: t('milestones.undo'),
        onPress: () => void setMilestoneDeleted(id, milestone, false),
      },
    });
  }

  return {
    milestones,
    setDone: (milestone, done) => void setMilestoneDone(id, milestone.id, done),
    deleteMilestone,
  };
}
