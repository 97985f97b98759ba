import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendProposal } from '@/api/proposals';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { usePushPermissionPrompt } from '@/components/notifications/usePushPermissionPrompt';
import { deleteFormDraft, useDraftForm } from '@/stores/formDrafts';
import { useProposalDraftsStore, type ProposalValues } from '@/stores/proposalDrafts';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

interface NewProposalFormState {
  form: UseFormReturn<ProposalValues>;
  submission: Submission;
}

export function pickProposalValues(source: ProposalValues | undefined): ProposalValues {
  return {
    approach: source?.approach ?? '',
    terms: source?.terms ?? '',
    estimatedDate: source?.estimatedDate ?? '',
  };
}

/** Stores every change as a draft until it is sent. A draft takes precedence over `prefill`. */
export function useNewProposalForm(
  taskId: string,
  taskTitle: string,
  prefill: ProposalValues | undefined,
): NewProposalFormState {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const promptForPushPermission = usePushPermissionPrompt();
  const { form, idempotencyKey } = useDraftForm(
    useProposalDraftsStore,
    taskId,
    pickProposalValues(prefill),
    { taskTitle },
  );

  const submission = useSubmit(form, useSendProposal(taskId), {
    buildInput: (values) => values,
    idempotencyKey,
    onSuccess: () => {
      deleteFormDraft(useProposalDraftsStore, taskId);
      playHeavyHaptic();
      // popTo replaces the top route, which is another screen if the form was closed meanwhile.
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Task', { taskId }));
      else showToast(t('form.sent'));
      promptForPushPermission();
    },
  });

  return { form, submission };
}
