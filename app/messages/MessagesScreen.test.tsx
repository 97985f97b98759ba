import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addOutboxEntry, updateOutboxEntry } from '@/realtime/outbox';
import { saveDraft } from '@/stores/drafts';
import { FakeApi } from '@/test/FakeApi';
import { FakeSocketServer } from '@/test/FakeSocketServer';
import { createConversation } from '@/test/fixtures/messages';
import { createUserSummary } from '@/test/fixtures/users';
import { withRealtime } from '@/test/renderConversation';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { MessagesScreen } from './MessagesScreen';

const mockOnRender = jest.fn();

jest.mock('@/ui/PressableScale', () => {
  const { Profiler } = jest.requireActual('react');
  const { PressableScale } = jest.requireActual('@/ui/PressableScale');
  return {
    PressableScale: (props: { accessibilityLabel: string }) => (
      <Profiler id={props.accessibilityLabel} onRender={mockOnRender}>
        <PressableScale {...props} />
      </Profiler>
    ),
  };
});

const CONVERSATIONS = [
  createConversation({
    id: 'match',
    kind: 'similar_idea',
    unreadCount: 1,
    otherMember: createUserSummary({ displayName: 'Aditi Nair' }),
  }),
  createConversation({ id: 'direct' }),
];

async function renderMessages() {
  const socketServer = new FakeSocketServer();
  const api = new FakeApi().on('get', '/conversations', ({ query }) => ({
    items: CONVERSATIONS.filter(
      ({ kind, otherMember }) =>
        (!query.kind || kind === query.kind) && otherMember.displayName.includes(query.q ?? ''),
    ),
    nextCursor: null,
  }));
  const rendered = await renderScreen(withRealtime(MessagesScreen), {
    api,
    services: { createWebSocketClass: socketServer.createWebSocketClass },
  });
  await screen.findByText('Lena Brandt');
  await waitFor(() => expect(socketServer.isConnected).toBe(true));
  return { ...rendered, api, socketServer };
}

describe('MessagesScreen', () => {
  test('lists only the conversations that match a search', async () => {
    await renderMessages();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'Aditi');

    await waitFor(() => expect(screen.queryByText('Lena Brandt')).not.toBeOnTheScreen());
    expect(screen.getByText('Aditi Nair')).toBeOnTheScreen();
  });

  test('returns to all conversations from a search without matches', async () => {
    await renderMessages();
    await fireEvent.changeText(screen.getByRole('searchbox'), 'Kwame');

    await fireEvent.press(await screen.findByRole('button', { name: 'Show all conversations' }));

    expect(await screen.findByText('Lena Brandt')).toBeOnTheScreen();
  });

  test('opens a conversation from its row, which names its kind and unread count', async () => {
    const { getCurrentRoute } = await renderMessages();

    await fireEvent.press(
      screen.getByRole('button', {
        name: /^Aditi Nair, Similar idea, 1 unread, You both had a similar idea/,
      }),
    );

    expect(getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: { conversationId: 'match' },
    });
  });

  test('shows the empty state of a kind without conversations', async () => {
    await renderMessages();

    await fireEvent.press(screen.getByRole('radio', { name: 'Collaboration' }));

    expect(await screen.findByText('No collaboration chats')).toBeOnTheScreen();
  });

  test('updates the row of a new message and renders no other row', async () => {
    const { socketServer } = await renderMessages();
    mockOnRender.mockClear();

    await act(async () =>
      socketServer.addIncomingMessage({ conversationId: 'direct', body: 'News' }),
    );

    expect(
      await screen.findByRole('button', { name: /^Lena Brandt, Direct, 1 unread, News/ }),
    ).toBeOnTheScreen();
    expect(mockOnRender.mock.calls.filter(([id]) => id.startsWith('Aditi'))).toEqual([]);
  });

  test('refetches when a conversation has changed', async () => {
    const { socketServer, api } = await renderMessages();
    api.on('get', '/conversations', { items: [], nextCursor: null });

    await act(async () =>
      socketServer.sendFrame({ type: 'resource.changed', resource: 'conversation', id: 'direct' }),
    );

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('previews a draft and a failed message', async () => {
    await renderMessages();
    await setOnline(false);

    await act(async () => {
      saveDraft('message:direct', { values: { text: 'Half a thought' } });
      updateOutboxEntry(addOutboxEntry({ conversationId: 'match', body: 'Hello' }), {
        status: 'failed',
      });
    });

    expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
    expect(screen.getByText('Not sent: Hello')).toBeOnTheScreen();
  });
});
