import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseSummary } from '@/api/moderation';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatRelativeTime } from '@/utils/dates';

import { CaseChips } from './CaseChips';

export function CaseCard({ summary }: { summary: CaseSummary }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { targetType, targetId, author } = summary;
  const headline = summary.headline ?? t('case.erasedTitle');
  const reasons = summary.reasons.map((reason) => t(`reasons.${reason}`)).join(' · ');
  const reportCount = t('staff.reportCount', { count: summary.reportCount });
  return (
    <Card
      accessibilityLabel={[t(`targets.${targetType}`), headline, reportCount, reasons].join(', ')}
      onPress={() => navigation.navigate('StaffCase', { targetType, targetId })}
    >
      <CaseChips summary={summary} />
      <Text variant="cardTitle" numberOfLines={2}>
        {headline}
      </Text>
      <IconLine icon="warning" numberOfLines={2}>
        {reasons}
      </IconLine>
      <Row gap="sm">
        <PersonAvatar person={author} size={26} />
        <Text variant="secondary" grow numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="secondary">{formatRelativeTime(summary.createdAt)}</Text>
      </Row>
    </Card>
  );
}
