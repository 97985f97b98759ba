import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/ui/Dialog';

/**
 * Asks before any navigation removes the screen while `form` has unsaved edits. A successful
 * `useSubmit` or a call to `form.reset()` lets the screen go without asking.
 */
export function useDiscardGuard<Values extends FieldValues>({
  subscribe,
}: UseFormReturn<Values>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  // A reset and the navigation that follows it happen before the next render.
  const isDirtyRef = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty }) => {
          isDirtyRef.current = isDirty ?? isDirtyRef.current;
        },
      }),
    [subscribe],
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!isDirtyRef.current) return;
        event.preventDefault();
        const isConfirmed = await dialog.confirm({
          title: t('discard.title'),
          message: t('discard.message'),
          confirmLabel: t('discard.confirm'),
          cancelLabel: t('discard.cancel'),
          destructive: true,
        });
        if (isConfirmed) navigation.dispatch(event.data.action);
      }),
    [dialog, navigation, t],
  );
}
