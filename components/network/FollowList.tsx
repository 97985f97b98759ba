import type { ReactElement } from 'react';

import { useFollows, type FollowDirection } from '@/api/network';
import { PagedListView } from '@/components/common/PagedListView';
import { PersonRow } from '@/components/common/PersonRow';
import { RowsSkeleton } from '@/ui/Skeleton';

import { FollowButton } from './FollowButton';
import { NetworkEmptyState } from './NetworkEmptyState';

export function FollowList({ direction }: { direction: FollowDirection }): ReactElement {
  const list = useFollows(direction);
  return (
    <PagedListView
      list={list}
      keyExtractor={(follow) => follow.user.id}
      renderItem={({ item: { user, isFollowing } }) => (
        <PersonRow
          person={user}
          actions={<FollowButton key={user.id} user={user} isFollowing={isFollowing} />}
        />
      )}
      skeleton={<RowsSkeleton count={6} />}
      empty={<NetworkEmptyState segment={direction} />}
    />
  );
}
