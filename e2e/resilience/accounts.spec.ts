import { messages, sessions } from '../../server/src/db/schema';
import { revokeSessions } from '../../server/src/modules/auth/sessions';
import { createConversationPair } from '../../server/test/conversationFactories';
import { createUser, type TestUser } from '../../server/test/factories';
import { sendMessage } from '../steps/messages';
import { openSettings } from '../steps/settings';
import { signIn } from '../steps/signIn';
import { expect, test, type Device, type Fixtures } from '../support/fixtures';

const TEXTS = {
  message: 'Private message',
  search: 'Private search',
  title: 'Private task title',
  bio: 'Private bio',
};

function readStorage(app: Device): Promise<string> {
  return app.page.evaluate(() => JSON.stringify(localStorage));
}

async function openProfileForm(app: Device, user: TestUser): Promise<void> {
  await app.openLink(`users/${user.id}`);
  await app.getByRole('button', { name: 'Edit profile' }).click();
}

/** Leaves the device offline with each of `TEXTS` in the outbox, a store or the open form. */
async function writeUnsentWork({
  server,
  openApp,
}: Pick<Fixtures, 'server' | 'openApp'>): Promise<{ app: Device; user: TestUser }> {
  const { ada: user, conversationId } = await createConversationPair(server.context);
  const app = await openApp({ user, link: 'search' });
  await app.getByRole('searchbox').fill(TEXTS.search);
  await app.getByRole('searchbox').press('Enter');
  await app.openLink('feed');
  await app.getByRole('button', { name: 'Post a task' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(TEXTS.title);
  await app.openLink(`users/${user.id}`);
  await app.getByRole('button', { name: 'Edit profile' }).waitFor();
  await app.openLink(`conversations/${conversationId}`);
  await app.getByRole('button', { name: 'Attach a file' }).waitFor();
  await app.goOffline();
  await sendMessage(app, TEXTS.message);
  await openProfileForm(app, user);
  await app.getByRole('textbox', { name: 'Bio' }).fill(TEXTS.bio);
  return { app, user };
}

async function expireSession(
  server: Fixtures['server'],
  app: Device,
  user: TestUser,
): Promise<void> {
  await revokeSessions(server.context, user.id);
  await app.goOnline();
  await expect(app.getByText(/^You were signed out/)).toBeVisible();
}

test('the same user gets the open form, the draft and the outbox back after a 401', async ({
  server,
  openApp,
}) => {
  const { app, user } = await writeUnsentWork({ server, openApp });
  await expireSession(server, app, user);

  await signIn(app, server, user.email);

  await app.getByRole('button', { name: 'Post a task' }).click();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue(TEXTS.title);
  await openProfileForm(app, user);
  await expect(app.getByRole('textbox', { name: 'Bio' })).toHaveValue(TEXTS.bio);
  await expect
    .poll(() => server.context.db.select().from(messages))
    .toMatchObject([{ body: TEXTS.message, senderId: user.id }]);
});

test('another user finds nothing of the previous one after a 401', async ({ server, openApp }) => {
  const { app, user } = await writeUnsentWork({ server, openApp });
  await expireSession(server, app, user);
  for (const text of Object.values(TEXTS)) expect(await readStorage(app)).toContain(text);
  const otherUser = await createUser(server.context, { displayName: 'Noor Haddad' });

  await signIn(app, server, otherUser.email);

  await app.getByRole('button', { name: 'Post a task' }).click();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  for (const text of [...Object.values(TEXTS), user.email, user.id, user.token]) {
    expect(await readStorage(app)).not.toContain(text);
  }
  expect(await server.context.db.$count(messages)).toBe(0);
});

test('signing out offline ends the session on the server after reconnecting', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context);
  const app = await openApp({ user });
  await openSettings(app);
  await app.goOffline();
  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect(await server.context.db.$count(sessions)).toBe(1);

  await app.goOnline();

  await expect.poll(() => server.context.db.$count(sessions)).toBe(0);
  await expect.poll(() => readStorage(app)).not.toContain(user.token);
});
