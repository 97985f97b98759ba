import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { createStyles, radii, sizes, spacing } from '@/ui/theme';

import { useErrorViewRef } from './ErrorScrollArea';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  const ref = useErrorViewRef(Boolean(message));
  if (!message) return null;
  return (
    <View ref={ref} accessible role="alert">
      <IconLine icon="error" hue="red">
        {message}
      </IconLine>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, when a title already names the field. */
  hidesLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hidesLabel = false,
  optional = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      {!hidesLabel && (
        <Text variant="label">{optional ? t('optionalLabel', { label }) : label}</Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

interface FieldBoxProps {
  isFocused: boolean;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The filled shape of a field, with its focus and error rings. */
export function FieldBox({ isFocused, isInvalid, style, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm + spacing.xxs },
  box: {
    minHeight: sizes.field,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
