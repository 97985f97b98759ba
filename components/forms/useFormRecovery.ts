import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { saveInterruptedForm, takeInterruptedForm } from '@/stores/interruptedForms';
import { useSessionStore } from '@/stores/session';

/**
 * For a form without a draft. Saves its edited fields when a 401 ends the session, and restores
 * them when the same user next opens the form with `formId`.
 */
export function useFormRecovery<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  formId: string,
): void {
  // Stored values have no static field names.
  const { getFieldState, getValues, setValue } = form as unknown as UseFormReturn;

  useEffect(() => {
    for (const [name, value] of Object.entries(takeInterruptedForm(formId) ?? {})) {
      setValue(name, value, { shouldDirty: true });
    }
    return useSessionStore.subscribe(({ hasExpired }) => {
      if (!hasExpired) return;
      const edits = Object.entries(getValues()).filter(([name]) => getFieldState(name).isDirty);
      if (edits.length > 0) saveInterruptedForm(formId, Object.fromEntries(edits));
    });
  }, [formId, getFieldState, getValues, setValue]);
}
