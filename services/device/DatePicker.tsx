import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toDateString, toLocalDate } from '@/utils/dates';

import type { DatePickerProps } from '../types';

/** Renders an inline calendar on iOS and opens the system dialog on Android. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalDate(value)}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onValueChange={(_event, date) => onChange(toDateString(date))}
      onDismiss={onDismiss}
    />
  );
}
