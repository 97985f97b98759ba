import { AppState } from 'react-native';

import { invalidate, revalidateAfterReconnect } from '@/api/cache/revalidation';
import { invalidateResources } from '@/api/resources';
import type { Services, Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import { applyFrame } from './applyFrame';
import { publishFrame } from './frames';
import { acknowledgeReadSequence, useOutboxStore } from './outbox';
import { OutboxSender } from './OutboxSender';
import { OutboxUploader } from './OutboxUploader';
import { SocketClient, TOO_MANY_SOCKETS_CLOSE_CODE } from './SocketClient';

export const SESSION_ENDED_CLOSE_CODE = 4401;

/** Keeps the session's socket connected and its outbox flowing until the result is called. */
export function startRealtime(
  { apiUrl, createWebSocketClass, fileStore }: Services,
  { token, userId }: { token: string; userId: string },
): Unsubscribe {
  let wasInterrupted = false;
  let isEvicted = false;

  const socket = new SocketClient({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
    WebSocketClass: createWebSocketClass(token),
    onOpen() {
      sender.flush();
      // Events are not replayed, so whatever they would have changed is fetched again. At launch
      // the screens have just done that, and only what changes by the second is repeated.
      if (wasInterrupted) revalidateAfterReconnect();
      else void invalidateResources(['conversation', 'notification']);
    },
    onFrame(frame) {
      if (frame.type === 'message.error') sender.handleError(frame);
      applyFrame(frame, userId);
      if (frame.type === 'conversation.read' && frame.userId === userId) {
        acknowledgeReadSequence(frame.conversationId, frame.sequence);
      }
      publishFrame(frame);
    },
    onClose(code) {
      wasInterrupted = true;
      isEvicted = code === TOO_MANY_SOCKETS_CLOSE_CODE;
      sender.reset();
      // The response tells a revoked session from a suspension, and the app then leaves this state.
      if (code === SESSION_ENDED_CLOSE_CODE) void invalidate('/me');
    },
  });
  const sender: OutboxSender = new OutboxSender(socket);
  const uploader = new OutboxUploader(fileStore);

  function updateConnection(): void {
    if (useConnectivityStore.getState().isOnline) socket.connect();
    else socket.disconnect();
    uploader.flush();
  }

  sender.reset();
  updateConnection();

  const unsubscribeOutbox = useOutboxStore.subscribe((state, previous) => {
    if (isEvicted && state.entries.length > previous.entries.length) updateConnection();
    sender.flush();
    uploader.flush();
    uploader.deleteRemovedFiles(previous.entries);
  });
  const unsubscribeConnectivity = useConnectivityStore.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') updateConnection();
  });

  return () => {
    unsubscribeOutbox();
    unsubscribeConnectivity();
    appStateSubscription.remove();
    uploader.reset();
    socket.disconnect();
  };
}
