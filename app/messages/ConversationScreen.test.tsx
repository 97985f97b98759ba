import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { ScrollView } from 'react-native';

import type { Schemas } from '@/api';
import { addOutboxEntry, MAX_OUTBOX_ENTRY_COUNT } from '@/realtime/outbox';
import { hasUnsentUserWork } from '@/stores/userStores';
import { CONVERSATION_ID, createMessage } from '@/test/fixtures/messages';
import { createMe } from '@/test/fixtures/users';
import { renderConversation } from '@/test/renderConversation';
import { setOnline } from '@/test/session';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const mockOnRender = jest.fn();

jest.mock('@/components/common/LinkedText', () => {
  const { Profiler } = jest.requireActual('react');
  const { LinkedText } = jest.requireActual('@/components/common/LinkedText');
  return {
    LinkedText: (props: { children: string }) => (
      <Profiler id={props.children} onRender={mockOnRender}>
        <LinkedText {...props} />
      </Profiler>
    ),
  };
});

function getRenderedBodies() {
  return [...new Set(mockOnRender.mock.calls.map(([id]) => id))].sort();
}

async function sendMessage(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function shrinkList() {
  await fireEvent(screen.getByTestId('message-list'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 300 } },
  });
}

describe('ConversationScreen', () => {
  test('shows a message as queued, sent and read in turn', async () => {
    const { socketServer } = await renderConversation();
    await setOnline(false);

    await sendMessage('Hello');
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await setOnline(true);
    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();

    await act(async () =>
      socketServer.sendFrame({
        type: 'conversation.read',
        conversationId: CONVERSATION_ID,
        userId: 'user-lena',
        sequence: 1,
      }),
    );
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('explains a refusal and sends the message on Retry', async () => {
    const { socketServer } = await renderConversation();
    socketServer.getSendOutcome = () => ({
      error: { code: 'forbidden', message: 'Connect to message' },
    });
    await sendMessage('Hello');
    expect(await screen.findByText('Not sent. Connect to message')).toBeOnTheScreen();

    socketServer.getSendOutcome = () => 'ack';
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  test('refuses a message when the outbox is full, and keeps its text', async () => {
    await renderConversation();
    await setOnline(false);
    await act(async () => {
      for (let index = 0; index < MAX_OUTBOX_ENTRY_COUNT; index++) {
        addOutboxEntry({ conversationId: 'another-conversation', body: 'Waiting' });
      }
    });

    await sendMessage('One too many');

    expect(await screen.findByText(/^100 messages are already waiting/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('One too many');
  });

  test('catches up on a message that arrived while the socket was closed', async () => {
    const { socketServer } = await renderConversation();

    await act(async () => socketServer.closeSocket());
    socketServer.addIncomingMessage({ body: 'Missed' });

    expect(await screen.findByText('Missed', {}, { timeout: 20_000 })).toBeOnTheScreen();
  });

  test('scrolls to the latest message when the keyboard shrinks the list', async () => {
    await renderConversation({ messages: [createMessage(1)] });
    const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

    await shrinkList();

    await waitFor(() => expect(scrollToEnd).toHaveBeenCalled());
  });

  test('fetches the messages before an event that skips a sequence', async () => {
    const { socketServer } = await renderConversation();
    socketServer.messages.push(createMessage(1, { body: 'Skipped' }));

    await act(async () => socketServer.addIncomingMessage({ body: 'Latest' }));

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  test('labels each day once', async () => {
    const sentAt = new Date(2020, 2, 15, 12).toISOString();
    await renderConversation({
      messages: [createMessage(1, { sentAt }), createMessage(2, { sentAt }), createMessage(3)],
    });

    expect(screen.getByText('15 March 2020')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('shows placeholders for hidden and deleted messages', async () => {
    await renderConversation({
      messages: [
        createMessage(1, {
          status: 'hidden',
          body: '',
          senderId: createMe().id,
          hiddenReason: 'Spam',
        }),
        createMessage(2, { status: 'deleted', body: '', senderId: null }),
      ],
    });

    expect(screen.getByText('A moderator hid this message: Spam')).toBeOnTheScreen();
    expect(screen.getByText('This message was deleted')).toBeOnTheScreen();
  });

  test('replaces the composer with an explanation when read-only', async () => {
    await renderConversation({ conversation: { readOnlyReason: 'proposal_ended' } });

    expect(screen.getByText(/This proposal has ended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('brings the composer back when the other member lifts a block', async () => {
    const conversation: Partial<Schemas['Conversation']> = { readOnlyReason: 'unavailable' };
    const { socketServer } = await renderConversation({ conversation });
    conversation.readOnlyReason = null;

    await act(async () =>
      socketServer.sendFrame({
        type: 'resource.changed',
        resource: 'conversation',
        id: CONVERSATION_ID,
      }),
    );

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('opens a DOI at doi.org', async () => {
    await renderConversation({ messages: [createMessage(1, { body: 'See 10.5555/abc.' })] });

    await fireEvent.press(screen.getByText('10.5555/abc'));

    expect(openURL).toHaveBeenCalledWith('https://doi.org/10.5555/abc');
  });

  test('copies a message from its long-press menu', async () => {
    await renderConversation({ messages: [createMessage(1)] });

    await fireEvent(screen.getByText('Message 1'), 'longPress');
    await fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Message 1'));
  });

  test('reports a message from its long-press menu', async () => {
    const { getCurrentRoute } = await renderConversation({ messages: [createMessage(1)] });

    await fireEvent(screen.getByText('Message 1'), 'longPress');
    await fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Report',
        params: { targetType: 'message', targetId: 'message-1' },
      }),
    );
  });

  test('links to its collaboration from the header', async () => {
    const { getCurrentRoute } = await renderConversation({
      conversation: { kind: 'collaboration', collaborationId: 'c1' },
    });

    await fireEvent.press(screen.getByRole('button', { name: /conversation details/ }));
    await fireEvent.press(await screen.findByRole('button', { name: /Open collaboration/ }));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Collaboration',
        params: { collaborationId: 'c1' },
      }),
    );
  });

  test('saves typed text as unsent work, and disables Send past 4,000 characters', async () => {
    await renderConversation();

    await fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(4001));

    expect(hasUnsentUserWork()).toBe(true);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('renders no message while the user types', async () => {
    await renderConversation({ messages: [createMessage(1), createMessage(2)] });
    mockOnRender.mockClear();

    await fireEvent.changeText(screen.getByLabelText('Message'), 'Typing');

    expect(getRenderedBodies()).toEqual([]);
  });

  test('renders only the new message when one arrives', async () => {
    const { socketServer } = await renderConversation({
      messages: [createMessage(1), createMessage(2), createMessage(3, { senderId: createMe().id })],
    });
    mockOnRender.mockClear();

    await act(async () => socketServer.addIncomingMessage({ body: 'News' }));
    await screen.findByText('News');

    expect(getRenderedBodies()).toEqual(['News']);
  });
});
