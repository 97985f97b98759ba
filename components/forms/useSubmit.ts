import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, useWrite, type Api, type WriteOptions } from '@/api';

interface SubmitOptions<Values, Data> extends Omit<
  WriteOptions<Data>,
  'getIdempotencyKey' | 'onError'
> {
  /** A key stored with a draft, so that a retry after a restart creates nothing twice. */
  idempotencyKey?: string;
  /**
   * Applies `values` to the resource that an earlier attempt created, when that attempt's response
   * was lost and the form has been edited since.
   */
  updateCreated?(api: Api, id: string, values: Values): Promise<Data>;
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
 * Submits `form` through `useWrite`. A failure keeps the form's contents. All attempts up to a
 * success share one Idempotency-Key, so editing after a lost response creates no duplicate.
 */
export function useSubmit<Values extends FieldValues, Data>(
  form: UseFormReturn<Values>,
  write: (api: Api, values: Values) => Promise<Data>,
  {
    idempotencyKey,
    updateCreated,
    invalidates,
    onSuccess,
    onError,
  }: SubmitOptions<Values, Data> = {},
): Submission {
  const [failure, setFailure] = useState<Submission['failure']>();
  const [submissionId, setSubmissionId] = useState(randomUUID);
  // A counter instead of a new UUID, so that a draft arrives at the same keys after a restart.
  const [keyIndex, setKeyIndex] = useState(0);

  async function createOrUpdate(api: Api, values: Values): Promise<Data> {
    try {
      return await write(api, values);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'idempotency_key_reused')) throw error;
      return updateEarlierResult(api, values, error);
    }
  }

  /** If the result cannot be changed, the user is told and the next attempt gets a new key. */
  async function updateEarlierResult(api: Api, values: Values, conflict: ApiError): Promise<Data> {
    try {
      if (!updateCreated || !conflict.createdId) throw conflict;
      return await updateCreated(api, conflict.createdId, values);
    } catch (error) {
      if (!(error instanceof ApiError && (error.isUnavailable || error.status === 409)))
        throw error;
      setKeyIndex(keyIndex + 1);
      throw conflict;
    }
  }

  function showError(error: ApiError): void {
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

  const { run, isPending } = useWrite(createOrUpdate, {
    invalidates,
    getIdempotencyKey: (url) => `${idempotencyKey ?? submissionId}:${keyIndex}:${url}`,
    onError: showError,
    onSuccess: (data) => {
      setSubmissionId(randomUUID());
      // Marks the form as clean, so that useDiscardGuard lets `onSuccess` leave the screen.
      form.reset(form.getValues());
      onSuccess?.(data);
    },
  });

  function submit(): void {
    setFailure(undefined);
    // A server error on a field without an input would otherwise block every later attempt.
    form.clearErrors();
    void form.handleSubmit((values) => run(values))();
  }

  return { submit, isPending, failure };
}
