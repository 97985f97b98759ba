import type { ReactElement } from 'react';

import type { TaskSummary } from '@/api/tasks';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import type { Hue } from '@/ui/theme';
import { formatDateRange } from '@/utils/dates';

import { TaskTypeChip } from './TaskTypeChip';

export function TaskCardHeading({ task, hue }: { task: TaskSummary; hue?: Hue }): ReactElement {
  return (
    <>
      <Row wrap justify="space-between" gap="sm">
        <TaskTypeChip type={task.type} />
        <Text variant="secondary" hue={hue}>
          {formatDateRange(task.startDate, task.dueDate)}
        </Text>
      </Row>
      <Text variant="cardTitle" hue={hue} numberOfLines={3}>
        {task.title}
      </Text>
    </>
  );
}
