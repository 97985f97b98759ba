import { createUser } from '../server/test/factories';
import { enterCode, signIn, submitEmail } from './steps/signIn';
import { expect, test } from './support/fixtures';

const EMAIL = 'ada@example.org';

test('Sign-in opens For You when a known address is typed in another case', async ({
  server,
  openApp,
}) => {
  await createUser(server.context, { email: EMAIL });
  const app = await openApp();

  await signIn(app, server, 'Ada@Example.org ');

  await expect(app.getByRole('tab', { name: 'For You', selected: true })).toBeVisible();
});

test('Sign-in accepts the right code after a wrong one', async ({ server, openApp }) => {
  await createUser(server.context, { email: EMAIL });
  const app = await openApp();
  await submitEmail(app, EMAIL);
  await expect(app.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const code = server.mailer.getLatestCode(EMAIL);

  await enterCode(app, code === '000000' ? '111111' : '000000');
  await expect(app.getByText('That code is wrong or has expired')).toBeVisible();
  await enterCode(app, code);

  await expect(app.getByRole('tab', { name: 'For You' })).toBeVisible();
});

test('Sign-in returns to the code screen after a restart', async ({ server, openApp }) => {
  await createUser(server.context, { email: EMAIL });
  const app = await openApp();
  await submitEmail(app, EMAIL);
  await expect(app.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await app.launch();
  await enterCode(app, server.mailer.getLatestCode(EMAIL));

  await expect(app.getByRole('tab', { name: 'For You' })).toBeVisible();
});

test('Sign-in asks for a new code when the response to the right one was lost', async ({
  server,
  openApp,
}) => {
  const app = await openApp();
  await submitEmail(app, EMAIL);
  await expect(app.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await app.dropNextResponse('/auth/verify');
  await enterCode(app, server.mailer.getLatestCode(EMAIL));

  await app.getByRole('button', { name: 'Retry' }).click();

  await expect(app.getByText(/Send a new code to sign in/)).toBeVisible();
});

test('Sign-in shows the time to wait when too many codes were requested', async ({
  apiAs,
  openApp,
}) => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await apiAs({ token: '' }).POST('/auth/code', { body: { email: EMAIL } });
  }
  const app = await openApp();

  await submitEmail(app, EMAIL);

  await expect(app.getByText(/Too many codes requested\. Try again in \d+ minutes/)).toBeVisible();
});

test('The app stays signed in when it restarts offline', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server.context) });
  await expect(app.getByRole('tab', { name: 'For You' })).toBeVisible();

  await app.goOffline();
  await app.launch();

  await expect(app.getByRole('tab', { name: 'For You' })).toBeVisible();
  await expect(app.getByText(/You’re offline/)).toBeVisible();
});

test('The app returns to Welcome when its session has been revoked', async ({
  server,
  apiAs,
  openApp,
}) => {
  const user = await createUser(server.context);
  const app = await openApp({ user });
  await expect(app.getByRole('tab', { name: 'For You' })).toBeVisible();
  await app.goOffline();
  await apiAs(user).POST('/auth/signout');
  await app.launch();

  await app.goOnline();

  await expect(app.getByText(/You were signed out/)).toBeVisible();
});

test('A deep link opens after sign-in, with the tabs beneath it', async ({ server, openApp }) => {
  await createUser(server.context, { email: EMAIL });
  const app = await openApp({ link: 'tasks/00000000-0000-4000-8000-000000000000' });

  await signIn(app, server, EMAIL);
  await expect(app.getByRole('heading', { name: /no longer available/i })).toBeVisible();
  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(app.getByRole('tab', { name: 'For You', selected: true })).toBeVisible();
});

test('The deep link of a tab selects that tab on a cold start', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server.context), link: 'messages' });

  await expect(app.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});
