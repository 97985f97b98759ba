import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditProposal, type Proposal } from '@/api/proposals';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useFormRecovery } from '@/components/forms/useFormRecovery';
import { useSubmit } from '@/components/forms/useSubmit';
import { showToast } from '@/ui/Toast';

import { ProposalFields } from './ProposalFields';
import { pickProposalValues } from './useNewProposalForm';

export function EditProposalForm({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  // Untouched fields follow the proposal, which can be an outdated cached copy at first.
  const form = useForm({
    mode: 'onTouched',
    values: pickProposalValues(proposal),
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardGuard(form);
  useFormRecovery(form, `proposal:${proposal.id}`);
  const submission = useSubmit(form, useEditProposal(proposal.id), {
    buildInput: (values) => values,
    onSuccess: () => {
      showToast(t('form.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <StackFormScreen
      modal
      title={t('form.editTitle')}
      subtitle={proposal.task?.title}
      footer={<SubmitButton submission={submission} label={t('form.save')} />}
    >
      <ProposalFields
        control={form.control}
        taskDueDate={proposal.task?.dueDate}
        savedDate={proposal.estimatedDate}
      />
    </StackFormScreen>
  );
}
