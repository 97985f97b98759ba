import * as radix from '@radix-ui/colors';

export type ColorScheme = 'light' | 'dark';

const HUE_NAMES = [
  'mint',
  'amber',
  'red',
  'sky',
  'orange',
  'iris',
  'plum',
  'sage',
  'gray',
] as const;

export type Hue = (typeof HUE_NAMES)[number];

export const AVATAR_HUES = ['mint', 'sky', 'orange', 'iris', 'plum'] as const satisfies Hue[];

export interface HueColors {
  /** Card background. */
  surface: string;
  /** Chip and panel background. */
  control: string;
  /** Button background. */
  fill: string;
  /** Avatar and selected chip background. */
  selected: string;
  border: string;
  icon: string;
  /** Secondary text on `surface` and `control`. */
  label: string;
  /** Text on any background of the hue. */
  text: string;
}

export interface Colors {
  page: string;
  /** Card, sheet and tab bar background. */
  surface: string;
  /** Field, panel and round button background. */
  control: string;
  /** Secondary button, toast and empty track background. */
  fill: string;
  selected: string;
  border: string;
  /** Icons, badges and the focus ring. */
  accent: string;
  text: string;
  textSecondary: string;
  primary: string;
  /** Text and icons on `primary`, `accent` and `danger`. */
  onPrimary: string;
  danger: string;
  star: string;
  scrim: string;
  shadow: string;
  progressGradient: readonly [string, string];
  heroGradient: readonly [string, string];
}

/** Step 11 of these light scales has a contrast below 4.5 on steps 2 and 3. */
const LOW_CONTRAST_LIGHT_HUES: readonly Hue[] = ['amber', 'orange'];

function getStep(hue: Hue, colorScheme: ColorScheme, step: number): string {
  const scales: Record<Hue | `${Hue}Dark`, Record<string, string>> = radix;
  const color = scales[colorScheme === 'dark' ? (`${hue}Dark` as const) : hue][`${hue}${step}`];
  if (color === undefined) {
    throw new RangeError(`step is ${step}, expected an integer from 1 to 12`);
  }
  return color;
}

function createHueColors(hue: Hue, colorScheme: ColorScheme): HueColors {
  const hasLowContrast = colorScheme === 'light' && LOW_CONTRAST_LIGHT_HUES.includes(hue);
  return {
    surface: getStep(hue, colorScheme, 2),
    control: getStep(hue, colorScheme, 3),
    fill: getStep(hue, colorScheme, 4),
    selected: getStep(hue, colorScheme, 5),
    border: getStep(hue, colorScheme, 5),
    icon: getStep(hue, colorScheme, 11),
    label: getStep(hue, colorScheme, hasLowContrast ? 12 : 11),
    text: getStep(hue, colorScheme, 12),
  };
}

export function createHues(colorScheme: ColorScheme): Record<Hue, HueColors> {
  const entries = HUE_NAMES.map((hue) => [hue, createHueColors(hue, colorScheme)]);
  return Object.fromEntries(entries) as Record<Hue, HueColors>;
}

export function createColors(colorScheme: ColorScheme): Colors {
  const getMintStep = (step: number): string => getStep('mint', colorScheme, step);
  return {
    page: getMintStep(1),
    surface: getMintStep(2),
    control: getMintStep(3),
    fill: getMintStep(4),
    selected: getMintStep(5),
    border: getMintStep(5),
    accent: getMintStep(11),
    text: getMintStep(12),
    textSecondary: getMintStep(11),
    primary: getMintStep(12),
    onPrimary: getMintStep(1),
    danger: getStep('red', colorScheme, 11),
    star: getStep('amber', colorScheme, 10),
    scrim: colorScheme === 'dark' ? radix.blackA.blackA8 : radix.blackA.blackA5,
    shadow: radix.blackA.blackA3,
    progressGradient: [getMintStep(8), getMintStep(11)],
    heroGradient: [getMintStep(3), getMintStep(7)],
  };
}
