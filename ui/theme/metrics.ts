import { useWindowDimensions } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 10,
  lg: 14,
  card: 16,
  gutter: 20,
  xl: 28,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { tag: 8, chip: 12, card: 20, sheet: 25, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 58, field: 56 } as const;

export const DISABLED_OPACITY = 0.45;

export const MAX_FONT_SCALE = 2;

/** Limits font scaling of text in a shape that cannot grow, such as a badge or a tab. */
export const COMPACT_FONT_SCALE = 1.2;

const NARROW_SCREEN_WIDTH = 360;

/** Whether single-line text needs a smaller size to fit, as on a 320 pt phone. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

const MIN_LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size is so large that texts which share a row need a line each. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
