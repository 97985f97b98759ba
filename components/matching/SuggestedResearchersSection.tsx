import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestedResearchers } from '@/api/matching';
import { QueryView } from '@/components/common/QueryView';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import { SuggestedOfferingsSection } from '@/components/offerings/SuggestedOfferingsSection';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { RowsSkeleton } from '@/ui/Skeleton';

import { SuggestedResearcherCard } from './SuggestedResearcherCard';

const PREVIEW_COUNT = 3;

/** The best offerings and researchers, for a task whose `allowedActions` include "invite". */
export function SuggestedResearchersSection({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const list = useSuggestedResearchers(taskId);
  const inviteColleague = useInviteColleague();
  const seeAllAction = {
    label: t('suggestions.seeAll'),
    accessibilityLabel: t('suggestions.seeAllLabel'),
    onPress: () => navigation.navigate('SuggestedResearchers', { taskId }),
  };
  const hasMore = (list.data?.items.length ?? 0) > PREVIEW_COUNT;

  return (
    <>
      <SuggestedOfferingsSection taskId={taskId} />
      <Section label={t('suggestions.title')} action={hasMore ? seeAllAction : undefined}>
        <QueryView query={list} skeleton={<RowsSkeleton count={2} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice icon="person_search" action={{ ...inviteColleague, variant: 'secondary' }}>
                {t('audience.none')}
              </Notice>
            ) : (
              items
                .slice(0, PREVIEW_COUNT)
                .map((researcher) => (
                  <SuggestedResearcherCard
                    key={researcher.id}
                    taskId={taskId}
                    researcher={researcher}
                  />
                ))
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
