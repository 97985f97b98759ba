import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

function TestStackNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map((route) => descriptors[route.key]?.render())}
    </NavigationContent>
  );
}

/** The stack's router without its views, whose transitions update state from timers. */
export const TestStack = createNavigatorFactory(TestStackNavigator)();
