import type { InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MeContext, useMeQuery } from '@/api/me';
import { QueryFallback } from '@/components/common/QueryView';
import { usePendingSignInStore } from '@/stores/pendingSignIn';
import { useSessionStore } from '@/stores/session';
import { Screen } from '@/ui/Screen';
import { CardsSkeleton } from '@/ui/Skeleton';

import { getAccountState, type AccountState } from './accountState';
import { NavigationRoot } from './NavigationRoot';
import { RootNavigator } from './RootNavigator';

/** The system can end the app while its user reads the email, so a sign-in resumes at the code. */
function getInitialState(accountState: AccountState): InitialState | undefined {
  const { signIn } = usePendingSignInStore.getState();
  if (accountState !== 'signedOut' || !signIn) return undefined;
  const params = { email: signIn.email };
  return {
    routes: [{ name: 'Welcome' }, { name: 'SignInEmail', params }, { name: 'SignInCode', params }],
  };
}

function AccountNavigator({ accountState }: { accountState: AccountState }): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationRoot initialState={getInitialState(accountState)} onReady={() => setIsReady(true)}>
      <RootNavigator accountState={accountState} isReady={isReady} />
    </NavigationRoot>
  );
}

/** Shows the screens of the account's state. A change of state unmounts every screen and sheet. */
export function SessionNavigator(): ReactElement {
  const userId = useSessionStore((state) => state.userId);
  const meQuery = useMeQuery(userId !== null);

  // The user is missing only when the cache was dropped, as after an update of the app.
  if (userId && !meQuery.data) {
    return (
      <Screen padded>
        <QueryFallback query={meQuery} skeleton={<CardsSkeleton count={3} />} />
      </Screen>
    );
  }

  const accountState = getAccountState(meQuery.data);
  return (
    <MeContext value={meQuery.data}>
      <AccountNavigator key={accountState} accountState={accountState} />
    </MeContext>
  );
}
