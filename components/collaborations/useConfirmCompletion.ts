import { useTranslation } from 'react-i18next';

import { useConfirmCollaboration, type Collaboration } from '@/api/collaborations';
import { useDialog } from '@/ui/Dialog';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

/** Returns a function that asks, with a warning about open milestones, and then confirms. */
export function useConfirmCompletion(
  { id, partner, nextAction }: Pick<Collaboration, 'id' | 'partner' | 'nextAction'>,
  openMilestoneCount: number,
): () => void {
  const { t } = useTranslation('collaborations');
  const dialog = useDialog();
  const confirmation = useConfirmCollaboration(id);

  function announceConfirmation({ status }: Collaboration): void {
    playHeavyHaptic();
    if (status === 'completed') showToast(t('completion.completed'));
  }

  const sentences = [
    openMilestoneCount > 0 && t('completion.openMilestones', { count: openMilestoneCount }),
    nextAction === 'confirm'
      ? t('completion.dialogSecond')
      : t('completion.dialogFirst', { name: partner.displayName }),
  ];
  return () =>
    void dialog.confirm({
      title: t('completion.dialogTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('completion.dialogConfirm'),
      cancelLabel: t('completion.dialogCancel'),
      onConfirm: () => confirmation.run(undefined, { onSuccess: announceConfirmation }),
    });
}
