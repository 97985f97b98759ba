import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOffering } from '@/api/offerings';
import type { ScreenProps } from '@/app/navigation/types';
import { DetailTitle } from '@/components/common/DetailTitle';
import { LinkedText } from '@/components/common/LinkedText';
import { PersonRow } from '@/components/common/PersonRow';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { OfferingButton } from '@/components/offerings/OfferingButton';
import { OfferingFacts } from '@/components/offerings/OfferingFacts';
import { OfferingHeaderAction } from '@/components/offerings/OfferingHeaderAction';
import { TagSection } from '@/components/profile/detailSections';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

export function OfferingScreen({ route }: ScreenProps<'Offering'>): ReactElement {
  const { t } = useTranslation('offerings');
  const query = useOffering(route.params.offeringId);
  return (
    <QueryScreen query={query} unavailableTitle={t('unavailableTitle')}>
      {(offering) => {
        const canRequest = offering.allowedActions.includes('request');
        const hasButton = canRequest || offering.allowedActions.includes('edit');
        return (
          <StackScrollScreen
            query={query}
            actions={<OfferingHeaderAction offering={offering} />}
            footer={hasButton ? <OfferingButton offering={offering} /> : undefined}
          >
            {offering.hiddenReason !== null && <HiddenNotice reason={offering.hiddenReason} />}
            <DetailTitle>{offering.title}</DetailTitle>
            <OfferingFacts offering={offering} />
            <Card variant="filled">
              <PersonRow
                compact
                person={offering.owner}
                showsRating={offering.owner.reviewCount > 0}
              />
            </Card>
            <Section label={t('details')}>
              <LinkedText selectable>{offering.description}</LinkedText>
            </Section>
            <TagSection
              label={t('expertise')}
              tags={[...offering.fields, ...offering.methods, ...offering.instruments]}
            />
            {canRequest && (
              <Notice icon="mail">{t('requestHint', { name: offering.owner.displayName })}</Notice>
            )}
          </StackScrollScreen>
        );
      }}
    </QueryScreen>
  );
}
