import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/ui/Avatar';
import { Button, type ButtonProps } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, spacing, useIsNarrowScreen } from '@/ui/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  hue?: Hue;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  hue,
}: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Column
      align="center"
      justify="center"
      gap={isNarrow ? 'lg' : 'gutter'}
      style={[styles.container, isNarrow && styles.narrowContainer]}
    >
      <IconAvatar icon={icon} hue={hue} size={isNarrow ? 64 : 88} />
      <Column gap="sm" style={styles.copy}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Column gap="xs">
          <Button size="small" style={styles.action} {...action} />
          {secondaryAction && <Button size="small" variant="text" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 2 * spacing.gutter },
  narrowContainer: { paddingVertical: spacing.card },
  copy: { width: '100%', maxWidth: 310 },
  action: { minWidth: 150 },
});
