import type { ReactElement } from 'react';

import type { Task } from '@/api/tasks';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { formatDateRange } from '@/utils/dates';

import { formatOffers, formatTimeline } from './formatTask';
import { LocationLine } from './LocationLine';

interface TaskFactsProps {
  task: Pick<Task, 'startDate' | 'dueDate' | 'workMode' | 'country' | 'openTo'>;
  /** Adds the time until the due date. */
  showsDeadline: boolean;
}

/** The timeline and the optional context, one line each. */
export function TaskFacts({ task, showsDeadline }: TaskFactsProps): ReactElement {
  const { workMode, country, openTo } = task;
  return (
    <Column gap="sm">
      <IconLine icon="event">
        {showsDeadline ? formatTimeline(task) : formatDateRange(task.startDate, task.dueDate)}
      </IconLine>
      <LocationLine workMode={workMode} country={country} />
      {openTo.length > 0 && <IconLine icon="handshake">{formatOffers(openTo)}</IconLine>}
    </Column>
  );
}
