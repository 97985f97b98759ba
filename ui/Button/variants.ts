import type { Theme } from '@/ui/theme';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tonal'
  | 'outlined'
  | 'amber'
  | 'amberPrimary'
  | 'amberOutlined'
  | 'destructive'
  | 'text';

interface ButtonColors {
  background: string;
  border?: string;
  label: string;
  icon: string;
}

export function getButtonColors(
  { colors, hues }: Theme,
  variant: ButtonVariant | 'disabled',
): ButtonColors {
  switch (variant) {
    case 'disabled':
      // The gray label and icon distinguish a disabled button from a tonal one.
      return { background: colors.control, label: hues.gray.label, icon: hues.gray.icon };
    case 'primary':
      return { background: colors.primary, label: colors.onPrimary, icon: colors.onPrimary };
    case 'secondary':
      return { background: colors.fill, label: colors.text, icon: colors.accent };
    case 'tonal':
      return { background: colors.control, label: colors.text, icon: colors.accent };
    case 'outlined':
      return {
        background: 'transparent',
        border: colors.border,
        label: colors.textSecondary,
        icon: colors.accent,
      };
    case 'amber':
      return { background: hues.amber.fill, label: hues.amber.text, icon: hues.amber.icon };
    case 'amberPrimary':
      return { background: hues.amber.text, label: hues.amber.surface, icon: hues.amber.surface };
    case 'amberOutlined':
      return {
        background: 'transparent',
        border: hues.amber.border,
        label: hues.amber.label,
        icon: hues.amber.icon,
      };
    case 'destructive':
      return { background: hues.red.control, label: hues.red.label, icon: hues.red.icon };
    case 'text':
      return { background: 'transparent', label: colors.textSecondary, icon: colors.accent };
  }
}
