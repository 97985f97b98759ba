import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { radii, sizes, spacing, useTheme } from '@/ui/theme';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.55;

/** Pulses the blocks inside it and presents them to screen readers as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[{ gap: spacing.lg }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 'chip',
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.fill }} />
  );
}

function TextLinesSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={12} />
      <SkeletonBlock width="85%" height={12} />
      <SkeletonBlock width="50%" height={12} />
    </>
  );
}

/** For cards that begin with a chip and a title. */
export function CardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <SkeletonBlock width="40%" height={30} />
            <SkeletonBlock width="30%" />
          </Row>
          <SkeletonBlock height={18} />
          <SkeletonBlock width="60%" height={18} />
          <TextLinesSkeleton />
          <Row>
            <SkeletonBlock width={26} height={26} radius="pill" />
            <SkeletonBlock width="35%" />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** For cards that begin with an avatar and a name. */
export function PersonCardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
            <Column grow gap="sm">
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="70%" height={12} />
            </Column>
          </Row>
          <TextLinesSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

/** For cards that hold a heading and text. */
export function TextCardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="75%" height={18} />
          <TextLinesSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowsSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="lg" style={styles.row}>
          <SkeletonBlock width={46} height={46} radius="pill" />
          <Column grow>
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={30} />
      <SkeletonBlock height={28} />
      <SkeletonBlock width="65%" height={28} />
      <SkeletonBlock height={72} radius="card" />
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={120} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md } });
