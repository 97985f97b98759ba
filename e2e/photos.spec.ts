import { drawPortrait } from '../server/dev/seed/drawPortrait';
import { createConversationPair } from '../server/test/conversationFactories';
import { createUser } from '../server/test/factories';
import { createImageMessage, createProfilePhoto } from '../server/test/imageFactories';
import { createModerator } from '../server/test/moderationFactories';
import { choosePhoto } from './steps/photos';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

/** The preview fetches an image that needs a token, and shows it from a blob. */
function locateLoadedImages(app: Device) {
  return app.page.locator('img[src^="blob:"]:visible');
}

test('a photo appears on the user’s other device, and goes when it is removed', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context);
  const app = await openApp({ user, link: `users/${user.id}` });
  const otherApp = await openApp({ user });
  await app.getByRole('button', { name: 'Edit profile' }).click();

  await choosePhoto(app, drawPortrait(0));
  await expect(locateLoadedImages(otherApp)).toHaveCount(1);

  await app.getByRole('button', { name: 'Remove photo' }).click();
  await app.page.getByText('Remove photo', { exact: true }).click();
  await expect(locateLoadedImages(otherApp)).toHaveCount(0);
});

test('a photo added in profile setup keeps the typed name', async ({ server, openApp }) => {
  const user = await createUser(server.context, { displayName: '', profileCompletedAt: null });
  const app = await openApp({ user });
  await app.getByRole('textbox').fill('Maya Okafor');

  await choosePhoto(app, drawPortrait(0));

  await expect(locateLoadedImages(app)).toHaveCount(1);
  await expect(app.getByRole('textbox')).toHaveValue('Maya Okafor');
});

test('a moderator removes a photo, and its case keeps a copy', async ({ server, openApp }) => {
  const user = await createUser(server.context, { displayName: 'Victor Hale' });
  await createProfilePhoto(server.context, user);
  const moderator = await createModerator(server.context);
  const app = await openApp({ user: moderator, link: `users/${user.id}` });

  await app.getByRole('button', { name: 'More actions' }).click();
  await app.getByRole('button', { name: 'Remove photo' }).click();
  await app.getByRole('textbox', { name: 'Reason' }).fill('It shows someone else.');
  await app.getByRole('button', { name: 'Remove photo' }).click();

  await expect(app.getByText('Photo removed')).toBeVisible();
  await expect(locateLoadedImages(app)).toHaveCount(1);
});

test('a chat downloads the thumbnail of an image, not the original', async ({
  server,
  createDevice,
}) => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const attachmentId = await createImageMessage(server.context, conversationId, ada);
  const app = await createDevice({ user: ada });
  const requestedPaths = new Set<string>();
  app.page.on('request', (request) => requestedPaths.add(new URL(request.url()).pathname));

  await app.launch(`conversations/${conversationId}`);

  await expect(locateLoadedImages(app)).toHaveCount(1);
  expect([...requestedPaths].filter((path) => path.startsWith('/attachments/'))).toEqual([
    `/attachments/${attachmentId}/thumbnail`,
  ]);
});
