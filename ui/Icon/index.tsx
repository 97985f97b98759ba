import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import { customPaths } from './customPaths';
import { iconPaths as materialPaths } from './paths.generated';

const iconPaths = { ...materialPaths, ...customPaths };

export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size?: number;
  /** A theme color. Defaults to `colors.accent`. */
  color?: string;
}

/** The paths are drawn for 48 pt; this outline restores their weight at text sizes. */
const OUTLINE_WIDTH = 12;
const MAX_OUTLINED_SIZE = 32;

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const fill = color ?? colors.accent;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -960 960 960" style={styles.icon}>
      <Path
        d={iconPaths[name]}
        fill={fill}
        stroke={fill}
        strokeWidth={size > MAX_OUTLINED_SIZE ? 0 : OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
