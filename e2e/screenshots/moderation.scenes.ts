import type { Context } from '../../server/src/context';
import { createReport } from '../../server/src/modules/moderation/createReport';
import { moderateCase } from '../../server/src/modules/moderation/moderateCase';
import { createActiveCollaboration } from '../../server/test/collaborationFixtures';
import { createMessage } from '../../server/test/conversationFactories';
import { createConversation } from '../../server/src/modules/conversations/createConversation';
import {
  createBlock,
  createConnection,
  createTask,
  createUser,
  type TestUser,
} from '../../server/test/factories';
import { createFileMessage, createModerator } from '../../server/test/moderationFactories';
import { openActionSheet, openStaffCase } from '../steps/moderation';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';
import { pressButtons } from './harness/pressButtons';

const LONG_NAME = 'Αλεξάνδρα Παπαδοπούλου-Κωνσταντινίδη de Montmorency 王小明';

interface Cases {
  moderator: TestUser;
  taskReportId: string;
  messageReportId: string;
}

/** Creates a reported task and then a reported message, both by `authorName`. */
async function createCases(context: Context, authorName = 'Victor Hale'): Promise<Cases> {
  const author = await createUser(context, {
    displayName: authorName,
    careerStage: 'independent',
    affiliation: 'Rapid Publishing Services',
  });
  const lena = await createUser(context, { displayName: 'Lena Brandt' });
  const kwame = await createUser(context, { displayName: 'Kwame Asante' });
  const task = await createTask(context, author, {
    title: 'Author positions on three accepted papers',
    objective: 'Second and third author positions are available. No work is needed.',
    deliverables: 'Payment before the proofs are returned.',
  });
  const target = { targetType: 'task', targetId: task.id } as const;
  await createReport(context, lena.id, { ...target, reason: 'spam' });
  const taskReportId = await createReport(context, kwame.id, {
    ...target,
    reason: 'authorship_for_sale',
    details: 'It offers author positions for money.',
  });

  await createConnection(context, author, lena);
  const conversationId = await createConversation(context, {
    kind: 'direct',
    memberIds: [author.id, lena.id],
  });
  await createMessage(context, conversationId, author, 'Need more papers before your defence?');
  await createMessage(context, conversationId, lena, 'No, thank you. Please don’t write again.');
  const { messageId } = await createFileMessage(context, conversationId, author, 'price-list.txt');
  const messageReportId = await createReport(context, lena.id, {
    targetType: 'message',
    targetId: messageId,
    reason: 'harassment',
    details: 'I asked him to stop.',
  });
  return { moderator: await createModerator(context), taskReportId, messageReportId };
}

function setUpOpenCases(authorName?: string): SceneSetup {
  return async ({ server }) => ({
    user: (await createCases(server.context, authorName)).moderator,
    link: 'staff',
  });
}

function setUpResolvedCases(authorName?: string): SceneSetup {
  return async ({ server: { context } }) => {
    const { moderator, taskReportId, messageReportId } = await createCases(context, authorName);
    await moderateCase(context, moderator.id, messageReportId, {
      action: 'dismiss',
      reason: 'Handled with the task.',
    });
    await moderateCase(context, moderator.id, taskReportId, {
      action: 'suspend',
      reason: 'Repeated advertising.',
    });
    await moderateCase(context, moderator.id, taskReportId, {
      action: 'hide',
      reason: 'Authorship cannot be bought or sold on Etal.',
    });
    return { user: moderator, link: 'staff' };
  };
}

const setUpNoCases: SceneSetup = async ({ server }) => ({
  user: await createModerator(server.context),
  link: 'staff',
});

function setUpBlocks(names: string[]): SceneSetup {
  return async ({ server: { context } }) => {
    const user = await createUser(context);
    for (const displayName of names)
      await createBlock(context, user, await createUser(context, { displayName }));
    return { user, link: 'settings' };
  };
}

const setUpPartnerProfile: SceneSetup = async ({ server }) => {
  const { owner, collaborator } = await createActiveCollaboration(server.context);
  return { user: owner, link: `users/${collaborator.id}` };
};

async function chooseReason(app: Device): Promise<void> {
  await pressButtons('More actions', /^Report$/)(app);
  await app.getByRole('radio', { name: 'Harassment' }).click();
}

const showResolved = (app: Device): Promise<void> =>
  app.getByRole('radio', { name: 'Resolved' }).click();

defineScenes('moderation', [
  { name: 'report', setup: setUpPartnerProfile, steps: chooseReason, isStatic: true },
  {
    name: 'report-sent',
    setup: setUpPartnerProfile,
    steps: async (app) => {
      await chooseReason(app);
      await pressButtons('Send report')(app);
      await app.getByText('Thanks for telling us').waitFor();
    },
    isStatic: true,
  },
  {
    name: 'block-dialog',
    setup: setUpPartnerProfile,
    steps: pressButtons('More actions', /^Block$/),
    isStatic: true,
  },
  {
    name: 'block-cancellation-dialog',
    setup: setUpPartnerProfile,
    steps: async (app) => {
      await pressButtons('More actions', /^Block$/)(app);
      await app.getByRole('button', { name: 'Report' }).waitFor({ state: 'hidden' });
      await pressButtons(/^Block$/)(app);
      await app.getByRole('button', { name: 'Keep it active' }).waitFor();
    },
    isStatic: true,
  },
  {
    name: 'blocked-users',
    setup: setUpBlocks(['Victor Hale', 'Dana Whitlock']),
    steps: (app) => app.getByRole('button', { name: /^Blocked/ }).click(),
    variants: { empty: setUpBlocks([]), long: setUpBlocks([LONG_NAME]) },
    requests: /^\/me\/blocks/,
  },
  {
    name: 'staff',
    setup: setUpOpenCases(),
    variants: { empty: setUpNoCases, long: setUpOpenCases(LONG_NAME) },
  },
  { name: 'staff-resolved', setup: setUpResolvedCases(), steps: showResolved, isStatic: true },
  {
    name: 'case-message',
    setup: setUpOpenCases(),
    steps: (app) => app.getByRole('button', { name: /^Message,/ }).click(),
    variants: { long: setUpOpenCases(LONG_NAME) },
    requests: /^\/moderation\/cases/,
  },
  {
    name: 'case-resolved',
    setup: setUpResolvedCases(),
    steps: async (app) => {
      await showResolved(app);
      await app.getByRole('button', { name: /^Task,/ }).click();
    },
    isStatic: true,
  },
  {
    name: 'case-action',
    setup: setUpOpenCases(),
    steps: async (app) => {
      await openStaffCase(app);
      await openActionSheet(app, 'Suspend account');
    },
    isStatic: true,
  },
  {
    name: 'audit-log',
    setup: setUpResolvedCases(),
    steps: pressButtons('Audit log'),
    variants: { empty: setUpNoCases, long: setUpResolvedCases(LONG_NAME) },
  },
  {
    name: 'hidden-profile',
    async setup({ server: { context } }) {
      const user = await createUser(context, {
        hiddenAt: context.clock.now(),
        hiddenReason: 'The name and affiliation belong to another researcher.',
      });
      return { user, link: `users/${user.id}` };
    },
    async steps({ page }) {
      await page.getByRole('button', { name: 'What you can do' }).click();
      await page.getByRole('button', { name: 'Ask for another look' }).waitFor();
    },
    isStatic: true,
  },
  {
    name: 'suspended',
    setup: async ({ server: { context } }) => ({
      user: await createUser(context, {
        suspendedAt: context.clock.now(),
        suspensionReason: 'Offering authorship for money, after a warning.',
      }),
    }),
    isStatic: true,
  },
  {
    name: 'unblock-dialog',
    setup: setUpBlocks(['Victor Hale']),
    steps: pressButtons(/^Blocked/, 'Unblock Victor Hale'),
    isStatic: true,
  },
  {
    name: 'case-menu',
    setup: setUpOpenCases(),
    steps: pressButtons(/^Task,/, 'Decide'),
    isStatic: true,
  },
]);
