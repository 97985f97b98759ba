import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchProposal, useEditProposal, type Proposal } from '@/api/proposals';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { pickChanges } from '@/components/forms/formValues';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { IconLine } from '@/ui/IconLine';
import { showToast } from '@/ui/Toast';

import {
  buildProposalRequest,
  EDIT_PROPOSAL_DRAFT_PREFIX,
  pickProposalValues,
} from './proposalDraft';
import { ProposalFields } from './ProposalFields';

export function EditProposalForm({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const form = useDraftForm(EDIT_PROPOSAL_DRAFT_PREFIX + proposal.id, pickProposalValues(proposal));
  const submission = useSubmit(form, useEditProposal(proposal.id), {
    buildInput: (values, saved) =>
      pickChanges(buildProposalRequest(saved), buildProposalRequest(values)),
    fetchSavedValues: async () => pickProposalValues(await fetchProposal(proposal.id)),
    onSuccess: () => {
      showToast(t('form.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasEnded = proposal.status !== 'pending';

  return (
    <DraftFormScreen
      form={form}
      modal
      title={t('form.editTitle')}
      subtitle={proposal.task?.title}
      footer={
        <>
          {hasEnded && <IconLine icon="lock">{t('form.ended')}</IconLine>}
          <SubmitButton submission={submission} label={t('form.save')} disabled={hasEnded} />
        </>
      }
    >
      <HiddenProfileNotice />
      <ProposalFields
        control={form.control}
        taskDueDate={proposal.task?.dueDate}
        savedDate={proposal.estimatedDate}
      />
    </DraftFormScreen>
  );
}
