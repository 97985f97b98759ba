import { createUser } from '../server/test/factories';
import { chooseBibliography, LONG_BIBLIOGRAPHY } from './steps/publications';
import { addTag } from './steps/tags';
import { openNextStep, startTask } from './steps/tasks';
import { expect, test } from './support/fixtures';

const NEW_USER = { displayName: '', fields: [], profileCompletedAt: null };

/** The system's file picker takes a tap that the page does not see. */
const FILE_PICKER_TAP_COUNT = 1;

test('Profile setup gives a researcher 140 publications and over ten tags within 15 taps', async ({
  server,
  openApp,
  apiAs,
}) => {
  const user = await createUser(server.context, NEW_USER);
  const app = await openApp({ user });
  let tapCount = FILE_PICKER_TAP_COUNT;
  await app.page.exposeFunction('countTap', () => (tapCount += 1));
  await app.page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');
  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('button', { name: 'Start from your publications' }).click();
  await chooseBibliography(app, LONG_BIBLIOGRAPHY);
  await app.getByRole('button', { name: 'Add 140 publications' }).click();
  await app.getByRole('button', { name: 'Add all' }).click();
  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('heading', { name: 'What can you offer?' }).waitFor();
  await app.getByRole('button', { name: 'Add all' }).click();
  await app.getByRole('button', { name: 'Finish now' }).click();

  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  expect(tapCount).toBe(9);
  expect((await apiAs(user).GET('/me')).data).toMatchObject({
    publicationCount: 140,
    fields: ['Soil science', 'Biogeochemistry', 'Ecology', 'Microbiology', 'Bioinformatics'],
    methods: [
      'Amplicon sequencing',
      'Gas flux measurement',
      'Mesocosm experiments',
      'Meta-analysis',
      'Metagenomics',
      'Mixed models',
      'Quantitative PCR',
      'Stable isotope analysis',
    ],
    instruments: [
      'Eddy covariance tower',
      'Isotope ratio mass spectrometer',
      'Real-time PCR system',
      'Short-read sequencer',
    ],
  });
});

test('Profile setup offers a discipline and then its methods while nobody uses Etal', async ({
  server,
  openApp,
  apiAs,
}) => {
  const user = await createUser(server.context, NEW_USER);
  const app = await openApp({ user });
  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');

  for (const name of ['Next', 'Add History', 'Next', 'Add Palaeography', 'Finish now']) {
    await app.getByRole('button', { name }).click();
  }

  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  expect((await apiAs(user).GET('/me')).data).toMatchObject({
    fields: ['History'],
    methods: ['Palaeography'],
  });
});

test('An import into a complete profile offers tags and saves only the tapped one', async ({
  server,
  openApp,
  apiAs,
}) => {
  const user = await createUser(server.context, { fields: ['Ecology'] });
  const app = await openApp({ user, link: `users/${user.id}` });
  await app.getByRole('button', { name: 'Import publications' }).click();
  await chooseBibliography(app, LONG_BIBLIOGRAPHY);
  await app.getByRole('button', { name: 'Add 140 publications' }).click();

  await app.getByRole('button', { name: 'Add Metagenomics, in 20 publications' }).click();
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(app.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  expect((await apiAs(user).GET('/me')).data).toMatchObject({
    fields: ['Ecology'],
    methods: ['Metagenomics'],
  });
});

test('Edit profile corrects the spelling of a tag that nobody else uses', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context, { instruments: ['nanosims 50l'] });
  const app = await openApp({ user, link: `users/${user.id}` });
  await app.getByRole('button', { name: 'Edit profile' }).click();

  await addTag(app, 'Instruments', 'NanoSIMS 50L', 'Add “NanoSIMS 50L”');
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(app.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(app.getByText('NanoSIMS 50L', { exact: true })).toBeVisible();
});

test('The wizard’s third step offers the tags in the title and the objective', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server.context) });
  await startTask(app);
  await app.getByRole('textbox', { name: 'Objective' }).fill('Blues from a medieval psalter.');
  await openNextStep(app);
  await openNextStep(app);
  const fieldError = app.getByText('Choose at least one field');
  await expect(fieldError).toBeVisible();

  await app.getByRole('button', { name: 'Add all' }).click();

  await expect(app.getByRole('button', { name: 'Remove Raman spectroscopy' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Remove Medieval history' })).toBeVisible();
  await expect(fieldError).toBeHidden();
});
