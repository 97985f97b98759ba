import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import {
  type Colors,
  type ColorScheme,
  createColors,
  createHues,
  type Hue,
  type HueColors,
} from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  hues: Record<Hue, HueColors>;
}

function createTheme(colorScheme: ColorScheme): Theme {
  return { colorScheme, colors: createColors(colorScheme), hues: createHues(colorScheme) };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per color scheme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(themes.light), dark: buildStyles(themes.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().colorScheme];
  };
}
