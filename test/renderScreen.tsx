import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import useSWR from 'swr';

import type { Schemas } from '@/api';
import { createQueryKey } from '@/api/cache/entries';
import { MeContext } from '@/api/me';
import { AppProviders } from '@/app/AppProviders';
import { NavigationRoot } from '@/app/navigation/NavigationRoot';
import type { RootStackParamList } from '@/app/navigation/types';
import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';

import { setUpSession, type SessionOptions } from './session';
import { OTHER_ROUTE_NAME, TestStack, unwrapRoute } from './TestStack';

const TESTED_ROUTE_NAME = 'ScreenUnderTest';

interface RenderOptions extends SessionOptions {
  /** Runs after sign-in and before the first render, to fill the cache or a user store. */
  beforeRender?(): void;
  /** Empty routes to register under their own names, for code that reads the current route. */
  routeNames?: (keyof RootStackParamList)[];
}

type ParamsOf<Props> = Props extends { route: { params?: infer Params } } ? Params : undefined;

interface RenderedScreen {
  services: Services;
  /** The route on top of the stack. It is `Tabs` after the screen has gone back. */
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

function EmptyScreen(): null {
  return null;
}

/** Follows the cached user without fetching it, and unmounts the screen when its session ends. */
function MeProvider({
  isSignedIn,
  children,
}: {
  isSignedIn: boolean;
  children: ReactNode;
}): ReactNode {
  const { data: me } = useSWR<Schemas['Me']>(createQueryKey('/me', {}), null);
  const hasSession = useSessionStore((state) => state.userId !== null);
  if (isSignedIn && !(hasSession && me)) return null;
  return <MeContext value={me}>{children}</MeContext>;
}

/** Renders one screen above the tabs, with the app's providers. Every other route is empty. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  {
    params,
    beforeRender,
    routeNames = [],
    ...sessionOptions
  }: RenderOptions & { params?: ParamsOf<Props> } = {},
): Promise<RenderedScreen> {
  const services = await setUpSession(sessionOptions);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routes = [
    { name: 'Tabs' },
    { name: TESTED_ROUTE_NAME, params: params as object | undefined },
  ];
  beforeRender?.();

  await render(
    <AppProviders services={services}>
      <MeProvider isSignedIn={sessionOptions.me !== null}>
        <NavigationRoot ref={navigationRef} initialState={{ routes }}>
          <TestStack.Navigator>
            {['Tabs', OTHER_ROUTE_NAME, ...routeNames].map((name) => (
              <TestStack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
            <TestStack.Screen name={TESTED_ROUTE_NAME} component={Screen as ComponentType} />
          </TestStack.Navigator>
        </NavigationRoot>
      </MeProvider>
    </AppProviders>,
  );
  return { services, getCurrentRoute: () => unwrapRoute(navigationRef.getCurrentRoute()) };
}

/** Renders a part of a screen with the same providers as `renderScreen`. */
export function renderComponent(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderedScreen> {
  return renderScreen(() => element, options);
}
