import { readFile } from 'node:fs/promises';

import { markConversationRead } from '../server/src/modules/conversations/markConversationRead';
import { createConversationPair, createMessage } from '../server/test/conversationFactories';
import { createBlock } from '../server/test/factories';
import { attachFirstFile, sendMessage } from './steps/messages';
import { createApiClient } from './support/createApiClient';
import { expect, test, type Device } from './support/fixtures';

test('Messages shows an arriving message in the badge and the row', async ({ server, openApp }) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const adaApp = await openApp({ user: ada, link: `conversations/${conversationId}` });
  const benApp = await openApp({ user: ben, link: 'messages' });
  await expect(benApp.getByText('No messages yet. Say hello!')).toBeVisible();

  await sendMessage(adaApp, 'The films went out today.');

  await expect(benApp.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(
    benApp.getByRole('button', { name: /Ada Example, Direct, 1 unread, The films/ }),
  ).toBeVisible();
});

test('opening a conversation marks it as read on both phones', async ({ server, openApp }) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await createMessage(server.context, conversationId, ada);
  const adaApp = await openApp({ user: ada, link: `conversations/${conversationId}` });
  const benApp = await openApp({ user: ben, link: 'messages' });

  await benApp.getByRole('button', { name: /Ada Example, Direct, 1 unread/ }).click();

  await expect(adaApp.getByText(/· Read$/)).toBeVisible();
  await benApp.getByRole('button', { name: 'Back' }).click();
  await expect(benApp.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('Conversation delivers an attached file that the other member can save', async ({
  server,
  openApp,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const link = `conversations/${conversationId}`;
  const adaApp = await openApp({ user: ada, link });
  const benApp = await openApp({ user: ben, link });
  const buffer = Buffer.from('angle,counts\n10.0,153\n');

  await attachFirstFile(adaApp, { name: 'scan.csv', mimeType: 'text/csv', buffer });
  await sendMessage(adaApp, 'First scan');

  const download = benApp.page.waitForEvent('download');
  await benApp.getByRole('button', { name: 'Ada Example: scan.csv' }).click();
  expect(await readFile(await (await download).path())).toEqual(buffer);
});

test('Conversation sends a file that was attached before a restart', async ({
  server,
  openApp,
}) => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const link = `conversations/${conversationId}`;
  const app = await openApp({ user: ada, link });
  await attachFirstFile(app, {
    name: 'scan.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('1,2'),
  });

  await app.launch(link);
  await app.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(app.getByText(/· Sent$/)).toBeVisible();
});

/** Opens Ada's side of a thread in which Ben wrote "Sample 1." and so on. */
async function openLongThread({ server, openApp }, { readCount, unreadCount }) {
  const { context } = server;
  const { ada, ben, conversationId } = await createConversationPair(context);
  for (let sequence = 1; sequence <= readCount + unreadCount; sequence += 1) {
    await createMessage(context, conversationId, ben, `Sample ${sequence}.`);
    // Keeps the sender within the rate limit.
    server.clock.advance(2000);
  }
  await markConversationRead(context, ada.id, conversationId, readCount);
  const app = await openApp({ user: ada, link: `conversations/${conversationId}` });
  return {
    app,
    receiveMessage: (body: string) => createMessage(context, conversationId, ben, body),
    getUnreadCount: async () =>
      (await createApiClient(server.url, ada.token).GET('/conversations/unread-count')).data
        ?.unreadCount,
  };
}

async function scrollUpTo(app: Device, text: string): Promise<void> {
  await app.getByTestId('message-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 40_000 });
}

test('Conversation loads earlier messages on scrolling up', async ({ server, openApp }) => {
  const { app } = await openLongThread({ server, openApp }, { readCount: 90, unreadCount: 0 });
  await expect(app.getByText('Sample 90.')).toBeInViewport();

  await scrollUpTo(app, 'Sample 1.');

  await expect(app.getByText('Today')).toBeInViewport();
});

test('Conversation keeps an arriving message in view as the composer grows', async ({
  server,
  openApp,
}) => {
  const { app, receiveMessage } = await openLongThread(
    { server, openApp },
    { readCount: 30, unreadCount: 0 },
  );
  await expect(app.getByText('Sample 30.')).toBeInViewport();
  await receiveMessage('One more.');
  await expect(app.getByText('One more.')).toBeInViewport({ ratio: 1 });

  await app.getByRole('textbox').fill('A draft\nof\nfive\nshort\nlines');

  await expect(app.getByText('One more.')).toBeInViewport({ ratio: 1 });
});

test('Conversation leaves a message unread until a reader who scrolled up returns', async ({
  server,
  openApp,
}) => {
  const { app, receiveMessage, getUnreadCount } = await openLongThread(
    { server, openApp },
    { readCount: 35, unreadCount: 0 },
  );
  await expect(app.getByText('Sample 35.')).toBeInViewport();
  await scrollUpTo(app, 'Sample 1.');

  await receiveMessage('One more.');

  const arrow = app.getByRole('button', { name: 'Go to the latest message, 1 unread' });
  await expect(arrow).toBeVisible();
  expect(await getUnreadCount()).toBe(1);
  await arrow.click();
  await expect.poll(getUnreadCount).toBe(0);
});

test('Conversation opens at the divider and reads only what is in view of 450 unread', async ({
  server,
  openApp,
}) => {
  const { app, getUnreadCount } = await openLongThread(
    { server, openApp },
    { readCount: 60, unreadCount: 450 },
  );

  await expect.poll(getUnreadCount).toBeLessThan(450);

  await expect(app.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(app.getByText('Sample 61.')).toBeInViewport();
  expect(await getUnreadCount()).toBeGreaterThan(430);
});

test('Conversation offers to block “this researcher” when the name is masked', async ({
  server,
  openApp,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await createBlock(server.context, ben, ada);
  const app = await openApp({ user: ada, link: `conversations/${conversationId}` });

  await app.getByRole('button', { name: /conversation details/ }).click();
  await app.getByRole('button', { name: 'Block this researcher' }).click();

  await expect(app.getByRole('dialog', { name: 'Block this researcher?' })).toBeVisible();
});
