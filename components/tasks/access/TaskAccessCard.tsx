import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';

import { LinkCard } from '../detail/LinkCard';
import { VISIBILITY_ICONS } from '../visibilityIcons';
import { TaskAccessSheet } from './TaskAccessSheet';

/** For the owner of a task that is invited-only or has private details. */
export function TaskAccessCard({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const [isOpen, setIsOpen] = useState(false);
  if (task.visibility !== 'invited' && !task.hasPrivateDetails) return null;
  return (
    <>
      <LinkCard
        icon={task.hasPrivateDetails ? 'lock' : VISIBILITY_ICONS.invited}
        title={t('sheet.title')}
        subtitle={t(task.hasPrivateDetails ? 'card.details' : 'card.invitees')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TaskAccessSheet task={task} onClose={() => setIsOpen(false)} />}
    </>
  );
}
