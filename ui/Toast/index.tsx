import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Button } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles, type Hue, sizes, spacing, useTheme } from '@/ui/theme';

import { useBannerBottom } from './bannerClearance';

const TOAST_ID = 'toast';
const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };
const DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

const TONES = {
  success: { icon: 'check_circle', hue: 'mint' },
  info: { icon: 'info', hue: 'mint' },
  offline: { icon: 'cloud_off', hue: 'amber' },
  error: { icon: 'error', hue: 'red' },
} as const satisfies Record<string, { icon: IconName; hue: Hue }>;

export interface ToastOptions {
  tone?: keyof typeof TONES;
  /** Replaces the icon of `tone`. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Drops this toast if a toast of normal priority is visible, instead of replacing that one. */
  isLowPriority?: boolean;
}

function ToastCard({
  message,
  tone = 'success',
  icon,
  action,
}: ToastOptions & { message: string }): ReactElement {
  const styles = useStyles();
  const { hue } = TONES[tone];
  const colors = useTheme().hues[hue];
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      <Icon name={icon ?? TONES[tone].icon} color={colors.icon} />
      <Text weight="medium" hue={hue} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          size="small"
          label={action.label}
          onPress={() => {
            toast.dismiss(TOAST_ID);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

let normalToastEndTime = 0;

/** Shows and announces `message`. It replaces the visible toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const duration = options.action ? ACTION_DURATION_MS : DURATION_MS;
  if (!options.isLowPriority) normalToastEndTime = Date.now() + duration;
  else if (Date.now() < normalToastEndTime) return;
  toast.custom(<ToastCard message={message} {...options} />, { id: TOAST_ID, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts appear at the top, clear of the keyboard, and below a screen's top row and banner. */
export function ToastHost(): ReactElement {
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const bannerBottom = useBannerBottom();
  return (
    <Toaster
      theme={colorScheme}
      position="top-center"
      offset={insets.top + Math.max(sizes.touchTarget + spacing.gutter, bannerBottom)}
      animation={ANIMATION}
      // On iOS the overlay is modal, and would confine VoiceOver to the toast.
      fullWindowOverlay={false}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: sizes.field,
    paddingLeft: spacing.card,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: sizes.field / 2,
    borderWidth: 1,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  message: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
}));
