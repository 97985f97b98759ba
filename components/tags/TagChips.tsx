import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/ui/Chip';

interface TagChipsProps {
  tags: string[];
  /** The labels among `tags` that are ticked and listed first. */
  sharedTags?: string[];
  /** The remaining tags are summarised as "+3". */
  maxCount?: number;
}

export function TagChips({
  tags,
  sharedTags = [],
  maxCount = tags.length,
}: TagChipsProps): ReactElement | null {
  const { t } = useTranslation('tags');
  if (tags.length === 0) return null;

  const tickedLabels = tags.filter((label) => sharedTags.includes(label));
  const labels = [...new Set([...tickedLabels, ...tags])];
  const omittedCount = labels.length - maxCount;
  return (
    <ChipRow>
      {labels
        .slice(0, maxCount)
        .map((label) =>
          tickedLabels.includes(label) ? (
            <Chip key={label} label={label} ticked accessibilityLabel={t('shared', { label })} />
          ) : (
            <Chip key={label} label={label} />
          ),
        )}
      {omittedCount > 0 && (
        <Chip
          label={t('more', { count: omittedCount })}
          accessibilityLabel={t('moreLabel', { count: omittedCount })}
        />
      )}
    </ChipRow>
  );
}
