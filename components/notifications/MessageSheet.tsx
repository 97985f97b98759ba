import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/ui/Avatar';
import type { IconName } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing, type Hue } from '@/ui/theme';

interface MessageSheetProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** A sheet with one centred message. It is open while it is mounted. */
export function MessageSheet({
  icon,
  hue,
  title,
  message,
  onClose,
  children,
}: MessageSheetProps): ReactElement {
  return (
    <Sheet isOpen hidesTitle title={title} onClose={onClose}>
      <Column align="center" style={styles.message}>
        <IconAvatar icon={icon} hue={hue} size={88} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: spacing.md } });
