import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import type { IconName } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { getCountryName } from '@/utils/countries';

export const WORK_MODE_ICONS: Record<NonNullable<Task['workMode']>, IconName> = {
  remote: 'computer',
  samples_by_post: 'local_shipping',
  on_site: 'apartment',
};

interface LocationLineProps extends Pick<Task, 'workMode' | 'country'> {
  /** Uses the short name of the work mode. */
  compact?: boolean;
}

/** "On site · Sweden", or nothing if neither is known. */
export function LocationLine({
  workMode,
  country,
  compact = false,
}: LocationLineProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const labelGroup = compact ? 'shortWorkModes' : 'workModes';
  const location = [workMode && t(`${labelGroup}.${workMode}`), country && getCountryName(country)]
    .filter(Boolean)
    .join(' · ');
  if (location === '') return null;
  return (
    <IconLine icon={workMode ? WORK_MODE_ICONS[workMode] : 'location_on'}>{location}</IconLine>
  );
}
