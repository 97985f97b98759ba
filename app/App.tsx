import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import type { Services } from '@/services';
import { useTheme } from '@/ui/theme';

import { AppProviders } from './AppProviders';
import { SessionNavigator } from './navigation/SessionNavigator';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

/** Themes the status bar and the native root view, and hides the splash screen on mount. */
function SystemChrome(): ReactElement {
  const { colorScheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ services }: { services: Services }): ReactElement {
  const isLoaded = useStartup(services);
  return (
    <AppProviders services={services}>
      {isLoaded && (
        <>
          <SystemChrome />
          <ErrorBoundary crashReporter={services.crashReporter}>
            <SessionNavigator />
          </ErrorBoundary>
        </>
      )}
    </AppProviders>
  );
}
