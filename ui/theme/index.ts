export { AVATAR_HUES, type ColorScheme, type Hue } from './colors';
export { fontAssets } from './fonts';
export { playHeavyHaptic, playLightHaptic } from './haptics';
export {
  COMPACT_FONT_SCALE,
  DISABLED_OPACITY,
  radii,
  sizes,
  spacing,
  type Spacing,
  useIsNarrowScreen,
} from './metrics';
export { createStyles, type Theme, ThemeContext, themes, useTheme } from './theme';
export { fontFamilies, typography } from './typography';
