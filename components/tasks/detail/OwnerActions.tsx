import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseTask, type Task } from '@/api/tasks';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';

export function OwnerActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const closeTask = useCloseTask(task.id);

  function confirmClose(): void {
    void dialog.confirm({
      title: t('closeDialog.title'),
      message: t(
        task.proposalCount > 0 ? 'closeDialog.messageWithProposals' : 'closeDialog.message',
      ),
      confirmLabel: t('closeDialog.confirm'),
      destructive: true,
      onConfirm: () => closeTask.run(),
    });
  }

  return (
    <Row>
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
      {task.allowedActions.includes('repost') && (
        <Button
          grow
          icon="replay"
          label={t('detail.repost')}
          onPress={() => navigation.navigate('TaskWizard', { repostTaskId: task.id })}
        />
      )}
    </Row>
  );
}
