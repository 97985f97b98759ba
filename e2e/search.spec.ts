import { createTask, createUser } from '../server/test/factories';
import { addTag } from './steps/tags';
import { expect, test } from './support/fixtures';

async function openSearch({ server, openApp }) {
  const owner = await createUser(server.context);
  const techniques = ['X-ray diffraction'];
  await createTask(server.context, owner, { title: 'Counting curlews' });
  await createTask(server.context, owner, { title: 'Oxide powders', techniques });
  await createTask(server.context, owner, {
    title: 'Roman mortars',
    techniques,
    fields: ['Archaeology'],
    workMode: 'samples_by_post',
  });
  const app = await openApp({ user: await createUser(server.context) });
  await app.getByRole('tab', { name: 'Search', exact: true }).click();
  await expect(app.getByText('Counting curlews')).toBeVisible();
  return app;
}

test('Search finds tasks by an alias of their technique', async ({ server, openApp }) => {
  const app = await openSearch({ server, openApp });

  await app.getByRole('searchbox', { name: 'Search tasks' }).fill('XRD');

  await expect(app.getByText('Counting curlews')).toBeHidden();
  await expect(app.getByText('Oxide powders')).toBeVisible();
});

test('Search narrows its results to the chosen filters', async ({ server, openApp }) => {
  const app = await openSearch({ server, openApp });

  await app.getByRole('button', { name: 'Filters' }).click();
  await addTag(app, 'Field', 'archaeology', 'Archaeology');
  await app.getByRole('checkbox', { name: 'Samples by post' }).click();
  await app.getByRole('button', { name: 'Show results' }).click();

  await expect(app.getByText('Oxide powders')).toBeHidden();
  await expect(app.getByText('Roman mortars')).toBeVisible();
});

test('Search offers a search that led to a task again after a restart', async ({
  server,
  openApp,
}) => {
  const app = await openSearch({ server, openApp });
  await app.getByRole('searchbox', { name: 'Search tasks' }).fill('XRD');
  await expect(app.getByText('Counting curlews')).toBeHidden();
  await app.getByText('Roman mortars').click();
  await expect(app.getByRole('button', { name: 'Send proposal' })).toBeVisible();

  await app.launch();
  await app.getByRole('tab', { name: 'Search', exact: true }).click();
  await expect(app.getByRole('button', { name: 'Search for XRD' })).toBeVisible();
});

test('Search finds a researcher by a misspelt name and opens the profile', async ({
  server,
  openApp,
}) => {
  await createUser(server.context, { displayName: 'Jürgen Hoffmann' });
  const app = await openApp({ user: await createUser(server.context) });
  await app.getByRole('tab', { name: 'Search', exact: true }).click();
  await app.getByRole('tab', { name: 'Researchers' }).click();

  await app.getByRole('searchbox', { name: 'Search researchers' }).fill('jurgen hofmann');
  await expect(app.getByText(/These are close/)).toBeVisible();
  await app.getByRole('button', { name: /^Jürgen Hoffmann/ }).click();

  await expect(app.getByRole('heading', { name: 'Jürgen Hoffmann' })).toBeVisible();
});
