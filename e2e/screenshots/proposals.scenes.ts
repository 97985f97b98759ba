import type { Context } from '../../server/src/context';
import { answerQuestion, askQuestion } from '../../server/src/modules/questions/writeQuestion';
import { createProposal, createTask, createUser, getFutureDate } from '../../server/test/factories';
import { fillProposal } from '../steps/proposals';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const PROPOSERS = [
  { displayName: 'Aditi Nair', careerStage: 'phd', methods: ['Rietveld refinement'] },
  {
    displayName: 'Hiro Tanaka',
    careerStage: 'lab_head',
    emailDomain: 'example.ac.jp',
    methods: ['XRD'],
    ratingSum: 14,
    reviewCount: 3,
    publicationCount: 61,
    completedCount: 4,
  },
  {
    displayName: 'Maya Okafor',
    careerStage: 'postdoc',
    emailDomain: 'example.edu',
    methods: ['XRD'],
    instruments: ['Diffractometer'],
    ratingSum: 34,
    reviewCount: 7,
    publicationCount: 14,
  },
] satisfies Parameters<typeof createUser>[1][];

const LONG_NAME = 'Александра Константиновна Преображенская-Оболенская';
const LONG_TEXT =
  'ペロブスカイト薄膜のX線回折 and Rietveld refinement of forty-eight humidity-aged samples';

async function createProposedTask(context: Context, isLong: boolean) {
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const task = await createTask(context, owner, {
    ...(isLong && { title: LONG_TEXT }),
    fields: ['Crystallography'],
    techniques: ['XRD', 'Rietveld refinement'],
    instruments: ['Diffractometer'],
  });
  const entries = [];
  for (const [index, profile] of PROPOSERS.entries()) {
    const proposer = await createUser(context, {
      ...profile,
      ...(isLong && { displayName: LONG_NAME }),
    });
    const proposal = await createProposal(context, task, proposer, {
      estimatedDate: getFutureDate(context, 40 - index * 10),
      terms: isLong
        ? LONG_TEXT.repeat(3)
        : ['', 'Co-authorship, and you cover postage.', 'An acknowledgement.'][index],
    });
    const questionId = await askQuestion(
      context,
      proposer.id,
      task.id,
      isLong ? LONG_TEXT : 'Do the powders need handling under argon?',
    );
    if (index < 2)
      await answerQuestion(
        context,
        owner.id,
        questionId,
        'Only the two sodium-rich ones. They travel sealed.',
      );
    entries.push({ proposer, proposal });
  }
  return { owner, task, ...entries[2]! };
}

type ProposedTask = Awaited<ReturnType<typeof createProposedTask>>;
type Destination = Awaited<ReturnType<SceneSetup>>;

function createSetups(
  getDestination: (proposedTask: ProposedTask) => Destination,
  empty?: SceneSetup,
) {
  const createSetup =
    (isLong: boolean): SceneSetup =>
    async ({ server }) =>
      getDestination(await createProposedTask(server.context, isLong));
  return {
    setup: createSetup(false),
    variants: { long: createSetup(true), ...(empty && { empty }) },
  };
}

function openEmptyTask(path: string): SceneSetup {
  return async ({ server }) => {
    const user = await createUser(server.context);
    return { user, link: `tasks/${(await createTask(server.context, user)).id}/${path}` };
  };
}

const openAsVisitor: SceneSetup = async ({ server }) => {
  const { task } = await createProposedTask(server.context, false);
  return { user: await createUser(server.context), link: `tasks/${task.id}` };
};

defineScenes('proposals', [
  {
    name: 'list',
    ...createSetups(
      ({ owner, task }) => ({ user: owner, link: `tasks/${task.id}/proposals` }),
      openEmptyTask('proposals'),
    ),
  },
  {
    name: 'compare',
    isStatic: true,
    ...createSetups(({ owner, task }) => ({ user: owner, link: `tasks/${task.id}/proposals` })),
    steps: (app) => app.getByRole('button', { name: 'Compare' }).click(),
  },
  {
    name: 'received',
    ...createSetups(({ owner, proposal }) => ({ user: owner, link: `proposals/${proposal.id}` })),
  },
  {
    name: 'accept-sheet',
    isStatic: true,
    ...createSetups(({ owner, proposal }) => ({ user: owner, link: `proposals/${proposal.id}` })),
    steps: (app) => app.getByRole('button', { name: 'Accept' }).click(),
  },
  {
    name: 'sent',
    isStatic: true,
    ...createSetups(({ proposer, proposal }) => ({
      user: proposer,
      link: `proposals/${proposal.id}`,
    })),
  },
  {
    name: 'decline-dialog',
    isStatic: true,
    setup: createSetups(({ owner, proposal }) => ({
      user: owner,
      link: `proposals/${proposal.id}`,
    })).setup,
    steps: (app) => app.getByRole('button', { name: 'Decline' }).click(),
  },
  {
    name: 'edit-form',
    isStatic: true,
    setup: createSetups(({ proposer, proposal }) => ({
      user: proposer,
      link: `proposals/${proposal.id}`,
    })).setup,
    steps: (app) => app.getByRole('button', { name: 'Edit' }).click(),
  },
  {
    name: 'mine',
    ...createSetups(
      ({ proposer }) => ({ user: proposer, link: 'collaborations?segment=proposals' }),
      async ({ server }) => ({
        user: await createUser(server.context),
        link: 'collaborations?segment=proposals',
      }),
    ),
  },
  {
    name: 'form',
    isStatic: true,
    setup: openAsVisitor,
    steps: async (app) => {
      await app.getByRole('button', { name: 'Send proposal' }).click();
      await fillProposal(app, `${new Date().getFullYear()}-12-31`);
    },
  },
  {
    name: 'questions',
    ...createSetups(
      ({ owner, task }) => ({ user: owner, link: `tasks/${task.id}/questions` }),
      openEmptyTask('questions'),
    ),
  },
  {
    name: 'answer-sheet',
    isStatic: true,
    setup: createSetups(({ owner, task }) => ({ user: owner, link: `tasks/${task.id}/questions` }))
      .setup,
    steps: (app) => app.getByRole('button', { name: 'Answer', exact: true }).click(),
  },
  {
    name: 'ask-sheet',
    isStatic: true,
    setup: openAsVisitor,
    steps: (app) => app.getByRole('button', { name: 'Ask a question' }).click(),
  },
]);
