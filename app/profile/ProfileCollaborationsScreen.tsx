import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserCollaborations } from '@/api/collaborations';
import { useUser } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { CompletedCollaborationCard } from '@/components/profile/CompletedCollaborationCard';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { TextCardsSkeleton } from '@/ui/Skeleton';

export function ProfileCollaborationsScreen({
  route,
}: ScreenProps<'ProfileCollaborations'>): ReactElement {
  const { t } = useTranslation('profile');
  const profile = useUser(route.params.userId).data;
  const list = useUserCollaborations(route.params.userId);
  return (
    <StackScreen title={t('sections.collaborations')} subtitle={profile?.displayName}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <CompletedCollaborationCard collaboration={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<TextCardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="handshake"
            title={t('collaborations.emptyTitle')}
            message={t('collaborations.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
