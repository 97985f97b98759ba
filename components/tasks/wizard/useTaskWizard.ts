import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api';
import { usePublishTask, type Task } from '@/api/tasks';
import { useDraftForm, type DraftForm } from '@/components/forms/useDraftForm';
import { useErrorScroll } from '@/components/forms/useErrorScroll';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { getDraft } from '@/stores/drafts';
import { useDialog } from '@/ui/Dialog';
import { getToday } from '@/utils/dates';

import { buildTaskRequest, EMPTY_TASK_VALUES, type TaskFormValues } from '../form/taskFormValues';
import { findStepOfProperties, STEP_FIELDS, STEP_NAMES, type StepName } from './steps';

export const NEW_TASK_DRAFT_ID = 'newTask';

export interface TaskWizardState {
  form: DraftForm<TaskFormValues>;
  submission: Submission;
  step: StepName;
  /** Undefined on the review step. */
  nextStep: StepName | undefined;
  /** Stays on the step, with its errors shown, if it is incomplete. */
  goForward(): Promise<void>;
  /** Undefined on the first step. */
  goBack: (() => void) | undefined;
  /** Opens a step from the review, to which `goForward` then returns. */
  editStep(step: StepName): void;
}

function addDefaultStartDate(values: TaskFormValues): TaskFormValues {
  return { ...values, startDate: values.startDate || getToday() };
}

function getDraftStep(): StepName {
  return STEP_NAMES.find((name) => name === getDraft(NEW_TASK_DRAFT_ID)?.step) ?? 'basics';
}

/** Resumes the draft or starts from `givenValues`. If there are both, it asks the user which to use. */
export function useTaskWizard(
  givenValues: TaskFormValues | undefined,
  onPublished: (task: Task) => void,
): TaskWizardState {
  const { t } = useTranslation('tasks');
  const dialog = useDialog();
  const scrollToError = useErrorScroll();
  const [step, setStep] = useState(getDraftStep);
  const [returnsToReview, setReturnsToReview] = useState(false);
  // A draft stores only edits, so an untouched start date is today whenever the draft is resumed.
  const emptyValues = addDefaultStartDate(EMPTY_TASK_VALUES);
  const prefill = givenValues && addDefaultStartDate(givenValues);
  const form = useDraftForm(NEW_TASK_DRAFT_ID, emptyValues, { prefill, step });

  function goToStep(targetStep: StepName, isEditing = false): void {
    setStep(targetStep);
    setReturnsToReview(isEditing);
  }

  const offerPrefill = useEffectEvent(() => {
    if (!prefill || !form.isRestored) return;
    void dialog.confirm({
      title: t('replaceDraftDialog.title'),
      message: t('replaceDraftDialog.message'),
      confirmLabel: t('replaceDraftDialog.confirm'),
      cancelLabel: t('wizard.keepDraft'),
      destructive: true,
      onConfirm: () => {
        form.replaceDraft(prefill);
        goToStep('basics');
      },
    });
  });
  useEffect(() => offerPrefill(), []);

  function handleError(error: ApiError): void {
    const invalidStep = findStepOfProperties(Object.keys(error.fieldErrors));
    if (invalidStep) goToStep(invalidStep, true);
  }

  const submission = useSubmit(form, usePublishTask(), {
    buildInput: buildTaskRequest,
    create: { sentMessage: t('wizard.wentThrough'), onRecognized: () => goToStep('basics') },
    onError: handleError,
    onSuccess: onPublished,
  });

  const stepIndex = STEP_NAMES.indexOf(step);
  const previousStep = STEP_NAMES[stepIndex - 1];
  const nextStep = returnsToReview ? 'review' : STEP_NAMES[stepIndex + 1];

  async function goForward(): Promise<void> {
    await form.trigger(STEP_FIELDS[step]);
    const isBlocked = STEP_FIELDS[step].some((name) => {
      // The review checks chosen dates itself, because a date in a draft can pass at any time.
      const isChosenDate = (name === 'startDate' || name === 'dueDate') && form.getValues(name);
      return form.getFieldState(name).invalid && !isChosenDate;
    });
    if (isBlocked) scrollToError();
    else if (nextStep) goToStep(nextStep);
  }

  return {
    form,
    submission,
    step,
    nextStep,
    goForward,
    goBack: previousStep && (() => goToStep(previousStep)),
    editStep: (targetStep) => goToStep(targetStep, true),
  };
}
