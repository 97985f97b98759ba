export { AVATAR_HUES, type ColorScheme, type Hue } from './colors';
export { fontAssets } from './fonts';
export { playHeavyHaptic, playLightHaptic } from './haptics';
export {
  COMPACT_FONT_SCALE,
  DISABLED_OPACITY,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Spacing,
  useIsLargeText,
  useIsNarrowScreen,
} from './metrics';
export { createStyles, type Theme, ThemeContext, themes, useTheme } from './theme';
export { fontFaces, typography } from './typography';
