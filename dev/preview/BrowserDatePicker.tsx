import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services';

const inputStyle: CSSProperties = {
  border: '1px solid GrayText',
  borderRadius: 12,
  colorScheme: 'light dark',
  fontSize: 16,
  margin: '8px 0',
  padding: 12,
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value ?? ''}
      min={props.minimumDate}
      style={inputStyle}
      onChange={({ target }) => {
        // Like the native pickers, never report an incomplete or out-of-range date.
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') props.onDismiss();
      }}
    />
  );
}
