import { createConnection, createUser } from '../server/test/factories';
import { expect, test } from './support/fixtures';

test('Follow counts the follower', async ({ server, openApp }) => {
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  const app = await openApp({ user: await createUser(server.context), link: `users/${ben.id}` });

  await app.getByRole('button', { name: 'Follow Ben Osei' }).click();

  await expect(app.getByText('1 follower')).toBeVisible();
});

test('Unfollow removes the user from Following', async ({ server, openApp, apiAs }) => {
  const ada = await createUser(server.context);
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  await apiAs(ada).PUT('/users/{id}/follow', { params: { path: { id: ben.id } } });
  const app = await openApp({ user: ada, link: 'network?segment=following' });

  await app.getByRole('button', { name: 'Unfollow Ben Osei' }).click();

  await expect(app.getByText('You’re not following anyone')).toBeVisible();
});

test('Message opens a direct conversation once the request is accepted', async ({
  server,
  openApp,
}) => {
  const ada = await createUser(server.context, { displayName: 'Ada Example' });
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  const adaApp = await openApp({ user: ada, link: `users/${ben.id}` });
  await adaApp.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(adaApp.getByRole('button', { name: 'Requested' })).toBeVisible();

  const benApp = await openApp({ user: ben, link: 'network?segment=requests' });
  await benApp.getByRole('button', { name: 'Accept Ada Example' }).click();

  await expect(adaApp.getByRole('button', { name: 'Connected' })).toBeVisible();
  await adaApp.getByRole('button', { name: 'Message', exact: true }).click();
  await adaApp.getByRole('textbox', { name: 'Message' }).fill('Hello Ben');
  await adaApp.getByRole('button', { name: 'Send', exact: true }).click();

  await benApp.getByRole('tab', { name: 'Connections' }).click();
  await benApp.getByRole('button', { name: 'Message Ada Example' }).click();
  await expect(benApp.getByText('Hello Ben')).toBeVisible();
});

test('Find researchers opens Search on researchers when the network is empty', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server.context), link: 'network' });

  await app.getByRole('button', { name: 'Find researchers' }).click();

  await expect(app.getByRole('searchbox', { name: 'Search researchers' })).toBeVisible();
});

test('Decline removes a received request', async ({ server, openApp, apiAs }) => {
  const ada = await createUser(server.context);
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  await apiAs(ben).POST('/connections', { body: { addresseeId: ada.id } });
  const app = await openApp({ user: ada, link: 'network?segment=requests' });

  await app.getByRole('button', { name: 'Decline Ben Osei' }).click();

  await expect(app.getByText('No requests')).toBeVisible();
  expect((await apiAs(ada).GET('/connections/counts')).data?.incomingCount).toBe(0);
});

test('Withdraw removes a sent request for its addressee', async ({ server, openApp, apiAs }) => {
  const ada = await createUser(server.context);
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  await apiAs(ada).POST('/connections', { body: { addresseeId: ben.id } });
  const app = await openApp({ user: ada, link: 'network?segment=requests' });

  await app.getByRole('button', { name: 'Withdraw request to Ben Osei' }).click();
  await app.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(app.getByText('No requests')).toBeVisible();
  expect((await apiAs(ben).GET('/connections/counts')).data?.incomingCount).toBe(0);
});

test('Remove ends a connection for both members', async ({ server, openApp, apiAs }) => {
  const ada = await createUser(server.context);
  const ben = await createUser(server.context, { displayName: 'Ben Osei' });
  await createConnection(server.context, ada, ben);
  const app = await openApp({ user: ada, link: 'network' });

  await app.getByRole('button', { name: 'Remove Ben Osei' }).click();
  await app.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(app.getByText('No connections yet')).toBeVisible();
  expect((await apiAs(ben).GET('/connections/counts')).data?.connectionCount).toBe(0);
});
