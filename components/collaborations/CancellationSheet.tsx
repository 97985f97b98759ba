import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelCollaboration, type Collaboration } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { getCancellationDraftId } from './collaborationDrafts';

interface CancellationSheetProps {
  collaboration: Collaboration;
  onClose(): void;
}

export function CancellationSheet({
  collaboration: { id, partner, isPartnerVisible, viewerRole, collaboratorConfirmedAt, escalation },
  onClose,
}: CancellationSheetProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const name = partner.displayName;
  const form = useDraftForm(getCancellationDraftId(id), { reason: '' });
  const submission = useSubmit(form, useCancelCollaboration(), {
    buildInput: ({ reason }) => ({ id, reason }),
    onSuccess: () => {
      showToast(t('cancellation.cancelled'), { tone: 'info' });
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t('cancellation.title')}>
      <Text>{t('cancellation.message', { name })}</Text>
      {collaboratorConfirmedAt !== null && escalation === null && (
        <Text>{t(`cancellation.afterDelivery.${viewerRole}`, { name })}</Text>
      )}
      <DraftNotices form={form} />
      {isPartnerVisible && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('cancellation.reasonLabel')}
          placeholder={t('cancellation.reasonPlaceholder')}
          hint={t('cancellation.reasonHint', { name })}
          limits={limits.CancellationRequest.reason}
          optional
          multiline
          minLines={3}
        />
      )}
      <Column>
        <SubmitButton
          submission={submission}
          variant="destructive"
          label={t('cancellation.action')}
        />
        <Button variant="outlined" label={t('cancellation.keep')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
