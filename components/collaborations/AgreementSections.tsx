import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { LinkedText } from '@/components/common/LinkedText';
import { Button } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { Section } from '@/ui/Section';
import { formatDate } from '@/utils/dates';

import { AgreementCard } from './amendments/AgreementCard';

interface SectionProps {
  collaboration: Collaboration;
}

/** What the members have agreed, with every accepted amendment applied. */
export function AgreementSection({ collaboration }: SectionProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id: collaborationId, createdAt, amendedAt, allowedActions, escalation } = collaboration;
  const date = formatDate(createdAt);
  return (
    <Section
      label={t(escalation ? 'agreement.escalatedLabel' : 'agreement.label')}
      action={{
        label: t('history.action'),
        accessibilityLabel: t('history.title'),
        onPress: () => navigation.navigate('AgreementHistory', { collaborationId }),
      }}
    >
      <AgreementCard agreement={collaboration}>
        <IconLine icon="handshake">
          {amendedAt
            ? t('agreement.amended', { date, amendedDate: formatDate(amendedAt) })
            : t('agreement.agreed', { date })}
        </IconLine>
      </AgreementCard>
      {allowedActions.includes('amend') && (
        <Button
          size="small"
          variant="outlined"
          icon="edit_note"
          label={t('amendments.propose')}
          onPress={() => navigation.navigate('AmendmentForm', { collaborationId })}
        />
      )}
    </Section>
  );
}

export function ApproachSection({ collaboration }: SectionProps): ReactElement {
  const { t } = useTranslation('agreement');
  return (
    <Section label={t('fields.approach')}>
      <LinkedText selectable>{collaboration.approach}</LinkedText>
    </Section>
  );
}
