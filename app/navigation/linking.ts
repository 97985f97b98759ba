import {
  CommonActions,
  getStateFromPath,
  StackActions,
  useNavigation,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import type { Unsubscribe } from '@/services';
import { openDeepLink, useDeepLinkStore } from '@/stores/deepLinks';

import type { RootStackParamList } from './types';

// NavigationContainer's `linking` prop drops a link whose screen is not mounted yet. Links are held
// in a store instead, and opened on top of the tabs once the account is active.

const URL_PREFIX_PATTERN = /^(etal:\/\/|https?:\/\/[^/]+)/;

const screens: PathConfigMap<RootStackParamList> = {
  Tabs: {
    screens: {
      ForYou: 'feed',
      Search: 'search',
      Messages: 'messages',
      Collaborations: 'collaborations',
    },
  },
  Task: 'tasks/:taskId',
  Proposals: 'tasks/:taskId/proposals',
  Questions: 'tasks/:taskId/questions',
  Proposal: 'proposals/:proposalId',
  Conversation: 'conversations/:conversationId',
  Collaboration: 'collaborations/:collaborationId',
  ReviewForm: 'collaborations/:collaborationId/review',
  Profile: 'users/:userId',
  Network: 'network',
  Notifications: 'notifications',
  Settings: 'settings',
  NotificationSettings: 'settings/notifications',
  Staff: 'staff',
};

/** Returns undefined when `url` names no screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  const route = getStateFromPath(url.replace(URL_PREFIX_PATTERN, ''), { screens })?.routes[0];
  if (!route) return undefined;
  if (route.name !== 'Tabs') return CommonActions.navigate(route.name, route.params);
  const tab = route.state?.routes[0];
  return tab && StackActions.popTo('Tabs', { screen: tab.name, params: tab.params });
}

/** Receives the URL that launched the app and every URL opened while it runs. */
export function startDeepLinkListener(): Unsubscribe {
  void Linking.getInitialURL().then((url) => url && openDeepLink(url));
  const subscription = Linking.addEventListener('url', ({ url }) => openDeepLink(url));
  return () => subscription.remove();
}

export function usePendingDeepLink(): void {
  const navigation = useNavigation();
  const pendingUrl = useDeepLinkStore((state) => state.pendingUrl);

  useEffect(() => {
    if (!pendingUrl) return;
    useDeepLinkStore.setState({ pendingUrl: null });
    const action = getDeepLinkAction(pendingUrl);
    if (action) navigation.dispatch(action);
  }, [navigation, pendingUrl]);
}
