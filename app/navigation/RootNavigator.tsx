import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RealtimeConnection } from '@/components/messages/RealtimeConnection';
import { NotificationListener } from '@/components/notifications/NotificationListener';

import { usePendingDeepLink } from './linking';
import { MODAL_SCREEN_NAMES, SCREEN_NAMES_BY_ACCOUNT_STATE, type AccountState } from './routes';
import { getScreenComponent } from './screens';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList, StackScreenName } from './types';

const Stack = createStackNavigator<RootStackParamList>();

function getScreenOptions(name: StackScreenName, isMotionReduced: boolean): StackNavigationOptions {
  const options: StackNavigationOptions = MODAL_SCREEN_NAMES.includes(name)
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
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {isActive && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {SCREEN_NAMES_BY_ACCOUNT_STATE[accountState].map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={getScreenComponent(name)}
            getId={getScreenId}
            options={getScreenOptions(name, isMotionReduced)}
          />
        ))}
      </Stack.Navigator>
      {isActive && isReady && <BackgroundTasks />}
    </>
  );
}
