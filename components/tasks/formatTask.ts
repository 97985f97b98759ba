import { t } from 'i18next';

import type { Task } from '@/api/tasks';
import { formatDateRange, formatRelativeDate, getToday } from '@/utils/dates';

export function formatProposalCount(count: number): string {
  return count === 0 ? t('tasks:noProposals') : t('tasks:proposalCount', { count });
}

/** "18 Jan – 12 Feb · due in 5 weeks". */
export function formatTimeline({
  startDate,
  dueDate,
}: Pick<Task, 'startDate' | 'dueDate'>): string {
  return t(dueDate < getToday() ? 'tasks:facts.overdue' : 'tasks:facts.due', {
    dates: formatDateRange(startDate, dueDate),
    relativeDate: formatRelativeDate(dueDate),
  });
}

/** "Open to co-authorship, instrument time or paid work". `openTo` must not be empty. */
export function formatOffers(openTo: Task['openTo']): string {
  const labels = openTo.map((offer) => t(`tasks:offers.${offer}`).toLowerCase());
  const first = labels.slice(0, -1).join(', ');
  const last = labels.at(-1);
  const offers = first ? t('tasks:facts.alternatives', { first, last }) : last;
  return t('tasks:facts.openTo', { offers });
}
