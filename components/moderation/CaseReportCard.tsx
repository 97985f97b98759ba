import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { PersonRow } from '@/components/common/PersonRow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { formatRelativeTime } from '@/utils/dates';

import { REASON_ICONS } from './appearance';
import { SnapshotView } from './SnapshotView';

interface CaseReportCardProps {
  report: Schemas['CaseReport'];
  authorName: string;
  /** The target changed between this report and the latest one. */
  hasEarlierSnapshot: boolean;
}

export function CaseReportCard({
  report,
  authorName,
  hasEarlierSnapshot,
}: CaseReportCardProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <PersonRow
        compact
        person={report.reporter}
        avatarSize={36}
        subtitle={formatRelativeTime(report.createdAt)}
      />
      <ChipRow>
        <Chip
          label={t(`reasons.${report.reason}`)}
          icon={REASON_ICONS[report.reason]}
          hue={report.status === 'open' ? 'amber' : 'gray'}
        />
        {report.status === 'resolved' && <Chip label={t('staff.resolved')} />}
      </ChipRow>
      {report.details ? <Text>{report.details}</Text> : null}
      {hasEarlierSnapshot && (
        <Button
          size="small"
          variant="tonal"
          icon="history"
          label={t(isExpanded ? 'case.collapseSnapshot' : 'case.expandSnapshot')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && <SnapshotView report={report} authorName={authorName} />}
    </Card>
  );
}
