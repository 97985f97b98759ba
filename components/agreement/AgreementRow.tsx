import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkedText } from '@/components/common/LinkedText';
import { SelectableText } from '@/components/common/SelectableText';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import type { Hue } from '@/ui/theme';

export interface AgreementChange {
  label: string;
  previousValue: string;
  value: string;
}

/** One labelled value of an agreement. An empty value reads "None". */
export function AgreementRow({
  label,
  children,
}: {
  label: string;
  children: string;
}): ReactElement {
  const { t } = useTranslation('agreement');
  return (
    <Column gap="xxs">
      <Text variant="label">{label}</Text>
      <LinkedText selectable tone={children ? 'default' : 'secondary'}>
        {children || t('none')}
      </LinkedText>
    </Column>
  );
}

/** The previous value, struck through, above the new one. `hue` is that of its card. */
export function AgreementChangeRow({
  label,
  previousValue,
  value,
  hue = 'amber',
}: AgreementChange & { hue?: Hue }): ReactElement {
  const { t } = useTranslation('agreement');
  const previousText = previousValue || t('none');
  const text = value || t('none');
  return (
    <Column gap="xxs">
      <Text variant="label" hue={hue}>
        {label}
      </Text>
      <Text
        variant="secondary"
        hue={hue}
        aria-label={t('change.before', { value: previousText })}
        style={styles.struck}
      >
        {previousText}
      </Text>
      <SelectableText hue={hue} weight="semibold" aria-label={t('change.after', { value: text })}>
        {text}
      </SelectableText>
    </Column>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
