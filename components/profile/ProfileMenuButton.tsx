import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useStaffActions } from '@/components/moderation/useStaffActions';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';

import type { ContactAction } from './useContactActions';

interface ProfileMenuButtonProps {
  profile: Profile;
  contactAction: ContactAction;
}

export function ProfileMenuButton({
  profile,
  contactAction,
}: ProfileMenuButtonProps): ReactElement | null {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const blockUser = useBlockUser();
  const listStaffActions = useStaffActions();
  const { allowedActions } = profile;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function showMenu(): void {
    actionMenu.show({
      title: profile.displayName,
      actions: [
        contactAction,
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
        ...listStaffActions({
          targetType: 'user',
          targetId: profile.id,
          authorId: profile.id,
          authorName: profile.displayName,
          hasPhoto: profile.photoId !== null,
        }),
      ],
    });
  }

  // A moderator reads a hidden profile from its case, and acts on it there.
  if (allowedActions.length === 0) return null;
  return <IconButton icon="more_horiz" accessibilityLabel={t('actions.more')} onPress={showMenu} />;
}
