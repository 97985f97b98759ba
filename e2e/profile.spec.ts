import { createUser } from '../server/test/factories';
import { addTag } from './steps/tags';
import { expect, test } from './support/fixtures';

const BIBLIOGRAPHY = String.raw`
@article{a, title = {{\"U}ber Stra{\ss}en}, journal = {Road Notes}, year = 2020, doi = {10.5555/a}}
@article{b, title = {Tides}, year = 2021}
@article{c, title = {Unfinished, year = 2019}
`;

test('Profile setup resumes after a restart and saves a publication and the optional answers', async ({
  server,
  openApp,
  apiAs,
}) => {
  const user = await createUser(server.context, {
    displayName: '',
    fields: [],
    profileCompletedAt: null,
  });
  const app = await openApp({ user });
  const next = app.getByRole('button', { name: 'Next' });
  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');
  await next.click();
  await addTag(app, 'Fields', 'History');
  await next.click();
  await app.getByRole('textbox', { name: 'Skills' }).fill('Latin');

  await app.launch();
  await expect(app.getByRole('textbox', { name: 'Skills' })).toHaveValue('Latin');
  await next.click();
  await app.getByRole('radio', { name: 'Postdoc' }).click();
  await next.click();
  await app.getByRole('button', { name: 'Add a publication' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill('Tithes');
  await app.getByRole('textbox', { name: 'Year' }).fill('2022');
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: 'Finish', exact: true }).click();

  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  expect((await apiAs(user).GET('/me')).data).toMatchObject({
    displayName: 'Ada Example',
    fields: ['History'],
    skills: ['Latin'],
    careerStage: 'postdoc',
    publicationCount: 1,
  });
});

test('Edit profile shows the saved method, badge, ORCID iD and education on the profile', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context, { email: 'ada@example.edu' });
  const app = await openApp({ user, link: `users/${user.id}` });

  await app.getByRole('button', { name: 'Edit profile' }).click();
  await addTag(app, 'Methods', 'xrd', 'X-ray diffraction');
  await app.getByRole('switch', { name: 'Show example.edu on my profile' }).click();
  await app.getByRole('textbox', { name: 'ORCID iD' }).fill('0000-0000-0000-108X');
  await app.getByRole('button', { name: 'Add education' }).click();
  await app.getByRole('textbox', { name: 'Degree' }).fill('PhD in Chemistry');
  await app.getByRole('textbox', { name: 'Institution' }).fill('Example University');
  await app.getByRole('textbox', { name: 'Start year' }).fill('2021');
  await app.getByRole('button', { name: 'Done' }).click();
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(app.getByRole('link', { name: 'Open ORCID iD 0000-0000-0000-108X' })).toBeVisible();
  await expect(app.getByText('example.edu', { exact: true })).toBeVisible();
  await expect(app.getByText('X-ray diffraction')).toBeVisible();
  await expect(app.getByText('Example University · Since 2021')).toBeVisible();
});

test('Import adds the chosen entries of a file and lists the broken one', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context);
  const app = await openApp({ user, link: `users/${user.id}` });
  await app.getByRole('button', { name: 'Import publications' }).click();

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'works.bib', mimeType: 'text/plain', buffer: Buffer.from(BIBLIOGRAPHY) });
  await expect(
    app.getByText('Line 4: It has a missing or extra brace, quote or comma.'),
  ).toBeVisible();
  await app.getByRole('checkbox', { name: 'Tides' }).click();
  await app.getByRole('button', { name: 'Add 1 publication' }).click();

  await expect(
    app.getByRole('link', { name: 'Open Über Straßen, Road Notes · 2020' }),
  ).toBeVisible();
  await expect(app.getByRole('button', { name: '1 publication' })).toBeVisible();
});

async function openPublicationForm({ server, openApp, apiAs }) {
  const user = await createUser(server.context);
  await apiAs(user).POST('/me/publications', { body: { title: 'Tithes', year: 2022 } });
  const app = await openApp({ user, link: `users/${user.id}` });
  await app.getByRole('button', { name: '1 publication' }).click();
  await app.getByRole('button', { name: 'Edit Tithes' }).click();
  return app;
}

test('Publications lists an edited title', async ({ server, openApp, apiAs }) => {
  const app = await openPublicationForm({ server, openApp, apiAs });

  await app.getByRole('textbox', { name: 'Title' }).fill('Tolls');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('button', { name: 'Edit Tolls' })).toBeVisible();
});

test('Publications drops a deleted publication', async ({ server, openApp, apiAs }) => {
  const app = await openPublicationForm({ server, openApp, apiAs });

  await app.getByRole('button', { name: 'Delete publication' }).click();
  await app.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(app.getByText('No publications yet')).toBeVisible();
});
