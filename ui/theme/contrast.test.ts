import { type ButtonVariant, getButtonColors } from '@/ui/Button/variants';

import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const BUTTON_VARIANTS: ButtonVariant[] = [
  'primary',
  'secondary',
  'tonal',
  'outlined',
  'amber',
  'destructive',
  'text',
];

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(color: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  const contrasts = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...contrasts);
}

describe.each(Object.values(themes))('the $colorScheme theme', (theme) => {
  const { colors, hues } = theme;
  const baseBackgrounds = [colors.page, colors.surface, colors.control];

  test.each(['text', 'textSecondary', 'danger'] as const)(
    '%s meets AA on pages, cards and fields',
    (role) => {
      expect(getLowestContrast(colors[role], baseBackgrounds)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('onPrimary meets AA on primary, accent and danger', () => {
    const backgrounds = [colors.primary, colors.accent, colors.danger];
    expect(getLowestContrast(colors.onPrimary, backgrounds)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(BUTTON_VARIANTS)('the label of a %s button meets AA on its background', (variant) => {
    const { label, background } = getButtonColors(theme, variant);
    const backgrounds = background === 'transparent' ? baseBackgrounds : [background];
    expect(getLowestContrast(label, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(hues))('%s', (_name, hue) => {
    const lightBackgrounds = [...baseBackgrounds, hue.surface, hue.control];
    const allBackgrounds = [...lightBackgrounds, hue.fill, hue.selected];

    test('text meets AA on every background', () => {
      expect(getLowestContrast(hue.text, allBackgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('label meets AA on pages, cards and chips', () => {
      expect(getLowestContrast(hue.label, lightBackgrounds)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test('icon meets AA for graphics on every background', () => {
      expect(getLowestContrast(hue.icon, allBackgrounds)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    });
  });
});
