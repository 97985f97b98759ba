import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { InviteToTaskSheet } from '@/components/matching/InviteToTaskSheet';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';

export function ProfileMenuButton({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const [isInviting, setIsInviting] = useState(false);
  const blockUser = useBlockUser();
  const { allowedActions } = profile;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function showMenu(): void {
    actionMenu.show({
      title: profile.displayName,
      actions: [
        allowedActions.includes('invite') && {
          label: t('actions.invite'),
          icon: 'group_add',
          onPress: () => setIsInviting(true),
        },
        allowedActions.includes('report') && {
          label: t('actions.report'),
          icon: 'flag',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'user', targetId: profile.id }),
        },
        allowedActions.includes('block') && {
          label: t('actions.block'),
          icon: 'block',
          destructive: true,
          onPress: () => blockUser(profile, closeScreen),
        },
      ],
    });
  }

  return (
    <>
      <IconButton icon="more_horiz" accessibilityLabel={t('actions.more')} onPress={showMenu} />
      {isInviting && <InviteToTaskSheet user={profile} onClose={() => setIsInviting(false)} />}
    </>
  );
}
