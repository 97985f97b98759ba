import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { Chip } from '@/ui/Chip';

import { VISIBILITY_ICONS } from './visibilityIcons';

interface VisibilityChipProps {
  visibility: Task['visibility'];
  size?: 'small' | 'medium';
}

/** Renders nothing for the default visibility. */
export function VisibilityChip({ visibility, size }: VisibilityChipProps): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  if (visibility === 'members') return null;
  return (
    <Chip
      size={size}
      icon={VISIBILITY_ICONS[visibility]}
      label={t(`visibility.${visibility}.mark`)}
    />
  );
}
