import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import type { ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface ReadOnlyNoticeProps {
  reason: NonNullable<Schemas['Conversation']['readOnlyReason']>;
  otherMember: Schemas['Participant'];
}

export function ReadOnlyNotice({ reason, otherMember }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation(['messages', 'moderation']);
  const navigation = useNavigation();
  const { id: userId, displayName: name } = otherMember;

  function getAction(): ButtonProps | undefined {
    if (reason === 'blocked') {
      return {
        label: t('actions.manageBlocks'),
        onPress: () => navigation.navigate('BlockedUsers'),
      };
    }
    if (reason === 'profile_hidden') {
      return {
        label: t('moderation:hiddenProfile.open'),
        onPress: () => navigation.navigate('HiddenProfile'),
      };
    }
    if (userId && (reason === 'not_connected' || reason === 'proposal_ended')) {
      return {
        label: t('actions.viewProfile'),
        onPress: () => navigation.navigate('Profile', { userId }),
      };
    }
    return undefined;
  }

  return (
    <Notice icon="lock" action={getAction()}>
      {t(`readOnly.${reason}`, { name })}
    </Notice>
  );
}
