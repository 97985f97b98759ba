import {
  get,
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface PickerNames<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  /** The field that holds the picker's search text, so that a draft keeps it. */
  textName: FieldPath<Values>;
}

interface PickerProps<Value> {
  value: Value;
  onChange(value: unknown): void;
  text: string;
  onTextChange(text: string): void;
  error: string | undefined;
}

/** Connects a picker to a form. The field is invalid while text is typed and nothing is chosen. */
export function usePickerController<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, name, textName }: PickerNames<Values, Name>,
  pendingTextMessage: string,
  validate?: (value: FieldPathValue<Values, Name>) => string | undefined,
): PickerProps<FieldPathValue<Values, Name>> {
  const { field: textField } = useController({ control, name: textName });
  // The rule is on the value and not on the text, so that typing shows no error.
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, values) =>
        String(get(values, textName, '')).trim() === '' ? validate?.(value) : pendingTextMessage,
    },
  });

  function changeValue(value: unknown): void {
    field.onChange(value);
    // A picker has no blur event, and the "onTouched" mode validates only after one.
    field.onBlur();
  }

  function changeText(text: string): void {
    textField.onChange(text);
    if (text === '' && fieldState.error) changeValue(field.value);
  }

  return {
    value: field.value,
    onChange: changeValue,
    text: textField.value ?? '',
    onTextChange: changeText,
    error: fieldState.error?.message,
  };
}
