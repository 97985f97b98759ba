import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskAccess, type TaskAccess } from '@/api/taskAccess';
import type { Task } from '@/api/tasks';
import { PersonRow } from '@/components/common/PersonRow';
import { QueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { RowsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { DetailGrantButton } from './DetailGrantButton';

function AccessRow({ task, person }: { task: Task; person: TaskAccess }): ReactElement {
  const { t } = useTranslation('taskAccess');
  const { isInvited, hasDetailGrant } = person;
  const facts = [isInvited && t('sheet.invited'), hasDetailGrant && t('sheet.granted')];
  return (
    <PersonRow
      person={person}
      subtitle={facts.filter(Boolean).join(' · ')}
      subtitleLines={2}
      onPress={null}
      actions={
        (task.hasPrivateDetails || hasDetailGrant) && (
          <DetailGrantButton taskId={task.id} user={person} hasDetailGrant={hasDetailGrant} />
        )
      }
    />
  );
}

/** Lists a task's invitees and who can read its private details. Mount it to open it. */
export function TaskAccessSheet({ task, onClose }: { task: Task; onClose(): void }): ReactElement {
  const { t } = useTranslation('taskAccess');
  const list = useTaskAccess(task.id);
  return (
    <Sheet isOpen title={t('sheet.title')} onClose={onClose}>
      <Text variant="secondary">{t(`sheet.audience.${task.visibility}`)}</Text>
      <QueryView query={list} skeleton={<RowsSkeleton count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="lock"
              title={t('sheet.emptyTitle')}
              message={t('sheet.emptyMessage')}
            />
          ) : (
            <Column gap="none">
              {items.map((person) => (
                <AccessRow key={person.id} task={task} person={person} />
              ))}
            </Column>
          )
        }
      </QueryView>
      <ShowMoreButton list={list} />
    </Sheet>
  );
}
