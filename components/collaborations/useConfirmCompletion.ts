import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api';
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

  const isFinal = nextAction === 'confirm';
  /** Set while the dialog is open with the promise that the confirmation can be withdrawn. */
  const revocableDialogIdRef = useRef<string | null>(null);

  /** The partner can have confirmed without this device having been told yet. */
  function handleError(error: ApiError): void {
    if (error.code === 'stale_version') void showDialog(true);
    else showToast(error.userMessage, { tone: 'error' });
  }

  async function sendConfirmation(showsFinal: boolean): Promise<void> {
    revocableDialogIdRef.current = null;
    await confirmation.run(
      { isFinal: showsFinal },
      { onSuccess: announceConfirmation, onError: handleError },
    );
  }

  async function showDialog(showsFinal: boolean): Promise<void> {
    const sentences = [
      openMilestoneCount > 0 && t('completion.openMilestones', { count: openMilestoneCount }),
      showsFinal
        ? t('completion.dialogSecond')
        : t('completion.dialogFirst', { name: partner.displayName }),
    ];
    revocableDialogIdRef.current = showsFinal ? null : id;
    await dialog.confirm({
      title: t('completion.dialogTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('completion.dialogConfirm'),
      cancelLabel: t('completion.dialogCancel'),
      onConfirm: () => sendConfirmation(showsFinal),
    });
    revocableDialogIdRef.current = null;
  }

  const showFinalDialog = useEffectEvent(() => void showDialog(true));
  useEffect(() => {
    if (isFinal && revocableDialogIdRef.current === id) showFinalDialog();
  }, [id, isFinal]);

  return () => void showDialog(isFinal);
}
