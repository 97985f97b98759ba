import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Column, Divider, Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { SectionLabel } from '@/ui/Section';
import { Spinner } from '@/ui/Spinner';
import { SwitchIndicator } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import {
  createStyles,
  DISABLED_OPACITY,
  playLightHaptic,
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/ui/theme';

interface SettingsGroupProps {
  label?: string;
  /** An explanation below the rows. */
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ label, note, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.section}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? <Text variant="secondary">{note}</Text> : null}
    </Column>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  destructive = false,
  disabled = false,
  children,
}: RowContentProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="lg" style={[styles.row, disabled && styles.disabled]}>
      {icon && !isLargeText && (
        <Icon name={icon} color={destructive ? colors.danger : colors.accent} />
      )}
      <Column grow gap="none">
        <Text weight="medium" tone={destructive ? 'danger' : 'default'}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Column>
      {children}
    </Row>
  );
}

interface SettingsRowProps extends RowContentProps {
  /** The current value, at the end of the row. */
  value?: string;
  onPress?: () => void;
  /** Defaults to a chevron on a pressable row that is not destructive. */
  trailingIcon?: IconName | null;
  busy?: boolean;
}

export function SettingsRow({
  value,
  onPress,
  trailingIcon,
  busy = false,
  ...contentProps
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  const { label, description, destructive, disabled } = contentProps;
  const defaultIcon = onPress && !destructive ? 'chevron_right' : null;
  const endIcon = trailingIcon === undefined ? defaultIcon : trailingIcon;
  const isValueBelow = useIsLargeText() && !description;
  const content = (
    <RowContent {...contentProps} description={isValueBelow ? value : description}>
      {value && !isValueBelow ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {busy ? <Spinner /> : endIcon && <Icon name={endIcon} size={20} />}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <PressableScale
      accessibilityLabel={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
    >
      {content}
    </PressableScale>
  );
}

interface SettingsSwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SettingsSwitchRow({
  value,
  onChange,
  ...contentProps
}: SettingsSwitchRowProps): ReactElement {
  return (
    <PressableScale
      role="switch"
      accessibilityLabel={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      disabled={contentProps.disabled}
      onPress={() => {
        playLightHaptic();
        onChange(!value);
      }}
    >
      <RowContent {...contentProps}>
        <SwitchIndicator value={value} />
      </RowContent>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { paddingTop: spacing.xs },
  group: {
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  row: { minHeight: sizes.field, paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
  disabled: { opacity: DISABLED_OPACITY },
}));
