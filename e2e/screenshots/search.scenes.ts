import { createTask, createUser, type TestUser } from '../../server/test/factories';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

type Context = Parameters<typeof createUser>[0];

const RESEARCHERS = [
  { displayName: 'Hiro Tanaka', careerStage: 'lab_head', ratingSum: 14, reviewCount: 3 },
  { displayName: 'Aditi Nair', careerStage: 'phd', affiliation: 'Example Institute of Science' },
  { displayName: 'Kwame Asante', careerStage: 'postdoc', emailDomain: 'example.edu' },
  {
    displayName: 'María de los Ángeles Fernández-Villaverde 田中',
    affiliation: 'Department of Materials Science and Metallurgy, Example University',
    ratingSum: 58,
    reviewCount: 12,
  },
] as const;

/** Returns the viewer, the id of their task and the id of a task of another researcher. */
async function createCommunity(
  context: Context,
): Promise<{ user: TestUser; userId: string; ownTaskId: string; otherTaskId: string }> {
  const methods = ['X-ray diffraction', 'Rietveld refinement', 'Raman spectroscopy', 'Python'];
  const user = await createUser(context, {
    displayName: 'Maya Okafor',
    methods: methods.slice(0, 2),
  });
  for (const [index, researcher] of RESEARCHERS.entries()) {
    await createUser(context, { ...researcher, methods: methods.slice(0, index + 1) });
  }
  const owner = await createUser(context, { displayName: 'Lena Brandt', fields: ['History'] });
  const ownTask = await createTask(context, user, { techniques: methods.slice(0, 2) });
  const otherTask = await createTask(context, owner, {
    title: 'Diffraction patterns of perovskite films',
    techniques: ['XRD'],
    workMode: 'remote',
    similarCount: 3,
  });
  return { user, userId: owner.id, ownTaskId: ownTask.id, otherTaskId: otherTask.id };
}

function setUpCommunity(
  getLink?: (ids: Awaited<ReturnType<typeof createCommunity>>) => string,
): SceneSetup {
  return async ({ server }) => {
    const community = await createCommunity(server.context);
    return { user: community.user, link: getLink?.(community) };
  };
}

function pressButton(app: Device, name: string | RegExp): Promise<void> {
  return app.getByRole('button', { name }).click();
}

async function searchFor(app: Device, text: string): Promise<void> {
  await app.getByRole('tab', { name: 'Search', exact: true }).click();
  await app.getByRole('searchbox').fill(text);
  await app.getByRole('searchbox').press('Enter');
}

defineScenes('search', [
  {
    name: 'start',
    setup: setUpCommunity(),
    requests: /^\/search/,
    steps: async (app) => {
      await searchFor(app, 'perovskite');
      await searchFor(app, '');
    },
  },
  {
    name: 'researchers',
    setup: setUpCommunity(),
    isStatic: true,
    steps: async (app) => {
      await searchFor(app, 'xrd');
      await app.getByRole('tab', { name: 'Researchers' }).click();
    },
  },
  {
    name: 'corrected',
    setup: setUpCommunity(),
    isStatic: true,
    steps: async (app) => {
      await searchFor(app, 'perovksite');
      await pressButton(app, 'Filters');
      await app.getByRole('checkbox', { name: 'Remote' }).click();
      await pressButton(app, 'Show results');
    },
  },
  {
    name: 'pending',
    setup: setUpCommunity(),
    isStatic: true,
    steps: async (app) => {
      await searchFor(app, 'perovskite');
      await app.getByText('Diffraction patterns of perovskite films').waitFor();
      // The harness would wait for a request that hangs on the network.
      await app.page.evaluate(() => {
        window.fetch = () => new Promise(() => undefined);
      });
      await searchFor(app, 'zeolite');
      await app.page.getByTestId('previous-results').waitFor();
    },
  },
  {
    name: 'partial-matches',
    setup: setUpCommunity(),
    isStatic: true,
    steps: (app) => searchFor(app, 'XRD of perovskite films'),
  },
  {
    name: 'no-match',
    setup: setUpCommunity(),
    isStatic: true,
    steps: (app) => searchFor(app, 'Tanaka'),
  },
  {
    name: 'filters',
    setup: setUpCommunity(),
    isStatic: true,
    steps: async (app) => {
      await searchFor(app, '');
      await pressButton(app, 'Filters');
      await app.getByRole('checkbox', { name: 'Instrument run' }).click();
    },
  },
  {
    name: 'tag-picker',
    setup: setUpCommunity(),
    isStatic: true,
    steps: async (app) => {
      await searchFor(app, '');
      await pressButton(app, 'Filters');
      await pressButton(app, 'Add to Field');
      await app.getByRole('searchbox', { name: 'Search Field' }).fill('materi');
      await app.getByText('Add “materi”').waitFor();
    },
  },
  {
    name: 'similar-idea-sheet',
    setup: setUpCommunity(({ otherTaskId }) => `tasks/${otherTaskId}`),
    isStatic: true,
    steps: (app) => pressButton(app, /^Similar idea/),
  },
  {
    name: 'similar-idea-waiting',
    setup: setUpCommunity(({ otherTaskId }) => `tasks/${otherTaskId}`),
    isStatic: true,
    steps: async (app) => {
      await pressButton(app, /^Similar idea/);
      await pressButton(app, 'I’m in');
    },
  },
  {
    name: 'invite-sheet',
    setup: setUpCommunity(({ userId }) => `users/${userId}`),
    isStatic: true,
    steps: (app) => pressButton(app, 'Invite to a task'),
  },
  {
    name: 'suggested-researchers',
    setup: setUpCommunity(({ ownTaskId }) => `tasks/${ownTaskId}`),
    isStatic: true,
    steps: async (app) => {
      await pressButton(app, 'See all suggested researchers');
      await pressButton(app, 'Invite Kwame Asante');
    },
  },
]);
