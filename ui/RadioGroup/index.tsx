import type { ReactElement } from 'react';

import { IconAvatar } from '@/ui/Avatar';
import { CheckIndicator } from '@/ui/Checkbox';
import { FieldError } from '@/ui/Field';
import type { IconName } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { createStyles, type Hue, playLightHaptic, radii, sizes, spacing } from '@/ui/theme';

export interface RadioOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  hue?: Hue;
}

interface RadioGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  variant?: 'cards' | 'rows';
  error?: string;
}

export function RadioGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'cards',
  error,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isCard = variant === 'cards';
  return (
    <Column role="radiogroup" aria-label={accessibilityLabel} gap={isCard ? 'md' : 'none'}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            accessibilityHint={option.description}
            aria-checked={isChecked}
            onPress={() => {
              playLightHaptic();
              onChange(option.value);
            }}
            style={[
              styles.option,
              isCard && styles.card,
              isCard && isChecked && styles.checkedCard,
            ]}
          >
            {option.icon && <IconAvatar icon={option.icon} hue={option.hue} size={40} />}
            <Column grow gap="none">
              <Text weight={isCard ? 'semibold' : 'regular'}>{option.label}</Text>
              {option.description ? <Text variant="secondary">{option.description}</Text> : null}
            </Column>
            <CheckIndicator checked={isChecked} />
          </PressableScale>
        );
      })}
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  card: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedCard: { borderColor: colors.accent, backgroundColor: colors.control },
}));
