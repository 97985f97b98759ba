import { createContext, type ReactElement, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  PixelRatio,
  StyleSheet,
} from 'react-native';

import { fontFaces, type Hue, MAX_FONT_SCALE, type Theme, typography, useTheme } from '@/ui/theme';

import { isolateNumberRanges } from './isolateNumberRanges';

type TextVariant = keyof typeof typography;
type TextTone = 'default' | 'secondary' | 'danger' | 'onPrimary';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the `secondary`, `caption` and `label` variants. */
  tone?: TextTone;
  /** The hue of the background, when it is not mint. */
  hue?: Hue;
  weight?: keyof typeof fontFaces;
  align?: 'left' | 'center' | 'right';
  /** Fills the free width of a row and wraps inside it. */
  grow?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'label'];
const HEADING_VARIANTS: readonly TextVariant[] = ['hero', 'title', 'name', 'heading'];
/** At 200%, one long word of a heading is wider than a phone. */
const MAX_HEADING_FONT_SCALE = 1.4;
const MAX_SCALED_LINE_COUNT = 5;

/** Limits the font scale of every `Text` below it, in a bar that must not grow. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Raises a small line limit with the font scale, so that larger text is not truncated earlier. */
function scaleLineCount(lineCount: number, maxFontScale: number): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return Math.max(lineCount, Math.min(Math.round(lineCount * fontScale), MAX_SCALED_LINE_COUNT));
}

function getTextColor({ colors, hues }: Theme, tone: TextTone, hue: Hue): string {
  const colorByTone = {
    default: hues[hue].text,
    secondary: hues[hue].label,
    danger: colors.danger,
    onPrimary: colors.onPrimary,
  };
  return colorByTone[tone];
}

export function Text({
  variant = 'body',
  tone = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'default',
  hue = 'mint',
  weight,
  align,
  grow = false,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    maxFontSizeMultiplier ?? (isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE),
  );
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontScale)}
      {...textProps}
      style={[
        typography[variant],
        grow ? styles.grow : styles.shrink,
        { color: getTextColor(theme, tone, hue), textAlign: align },
        weight && fontFaces[weight],
        style,
      ]}
    >
      {/* The platform copies selectable text as rendered, control characters included. */}
      {textProps.selectable ? children : isolateNumberRanges(children)}
    </NativeText>
  );
}

/** Emphasis inside a `Text`, whose size and color it inherits. */
export function Strong({ children }: { children?: ReactNode }): ReactElement {
  return <NativeText style={styles.strong}>{isolateNumberRanges(children)}</NativeText>;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  strong: fontFaces.semibold,
});
