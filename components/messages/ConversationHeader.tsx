import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useStaffActions } from '@/components/moderation/useStaffActions';
import { useActionMenu } from '@/ui/ActionMenu';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { useIsNarrowScreen } from '@/ui/theme';
import { formatNameAsObject } from '@/utils/formatNameAsObject';

import { getDisplayKind } from './getDisplayKind';

/** The other member and the subject. It opens the conversation's links and actions. */
export function ConversationHeader({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const blockUser = useBlockUser();
  const isNarrow = useIsNarrowScreen();
  const listStaffActions = useStaffActions();
  const { id: conversationId, taskId, taskTitle, collaborationId, readOnlyReason } = conversation;
  const { id: userId, displayName: name } = conversation.otherMember;
  const isProfileVisible =
    userId !== null && readOnlyReason !== 'blocked' && readOnlyReason !== 'unavailable';
  const kindLabel = t(`kinds.${getDisplayKind(conversation)}`);
  const subject = [kindLabel, taskTitle].filter(Boolean).join(' · ');

  function showMenu(): void {
    const description = taskTitle ?? undefined;
    actionMenu.show({
      title: name,
      actions: [
        collaborationId !== null && {
          label: t('actions.openCollaboration'),
          description,
          icon: 'handshake',
          onPress: () => navigation.navigate('Collaboration', { collaborationId }),
        },
        collaborationId === null &&
          taskId !== null && {
            label: t('actions.openTask'),
            description,
            icon: 'article',
            onPress: () => navigation.navigate('Task', { taskId }),
          },
        isProfileVisible && {
          label: t('actions.viewProfile'),
          icon: 'person',
          onPress: () => navigation.navigate('Profile', { userId }),
        },
        {
          label: t('files.title'),
          icon: 'folder_open',
          onPress: () => navigation.navigate('ConversationFiles', { conversationId }),
        },
        userId !== null && {
          label: t('actions.reportPerson', { name: formatNameAsObject(name) }),
          icon: 'flag',
          onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: userId }),
        },
        userId !== null &&
          readOnlyReason !== 'blocked' && {
            label: t('actions.block', { name: formatNameAsObject(name) }),
            icon: 'block',
            destructive: true,
            onPress: () => blockUser({ id: userId, displayName: name }),
          },
        ...(isProfileVisible
          ? listStaffActions({
              targetType: 'user',
              targetId: userId,
              authorId: userId,
              authorName: name,
            })
          : []),
      ],
    });
  }

  return (
    <ListRow
      compact
      title={name}
      subtitle={isNarrow ? kindLabel : subject}
      titleLines={1}
      subtitleLines={1}
      leading={<PersonAvatar person={conversation.otherMember} />}
      titleAccessory={<Icon name="keyboard_arrow_down" size={18} />}
      accessibilityLabel={`${t('thread.details', { name })}, ${subject}`}
      onPress={showMenu}
    />
  );
}
