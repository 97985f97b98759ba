import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { IconLine } from '@/ui/IconLine';

/** Tells the owner of an open task how many researchers were alerted about it. */
export function AlertCount({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('notifications');
  if (!task.alertCount || task.status !== 'open') return null;
  return (
    <IconLine icon="notifications_active">{t('alertCount', { count: task.alertCount })}</IconLine>
  );
}
