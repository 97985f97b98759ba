import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useEscalateCollaboration,
  useGiveStatement,
  type Collaboration,
} from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { getStatementDraftId } from './collaborationDrafts';

interface StatementSheetProps {
  collaboration: Collaboration;
  onClose(): void;
}

/** What a member tells staff: the collaborator's text opens the escalation, the owner's answers it. */
export function StatementSheet({
  collaboration: { id, partner, viewerRole },
  onClose,
}: StatementSheetProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const name = partner.displayName;
  const isOwner = viewerRole === 'owner';
  const escalation = useEscalateCollaboration(id);
  const statement = useGiveStatement(id);
  const form = useDraftForm(getStatementDraftId(id), { details: '' });
  const submission = useSubmit(form, isOwner ? statement : escalation, {
    buildInput: (values) => values,
    create: isOwner
      ? undefined
      : { sentMessage: t('statement.wentThrough'), onRecognized: onClose },
    onSuccess: () => {
      showToast(t('statement.sent'));
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t(`statement.${viewerRole}.title`)}>
      <Text>{t(`statement.${viewerRole}.message`, { name })}</Text>
      <DraftNotices form={form} />
      <FormTextField
        control={form.control}
        name="details"
        label={t(`statement.${viewerRole}.label`)}
        placeholder={t(`statement.${viewerRole}.placeholder`)}
        hint={t('statement.privacy', { name })}
        limits={limits.StatementInput.details}
        multiline
        minLines={4}
      />
      <SubmitButton submission={submission} icon="send" label={t('statement.submit')} />
    </Sheet>
  );
}
