import {
  createCollaboration,
  createTask,
  createUser,
  type TestUser,
} from '../../server/test/factories';
import { addTag } from '../steps/tags';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';
import { pressButtons } from './harness/pressButtons';

type SceneFixtures = Parameters<SceneSetup>[0];

const LONG_NAME = 'Анна-Мария Константинопольская-Преображенская 田中さくら';

const PUBLICATIONS = [
  {
    title: 'Moisture-driven phase segregation in mixed-halide films',
    venue: 'Journal of Thin Solids',
    year: 2025,
    doi: '10.5555/jts.2025.14',
  },
  {
    title: 'A humidity stage for grazing-incidence diffraction',
    venue: 'Instrument Notes',
    year: 2024,
    url: 'https://example.org/stage',
  },
  { title: 'Strain and texture in sputtered bismuth oxide', year: 2022 },
  {
    title: 'Indexing powder patterns of layered perovskites',
    venue: 'Crystal Letters',
    year: 2019,
    doi: '10.5555/cl.19',
  },
];

const BIBLIOGRAPHY = String.raw`
@article{a, title = {Halide exchange at grain boundaries of {CsPbBr$_3$}}, journal = {Crystal Letters}, year = 2026}
@article{b, title = {{\"U}ber d{\"u}nne Schichten}, journal = {Zeitschrift f{\"u}r Filme}, year = 2023}
@article{c, title = {Strain and texture in sputtered bismuth oxide}, year = 2022}
@article{e, title = {A humidity stage for grazing-incidence diffraction}, journal = {Instrument Notes}, year = 2024, doi = {10.5555/in.24}}
@article{d, title = {A paper in press}}
`;

/** Creates a full profile, with a completed and reviewed collaboration, and a visitor. */
async function createProfile(
  { server, apiAs }: SceneFixtures,
  displayName = 'Hiro Tanaka',
): Promise<{ owner: TestUser; visitor: TestUser }> {
  const owner = await createUser(server.context, {
    email: 'hiro@example.ac.jp',
    displayName,
    followerCount: 128,
  });
  const visitor = await createUser(server.context, {
    displayName: 'Maya Okafor',
    methods: ['X-ray diffraction'],
  });
  await apiAs(owner).PATCH('/me', {
    body: {
      careerStage: 'lab_head',
      affiliation: 'Example University',
      bio: 'My group studies how thin films age. We are glad to lend time on our humidity stage.',
      orcid: '0000-0000-0000-108X',
      showsEmailDomain: true,
      methods: ['X-ray diffraction', 'Rietveld refinement'],
      instruments: ['Diffractometer'],
      skills: ['Python', 'Grant writing'],
      capabilities: ['Cleanroom access'],
      education: [
        {
          degree: 'PhD in Applied Chemistry',
          institution: 'Example Institute',
          startYear: 2006,
          endYear: 2010,
        },
      ],
    },
  });
  await apiAs(owner).POST('/me/publications/import', { body: { items: PUBLICATIONS } });
  await createTask(server.context, owner, { title: 'Second opinion on a strain model' });
  const { id } = await createCollaboration(
    server.context,
    await createTask(server.context, visitor),
    owner,
  );
  const params = { path: { id } };
  for (const member of [owner, visitor])
    await apiAs(member).POST('/collaborations/{id}/confirm', { params });
  for (const member of [owner, visitor]) {
    await apiAs(member).POST('/collaborations/{id}/reviews', {
      params,
      body: { rating: 5, comment: 'Careful measurements and clear notes, a week early.' },
    });
  }
  return { owner, visitor };
}

const visitProfile =
  (displayName?: string): SceneSetup =>
  async (fixtures) => {
    const { owner, visitor } = await createProfile(fixtures, displayName);
    return { user: visitor, link: `users/${owner.id}` };
  };

const openOwnProfile: SceneSetup = async (fixtures) => {
  const { owner } = await createProfile(fixtures);
  return { user: owner, link: `users/${owner.id}` };
};

const openEmptyProfile: SceneSetup = async ({ server }) => {
  const user = await createUser(server.context);
  return { user, link: `users/${user.id}` };
};

const visitNewcomer: SceneSetup = async ({ server: { context } }) => {
  const owner = await createUser(context, { displayName: 'Aditi Nair', careerStage: 'phd' });
  return { user: await createUser(context), link: `users/${owner.id}` };
};

const visitRequester: SceneSetup = async (fixtures) => {
  const { owner, visitor } = await createProfile(fixtures);
  await fixtures.apiAs(owner).POST('/connections', { body: { addresseeId: visitor.id } });
  return { user: visitor, link: `users/${owner.id}` };
};

const visitUnavailableProfile: SceneSetup = async ({ server: { context } }) => {
  const owner = await createUser(context, { suspendedAt: context.clock.now() });
  return { user: await createUser(context), link: `users/${owner.id}` };
};

/** The counters are above zero, because only then does a profile link to its lists. */
const visitEmptyLists: SceneSetup = async ({ server: { context } }) => {
  const owner = await createUser(context, {
    displayName: 'Hiro Tanaka',
    ratingSum: 5,
    reviewCount: 1,
    completedCount: 1,
    publicationCount: 1,
  });
  return { user: await createUser(context), link: `users/${owner.id}` };
};

const setUpTasks =
  ({ closesTasks }: { closesTasks: boolean }): SceneSetup =>
  async ({ server: { context }, apiAs }) => {
    const user = await createUser(context, { displayName: 'Hiro Tanaka' });
    const taskIds: string[] = [];
    for (const sampleCount of [6, 12, 24]) {
      const title = `Raman maps of ${sampleCount} oxide films`;
      taskIds.push((await createTask(context, user, { title })).id);
    }
    async function steps(app: Device): Promise<void> {
      await pressButtons(/^See all/)(app);
      for (const id of closesTasks ? taskIds : []) {
        await apiAs(user).POST('/tasks/{id}/close', { params: { path: { id } } });
      }
    }
    return { user, link: `users/${user.id}`, steps };
  };

const openSetup: SceneSetup = async ({ server }) => ({
  user: await createUser(server.context, {
    email: 'maya@example.edu',
    displayName: '',
    fields: [],
    profileCompletedAt: null,
  }),
});

const advanceSetup =
  (stepNumber: number) =>
  async (app: Device): Promise<void> => {
    await app.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor');
    for (let number = 2; number <= stepNumber; number += 1) {
      await app.getByRole('button', { name: 'Next' }).click();
      if (number === 2) await addTag(app, 'Fields', 'Materials chemistry');
    }
  };

defineScenes('profile', [
  ...[1, 2, 3, 4, 5].map((stepNumber) => ({
    name: `setup-${stepNumber}`,
    setup: openSetup,
    steps: advanceSetup(stepNumber),
    isStatic: true,
  })),
  {
    name: 'profile',
    setup: visitProfile(),
    variants: {
      long: visitProfile(LONG_NAME),
      newcomer: visitNewcomer,
      requested: visitRequester,
      unavailable: visitUnavailableProfile,
    },
  },
  {
    name: 'own-profile',
    setup: openOwnProfile,
    variants: { empty: openEmptyProfile },
    isStatic: true,
  },
  { name: 'menu', setup: visitProfile(), steps: pressButtons('More actions'), isStatic: true },
  {
    name: 'connect-to-message',
    setup: visitNewcomer,
    steps: pressButtons('More actions', 'Message'),
    isStatic: true,
  },
  { name: 'edit', setup: openOwnProfile, steps: pressButtons('Edit profile'), isStatic: true },
  {
    name: 'education',
    setup: openOwnProfile,
    steps: pressButtons('Edit profile', 'Edit PhD'),
    isStatic: true,
  },
  {
    name: 'reviews',
    setup: visitProfile(),
    steps: pressButtons(/^5\.0, 1 review/),
    variants: { empty: visitEmptyLists },
    requests: /\/reviews$/,
  },
  {
    name: 'collaborations',
    setup: visitProfile(),
    steps: pressButtons(/, Completed$/),
    variants: { empty: visitEmptyLists },
    requests: /^\/users\/.+\/collaborations$/,
  },
  {
    name: 'publications',
    setup: openOwnProfile,
    steps: pressButtons(/, Publications?$/),
    variants: { empty: visitEmptyLists },
    requests: /\/publications$/,
  },
  {
    name: 'publication-form',
    setup: openOwnProfile,
    steps: pressButtons(/, Publications$/, 'Edit Moisture'),
    isStatic: true,
  },
  {
    name: 'import',
    setup: openEmptyProfile,
    steps: pressButtons('Import publications'),
    isStatic: true,
  },
  {
    name: 'import-preview',
    setup: openOwnProfile,
    steps: async (app) => {
      await pressButtons(/, Publications$/, 'Import publications')(app);
      await app.getByRole('textbox', { name: 'Or paste entries' }).fill(BIBLIOGRAPHY);
      await pressButtons('Preview pasted entries')(app);
      await app.getByRole('heading', { name: '4 publications found' }).waitFor();
    },
    isStatic: true,
  },
  {
    name: 'publication-delete-dialog',
    setup: openOwnProfile,
    steps: pressButtons(/, Publications$/, 'Edit Moisture', 'Delete publication'),
    isStatic: true,
  },
  {
    name: 'tasks',
    setup: setUpTasks({ closesTasks: false }),
    variants: { empty: setUpTasks({ closesTasks: true }) },
    isStatic: true,
  },
  {
    name: 'sections',
    setup: visitProfile(),
    steps: (app) =>
      app
        .getByText('Python', { exact: true })
        .evaluate((chip) => chip.scrollIntoView({ block: 'center' })),
    requests: /^\/users\/.+\//,
  },
  { name: 'setup-menu', setup: openSetup, steps: pressButtons('Account options'), isStatic: true },
]);
