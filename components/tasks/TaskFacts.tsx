import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import type { IconName } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { getCountryName } from '@/utils/countries';
import { formatDateRange } from '@/utils/dates';

import { formatOffers, formatTimeline } from './formatTask';

export const WORK_MODE_ICONS: Record<NonNullable<Task['workMode']>, IconName> = {
  remote: 'computer',
  samples_by_post: 'local_shipping',
  on_site: 'apartment',
};

interface TaskFactsProps {
  task: Pick<Task, 'startDate' | 'dueDate' | 'workMode' | 'country' | 'openTo'>;
  /** Adds the time until the due date. */
  showsDeadline: boolean;
}

/** The timeline and the optional context, one line each. */
export function TaskFacts({ task, showsDeadline }: TaskFactsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { workMode, country, openTo } = task;
  const location = [workMode && t(`workModes.${workMode}`), country && getCountryName(country)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="sm">
      <IconLine icon="event">
        {showsDeadline ? formatTimeline(task) : formatDateRange(task.startDate, task.dueDate)}
      </IconLine>
      {location !== '' && (
        <IconLine icon={workMode ? WORK_MODE_ICONS[workMode] : 'location_on'}>{location}</IconLine>
      )}
      {openTo.length > 0 && <IconLine icon="handshake">{formatOffers(openTo)}</IconLine>}
    </Column>
  );
}
