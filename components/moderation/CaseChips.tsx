import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseSummary } from '@/api/moderation';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

import { ACTION_APPEARANCE, TARGET_ICONS } from './appearance';

/** The target's type, and the number of open reports or else the latest action. */
export function CaseChips({ summary }: { summary: CaseSummary }): ReactElement {
  const { t } = useTranslation('moderation');
  const { targetType, status, reportCount, latestAction } = summary;
  return (
    <Row gap="sm" wrap>
      <Chip label={t(`targets.${targetType}`)} icon={TARGET_ICONS[targetType]} hue="sky" />
      {status === 'resolved' && latestAction && (
        <Chip label={t(`actions.${latestAction}.status`)} {...ACTION_APPEARANCE[latestAction]} />
      )}
      {status === 'resolved' && !latestAction && <Chip label={t('staff.resolved')} hue="gray" />}
      {status === 'open' && (
        <Chip label={t('staff.reportCount', { count: reportCount })} icon="flag" hue="amber" />
      )}
    </Row>
  );
}
