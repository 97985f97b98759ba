import type { Context } from '../../server/src/context';
import { proposeAmendment } from '../../server/src/modules/collaborations/amendments/proposeAmendment';
import { resolveAmendment } from '../../server/src/modules/collaborations/amendments/resolveAmendment';
import { confirmCompletion } from '../../server/src/modules/collaborations/confirmCompletion';
import { sendConfirmationReminders } from '../../server/src/modules/collaborations/reminders';
import { replyToReview } from '../../server/src/modules/collaborations/reviews/replyToReview';
import { submitReview } from '../../server/src/modules/collaborations/reviews/writeReview';
import {
  escalateCollaboration,
  giveStatement,
} from '../../server/src/modules/moderation/escalations';
import { moderateCase } from '../../server/src/modules/moderation/moderateCase';
import { addMilliseconds, DAY_MS } from '../../server/src/utils/time';
import {
  createCollaboration,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../server/test/factories';
import { createModerator } from '../../server/test/moderationFactories';
import type { Device } from '../support/Device';
import { defineScenes, type Scene, type SceneSetup } from './harness/defineScenes';

interface Project {
  context: Context;
  id: string;
  owner: TestUser;
  collaborator: TestUser;
  moderator: TestUser;
}

type Step = (project: Project) => Promise<unknown>;

interface SetupOptions {
  viewer?: 'owner' | 'collaborator' | 'moderator';
  getLink?(project: Project): string;
  ownerName?: string;
}

const LONG_NAME = 'Александра Константиновна Преображенская-Оболенская';

function rewindClock(context: Context, dayCount: number): Context {
  const now = addMilliseconds(context.clock.now(), -dayCount * DAY_MS);
  return { ...context, clock: { now: () => now } };
}

function createSetup(steps: Step[], options: SetupOptions = {}): SceneSetup {
  const { viewer = 'collaborator', ownerName = 'Lena Brandt', getLink } = options;
  return async ({ server: { context } }) => {
    const owner = await createUser(context, { displayName: ownerName });
    const collaborator = await createUser(context, { displayName: 'Maya Okafor' });
    const task = await createTask(context, owner, {
      title: 'Powder XRD on 12 perovskite thin films',
    });
    const { id } = await createCollaboration(rewindClock(context, 40), task, collaborator, {
      terms: 'Third author',
      deliverables: 'Raw patterns and a methods paragraph.',
      contributionRoles: ['formal_analysis', 'investigation'],
    });
    const project = { context, id, owner, collaborator, moderator: await createModerator(context) };
    for (const step of steps) await step(project);
    return { user: project[viewer], link: getLink?.(project) ?? `collaborations/${id}` };
  };
}

const proposeChange = ({ context, id, owner }: Project): Promise<string> =>
  proposeAmendment(context, owner.id, id, {
    terms: 'Second author',
    dueDate: getFutureDate(context, 120),
    note: 'The reviewer asked for eight more films.',
  });

const proposeLongChange: Step = ({ context, id, owner }) =>
  proposeAmendment(context, owner.id, id, {
    terms: '',
    deliverables:
      '湿度劣化した48試料のX線回折パターン, with a Rietveld refinement of each and its input files.',
    contributionRoles: ['data_curation', 'formal_analysis', 'writing_review_editing'],
  });

const agreeChange: Step = async (project) =>
  resolveAmendment(
    project.context,
    project.collaborator.id,
    await proposeChange(project),
    'accept',
  );

const declineChange: Step = async ({ context, id, owner, collaborator }) => {
  const amendmentId = await proposeAmendment(context, collaborator.id, id, {
    terms: 'First author',
  });
  await resolveAmendment(context, owner.id, amendmentId, 'decline');
};

function confirmDaysAgo(dayCount: number): Step {
  return async ({ context, id, collaborator }) => {
    await confirmCompletion(rewindClock(context, dayCount), collaborator.id, id);
    await sendConfirmationReminders(rewindClock(context, 2));
  };
}

async function escalate(project: Project): Promise<string> {
  const { context, id, collaborator } = project;
  await confirmDaysAgo(15)(project);
  const details =
    'I sent all twelve patterns and the methods paragraph in our chat. No answer since.';
  return escalateCollaboration(context, collaborator.id, id, details);
}

const answerEscalation: Step = ({ context, id, owner }) =>
  giveStatement(context, owner.id, id, 'I was at sea. Two of the patterns are too noisy to use.');

const closeAsDelivered: Step = async (project) => {
  const reportId = await escalate(project);
  await answerEscalation(project);
  const decision = { action: 'close_as_delivered', reason: 'All were sent.' } as const;
  await moderateCase(project.context, project.moderator.id, reportId, decision);
};

async function exchangeReviews({ context, id, owner, collaborator }: Project): Promise<string> {
  await confirmCompletion(context, owner.id, id);
  await confirmCompletion(context, collaborator.id, id);
  await submitReview(context, collaborator.id, id, {
    rating: 4,
    comment: 'A clear brief and well-packed samples.',
  });
  return submitReview(context, owner.id, id, {
    rating: 3,
    comment: 'Good patterns, but they came three weeks late.',
  });
}

const reply: Step = async (project) =>
  replyToReview(
    project.context,
    project.collaborator.id,
    await exchangeReviews(project),
    'The films were held in customs. I measured them the day they arrived.',
  );

function pressButton(name: string | RegExp): (app: Device) => Promise<void> {
  return (app) => app.getByRole('button', { name }).click();
}

function createStaticScene(name: string, setup: SceneSetup, steps?: Scene['steps']): Scene {
  return { name, setup, steps, isStatic: true };
}

const AS_OWNER: SetupOptions = { viewer: 'owner' };
const AS_MODERATOR: SetupOptions = { viewer: 'moderator', getLink: () => 'staff' };
const ON_PROFILE: SetupOptions = {
  viewer: 'owner',
  getLink: ({ collaborator }) => `users/${collaborator.id}`,
};
const openCase = pressButton(/^Collaboration, Powder/);

defineScenes('amendmentsAndDisputes', [
  {
    ...createStaticScene('amendment', createSetup([proposeChange])),
    variants: {
      own: createSetup([proposeChange], AS_OWNER),
      long: createSetup([confirmDaysAgo(1), proposeLongChange], { ownerName: LONG_NAME }),
      agreed: createSetup([agreeChange]),
      list: createSetup([proposeChange], { getLink: () => 'collaborations' }),
    },
  },
  createStaticScene('amendment-form', createSetup([]), pressButton('Propose a change')),
  {
    name: 'history',
    setup: createSetup([declineChange, agreeChange]),
    steps: pressButton('Agreement history'),
    requests: /amendments$/,
    variants: { empty: createSetup([]) },
  },
  {
    ...createStaticScene('silent-partner', createSetup([confirmDaysAgo(15)])),
    variants: {
      reminded: createSetup([confirmDaysAgo(7)]),
      escalated: createSetup([escalate]),
      owner: createSetup([escalate], AS_OWNER),
      answered: createSetup([escalate, answerEscalation], AS_OWNER),
      delivered: createSetup([closeAsDelivered]),
      profile: createSetup([closeAsDelivered], ON_PROFILE),
    },
  },
  createStaticScene('delivered-proposal', createSetup([closeAsDelivered]), async (app) => {
    await pressButton('More')(app);
    await pressButton('View proposal')(app);
  }),
  createStaticScene('ask-staff', createSetup([confirmDaysAgo(15)]), pressButton('Ask Etal staff')),
  {
    ...createStaticScene(
      'escalation-case',
      createSetup([escalate, answerEscalation], AS_MODERATOR),
      openCase,
    ),
    variants: { waiting: createSetup([escalate], AS_MODERATOR) },
  },
  {
    ...createStaticScene('reply', createSetup([reply], ON_PROFILE)),
    variants: { open: createSetup([exchangeReviews]), own: createSetup([reply]) },
  },
  createStaticScene('reply-sheet', createSetup([exchangeReviews]), pressButton(/^Reply$/)),
]);
