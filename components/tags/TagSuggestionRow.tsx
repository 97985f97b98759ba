import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

const VISIBLE_ALIAS_COUNT = 2;

interface TagSuggestionRowProps {
  tag: Schemas['Tag'];
  isChosen: boolean;
  onPress: () => void;
}

export function TagSuggestionRow({ tag, isChosen, onPress }: TagSuggestionRowProps): ReactElement {
  const { t } = useTranslation('tags');
  const aliases = tag.aliases.slice(0, VISIBLE_ALIAS_COUNT).join(', ');
  const subtitle = aliases && t('alsoCalled', { aliases });
  const userCount = tag.userCount > 0 ? t('userCount', { count: tag.userCount }) : '';
  const note = isChosen ? t('alreadyAdded') : userCount;
  return (
    <ListRow
      compact
      title={tag.label}
      subtitle={subtitle}
      subtitleLines={1}
      trailing={note ? <Text variant="secondary">{note}</Text> : undefined}
      accessibilityLabel={[tag.label, subtitle, note].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
