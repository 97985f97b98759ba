import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { AgreementCard } from '@/components/collaborations/amendments/AgreementCard';
import { PersonRow } from '@/components/common/PersonRow';
import { SelectableText } from '@/components/common/SelectableText';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDate, formatLongDate } from '@/utils/dates';

import { SnapshotView } from './SnapshotView';

interface StatementCardProps {
  person: Schemas['Participant'];
  subtitle: string;
  text: string | null;
  /** Shown if `text` is null. */
  placeholder: string;
}

function StatementCard({ person, subtitle, text, placeholder }: StatementCardProps): ReactElement {
  return (
    <Card>
      <PersonRow compact person={person} avatarSize={36} subtitle={subtitle} />
      <SelectableText tone={text === null ? 'secondary' : 'default'}>
        {text ?? placeholder}
      </SelectableText>
    </Card>
  );
}

interface EscalationSectionsProps {
  moderationCase: Schemas['ModerationCase'];
  escalation: Schemas['CaseEscalation'];
  report: Schemas['CaseReport'];
}

/** What a moderator weighs in an escalation: the dates, both statements and the agreement. */
export function EscalationSections({
  moderationCase: { author: owner, status, allowedActions },
  escalation: { confirmedAt, remindedAt, cancellation, statement, statementAt, statementDeadline },
  report,
}: EscalationSectionsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const collaborator = report.reporter;
  const describeEvent = (
    key: 'confirmed' | 'reminded' | 'cancelled',
    person: Schemas['Participant'],
    timestamp: string,
  ): string => t(`escalation.${key}`, { name: person.displayName, date: formatDate(timestamp) });
  return (
    <>
      <Text variant="title">{t('escalation.title')}</Text>
      <Column gap="xs">
        {confirmedAt && (
          <IconLine icon="task_alt">
            {describeEvent('confirmed', collaborator, confirmedAt)}
          </IconLine>
        )}
        {remindedAt && (
          <IconLine icon="notifications">{describeEvent('reminded', owner, remindedAt)}</IconLine>
        )}
        {cancellation && (
          <IconLine icon="cancel">
            {describeEvent(
              'cancelled',
              cancellation.isByOwner ? owner : collaborator,
              cancellation.createdAt,
            )}
          </IconLine>
        )}
      </Column>
      {status === 'open' && allowedActions.length === 0 && (
        <Notice icon="hourglass_top" hue="amber">
          {t('escalation.waiting', {
            name: owner.displayName,
            date: formatLongDate(statementDeadline),
          })}
        </Notice>
      )}
      <Section label={t('escalation.statements')}>
        <StatementCard
          person={collaborator}
          subtitle={t('escalation.collaborator', { date: formatDate(report.createdAt) })}
          text={report.details}
          placeholder={t('escalation.erasedStatement')}
        />
        <StatementCard
          person={owner}
          subtitle={
            statementAt
              ? t('escalation.ownerWithDate', { date: formatDate(statementAt) })
              : t('escalation.owner')
          }
          text={statement}
          placeholder={t(statementAt ? 'escalation.erasedStatement' : 'escalation.noStatement')}
        />
      </Section>
      <Section label={t('escalation.agreement')}>
        {report.snapshot?.agreement && <AgreementCard agreement={report.snapshot.agreement} />}
        <SnapshotView report={report} authorName={owner.displayName} />
      </Section>
    </>
  );
}
