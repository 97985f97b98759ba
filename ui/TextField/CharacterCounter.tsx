import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/ui/Text';

/** The counter appears once the text reaches this fraction of the limit. */
const VISIBLE_FRACTION = 0.8;

interface CharacterCounterProps {
  text: string;
  limit: number;
  alwaysVisible?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Counts the code points of the trimmed `text`, as validation does. */
export function CharacterCounter({
  text,
  limit,
  alwaysVisible = false,
  style,
}: CharacterCounterProps): ReactElement | null {
  const { t, i18n } = useTranslation('ui');
  const characterCount = Array.from(text.trim()).length;
  if (!alwaysVisible && characterCount < limit * VISIBLE_FRACTION) return null;
  return (
    <Text
      variant="secondary"
      tone={characterCount > limit ? 'danger' : 'secondary'}
      align="right"
      style={style}
    >
      {t('characterCount', {
        current: characterCount.toLocaleString(i18n.language),
        limit: limit.toLocaleString(i18n.language),
      })}
    </Text>
  );
}
