import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { IconLine } from '@/ui/IconLine';

/** For the owner, who has no lightbulb button to read the count from. */
export function SimilarIdeaCount({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  if (task.similarCount === 0) return null;
  return (
    <IconLine icon="lightbulb">{t('mine.similarIdeas', { count: task.similarCount })}</IconLine>
  );
}
