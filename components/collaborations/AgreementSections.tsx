import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { LinkedText } from '@/components/common/LinkedText';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Section } from '@/ui/Section';
import { formatDate } from '@/utils/dates';

/** The terms, deliverables and approach as they were when the proposal was accepted. */
export function AgreementSections({
  collaboration: { terms, deliverables, approach, createdAt },
}: {
  collaboration: Collaboration;
}): ReactElement {
  const { t } = useTranslation('collaborations');
  return (
    <>
      <Section label={t('agreement.terms')}>
        <Card variant="filled">
          <LinkedText selectable tone={terms ? 'default' : 'secondary'}>
            {terms || t('agreement.noTerms')}
          </LinkedText>
        </Card>
      </Section>
      <Section label={t('agreement.deliverables')}>
        <LinkedText selectable>{deliverables}</LinkedText>
      </Section>
      <Section label={t('agreement.approach')}>
        <LinkedText selectable>{approach}</LinkedText>
        <IconLine icon="lock">{t('agreement.frozen', { date: formatDate(createdAt) })}</IconLine>
      </Section>
    </>
  );
}
