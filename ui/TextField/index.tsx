import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field, FieldBox, type FieldProps } from '@/ui/Field';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { TextInput, type TextInputProps } from '@/ui/TextInput';
import { sizes, spacing, typography } from '@/ui/theme';

import { CharacterCounter } from './CharacterCounter';

const MAX_VISIBLE_LINES = 11;
const VERTICAL_PADDING = spacing.lg;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Shows a counter near this limit. Longer text is kept, so that pasting loses nothing. */
  characterLimit?: number;
  alwaysShowsCounter?: boolean;
  /** The initial height of a multiline field. */
  minLines?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

function getMultilineHeight(lineCount: number): number {
  return lineCount * typography.body.lineHeight + 2 * VERTICAL_PADDING;
}

export function TextField({
  label,
  hidesLabel,
  optional,
  hint,
  error,
  characterLimit,
  alwaysShowsCounter,
  minLines = 4,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hidesLabel={hidesLabel} optional={optional} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <Row gap="none" style={icon && styles.rowWithIcon}>
          {icon && <Icon name={icon} />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            // This also gives the iOS number pad, which has no return key, a Done button.
            enterKeyHint={inputProps.multiline ? undefined : 'done'}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              icon && styles.inputAfterIcon,
              inputProps.multiline && [
                styles.multiline,
                { minHeight: getMultilineHeight(minLines) },
              ],
            ]}
          />
          {trailing}
        </Row>
        {characterLimit !== undefined && (
          <CharacterCounter
            text={inputProps.value}
            limit={characterLimit}
            alwaysVisible={alwaysShowsCounter}
            style={styles.counter}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  rowWithIcon: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minHeight: sizes.field - 4,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inputAfterIcon: { paddingLeft: spacing.md },
  multiline: {
    maxHeight: getMultilineHeight(MAX_VISIBLE_LINES),
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
