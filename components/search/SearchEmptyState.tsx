import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchScope } from '@/api/search';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import type { ButtonProps } from '@/ui/Button';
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
  const { t } = useTranslation(['search', 'offerings']);
  const navigation = useNavigation();
  const inviteColleague = useInviteColleague();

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
    const otherScope = scope === 'researchers' ? 'tasks' : 'researchers';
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
  const blankActions: Record<SearchScope, ButtonProps> = {
    tasks: {
      label: t('empty.postTask'),
      icon: 'add',
      onPress: () => navigation.navigate('TaskWizard', {}),
    },
    researchers: inviteColleague,
    offerings: {
      label: t('offerings:add'),
      icon: 'add',
      onPress: () => navigation.navigate('OfferingForm'),
    },
  };
  return (
    <EmptyState
      icon="explore"
      title={t(`empty.blankTitles.${scope}`)}
      message={t(`empty.blankMessages.${scope}`)}
      action={blankActions[scope]}
    />
  );
}
