import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { cacheProposal, PROPOSAL_DEPENDENT_PATHS } from '@/api/proposals';
import { updateCachedTask } from '@/api/tasks';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { usePushPermissionPrompt } from '@/components/notifications/usePushPermissionPrompt';
import {
  deleteProposalDraft,
  saveProposalDraft,
  useProposalDraftsStore,
  type ProposalValues,
} from '@/stores/proposalDrafts';
import { playHeavyHaptic } from '@/ui/theme';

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
  const navigation = useNavigation();
  const promptForPushPermission = usePushPermissionPrompt();
  const [initialDraft] = useState(() => useProposalDraftsStore.getState().drafts[taskId]);
  const [idempotencyKey] = useState(() => initialDraft?.idempotencyKey ?? randomUUID());
  const form = useForm({
    mode: 'onTouched',
    defaultValues: pickProposalValues(initialDraft?.values ?? prefill),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change')
            saveProposalDraft(taskId, {
              taskTitle,
              values: pickProposalValues(values),
              idempotencyKey,
            });
        },
      }),
    [subscribe, taskId, taskTitle, idempotencyKey],
  );

  const submission = useSubmit(
    form,
    (api, body) => api.post('/tasks/{id}/proposals', { path: { id: taskId }, body }),
    {
      idempotencyKey,
      invalidates: PROPOSAL_DEPENDENT_PATHS,
      onSuccess: (proposal) => {
        const { id, status, declineCause } = proposal;
        deleteProposalDraft(taskId);
        cacheProposal(proposal);
        updateCachedTask(taskId, {
          viewerProposal: { id, status, declineCause },
          hasApplied: true,
        });
        playHeavyHaptic();
        navigation.dispatch(StackActions.popTo('Task', { taskId }));
        promptForPushPermission();
      },
    },
  );

  return { form, submission };
}
