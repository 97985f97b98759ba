import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Field } from '@/ui/Field';
import { COMPACT_FONT_SCALE, createStyles, radii, spacing, typography, useTheme } from '@/ui/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  onChange(code: string): void;
  error?: string;
}

/** Six boxes for an emailed code, over one text input that supports autofill and paste. */
export function CodeField({ label, value, onChange, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colorScheme, colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput is uncontrolled, and would refuse or truncate a pasted code that contains spaces.
  useEffect(() => inputRef.current?.setValue(value), [value]);

  function handleTextChange(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code !== value) onChange(code);
  }

  return (
    <Field label={label} hidesLabel error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.accent}
        // The caret blinks regardless of the reduced-motion setting. The focus ring replaces it.
        hideStick
        // Each box is a Pressable without props of its own, which takes its label from this text.
        textProps={{
          'aria-label': t('code.digitLabel'),
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
        }}
        textInputProps={{
          'aria-label': label,
          keyboardAppearance: colorScheme,
          maxLength: undefined,
          onChangeText: handleTextChange,
          style: styles.input,
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: { ...styles.box, ...(error ? styles.invalidBox : null) },
          pinCodeTextStyle: styles.digit,
        }}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    width: 'auto',
    height: 62,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  // The default opacity on Android is 0, and TalkBack skips a fully transparent view.
  input: { opacity: 0.02, color: 'transparent' },
  invalidBox: { borderColor: colors.danger },
  digit: { ...typography.title, color: colors.text },
}));
