import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserReviews } from '@/api/reviews';
import { useUser } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { ReviewCard } from '@/components/collaborations/ReviewCard';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { PersonCardsSkeleton } from '@/ui/Skeleton';

export function ProfileReviewsScreen({ route }: ScreenProps<'ProfileReviews'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useUser(route.params.userId).data;
  const list = useUserReviews(route.params.userId);
  const subtitle = profile?.ratingAvg
    ? t('reviews.summary', {
        name: profile.displayName,
        rating: profile.ratingAvg.toFixed(1),
        count: profile.reviewCount,
      })
    : profile?.displayName;
  return (
    <StackScreen title={t('sections.reviews')} subtitle={subtitle}>
      <PagedListView
        list={list}
        renderItem={({ item }) => (
          <ReviewCard review={item} subjectName={profile?.displayName ?? ''} />
        )}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<PersonCardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="star"
            title={t('common:person.noReviews')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
