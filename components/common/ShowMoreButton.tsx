import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedList } from '@/api';
import { Button } from '@/ui/Button';

interface ShowMoreButtonProps {
  list: Pick<PagedList<unknown>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;
}

/** Loads the next page of a list that does not do so by scrolling, such as one in a sheet. */
export function ShowMoreButton({ list }: ShowMoreButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <Button
      label={t('actions.showMore')}
      variant="text"
      size="small"
      busy={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
