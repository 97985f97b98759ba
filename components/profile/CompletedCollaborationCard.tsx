import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { TaskTypeChip } from '@/components/tasks/TaskTypeChip';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

export function CompletedCollaborationCard({
  collaboration,
}: {
  collaboration: Schemas['PublicCollaboration'];
}): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { taskId, taskType, role, completedAt } = collaboration;
  const title = collaboration.title ?? t('collaborations.privateTitle');
  const details = t('collaborations.details', {
    role: t(`collaborations.${role}`),
    date: formatDate(completedAt),
  });
  const content = (
    <>
      <Text variant="rowTitle">{title}</Text>
      <Row wrap justify="space-between" gap="sm">
        <TaskTypeChip type={taskType} />
        <Text variant="secondary">{details}</Text>
      </Row>
    </>
  );
  if (taskId === null) return <Card>{content}</Card>;
  return (
    <Card
      accessibilityLabel={`${title}, ${details}`}
      onPress={() => navigation.navigate('Task', { taskId })}
    >
      {content}
    </Card>
  );
}
