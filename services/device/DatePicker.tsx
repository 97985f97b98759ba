// The alternative, react-native-date-picker 5, does not build with Android Gradle Plugin 9 and
// crashes at launch on iOS with this version of React Native.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { useTheme } from '@/ui/theme';
import { getToday, toDateString, toLocalDate } from '@/utils/dates';

import type { DatePickerProps } from '../types';

function getInitialDate({ value, minimumDate }: DatePickerProps): Date {
  const date = value ?? getToday();
  return toLocalDate(minimumDate && date < minimumDate ? minimumDate : date);
}

/**
 * The calendar reports no event for a tap on the preselected day, and reports one for each turn of
 * its month wheel, so the selection is confirmed with a button.
 */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [date, setDate] = useState(() => getInitialDate(props));
  return (
    <Column>
      <DateTimePicker
        mode="date"
        display="inline"
        accessibilityLabel={props.accessibilityLabel}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        value={date}
        minimumDate={props.minimumDate ? toLocalDate(props.minimumDate) : undefined}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button
        label={t('actions.done')}
        variant="secondary"
        size="small"
        onPress={() => props.onChange(toDateString(date))}
      />
    </Column>
  );
}

/** The system dialog resets its selection whenever a prop changes, so the element is created once. */
function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const [initialProps] = useState(props);
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  return useMemo(
    () => (
      <DateTimePicker
        mode="date"
        value={getInitialDate(initialProps)}
        minimumDate={initialProps.minimumDate ? toLocalDate(initialProps.minimumDate) : undefined}
        onValueChange={(_event, date) => latestProps.current.onChange(toDateString(date))}
        onDismiss={() => latestProps.current.onDismiss()}
      />
    ),
    [initialProps],
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  // The calendar sets its own width, whatever space its parent has.
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
