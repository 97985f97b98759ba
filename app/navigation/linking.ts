import {
  CommonActions,
  getStateFromPath,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import type { Unsubscribe } from '@/services';
import { clearPendingDeepLink, openDeepLink, useDeepLinkStore } from '@/stores/deepLinks';

import { getScreens } from './screens';

// NavigationContainer's `linking` prop drops a link whose screen is not mounted yet. Links are held
// in a store instead, and opened on top of the tabs once the account is active.

const URL_PREFIX_PATTERN = /^(etal:\/\/|https?:\/\/[^/]+(\/web(?=\/))?)/;

const LINKS = Object.fromEntries(
  getScreens('active').flatMap(({ name, link }) => (link ? [[name, link]] : [])),
);

/** Returns undefined when `url` names no screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  const route = getStateFromPath(url.replace(URL_PREFIX_PATTERN, ''), { screens: LINKS })
    ?.routes[0];
  if (!route) return undefined;
  const screen = getScreens('active').find(({ name }) => name === route.name);
  return screen?.presentation === 'tab'
    ? StackActions.popTo('Tabs', { screen: route.name, params: route.params })
    : CommonActions.navigate(route.name, route.params);
}

/** A URL that names no screen must not replace a pending link. */
function receiveUrl(url: string | null): void {
  if (url && getDeepLinkAction(url)) openDeepLink(url);
}

/** Receives the URL that launched the app and every URL opened while it runs. */
export function startDeepLinkListener(): Unsubscribe {
  void Linking.getInitialURL().then(receiveUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  return () => subscription.remove();
}

export function usePendingDeepLink(): void {
  const navigation = useNavigation();
  const pendingUrl = useDeepLinkStore((state) => state.pendingUrl);

  useEffect(() => {
    if (!pendingUrl) return;
    clearPendingDeepLink();
    const action = getDeepLinkAction(pendingUrl);
    if (action) navigation.dispatch(action);
  }, [navigation, pendingUrl]);
}
