import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { deleteFormDraft } from '@/stores/formDrafts';
import { useProposalDraftsStore, type ProposalValues } from '@/stores/proposalDrafts';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';

import { ProposalFields } from './ProposalFields';
import { useNewProposalForm } from './useNewProposalForm';

interface NewProposalFormProps {
  taskId: string;
  taskTitle: string;
  taskDueDate: string | undefined;
  prefill: ProposalValues | undefined;
}

export function NewProposalForm({
  taskId,
  taskTitle,
  taskDueDate,
  prefill,
}: NewProposalFormProps): ReactElement {
  const { t } = useTranslation(['proposals', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const hasDraft = useProposalDraftsStore(({ drafts }) => taskId in drafts);
  const { form, submission } = useNewProposalForm(taskId, taskTitle, prefill);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteFormDraft(useProposalDraftsStore, taskId);
    navigation.goBack();
  }

  return (
    <StackFormScreen
      modal
      overline={t(hasDraft ? 'form.draftSaved' : 'detail.ownTitle')}
      title={t('form.newTitle')}
      subtitle={taskTitle}
      actions={
        hasDraft && (
          <Button
            label={t('form.discardDraft')}
            variant="text"
            size="small"
            onPress={() => void discardDraft()}
          />
        )
      }
      footer={<SubmitButton submission={submission} icon="send" label={t('form.send')} />}
    >
      <ProposalFields control={form.control} taskDueDate={taskDueDate} />
    </StackFormScreen>
  );
}
