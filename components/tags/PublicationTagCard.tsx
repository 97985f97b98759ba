import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicationTag } from '@/api/tags';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

import { TagSuggestionCard } from './TagSuggestionCard';
import type { TagLists } from './useTagLists';

interface PublicationTagCardProps {
  /** Undefined while they load. */
  suggestions: PublicationTag[] | undefined;
  lists: TagLists;
}

export function PublicationTagCard({ suggestions, lists }: PublicationTagCardProps): ReactElement {
  const { t } = useTranslation('tags');
  if (!suggestions) {
    return (
      <Skeleton>
        <SkeletonBlock height={150} radius="card" />
      </Skeleton>
    );
  }
  return (
    <TagSuggestionCard
      title={t('fromPublications')}
      icon="menu_book"
      note={t('countNote')}
      suggestions={suggestions}
      lists={lists}
      canAddAll
    />
  );
}
