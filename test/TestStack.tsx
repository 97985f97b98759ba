import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type StackRouterOptions,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

type Route = { name: string; params?: object };

/** Stands for every route that a test did not register, which saves importing all of the screens. */
export const OTHER_ROUTE_NAME = 'OtherScreen';

/** Returns the route that was navigated to, which `OTHER_ROUTE_NAME` holds as its params. */
export function unwrapRoute(route: Route | undefined): Route | undefined {
  return route?.name === OTHER_ROUTE_NAME ? (route.params as Route) : route;
}

function createTestRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const target = 'payload' in action ? action.payload : undefined;
      if (!target || !('name' in target) || state.routeNames.includes(String(target.name))) {
        return router.getStateForAction(state, action, config);
      }
      const payload = { name: OTHER_ROUTE_NAME, params: target };
      return router.getStateForAction(state, { ...action, payload } as typeof action, config);
    },
  };
}

function TestStackNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(createTestRouter, {
    children,
  });
  return (
    <NavigationContent>
      {state.routes.map((route) => descriptors[route.key]?.render())}
    </NavigationContent>
  );
}

/** The stack's router without its views, whose transitions update state from timers. */
export const TestStack = createNavigatorFactory(TestStackNavigator)();
