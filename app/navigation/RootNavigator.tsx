import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RealtimeConnection } from '@/components/messages/RealtimeConnection';
import { useHiddenProfileRedirect } from '@/components/moderation/useHiddenProfileRedirect';
import { NotificationListener } from '@/components/notifications/NotificationListener';

import type { AccountState } from './accountState';
import { usePendingDeepLink } from './linking';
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

function getScreenOptions(isModal: boolean, isMotionReduced: boolean): StackNavigationOptions {
  const options: StackNavigationOptions = isModal
    ? { animation: 'slide_from_bottom', gestureEnabled: false }
    : // By default, `animation: 'none'` also disables swiping back.
      { gestureEnabled: Platform.OS === 'ios' };
  return isMotionReduced ? { ...options, animation: 'none' } : options;
}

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
