import { createMessage } from '../../server/test/conversationFactories';
import { createProposal, createTask, createUser, getFutureDate } from '../../server/test/factories';
import { fillProposal } from '../steps/proposals';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

type Fixtures = Parameters<SceneSetup>[0];

const NEW_DELIVERABLES = { deliverables: 'Raw patterns, Rietveld fits and a methods paragraph.' };

async function createNegotiation({ server: { context }, apiAs }: Fixtures) {
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const proposer = await createUser(context, { displayName: 'Maya Okafor' });
  const task = await createTask(context, owner, {
    deliverables: 'Raw patterns and a methods paragraph.',
  });
  const proposal = await createProposal(context, task, proposer, {
    terms: 'Second author. You cover postage.',
    estimatedDate: getFutureDate(context, 44),
    contributionRoles: ['formal_analysis', 'investigation'],
  });
  const { data: conversation } = await apiAs(owner).POST('/conversations', {
    body: { proposalId: proposal.id },
  });
  return {
    owner,
    proposer,
    conversationId: conversation!.id,
    taskParams: { path: { id: task.id } },
    proposalParams: { path: { id: proposal.id } },
    taskLink: `tasks/${task.id}`,
    proposalLink: `proposals/${proposal.id}`,
  };
}

async function createOutdatedProposal(fixtures: Fixtures) {
  const negotiation = await createNegotiation(fixtures);
  await fixtures
    .apiAs(negotiation.owner)
    .PATCH('/tasks/{id}', { params: negotiation.taskParams, body: NEW_DELIVERABLES });
  return negotiation;
}

async function createCancellation(fixtures: Fixtures) {
  const negotiation = await createNegotiation(fixtures);
  const ownerApi = fixtures.apiAs(negotiation.owner);
  const { data } = await ownerApi.POST('/proposals/{id}/accept', {
    params: negotiation.proposalParams,
    body: { version: 1 },
  });
  await ownerApi.POST('/collaborations/{id}/cancel', {
    params: { path: { id: data!.id } },
    body: {},
  });
  return negotiation;
}

async function pressButton(app: Device, name: string) {
  await app.getByRole('button', { name, exact: true }).click();
}

async function createFormVisit(fixtures: Fixtures) {
  const negotiation = await createNegotiation(fixtures);
  const user = await createUser(fixtures.server.context);
  return { ...negotiation, user, link: negotiation.taskLink };
}

defineScenes('negotiation', [
  {
    name: 'accept-sheet',
    isStatic: true,
    setup: async (fixtures) => {
      const { owner, proposalLink } = await createNegotiation(fixtures);
      return { user: owner, link: proposalLink };
    },
    variants: {
      outdated: async (fixtures) => {
        const { owner, proposalLink } = await createOutdatedProposal(fixtures);
        return { user: owner, link: proposalLink };
      },
      edited: async (fixtures) => {
        const { owner, proposer, proposalLink, proposalParams } = await createNegotiation(fixtures);
        async function steps(app: Device) {
          await pressButton(app, 'Accept');
          await fixtures.apiAs(proposer).PATCH('/proposals/{id}', {
            params: proposalParams,
            body: {
              terms: 'First author. You cover postage.',
              estimatedDate: getFutureDate(fixtures.server.context, 60),
            },
          });
          await app.getByRole('dialog').getByTestId('changes-card').waitFor();
        }
        return { user: owner, link: proposalLink, steps };
      },
    },
    steps: (app) => pressButton(app, 'Accept'),
  },
  {
    name: 'new-deliverables',
    isStatic: true,
    setup: async (fixtures) => {
      const { proposer, proposalLink } = await createOutdatedProposal(fixtures);
      return { user: proposer, link: proposalLink };
    },
  },
  {
    name: 'roles-sheet',
    isStatic: true,
    setup: createFormVisit,
    steps: async (app) => {
      await pressButton(app, 'Send proposal');
      await pressButton(app, 'Choose roles');
      await app.getByRole('checkbox', { name: 'Formal analysis' }).click();
    },
  },
  {
    name: 'closed-draft',
    isStatic: true,
    setup: async (fixtures) => {
      const visit = await createFormVisit(fixtures);
      async function steps(app: Device) {
        await pressButton(app, 'Send proposal');
        await fillProposal(app, getFutureDate(fixtures.server.context, 20));
        await fixtures.apiAs(visit.owner).POST('/tasks/{id}/close', { params: visit.taskParams });
        await app.openLink('collaborations?segment=proposals');
        await app.getByRole('button', { name: /Draft · tap to continue/ }).click();
        await app.getByText('This task isn’t taking proposals').waitFor();
      }
      return { ...visit, steps };
    },
  },
  {
    name: 'proposal-chat',
    isStatic: true,
    setup: async (fixtures) => {
      const { owner, proposer, conversationId } = await createNegotiation(fixtures);
      await createMessage(
        fixtures.server.context,
        conversationId,
        owner,
        'Could you start sooner?',
      );
      return { user: proposer, link: `conversations/${conversationId}` };
    },
  },
  {
    name: 'cancelled',
    isStatic: true,
    setup: async (fixtures) => {
      const { proposer, proposalLink } = await createCancellation(fixtures);
      return { user: proposer, link: proposalLink };
    },
    variants: {
      task: async (fixtures) => {
        const { proposer, taskLink } = await createCancellation(fixtures);
        return { user: proposer, link: taskLink };
      },
      inbox: async (fixtures) => ({
        user: (await createCancellation(fixtures)).proposer,
        link: 'messages',
      }),
    },
  },
]);
