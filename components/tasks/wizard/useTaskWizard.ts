import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ApiError } from '@/api';
import { usePublishTask, type Task } from '@/api/tasks';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import {
  clearTaskDraft,
  saveTaskDraft,
  useTaskDraftStore,
  type TaskDraft,
  type TaskFormValues,
} from '@/stores/taskDraft';

import { buildTaskRequest, EMPTY_TASK_VALUES, hasTaskContent } from '../form/taskFormValues';
import { findStepOfProperties, STEP_FIELDS, STEP_NAMES, type StepName } from './steps';

export interface TaskWizardState {
  form: UseFormReturn<TaskFormValues>;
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

function loadDraft(initialValues: TaskFormValues | undefined): TaskDraft {
  const { draft } = useTaskDraftStore.getState();
  if (draft && !initialValues) return draft;
  return {
    values: initialValues ?? EMPTY_TASK_VALUES,
    step: 'basics',
    idempotencyKey: randomUUID(),
  };
}

/** Resumes the stored draft, or replaces it with `initialValues`, and stores every change. */
export function useTaskWizard(
  initialValues: TaskFormValues | undefined,
  onPublished: (task: Task) => void,
): TaskWizardState {
  const [draft] = useState(() => loadDraft(initialValues));
  const [step, setStep] = useState(draft.step);
  const { idempotencyKey } = draft;
  const [returnsToReview, setReturnsToReview] = useState(false);
  const form = useForm({ mode: 'onTouched', defaultValues: draft.values });
  const { getValues, subscribe } = form;

  useEffect(() => {
    function storeDraft(): void {
      // The form mutates its values in place, so the store needs a copy.
      const values = { ...getValues() };
      if (hasTaskContent(values)) saveTaskDraft({ values, step, idempotencyKey });
      else clearTaskDraft();
    }
    storeDraft();
    return subscribe({
      formState: { values: true },
      // Only an edit has a `name`. Other events also occur after publishing has cleared the draft.
      callback: ({ name }) => name && storeDraft(),
    });
  }, [getValues, subscribe, step, idempotencyKey]);

  function goToStep(targetStep: StepName, isEditing = false): void {
    setStep(targetStep);
    setReturnsToReview(isEditing);
  }

  function handleError(error: ApiError): void {
    const invalidStep = findStepOfProperties(Object.keys(error.fieldErrors));
    if (invalidStep) goToStep(invalidStep, true);
  }

  const submission = useSubmit(form, usePublishTask(), {
    buildInput: buildTaskRequest,
    idempotencyKey,
    onError: handleError,
    onSuccess: (task) => {
      clearTaskDraft();
      onPublished(task);
    },
  });

  const stepIndex = STEP_NAMES.indexOf(step);
  const previousStep = STEP_NAMES[stepIndex - 1];
  const nextStep = returnsToReview ? 'review' : STEP_NAMES[stepIndex + 1];

  async function goForward(): Promise<void> {
    const isValid = await form.trigger(STEP_FIELDS[step], { shouldFocus: true });
    // The review checks the dates itself, because a date in a draft can pass at any time.
    const hasDates = step === 'timeline' && getValues(['startDate', 'dueDate']).every(Boolean);
    if (nextStep && (isValid || hasDates)) goToStep(nextStep);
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
