import { readFile } from 'node:fs/promises';

import { createConversationPair, createMessage } from '../server/test/conversationFactories';
import { attachFirstFile, sendMessage } from './steps/messages';
import { expect, test } from './support/fixtures';

test('Messages updates badges, threads and read state on both phones without a refresh', async ({
  server,
  openApp,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const adaApp = await openApp({ user: ada, link: `conversations/${conversationId}` });
  const benApp = await openApp({ user: ben, link: 'messages' });
  await expect(benApp.getByText('No messages yet. Say hello!')).toBeVisible();

  await sendMessage(adaApp, 'The films went out today.');
  await expect(benApp.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await benApp.getByRole('button', { name: /Ada Example, Direct, 1 unread, The films/ }).click();
  await expect(adaApp.getByText(/· Read$/)).toBeVisible();

  await sendMessage(benApp, 'Thank you!');
  await expect(adaApp.getByText('Thank you!')).toBeInViewport();
  await benApp.getByRole('button', { name: 'Back' }).click();
  await expect(benApp.getByText('You: Thank you!')).toBeVisible();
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

test('Conversation loads earlier messages on scrolling up, and returns to the latest', async ({
  server,
  openApp,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  for (let number = 1; number <= 90; number += 1) {
    await createMessage(
      server.context,
      conversationId,
      number % 2 ? ada : ben,
      `Sample ${number}.`,
    );
  }
  const app = await openApp({ user: ada, link: `conversations/${conversationId}` });
  await expect(app.getByText('Sample 90.')).toBeInViewport();

  await app.getByTestId('message-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.getByText('Sample 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 40_000 });

  await app.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(app.getByText('Sample 90.')).toBeInViewport();
  await createMessage(server.context, conversationId, ben, 'One more.');
  await expect(app.getByText('One more.')).toBeInViewport({ ratio: 1 });
  await app.getByRole('textbox').fill('A draft\nof\nfive\nshort\nlines');
  await expect(app.getByText('One more.')).toBeInViewport({ ratio: 1 });
});
