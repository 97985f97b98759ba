import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/ui/Chip';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { spacing } from '@/ui/theme';

interface FilterChipsProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips that scrolls to the screen's edges. Its parent must have the gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function FilterChips<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ChipScroller>
      <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            size="large"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
