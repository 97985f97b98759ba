import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RealtimeConnection } from '@/components/messages/RealtimeConnection';
import { useHiddenProfileRedirect } from '@/components/moderation/useHiddenProfileRedirect';
import { NotificationListener } from '@/components/notifications/NotificationListener';

import type { AccountState } from './accountState';
import { usePendingDeepLink } from './linking';
import { getScreenOptions } from './screenOptions';
import { getScreens } from './screens';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

const INITIAL_ROUTE_NAMES: Record<AccountState, keyof RootStackParamList> = {
  signedOut: 'Welcome',
  suspended: 'Suspended',
  profileIncomplete: 'ProfileSetup',
  active: 'Tabs',
};

/** Makes `navigate` from one task to another open a new screen instead of replacing the params. */
function getScreenId({ params }: { params?: object }): string | undefined {
  const ids = Object.entries(params ?? {}).filter(([name]) => name.endsWith('Id'));
  return ids.length > 0 ? JSON.stringify(ids) : undefined;
}

function BackgroundTasks(): ReactElement {
  usePendingDeepLink();
  useHiddenProfileRedirect();
  return (
    <>
      <RealtimeConnection />
      <NotificationListener />
    </>
  );
}

interface RootNavigatorProps {
  accountState: AccountState;
  /** Whether the navigation container accepts actions yet. */
  isReady: boolean;
}

export function RootNavigator({ accountState, isReady }: RootNavigatorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isActive = accountState === 'active';
  return (
    <>
      <Stack.Navigator
        initialRouteName={INITIAL_ROUTE_NAMES[accountState]}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        {isActive && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {getScreens(accountState)
          .filter((screen) => screen.presentation !== 'tab')
          .map(({ name, component, presentation }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={getScreenId}
              options={getScreenOptions(presentation === 'modal', isMotionReduced)}
            />
          ))}
      </Stack.Navigator>
      {isActive && isReady && <BackgroundTasks />}
    </>
  );
}
