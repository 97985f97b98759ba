import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Schemas } from '@/api';
import { ConversationScreen } from '@/app/messages/ConversationScreen';
import { RealtimeConnection } from '@/components/messages/RealtimeConnection';
import type { Services } from '@/services';

import { FakeApi } from './FakeApi';
import { FakeSocketServer } from './FakeSocketServer';
import { CONVERSATION_ID, createConversation, createMessagePage } from './fixtures/messages';
import { renderScreen } from './renderScreen';

export function withRealtime<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function ScreenWithRealtime(props) {
    return (
      <>
        <RealtimeConnection />
        <Screen {...props} />
      </>
    );
  };
}

interface ConversationOptions {
  conversation?: Partial<Schemas['Conversation']>;
  /** Oldest first. */
  messages?: Schemas['Message'][];
  /** By default every one of `messages` has been read. */
  lastReadSequence?: number;
  services?: Partial<Services>;
}

/** Renders a thread that has loaded and is connected to a fake socket server. */
export async function renderConversation({
  conversation,
  messages = [],
  lastReadSequence = messages.length,
  services,
}: ConversationOptions = {}) {
  const socketServer = new FakeSocketServer();
  socketServer.messages.push(...messages);
  socketServer.lastReadSequence = lastReadSequence;
  const api = new FakeApi()
    .on('get', '/conversations/{id}', () =>
      createConversation({
        lastMessage: socketServer.messages.at(-1) ?? null,
        lastReadSequence: socketServer.lastReadSequence,
        unreadCount: socketServer.unreadCount,
        ...conversation,
      }),
    )
    .on('get', '/conversations/{id}/messages', ({ query }) =>
      createMessagePage(socketServer.messages, query),
    );
  const rendered = await renderScreen(withRealtime(ConversationScreen), {
    params: { conversationId: CONVERSATION_ID },
    api,
    services: { createWebSocketClass: socketServer.createWebSocketClass, ...services },
  });
  await screen.findByRole('button', { name: /conversation details/ });
  await waitFor(() => expect(socketServer.isConnected).toBe(true));
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return { ...rendered, api, socketServer };
}
