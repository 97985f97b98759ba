import { useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ApiError, Write } from '@/api';

import type { DraftForm } from './useDraftForm';
import { useDraftWrite, type DraftWriteOptions } from './useDraftWrite';
import { useErrorScroll } from './useErrorScroll';

interface SubmitOptions<Values, Input, Data> extends DraftWriteOptions<Values, Input> {
  onSuccess?(data: Data): void;
  /** Called after the error has been shown in the form. */
  onError?(error: ApiError): void;
}

export interface Submission {
  /** Validates the form and sends it. */
  submit(): void;
  isPending: boolean;
  /** Set when the last attempt failed for a reason that no field shows. */
  failure: { message: string; canRetry: boolean } | undefined;
}

/** Maps a request property such as `fields.2` to the form field that displays it. */
function findFieldName(values: FieldValues, propertyPath: string): string | undefined {
  return [propertyPath.replace(/\.\d+$/, ''), propertyPath.replace(/\..*/, '')].find(
    (name) => get(values, name) !== undefined,
  );
}

/**
 * Submits `form` through `write`. A success deletes the form's draft, unless it was edited
 * meanwhile. A failure keeps the form's contents and scrolls to the first invalid field.
 */
export function useSubmit<Values extends FieldValues, Input, Data>(
  form: UseFormReturn<Values> & Partial<DraftForm<Values>>,
  write: Write<Input, Data>,
  { onSuccess, onError, ...writeOptions }: SubmitOptions<Values, Input, Data>,
): Submission {
  const [failure, setFailure] = useState<Submission['failure']>();
  const scrollToError = useErrorScroll();
  const { run, isPending } = useDraftWrite(form, write, writeOptions);
  // The failure is out of date once its draft is discarded, or recognised as sent.
  const [hadDraft, setHadDraft] = useState(form.hasDraft);
  if (hadDraft !== form.hasDraft) {
    setHadDraft(form.hasDraft);
    if (hadDraft) setFailure(undefined);
  }

  function showError(error: ApiError): void {
    const fieldErrors = Object.entries(error.fieldErrors);
    let message = fieldErrors.length === 0 ? error.userMessage : undefined;
    for (const [propertyPath, fieldMessage] of fieldErrors) {
      const name = findFieldName(form.getValues(), propertyPath) as FieldPath<Values> | undefined;
      if (name) form.setError(name, { message: fieldMessage });
      else message = fieldMessage;
    }
    setFailure(message ? { message, canRetry: error.isTransient } : undefined);
    onError?.(error);
  }

  function submit(): void {
    setFailure(undefined);
    // A server error on a field without an input would otherwise block every later attempt.
    form.clearErrors();
    const sendForm = form.handleSubmit((values) => run(values, { onSuccess, onError: showError }));
    void sendForm().then(scrollToError);
  }

  return { submit, isPending, failure };
}
