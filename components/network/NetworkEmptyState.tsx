import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';

import { useInviteColleague } from './useInviteColleague';

const ICONS = {
  connections: 'group',
  requests: 'person_add',
  followers: 'groups',
  following: 'person_search',
} as const;

export function NetworkEmptyState({ segment }: { segment: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation('network');
  const navigation = useNavigation();
  const inviteColleague = useInviteColleague();
  return (
    <EmptyState
      icon={ICONS[segment]}
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={{
        label: t('findPeople'),
        icon: 'search',
        onPress: () =>
          navigation.dispatch(
            StackActions.popTo('Tabs', { screen: 'Search', params: { scope: 'researchers' } }),
          ),
      }}
      secondaryAction={inviteColleague}
    />
  );
}
