import { type ReactElement, use } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { IsInsideSheetContext } from '@/ui/Sheet/context';
import { createStyles, fontFaces, typography, useTheme } from '@/ui/theme';
import {
  type SheetTextInputProps,
  usePlatformComponents,
} from '@/ui/UiProvider/platformComponents';

export type TextInputProps = SheetTextInputProps;

/** A themed input without a box or a label. Forms use `TextField`. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { SheetTextInput } = usePlatformComponents();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    minWidth: 0,
    ...fontFaces.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
