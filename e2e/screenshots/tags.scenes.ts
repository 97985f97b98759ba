import { createUser } from '../../server/test/factories';
import { chooseBibliography, LONG_BIBLIOGRAPHY } from '../steps/publications';
import { openNextStep, startTask } from '../steps/tasks';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const setUpNewUser: SceneSetup = async ({ server }) => ({
  user: await createUser(server.context, { displayName: '', fields: [], profileCompletedAt: null }),
});

const openOwnProfile: SceneSetup = async ({ server }) => {
  const user = await createUser(server.context, { fields: ['Ecology'] });
  return { user, link: `users/${user.id}` };
};

async function openFieldsStep(app: Device): Promise<void> {
  await app.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor');
  await openNextStep(app);
}

async function importBibliography(app: Device, buttonName: string): Promise<void> {
  await app.getByRole('button', { name: buttonName }).click();
  await chooseBibliography(app, LONG_BIBLIOGRAPHY);
  await app.getByRole('button', { name: 'Add 140 publications' }).click();
  await app.getByRole('button', { name: 'Add all' }).waitFor();
}

async function importDuringSetup(app: Device): Promise<void> {
  await openFieldsStep(app);
  await importBibliography(app, 'Start from your publications');
}

defineScenes('tags', [
  {
    name: 'from-text',
    isStatic: true,
    setup: async ({ server }) => ({ user: await createUser(server.context) }),
    steps: async (app) => {
      await startTask(app);
      await app
        .getByRole('textbox', { name: 'Objective' })
        .fill('Our conservator took blues from a medieval psalter. XRF was inconclusive.');
      await openNextStep(app);
      await app.getByRole('button', { name: 'Add Heritage science' }).click();
    },
  },
  {
    name: 'picker-above-footer',
    isStatic: true,
    setup: async ({ server }) => ({ user: await createUser(server.context) }),
    steps: async (app) => {
      await startTask(app);
      await app.getByRole('textbox', { name: 'Objective' }).fill('Identify the blue pigment.');
      await openNextStep(app);
      await app.getByRole('button', { name: 'Add to Instruments' }).click();
      await app.getByRole('searchbox', { name: 'Search Instruments' }).fill('spectro');
    },
  },
  {
    name: 'picker-without-usage',
    isStatic: true,
    setup: setUpNewUser,
    steps: async (app) => {
      await openFieldsStep(app);
      await app.getByRole('button', { name: 'Add to Fields' }).click();
    },
  },
  { name: 'setup-fields', isStatic: true, setup: setUpNewUser, steps: importDuringSetup },
  {
    name: 'setup-expertise',
    isStatic: true,
    setup: setUpNewUser,
    steps: async (app) => {
      await importDuringSetup(app);
      await app.getByRole('button', { name: 'Add all' }).click();
      await openNextStep(app);
    },
  },
  {
    name: 'after-import',
    isStatic: true,
    setup: openOwnProfile,
    steps: (app) => importBibliography(app, 'Import publications'),
  },
]);
