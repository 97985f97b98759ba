import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ApiError, Write } from '@/api';

interface SubmitOptions<Values, Input, Data> {
  buildInput(values: Values): Input;
  /** A key stored with a draft, so that a retry after a restart creates nothing twice. */
  idempotencyKey?: string;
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
 * Submits `form` through `write`. A failure keeps the form's contents. All attempts up to a
 * success share one Idempotency-Key, so editing after a lost response creates no duplicate.
 */
export function useSubmit<Values extends FieldValues, Input, Data>(
  form: UseFormReturn<Values>,
  write: Write<Input, Data>,
  { buildInput, idempotencyKey, onSuccess, onError }: SubmitOptions<Values, Input, Data>,
): Submission {
  const [failure, setFailure] = useState<Submission['failure']>();
  const [submissionId, setSubmissionId] = useState(randomUUID);
  // A counter instead of a new UUID, so that a draft arrives at the same keys after a restart.
  const [keyIndex, setKeyIndex] = useState(0);

  function showError(error: ApiError): void {
    if (error.code === 'idempotency_key_reused') setKeyIndex(keyIndex + 1);
    const fieldErrors = Object.entries(error.fieldErrors);
    let message = fieldErrors.length === 0 ? error.userMessage : undefined;
    for (const [index, [propertyPath, fieldMessage]] of fieldErrors.entries()) {
      const name = findFieldName(form.getValues(), propertyPath) as FieldPath<Values> | undefined;
      if (name) form.setError(name, { message: fieldMessage }, { shouldFocus: index === 0 });
      else message = fieldMessage;
    }
    setFailure(message ? { message, canRetry: error.isTransient } : undefined);
    onError?.(error);
  }

  function handleSuccess(data: Data): void {
    setSubmissionId(randomUUID());
    // Marks the form as clean, so that useDiscardGuard lets `onSuccess` leave the screen.
    form.reset(form.getValues());
    onSuccess?.(data);
  }

  function submit(): void {
    setFailure(undefined);
    // A server error on a field without an input would otherwise block every later attempt.
    form.clearErrors();
    void form.handleSubmit((values) =>
      write.run(buildInput(values), {
        idempotencyKey: `${idempotencyKey ?? submissionId}:${keyIndex}`,
        onSuccess: handleSuccess,
        onError: showError,
      }),
    )();
  }

  return { submit, isPending: write.isPending, failure };
}
