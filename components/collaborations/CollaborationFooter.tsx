import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawConfirmation, type Collaboration } from '@/api/collaborations';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { IconLine } from '@/ui/IconLine';
import { showToast } from '@/ui/Toast';

import { canWriteReview } from './describeCollaboration';
import { useConfirmCompletion } from './useConfirmCompletion';

interface CollaborationFooterProps {
  collaboration: Collaboration;
  openMilestoneCount: number;
}

export function hasFooterAction(collaboration: Collaboration): boolean {
  return collaboration.status === 'active' || canWriteReview(collaboration);
}

export function CompletionHint({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement | null {
  const { t } = useTranslation('collaborations');
  const { allowedActions, nextAction } = collaboration;
  if (!allowedActions.includes('confirm') || nextAction === 'confirm') return null;
  return <IconLine icon="hourglass_top">{t('completion.hint')}</IconLine>;
}

/** The main action of a collaboration for which `hasFooterAction` is true. */
export function CollaborationFooter({
  collaboration,
  openMilestoneCount,
}: CollaborationFooterProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { id, allowedActions, escalation } = collaboration;
  const confirmCompletion = useConfirmCompletion(collaboration, openMilestoneCount);
  const withdrawal = useWithdrawConfirmation(id);

  async function withdrawConfirmation(): Promise<void> {
    await withdrawal.run(undefined, {
      onSuccess: () => showToast(t('completion.withdrawn'), { tone: 'info' }),
    });
  }

  function askToWithdrawEscalation(): void {
    void dialog.confirm({
      title: t('escalation.withdrawal.title'),
      message: t('escalation.withdrawal.message'),
      confirmLabel: t('escalation.withdrawal.confirm'),
      cancelLabel: t('escalation.withdrawal.keep'),
      onConfirm: withdrawConfirmation,
    });
  }

  if (allowedActions.includes('confirm')) {
    return <Button label={t('completion.confirm')} icon="check" onPress={confirmCompletion} />;
  }
  if (allowedActions.includes('withdraw_confirmation')) {
    return (
      <Button
        label={t('completion.withdraw')}
        icon="undo"
        variant="outlined"
        busy={withdrawal.isPending}
        onPress={escalation?.status === 'open' ? askToWithdrawEscalation : withdrawConfirmation}
      />
    );
  }
  const isEdit = allowedActions.includes('edit_review');
  return (
    <Button
      label={isEdit ? t('reviews.edit') : t('reviews.write')}
      icon={isEdit ? 'edit' : 'rate_review'}
      variant={isEdit ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('ReviewForm', { collaborationId: id })}
    />
  );
}
