import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useModerationCase, type ModerationCase } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { PersonRow } from '@/components/common/PersonRow';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { AuditEntryRow } from '@/components/moderation/AuditEntryRow';
import { CaseChips } from '@/components/moderation/CaseChips';
import { CaseFooter } from '@/components/moderation/CaseFooter';
import { CaseReportCard } from '@/components/moderation/CaseReportCard';
import { EscalationSections } from '@/components/moderation/EscalationSections';
import { SnapshotView } from '@/components/moderation/SnapshotView';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

type CaseReport = Schemas['CaseReport'];

function hasDifferentSnapshot(report: CaseReport, latestReport: CaseReport | undefined): boolean {
  return (
    report.snapshot !== null &&
    JSON.stringify(report.snapshot) !== JSON.stringify(latestReport?.snapshot)
  );
}

function ContentSections({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation('moderation');
  const { targetType, author, reports, hiddenReason, suspensionReason } = moderationCase;
  const [latestReport] = reports;
  return (
    <>
      <Text variant="title">{t('case.title', { target: t(`targetNouns.${targetType}`) })}</Text>
      <Card variant="filled">
        <PersonRow compact person={author} />
      </Card>
      {hiddenReason !== null && (
        <Notice icon="visibility_off" hue="red" title={t('case.hiddenTitle')}>
          {hiddenReason}
        </Notice>
      )}
      {suspensionReason !== null && (
        <Notice icon="person_off" hue="red" title={t('case.suspendedTitle')}>
          {suspensionReason}
        </Notice>
      )}
      {moderationCase.isTargetDeleted && (
        <Notice icon="delete" hue="gray">
          {t('case.deleted')}
        </Notice>
      )}
      {latestReport && (
        <Section label={t('case.snapshot')}>
          <SnapshotView report={latestReport} authorName={author.displayName} />
        </Section>
      )}
      <Section label={t('case.reports')}>
        {reports.map((report) => (
          <CaseReportCard
            key={report.id}
            report={report}
            authorName={author.displayName}
            hasEarlierSnapshot={hasDifferentSnapshot(report, latestReport)}
          />
        ))}
      </Section>
    </>
  );
}

function CaseDetails({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation('moderation');
  const { escalation, reports, history } = moderationCase;
  const [latestReport] = reports;
  return (
    <>
      <CaseChips summary={moderationCase} />
      {escalation && latestReport ? (
        <EscalationSections
          moderationCase={moderationCase}
          escalation={escalation}
          report={latestReport}
        />
      ) : (
        <ContentSections moderationCase={moderationCase} />
      )}
      {history.length > 0 && (
        <Section label={t('case.history')}>
          <Column gap="none">
            {history.map((entry) => (
              <AuditEntryRow key={entry.id} entry={entry} />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}

export function StaffCaseScreen({ route }: ScreenProps<'StaffCase'>): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useModerationCase(route.params);
  return (
    <QueryScreen
      query={query}
      unavailableTitle={t('case.unavailableTitle')}
      unavailableMessage={t('case.unavailableHint')}
    >
      {(moderationCase) => (
        <StackScrollScreen
          query={query}
          footer={
            moderationCase.allowedActions.length > 0 && (
              <CaseFooter moderationCase={moderationCase} />
            )
          }
        >
          <CaseDetails moderationCase={moderationCase} />
        </StackScrollScreen>
      )}
    </QueryScreen>
  );
}
