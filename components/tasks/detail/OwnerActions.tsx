import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseTask, type Task } from '@/api/tasks';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { useIsLargeText } from '@/ui/theme';

import { useCopyTask } from './useCopyTask';

/** A task that has a successor is not offered for posting again. */
function canRepost({ allowedActions, nextTaskId }: Task): boolean {
  return allowedActions.includes('repost') && nextTaskId === null;
}

export function hasOwnerActions(task: Task): boolean {
  return task.allowedActions.includes('close') || canRepost(task);
}

export function OwnerActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const closeTask = useCloseTask(task.id);
  const copier = useCopyTask(task.id);
  const isLargeText = useIsLargeText();

  function confirmClose(): void {
    void dialog.confirm({
      title: t('closeDialog.title'),
      message: t(
        task.proposalCount > 0 ? 'closeDialog.messageWithProposals' : 'closeDialog.message',
      ),
      confirmLabel: t('closeDialog.confirm'),
      cancelLabel: t('closeDialog.cancel'),
      destructive: true,
      onConfirm: () => closeTask.run(),
    });
  }

  return (
    <Row wrap={isLargeText}>
      {task.allowedActions.includes('close') && (
        <Button grow variant="outlined" label={t('detail.close')} onPress={confirmClose} />
      )}
      {task.allowedActions.includes('edit') && (
        <Button
          grow
          icon="edit"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('EditTask', { taskId: task.id })}
        />
      )}
      {canRepost(task) && (
        <Button
          grow
          icon="replay"
          label={t('detail.repost')}
          busy={copier.isPending}
          onPress={copier.copyTask}
        />
      )}
    </Row>
  );
}
