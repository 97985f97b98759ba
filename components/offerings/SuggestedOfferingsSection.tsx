import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestedOfferings } from '@/api/offerings';
import { InviteButton } from '@/components/matching/InviteButton';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';

import { OfferingCard } from './OfferingCard';

const INITIAL_COUNT = 2;
const COUNT_INCREMENT = 5;

/** The offerings that match a task whose `allowedActions` include "invite". Empty without any. */
export function SuggestedOfferingsSection({ taskId }: { taskId: string }): ReactElement | null {
  const { t } = useTranslation('offerings');
  const list = useSuggestedOfferings(taskId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const items = list.data?.items ?? [];

  function showMore(): void {
    setVisibleCount(visibleCount + COUNT_INCREMENT);
    if (visibleCount + COUNT_INCREMENT >= items.length) list.loadMore();
  }

  if (items.length === 0) return null;
  return (
    <Section label={t('suggestions.title')}>
      {items.slice(0, visibleCount).map((offering) => (
        <OfferingCard
          key={offering.id}
          offering={offering}
          showsOwner
          action={
            <InviteButton
              taskId={taskId}
              user={offering.owner}
              state={offering.invitationState}
              hasPrivateDetails={offering.hasPrivateDetails}
              accessibilityLabel={t('suggestions.inviteLabel', { title: offering.title })}
            />
          }
        />
      ))}
      {(items.length > visibleCount || list.hasMore) && (
        <Button
          label={t('suggestions.showMore')}
          variant="text"
          size="small"
          busy={list.isLoadingMore}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
