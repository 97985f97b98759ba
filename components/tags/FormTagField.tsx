import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { usePickerController, type PickerNames } from '@/components/forms/usePickerController';

import { TagPicker } from './TagPicker';

interface FormTagFieldProps<Values extends FieldValues> extends PickerNames<
  Values,
  FieldPathByValue<Values, string[]>
> {
  kind: Schemas['TagKind'];
  label: string;
  maxCount: number;
  /** Returns the error message, or undefined. */
  validate?(labels: string[]): string | undefined;
}

export function FormTagField<Values extends FieldValues>({
  kind,
  label,
  maxCount,
  validate,
  ...names
}: FormTagFieldProps<Values>): ReactElement {
  const { t } = useTranslation('tags');
  const pickerProps = usePickerController(names, t('notChosen'), validate);
  return <TagPicker kind={kind} label={label} maxCount={maxCount} {...pickerProps} />;
}
