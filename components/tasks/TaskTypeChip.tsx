import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { Chip } from '@/ui/Chip';
import type { IconName } from '@/ui/Icon';
import type { Hue } from '@/ui/theme';

export const TASK_TYPE_STYLES: Record<Task['type'], { icon: IconName; hue: Hue }> = {
  instrument_run: { icon: 'biotech', hue: 'sky' },
  methods_review: { icon: 'fact_check', hue: 'orange' },
  statistical_analysis: { icon: 'monitoring', hue: 'iris' },
  coauthor: { icon: 'history_edu', hue: 'plum' },
  other: { icon: 'category', hue: 'sage' },
};

export function TaskTypeChip({ type }: { type: Task['type'] }): ReactElement {
  const { t } = useTranslation('tasks');
  return <Chip label={t(`types.${type}`)} {...TASK_TYPE_STYLES[type]} />;
}
