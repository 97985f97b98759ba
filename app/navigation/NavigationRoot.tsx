import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type Ref } from 'react';

import { useServices } from '@/services';
import { useTheme } from '@/ui/theme';
import { UiProvider } from '@/ui/UiProvider';

import type { RootStackParamList } from './types';

interface NavigationRootProps extends Pick<
  NavigationContainerProps,
  'children' | 'initialState' | 'onReady'
> {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
}

/** UiProvider is inside the container, so that the content of a sheet can navigate. */
export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactElement {
  const { DatePicker, SheetTextInput } = useServices();
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.surface },
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <UiProvider colorScheme={colorScheme} DatePicker={DatePicker} SheetTextInput={SheetTextInput}>
        {children}
      </UiProvider>
    </NavigationContainer>
  );
}
