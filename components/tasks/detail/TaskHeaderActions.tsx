import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { setTaskSaved, type Task } from '@/api/tasks';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useStaffActions } from '@/components/moderation/useStaffActions';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';
import { playLightHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

import { OwnerMenuButton } from './OwnerMenuButton';
import { ShareTaskButton } from './ShareTaskButton';

function SaveButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();

  async function toggleSaved(): Promise<void> {
    playLightHaptic();
    const isSaved = !task.isSaved;
    if ((await setTaskSaved(task, isSaved)) && isSaved) {
      showToast(t('detail.savedToast'), {
        icon: 'bookmark-fill',
        action: { label: t('detail.viewSaved'), onPress: () => navigation.navigate('SavedTasks') },
      });
    }
  }

  return (
    <IconButton
      icon={task.isSaved ? 'bookmark-fill' : 'bookmark'}
      accessibilityLabel={t(task.isSaved ? 'detail.unsave' : 'detail.save')}
      onPress={() => void toggleSaved()}
    />
  );
}

export function TaskHeaderActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const blockUser = useBlockUser();
  const listStaffActions = useStaffActions();
  const viewerId = useMe().id;
  const isOwner = viewerId === task.ownerId;
  // Sharing passes on the title, which only the owner of an invited-only task may disclose.
  const isShareable = task.hiddenReason === null && (isOwner || task.visibility !== 'invited');

  function showMenu(): void {
    actionMenu.show({
      actions: [
        {
          label: t('detail.report'),
          icon: 'flag',
          onPress: () => navigation.navigate('Report', { targetType: 'task', targetId: task.id }),
        },
        {
          label: t('detail.block', { name: task.owner.displayName }),
          icon: 'block',
          destructive: true,
          onPress: () => blockUser(task.owner, navigation.goBack),
        },
        ...listStaffActions({
          targetType: 'task',
          targetId: task.id,
          authorId: task.owner.id,
          authorName: task.owner.displayName,
          otherPartyId: task.viewerProposal?.status === 'accepted' ? viewerId : null,
        }),
      ],
    });
  }

  return (
    <>
      {task.allowedActions.includes('save') && <SaveButton task={task} />}
      {isShareable && <ShareTaskButton task={task} />}
      {task.allowedActions.includes('report') && (
        <IconButton icon="more_horiz" accessibilityLabel={t('detail.more')} onPress={showMenu} />
      )}
      <OwnerMenuButton task={task} />
    </>
  );
}
