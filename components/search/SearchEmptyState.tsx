import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchScope } from '@/api/search';
import { EmptyState } from '@/ui/EmptyState';

interface SearchEmptyStateProps {
  scope: SearchScope;
  hasText: boolean;
  hasFilters: boolean;
  onClearFilters: () => void;
  onChangeScope: (scope: SearchScope) => void;
}

export function SearchEmptyState({
  scope,
  hasText,
  hasFilters,
  onClearFilters,
  onChangeScope,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();

  if (hasFilters) {
    return (
      <EmptyState
        icon="filter_list"
        title={t(`empty.noMatchTitles.${scope}`)}
        message={t('empty.filteredMessage')}
        action={{ label: t('filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (hasText) {
    const otherScope = scope === 'tasks' ? 'researchers' : 'tasks';
    return (
      <EmptyState
        icon="search_off"
        title={t(`empty.noMatchTitles.${scope}`)}
        message={t('empty.noMatchMessage')}
        action={{
          label: t(`empty.switchTo.${otherScope}`),
          onPress: () => onChangeScope(otherScope),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="explore"
      title={t(`empty.blankTitles.${scope}`)}
      message={t('empty.blankMessage')}
      action={{
        label: t('empty.postTask'),
        icon: 'add',
        onPress: () => navigation.navigate('TaskWizard', {}),
      }}
    />
  );
}
