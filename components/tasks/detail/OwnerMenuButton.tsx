import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteTask, type Task } from '@/api/tasks';
import { deleteDraft } from '@/stores/drafts';
import { useActionMenu, type MenuAction } from '@/ui/ActionMenu';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/Toast';

import { useCopyTask } from './useCopyTask';

export function OwnerMenuButton({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const dialog = useDialog();
  const deletion = useDeleteTask(task.id);
  const { copyTask } = useCopyTask(task.id);

  function handleDeleted(): void {
    deleteDraft(`task:${task.id}`);
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('deleteDialog.done'));
  }

  function confirmDeletion(): void {
    void dialog.confirm({
      title: t('deleteDialog.title'),
      message: t(
        task.proposalCount > 0 ? 'deleteDialog.messageWithProposals' : 'deleteDialog.message',
      ),
      confirmLabel: t('deleteDialog.confirm'),
      destructive: true,
      onConfirm: () => deletion.run(undefined, { onSuccess: handleDeleted }),
    });
  }

  const actions: MenuAction[] = [];
  if (task.allowedActions.includes('duplicate')) {
    actions.push({
      label: t('detail.duplicate'),
      description: t('detail.duplicateDescription'),
      icon: 'content_copy',
      onPress: copyTask,
    });
  }
  if (task.allowedActions.includes('delete')) {
    actions.push({
      label: t('detail.delete'),
      icon: 'delete',
      destructive: true,
      onPress: confirmDeletion,
    });
  }
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon="more_horiz"
      accessibilityLabel={t('detail.more')}
      onPress={() => actionMenu.show({ actions })}
    />
  );
}
