import { createConversationPair, createMessage } from '../../server/test/conversationFactories';
import { sendMessage } from '../steps/messages';
import { expect, test } from '../support/fixtures';

test('check 10: a message written offline shows as queued and is sent after reconnecting', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const link = `conversations/${conversationId}`;
  const app = await openApp({ user: ada, link });
  await expect(app.getByText('Start the conversation')).toBeVisible();
  await app.page.waitForFunction(() => localStorage.getItem('apiCache')?.includes('/messages'));

  await app.goOffline();
  await sendMessage(app, 'Heading down to the basement.');
  await expect(app.getByText('Queued', { exact: true })).toBeVisible();

  await app.launch(link);
  await expect(app.getByText('Queued', { exact: true })).toBeVisible();

  await createMessage(server.context, conversationId, ben, 'Are you there?');
  await app.goOnline();
  await expect(app.getByText(/· Sent$/)).toBeVisible();
  await expect(app.getByText('Are you there?')).toBeVisible();
  const { data } = await apiAs(ben).GET('/conversations/{id}/messages', {
    params: { path: { id: conversationId } },
  });
  expect(data?.items.map(({ body }) => body)).toEqual([
    'Heading down to the basement.',
    'Are you there?',
  ]);
});
