import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@/components/messages/useUnreadMessageCount';
import type { IconName } from '@/ui/Icon';
import { TabBar } from '@/ui/TabBar';

import { getScreenComponent } from './screens';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS: { key: keyof TabParamList; icon: IconName; selectedIcon?: IconName }[] = [
  { key: 'ForYou', icon: 'sparkles', selectedIcon: 'sparkles-fill' },
  { key: 'Search', icon: 'search' },
  { key: 'Messages', icon: 'forum', selectedIcon: 'forum-fill' },
  { key: 'Collaborations', icon: 'handshake', selectedIcon: 'handshake-fill' },
];

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  return (
    <TabBar
      items={TABS.map((tab) => ({
        ...tab,
        label: t(`tabs.${tab.key}`),
        badgeCount: tab.key === 'Messages' ? unreadMessageCount : 0,
      }))}
      selectedKey={state.routeNames[state.index] ?? 'ForYou'}
      onSelect={selectTab}
      action={{ label: t('tabs.post'), onPress: () => navigation.navigate('TaskWizard') }}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {TABS.map(({ key }) => (
        <Tab.Screen key={key} name={key} component={getScreenComponent(key)} />
      ))}
    </Tab.Navigator>
  );
}
