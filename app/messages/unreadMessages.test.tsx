import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMessage } from '@/test/fixtures/messages';
import { renderConversation } from '@/test/renderConversation';

const CONTENT_HEIGHT = 3000;
const LIST_HEIGHT = 900;

function createMessages(messageCount: number, firstSequence = 1) {
  return Array.from({ length: messageCount }, (_, index) => createMessage(firstSequence + index));
}

async function scrollTo(offset: number) {
  await fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: CONTENT_HEIGHT },
      layoutMeasurement: { width: 400, height: LIST_HEIGHT },
    },
  });
}

async function receiveWhileScrolledUp() {
  const rendered = await renderConversation({ messages: createMessages(30) });
  await scrollTo(0);
  await act(async () => rendered.socketServer.addIncomingMessage({ body: 'News' }));
  return rendered;
}

describe('ConversationScreen', () => {
  test('marks a message that arrives in view as read, without a divider', async () => {
    const { socketServer } = await renderConversation();

    await act(async () => socketServer.addIncomingMessage({ body: 'News' }));

    await waitFor(() => expect(socketServer.unreadCount).toBe(0));
    expect(screen.queryByText('New')).toBeNull();
  });

  test('leaves a message unread and counts it on the arrow when scrolled up', async () => {
    const { socketServer } = await receiveWhileScrolledUp();

    expect(await screen.findByRole('button', { name: /latest message, 1 / })).toBeOnTheScreen();
    expect(socketServer.unreadCount).toBe(1);
  });

  test('marks that message as read when the reader returns to the end', async () => {
    const { socketServer } = await receiveWhileScrolledUp();

    await scrollTo(CONTENT_HEIGHT - LIST_HEIGHT);

    await waitFor(() => expect(socketServer.unreadCount).toBe(0));
  });

  test('opens at the divider when 110 messages are unread', async () => {
    await renderConversation({ messages: createMessages(115), lastReadSequence: 5 });

    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(screen.getByText('Message 6')).toBeOnTheScreen();
    expect(screen.queryByText('Message 115')).toBeNull();
  });

  test('moves to the divider when a reconnect brings many messages', async () => {
    const { socketServer } = await renderConversation({ messages: createMessages(5) });

    await act(async () => socketServer.closeSocket());
    socketServer.messages.push(...createMessages(110, 6));

    expect(await screen.findByText('New', {}, { timeout: 20_000 })).toBeOnTheScreen();
    expect(socketServer.unreadCount).toBeGreaterThan(90);
  });
});
