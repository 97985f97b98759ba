import type { Context } from '../../server/src/context';
import {
  createCollaboration,
  createProposal,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../server/test/factories';
import { addTag } from '../steps/tags';
import { fillWizardUntilTimeline, openNextStep, pickDate, startTask } from '../steps/tasks';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

type TaskOverrides = Parameters<typeof createTask>[2];
type Task = Awaited<ReturnType<typeof createTask>>;

const LONG_TASK: TaskOverrides = {
  title:
    '高分解能透過電子顕微鏡による観察 and a quantitative comparison of grain boundaries in twelve annealed ceramic specimens',
  type: 'statistical_analysis',
  techniques: [
    'X-ray diffraction',
    'Rietveld refinement',
    'Spektroskopie der Röntgenphotoelektronen',
  ],
  openTo: ['coauthorship', 'acknowledgement', 'instrument_time', 'skill_exchange', 'paid_work'],
  similarCount: 128,
};

interface Community {
  owner: TestUser;
  visitor: TestUser;
  task: Task;
}

async function createCommunity(context: Context, overrides?: TaskOverrides): Promise<Community> {
  const owner = await createUser(context, {
    displayName: 'Ingrid Solberg',
    careerStage: 'phd',
    emailDomain: 'example.no',
    ratingSum: 24,
    reviewCount: 5,
  });
  const visitor = await createUser(context, {
    displayName: 'Tomás Ferreira',
    careerStage: 'postdoc',
    methods: ['X-ray diffraction'],
  });
  const task = await createTask(context, owner, {
    techniques: ['X-ray diffraction', 'Rietveld refinement'],
    instruments: ['Diffractometer'],
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'NO',
    similarCount: 4,
    ...overrides,
  });
  await createTask(context, owner, {
    title: 'Reading a ship’s log from 1790',
    type: 'coauthor',
    fields: ['History'],
    techniques: ['Palaeography'],
  });
  return { owner, visitor, task };
}

function setUpDetail(
  role: 'owner' | 'visitor',
  overrides?: TaskOverrides,
  relate?: (context: Context, task: Task, visitor: TestUser) => Promise<unknown>,
): SceneSetup {
  return async ({ server }) => {
    const community = await createCommunity(server.context, overrides);
    await relate?.(server.context, community.task, community.visitor);
    return { user: community[role], link: `tasks/${community.task.id}` };
  };
}

function setUpFeed(overrides?: TaskOverrides): SceneSetup {
  return async ({ server, apiAs }) => {
    const { visitor, task } = await createCommunity(server.context, overrides);
    await createProposal(server.context, task, visitor);
    await apiAs(visitor).PUT('/me/saved-tasks/{id}', { params: { path: { id: task.id } } });
    return { user: visitor };
  };
}

const setUpNewUser: SceneSetup = async ({ server }) => ({ user: await createUser(server.context) });

const setUpReview: SceneSetup = async ({ server }) => ({
  user: await createUser(server.context),
  steps: async (app) => {
    await fillWizardUntilTimeline(app);
    await pickDate(app, 'Start date', getFutureDate(server.context, 7));
    await pickDate(app, 'Due date', getFutureDate(server.context, 30));
    await app.getByRole('button', { name: 'Review' }).click();
  },
});

function pressButton(name: string): (app: Device) => Promise<void> {
  return (app) => app.getByRole('button', { name, exact: true }).click();
}

defineScenes('tasks', [
  {
    name: 'for-you',
    setup: setUpFeed(),
    variants: { empty: setUpNewUser, long: setUpFeed(LONG_TASK) },
  },
  {
    name: 'for-you-prompt',
    isStatic: true,
    setup: async ({ server }) => {
      await createCommunity(server.context);
      return { user: await createUser(server.context) };
    },
  },
  {
    name: 'saved',
    setup: setUpFeed(),
    steps: pressButton('Saved tasks'),
    requests: /saved-tasks/,
    variants: { empty: setUpNewUser },
  },
  {
    name: 'my-tasks',
    setup: async ({ server: { context } }) => {
      const { owner, visitor, task } = await createCommunity(context);
      await createProposal(context, task, visitor);
      await createTask(context, owner, { type: 'methods_review', status: 'closed' });
      return { user: owner, link: 'collaborations?segment=tasks' };
    },
    variants: {
      empty: async ({ server }) => ({
        user: await createUser(server.context),
        link: 'collaborations?segment=tasks',
      }),
    },
  },
  {
    name: 'task',
    setup: setUpDetail('visitor'),
    variants: { long: setUpDetail('visitor', LONG_TASK) },
  },
  { name: 'task-proposed', isStatic: true, setup: setUpDetail('visitor', {}, createProposal) },
  { name: 'task-member', isStatic: true, setup: setUpDetail('visitor', {}, createCollaboration) },
  { name: 'task-owner', isStatic: true, setup: setUpDetail('owner', {}, createProposal) },
  { name: 'task-closed', isStatic: true, setup: setUpDetail('owner', { status: 'closed' }) },
  {
    name: 'task-hidden',
    isStatic: true,
    setup: setUpDetail('owner', {
      hiddenAt: new Date(),
      hiddenReason: 'It offers authorship for a fee.',
    }),
  },
  {
    name: 'close-dialog',
    isStatic: true,
    setup: setUpDetail('owner'),
    steps: pressButton('Close task'),
  },
  { name: 'edit', isStatic: true, setup: setUpDetail('owner'), steps: pressButton('Edit') },
  { name: 'wizard-basics', isStatic: true, setup: setUpNewUser, steps: pressButton('Post a task') },
  { name: 'wizard-objective', isStatic: true, setup: setUpNewUser, steps: startTask },
  {
    name: 'wizard-expertise',
    isStatic: true,
    setup: async ({ server }) => ({ user: (await createCommunity(server.context)).owner }),
    steps: async (app) => {
      await startTask(app);
      await app.getByRole('textbox', { name: 'Objective' }).fill('Identify the pigments.');
      await openNextStep(app);
      await addTag(app, 'Fields', 'Materials chemistry');
    },
  },
  {
    name: 'wizard-deliverables',
    isStatic: true,
    setup: setUpNewUser,
    steps: async (app) => {
      await fillWizardUntilTimeline(app);
      await pressButton('Previous step')(app);
    },
  },
  {
    name: 'wizard-timeline',
    isStatic: true,
    setup: setUpNewUser,
    steps: async (app) => {
      await fillWizardUntilTimeline(app);
      await app.getByRole('searchbox', { name: 'Search countries' }).fill('united');
    },
  },
  { name: 'wizard-review', isStatic: true, setup: setUpReview },
  {
    name: 'wizard-close',
    isStatic: true,
    setup: setUpNewUser,
    steps: async (app) => {
      await startTask(app);
      await pressButton('Close')(app);
    },
  },
]);
