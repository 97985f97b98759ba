import type { TextStyle } from 'react-native';

import type { fontAssets } from './fonts';

export const fontFamilies = {
  displayLight: 'BricolageGrotesque_300Light',
  displayBold: 'BricolageGrotesque_700Bold',
  regular: 'Jost_400Regular',
  medium: 'Jost_500Medium',
  semibold: 'Jost_600SemiBold',
  bold: 'Jost_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

const { displayLight, displayBold, regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  hero: { fontFamily: displayBold, fontSize: 44, lineHeight: 50, letterSpacing: -0.8 },
  title: { fontFamily: displayBold, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  name: { fontFamily: displayLight, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  heading: { fontFamily: displayBold, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: displayBold, fontSize: 19, lineHeight: 23, letterSpacing: -0.2 },
  lead: { fontFamily: regular, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  smallButton: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
