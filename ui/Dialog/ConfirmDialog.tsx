import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';

export interface DialogContent {
  /** A question. */
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps {
  content: DialogContent;
  isVisible: boolean;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  content,
  isVisible,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      aria-label={content.title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <View style={styles.overlay}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Column style={styles.copy}>
              <Text variant="heading" align="center">
                {content.title}
              </Text>
              {content.message ? (
                <Text tone="secondary" align="center">
                  {content.message}
                </Text>
              ) : null}
            </Column>
            <Button
              label={content.confirmLabel}
              variant={content.destructive ? 'destructive' : 'primary'}
              busy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={content.cancelLabel ?? t('cancel')}
              variant="outlined"
              disabled={isBusy}
              onPress={onCancel}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    flex: 1,
    padding: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 40px ${colors.shadow}`,
  },
  content: { padding: spacing.gutter, gap: spacing.md },
  copy: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
