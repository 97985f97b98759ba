import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useUnreadNotificationCount } from '@/api/notifications';
import { IconButton } from '@/ui/IconButton';
import { PressableScale } from '@/ui/PressableScale';
import { Screen } from '@/ui/Screen';

import { PersonAvatar } from './PersonAvatar';
import { useOfflineBanner } from './connectionBanners';

function TabHeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const unreadCount = useUnreadNotificationCount();
  return (
    <>
      <IconButton
        icon="notifications"
        accessibilityLabel={t('header.notifications')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <PressableScale
        accessibilityLabel={t('header.profile')}
        onPress={() => navigation.navigate('Profile', { userId: me.id })}
      >
        <PersonAvatar person={me} />
      </PressableScale>
    </>
  );
}

interface TabScreenProps {
  title: string;
  /** Controls that stay above the content, such as a search field. */
  toolbar?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of a tab: its title, the bell, the user's avatar and the offline banner. */
export function TabScreen({ offlineMessage, ...props }: TabScreenProps): ReactElement {
  const banner = useOfflineBanner(offlineMessage);
  return <Screen actions={<TabHeaderActions />} banner={banner} {...props} />;
}
