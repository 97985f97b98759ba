import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/theme';

interface SectionAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function SectionActionButton({
  label,
  onPress,
  accessibilityLabel = label,
}: SectionAction): ReactElement {
  return (
    <PressableScale accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.action}>
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
    </PressableScale>
  );
}

interface SectionLabelProps {
  children: string;
  /** A text button at the end of the line, such as "See all". */
  action?: SectionAction;
  /** Adds vertical padding, for use as an item of a list. */
  padded?: boolean;
}

export function SectionLabel({
  children,
  action,
  padded = false,
}: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" style={padded && styles.padded}>
      <Text variant="label" role="heading">
        {children}
      </Text>
      {action && <SectionActionButton {...action} />}
    </Row>
  );
}

interface SectionProps {
  label: string;
  action?: SectionAction;
  children: ReactNode;
}

export function Section({ label, action, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <SectionLabel action={action}>{label}</SectionLabel>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  padded: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.lg,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
