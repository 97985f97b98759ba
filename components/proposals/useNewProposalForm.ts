import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSendProposal, type Proposal } from '@/api/proposals';
import { useDraftForm, type DraftForm } from '@/components/forms/useDraftForm';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { usePushPermissionPrompt } from '@/components/notifications/usePushPermissionPrompt';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

import {
  buildProposalRequest,
  getProposalCreateOptions,
  NEW_PROPOSAL_DRAFT_PREFIX,
  pickProposalValues,
  type ProposalValues,
} from './proposalDraft';

interface NewProposalFormState {
  form: DraftForm<ProposalValues>;
  submission: Submission;
}

/** Stores every change as a draft until it is sent. A draft takes precedence over `prefill`. */
export function useNewProposalForm(
  taskId: string,
  taskTitle: string,
  taskVersion: number,
  prefill: Proposal | undefined,
): NewProposalFormState {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const promptForPushPermission = usePushPermissionPrompt();
  const form = useDraftForm(NEW_PROPOSAL_DRAFT_PREFIX + taskId, pickProposalValues(undefined), {
    prefill: pickProposalValues(prefill),
    title: taskTitle,
  });

  function returnToTask(): void {
    navigation.dispatch(StackActions.popTo('Task', { taskId }));
  }

  const submission = useSubmit(form, useSendProposal(taskId), {
    buildInput: (values) => ({ ...buildProposalRequest(values), taskVersion }),
    create: { ...getProposalCreateOptions(), onRecognized: returnToTask },
    onSuccess: () => {
      playHeavyHaptic();
      // popTo replaces the top route, which is another screen if the form was closed meanwhile.
      if (navigation.isFocused()) returnToTask();
      else showToast(t('form.sent'));
      promptForPushPermission();
    },
  });

  return { form, submission };
}
