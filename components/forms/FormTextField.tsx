import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/TextField';

import { validateText, type TextLimits } from './validation';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'characterLimit' | 'ref'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** For example `limits.TaskInput.title`. An `optional` field is also valid when blank. */
  limits?: TextLimits;
  /** A further rule. Returns the error message, or undefined. */
  validate?(text: string, values: Values): string | undefined;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits = {},
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  function validateValue(value: string | null | undefined, values: Values): string | undefined {
    const text = value ?? '';
    if (fieldProps.optional && text.trim() === '') return undefined;
    return validateText(text, limits) ?? validate?.(text, values);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateValue } });

  function handleChangeText(text: string): void {
    onChange(text);
    // The form validates a change only in a touched field, and `trigger` touches none.
    if (fieldState.invalid && !fieldState.isTouched) onBlur();
  }

  // A blank field is reported on submit: it may have lost its automatic focus to a menu.
  function handleBlur(): void {
    if (value) onBlur();
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      characterLimit={limits.maxLength}
    />
  );
}
