import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteOffering, type Offering } from '@/api/offerings';
import { ReportButton } from '@/components/moderation/ReportButton';
import { deleteDraft } from '@/stores/drafts';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/Toast';

import { getOfferingDraftId } from './offeringForm';

/** Delete for the owner and Report for a visitor. */
export function OfferingHeaderAction({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['offerings', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const deletion = useDeleteOffering(offering.id);

  function handleDeleted(): void {
    deleteDraft(getOfferingDraftId(offering.id));
    showToast(t('delete.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirmDeletion(): void {
    void dialog.confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
      onConfirm: () => deletion.run(undefined, { onSuccess: handleDeleted }),
    });
  }

  return offering.allowedActions.includes('delete') ? (
    <IconButton icon="delete" accessibilityLabel={t('delete.action')} onPress={confirmDeletion} />
  ) : (
    <ReportButton
      label={t('report')}
      target={{
        targetType: 'offering',
        targetId: offering.id,
        authorId: offering.owner.id,
        authorName: offering.owner.displayName,
      }}
    />
  );
}
