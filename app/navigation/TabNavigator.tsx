import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@/api/conversations';
import { useObsoleteDraftCleanup } from '@/components/forms/useObsoleteDraftCleanup';
import { SETUP_DRAFT_ID } from '@/components/profile/setupSteps';
import { TabBar } from '@/ui/TabBar';

import { getScreens } from './screens';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = getScreens('active').filter((screen) => screen.presentation === 'tab');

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
      items={TABS.map(({ name, icon, selectedIcon }) => ({
        key: name,
        icon,
        selectedIcon,
        label: t(`tabs.${name}`),
        badgeCount: name === 'Messages' ? unreadMessageCount : 0,
      }))}
      selectedKey={state.routeNames[state.index] ?? 'ForYou'}
      onSelect={selectTab}
      action={{ label: t('tabs.post'), onPress: () => navigation.navigate('TaskWizard') }}
    />
  );
}

export function TabNavigator(): ReactElement {
  // The tabs need a complete profile. Its draft remains if the response to the setup was lost.
  useObsoleteDraftCleanup(SETUP_DRAFT_ID, true);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
