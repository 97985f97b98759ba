import '@/locales/i18n';

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CacheProvider } from '@/api';
import { ServicesContext, type Services } from '@/services';
import { usePreferencesStore } from '@/stores/preferences';
import { ThemeContext, themes } from '@/ui/theme';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((state) => state.appearance);
  const theme = themes[appearance === 'system' ? systemColorScheme : appearance];

  useEffect(() => {
    services.setNativeColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeContext value={theme}>
              <CacheProvider>{children}</CacheProvider>
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
