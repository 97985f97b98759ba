import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, useTheme } from '@/ui/theme';

/** Above this count, pills are too narrow to tell apart and one bar is shown. */
const MAX_PILL_COUNT = 12;

function Track({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <LinearGradient
          colors={colors.progressGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]}
        />
      )}
    </View>
  );
}

interface ProgressProps {
  accessibilityLabel: string;
  value: number;
  total: number;
}

function Progress({
  accessibilityLabel,
  value,
  total,
  fractions,
}: ProgressProps & { fractions: number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.row}
    >
      {fractions.map((fraction, index) => (
        <Track key={index} fraction={fraction} />
      ))}
    </View>
  );
}

export function ProgressBar(props: ProgressProps): ReactElement {
  return <Progress {...props} fractions={[props.total > 0 ? props.value / props.total : 0]} />;
}

/** `total` pills, of which the first `value` are filled. */
export function ProgressPills(props: ProgressProps): ReactElement {
  if (props.total > MAX_PILL_COUNT) return <ProgressBar {...props} />;
  const fractions = Array.from({ length: props.total }, (_, index) =>
    index < props.value ? 1 : 0,
  );
  return <Progress {...props} fractions={fractions} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  track: { flex: 1, height: 7, borderRadius: radii.pill, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radii.pill },
}));
