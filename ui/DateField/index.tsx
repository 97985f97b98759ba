import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, FieldBox, type FieldProps } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { usePlatformComponents } from '@/ui/UiProvider/platformComponents';

export interface DateFieldProps extends FieldProps {
  /** A calendar date as `YYYY-MM-DD`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
  minimumDate?: string;
  placeholder?: string;
}

function formatDate(date: string): string {
  return dayjs(date).format('ddd D MMM YYYY');
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DatePicker } = usePlatformComponents();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const displayText = value ? formatDate(value) : (placeholder ?? t('chooseDate'));

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <FieldBox isFocused={isOpen} isInvalid={Boolean(error)} style={styles.box}>
        <PressableScale
          accessibilityLabel={`${label}, ${displayText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="event" />
          <Text tone={value ? 'default' : 'secondary'} grow>
            {displayText}
          </Text>
        </PressableScale>
        {value && onClear ? (
          <IconButton
            icon="close"
            variant="text"
            accessibilityLabel={t('clear', { label })}
            onPress={onClear}
          />
        ) : null}
      </FieldBox>
      {isOpen && (
        <DatePicker
          accessibilityLabel={label}
          value={value || null}
          minimumDate={minimumDate}
          onChange={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    padding: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
