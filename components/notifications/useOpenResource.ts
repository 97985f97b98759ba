import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** The parameter that identifies what a screen shows, for the screens that notifications open. */
const ID_PARAMS_BY_SCREEN: Record<string, string | undefined> = {
  Task: 'taskId',
  Questions: 'taskId',
  Proposal: 'proposalId',
  Conversation: 'conversationId',
  Collaboration: 'collaborationId',
  ReviewForm: 'collaborationId',
};

interface OpenResource {
  screenName: string | undefined;
  resourceId: string | undefined;
}

/** Follows the current screen. It works outside the navigator, where `useRoute` does not. */
export function useOpenResource(): OpenResource {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useOpenResource was called outside NavigationContainer');
  const subscribe = useCallback(
    (onChange: () => void) => container.addListener('state', onChange),
    [container],
  );

  function getResourceId(): string | undefined {
    const route = container?.getCurrentRoute();
    const paramName = route && ID_PARAMS_BY_SCREEN[route.name];
    return paramName && (route.params as Record<string, string> | undefined)?.[paramName];
  }

  return {
    screenName: useSyncExternalStore(subscribe, () => container.getCurrentRoute()?.name),
    resourceId: useSyncExternalStore(subscribe, getResourceId),
  };
}
