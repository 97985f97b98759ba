import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TagReference } from '@/api/tags';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { SectionActionButton } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { isTagOffered, type TagLists } from './useTagLists';

interface TagSuggestionCardProps {
  title: string;
  icon: IconName;
  note?: string;
  suggestions: (TagReference & { publicationCount?: number })[];
  lists: TagLists;
  /** For suggestions that are about the user's own work, and so can all be right. */
  canAddAll?: boolean;
}

/** A chip leaves the card when it is added, and the card goes with the last one. */
export function TagSuggestionCard({
  title,
  icon,
  note,
  suggestions,
  lists,
  canAddAll = false,
}: TagSuggestionCardProps): ReactElement | null {
  const { t } = useTranslation('tags');
  const offeredTags = suggestions.filter((tag) => isTagOffered(tag, lists));
  if (offeredTags.length === 0) return null;

  function addTags(tags: TagReference[]): void {
    for (const [kind, { labels, maxCount, onChange }] of Object.entries(lists)) {
      const addedLabels = tags.filter((tag) => tag.kind === kind).map((tag) => tag.label);
      if (addedLabels.length > 0) onChange([...labels, ...addedLabels].slice(0, maxCount));
    }
  }

  return (
    <Card variant="filled" style={styles.card}>
      <Row>
        <Icon name={icon} size={20} />
        <Text variant="rowTitle" role="heading" grow>
          {title}
        </Text>
        {canAddAll && offeredTags.length > 1 && (
          <SectionActionButton label={t('addAll')} onPress={() => addTags(offeredTags)} />
        )}
      </Row>
      <View style={styles.chips}>
        {offeredTags.map((tag) => (
          <Chip
            key={`${tag.kind}:${tag.label}`}
            label={tag.label}
            count={tag.publicationCount}
            icon="add"
            raised
            accessibilityLabel={
              tag.publicationCount === undefined
                ? t('addSuggestion', { label: tag.label })
                : t('addCounted', { label: tag.label, count: tag.publicationCount })
            }
            onPress={() => addTags([tag])}
          />
        ))}
      </View>
      {note && <Text variant="secondary">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // The row gap keeps the 44 pt touch targets of adjacent lines from overlapping.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
