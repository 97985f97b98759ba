import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';

interface FormYearFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The form holds the year as text. */
  name: FieldPath<Values>;
  label: string;
  range: { minimum: number; maximum: number };
  placeholder?: string;
  allowsBlank?: boolean;
  validate?(year: number, values: Values): string | undefined;
}

export function FormYearField<Values extends FieldValues>({
  range,
  allowsBlank = false,
  validate,
  ...fieldProps
}: FormYearFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateYear(text: string, values: Values): string | undefined {
    if (allowsBlank && text.trim() === '') return undefined;
    const year = Number(text);
    const isInRange = Number.isInteger(year) && year >= range.minimum && year <= range.maximum;
    return isInRange ? validate?.(year, values) : t('validation.year');
  }

  return <FormTextField {...fieldProps} inputMode="numeric" validate={validateYear} />;
}
