import type { TextStyle } from 'react-native';

import type { fontAssets } from './fonts';

/**
 * Each family holds one weight. Android and browsers select the fallback for a script that the family
 * lacks, such as Greek, by `fontWeight`, which defaults to 400.
 */
export const fontFaces = {
  displayLight: { fontFamily: 'BricolageGrotesque_300Light', fontWeight: '300' },
  displayBold: { fontFamily: 'BricolageGrotesque_700Bold', fontWeight: '700' },
  regular: { fontFamily: 'Jost_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Jost_500Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Jost_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Jost_700Bold', fontWeight: '700' },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

const { displayLight, displayBold, regular, medium, semibold, bold } = fontFaces;

export const typography = {
  hero: { ...displayBold, fontSize: 44, lineHeight: 50, letterSpacing: -0.8 },
  title: { ...displayBold, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  name: { ...displayLight, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  heading: { ...displayBold, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { ...displayBold, fontSize: 19, lineHeight: 23, letterSpacing: -0.2 },
  lead: { ...regular, fontSize: 18, lineHeight: 25 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { ...semibold, fontSize: 16, lineHeight: 22 },
  secondary: { ...regular, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  button: { ...bold, fontSize: 17, lineHeight: 23 },
  smallButton: { ...semibold, fontSize: 15, lineHeight: 21 },
  chip: { ...medium, fontSize: 13, lineHeight: 18 },
  label: {
    ...bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
