import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { TaskTypeChip } from '@/components/tasks/TaskTypeChip';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

export function CompletedCollaborationCard({
  collaboration,
}: {
  collaboration: Schemas['PublicCollaboration'];
}): ReactElement {
  const { t } = useTranslation(['profile', 'collaborations']);
  const navigation = useNavigation();
  const { taskId, taskType, role, completedAt, deliveredAt } = collaboration;
  const title = collaboration.title ?? t('collaborations.privateTitle');
  const details = t('collaborations.details', {
    role: t(`collaborations.${role}`),
    date: formatDate(completedAt),
  });
  const deliveryStatus = deliveredAt && t('collaborations:status.delivered');
  const content = (
    <>
      <Text variant="rowTitle">{title}</Text>
      <Row wrap justify="space-between" gap="sm">
        <TaskTypeChip type={taskType} />
        <Text variant="secondary">{details}</Text>
      </Row>
      {deliveryStatus && <IconLine icon="fact_check">{deliveryStatus}</IconLine>}
    </>
  );
  if (taskId === null) return <Card>{content}</Card>;
  return (
    <Card
      accessibilityLabel={[title, details, deliveryStatus].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Task', { taskId })}
    >
      {content}
    </Card>
  );
}
