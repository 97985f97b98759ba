import { useTranslation } from 'react-i18next';

import { useShareLink } from '@/components/notifications/useShareLink';
import type { ButtonProps } from '@/ui/Button';

/** Returns the button that shares the landing page. */
export function useInviteColleague(): ButtonProps & Required<Pick<ButtonProps, 'icon'>> {
  const { t } = useTranslation('network');
  const shareLink = useShareLink();
  return {
    label: t('inviteColleague.action'),
    icon: 'group_add',
    onPress: () => shareLink('/', t('inviteColleague.title')),
  };
}
