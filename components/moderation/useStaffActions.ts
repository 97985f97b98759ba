import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { DirectAction, ReportTarget } from '@/api/moderation';
import type { MenuAction } from '@/ui/ActionMenu';

import { ACTION_APPEARANCE } from './appearance';

export interface StaffTarget extends ReportTarget {
  /** Null for a deleted author, who cannot be suspended from here. */
  authorId: string | null;
  authorName: string;
  /** Such as the subject of a review, or the owner of a question's task. */
  otherPartyId?: string | null;
  /** The target is a profile with a photo. */
  hasPhoto?: boolean;
}

/**
 * Returns a function that lists a moderator's actions for a menu. The list is empty for
 * other users and for a party, which whoever can read a message, proposal or amendment is.
 */
export function useStaffActions(): (target: StaffTarget) => MenuAction[] {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const me = useMe();

  return ({ targetType, targetId, authorId, authorName, otherPartyId, hasPhoto }) => {
    if (!me.isModerator || me.id === authorId || me.id === otherPartyId) return [];
    const buildAction = (action: DirectAction['action'], label: string): MenuAction => ({
      label,
      icon: ACTION_APPEARANCE[action].icon,
      destructive: true,
      onPress: () =>
        navigation.navigate('StaffAction', { targetType, targetId, action, authorName }),
    });
    const hide = buildAction(
      'hide',
      t('actions.hide.label', { target: t(`targetNouns.${targetType}`) }),
    );
    const suspend = buildAction('suspend', t('actions.suspend.menuLabel', { name: authorName }));
    if (authorId === null) return [hide];
    const removePhoto = buildAction('remove_photo', t('actions.remove_photo.label'));
    return hasPhoto ? [removePhoto, hide, suspend] : [hide, suspend];
  };
}
