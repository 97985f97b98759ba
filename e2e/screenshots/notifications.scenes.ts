import type { Context } from '../../server/src/context';
import { sendMatchAlerts } from '../../server/src/modules/matching/sendMatchAlerts';
import { markNotificationsRead } from '../../server/src/modules/notifications/markNotificationsRead';
import { notifyUsers } from '../../server/src/modules/notifications/notifyUsers';
import { DAY_MS, HOUR_MS } from '../../server/src/utils/time';
import {
  createCollaboration,
  createProposal,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../server/test/factories';
import { createOpenCase } from '../../server/test/moderationFactories';
import { sendProposal } from '../steps/proposals';
import { addTag } from '../steps/tags';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

/** Creates a user whose notifications span three weeks. `actorName` sends the newest one. */
async function createBusyUser(
  context: Context,
  actorName: string,
  title: string,
): Promise<TestUser> {
  const user = await createUser(context, {
    displayName: 'Maya Okafor',
    methods: ['X-ray diffraction'],
  });
  const task = await createTask(context, user, { title });
  const otherTask = await createTask(context, user, { title: 'Power analysis for a sleep trial' });
  const partner = await createUser(context, { displayName: 'Kwame Asante' });
  const collaboration = await createCollaboration(context, otherTask, partner);
  const proposer = await createUser(context, { displayName: actorName });
  const proposal = await createProposal(context, task, proposer);
  const hiro = await createUser(context, { displayName: 'Hiro Tanaka' });
  const aditi = await createUser(context, { displayName: 'Aditi Nair' });
  const match = await createTask(context, hiro, { techniques: ['X-ray diffraction'] });
  const { conversationId } = collaboration;
  const events = [
    [HOUR_MS / 6, 'proposal_received', proposal.id, proposer.id, task.id],
    [HOUR_MS / 3, 'task_match', match.id, hiro.id, match.id],
    [HOUR_MS / 2, 'message', conversationId, partner.id, otherTask.id],
    [HOUR_MS, 'similar_idea_match', conversationId, aditi.id, task.id],
    [2 * DAY_MS, 'connection_request', hiro.id, hiro.id, undefined],
    [3 * DAY_MS, 'review_released', collaboration.id, undefined, otherTask.id],
    [5 * DAY_MS, 'confirmation_needed', collaboration.id, partner.id, otherTask.id],
    [20 * DAY_MS, 'task_overdue', task.id, undefined, task.id],
  ] as const;
  for (const [ageMs, type, refId, actorId, taskId] of events) {
    const clock = { now: () => new Date(Date.now() - ageMs) };
    await notifyUsers({ ...context, clock }, [user.id], { type, refId, actorId, taskId });
  }
  const reviewedIds = [collaboration.id, task.id];
  await Promise.all(reviewedIds.map((refId) => markNotificationsRead(context, user.id, refId)));
  return user;
}

function setUpList(actorName: string, title: string): SceneSetup {
  return async ({ server }) => ({
    user: await createBusyUser(server.context, actorName, title),
    link: 'notifications',
  });
}

function setUpSettings(pushPermission: 'granted' | 'denied'): SceneSetup {
  return async ({ server, apiAs }) => {
    const user = await createUser(server.context);
    await apiAs(user).PATCH('/notification-preferences', {
      body: {
        categories: [{ category: 'messages', email: false }],
        offers: [{ offer: 'paid_work', isSelected: true }],
      },
    });
    return { user, pushPermission, link: 'settings/notifications' };
  };
}

const setUpAlertedTask: SceneSetup = async ({ server: { context } }) => {
  const user = await createUser(context);
  for (const displayName of ['Hiro Tanaka', 'Maya Okafor', 'Kwame Asante']) {
    await createUser(context, { displayName });
  }
  const task = await createTask(context, user);
  await sendMatchAlerts(context);
  return { user, link: `tasks/${task.id}` };
};

defineScenes('notifications', [
  {
    name: 'list',
    setup: setUpList('Lena Brandt', 'Powder XRD on 12 perovskite thin films'),
    variants: {
      empty: async ({ server }) => ({
        user: await createUser(server.context),
        link: 'notifications',
      }),
      long: setUpList(
        'Александра Константиновна Воскресенская-Преображенская',
        '十二世紀の写本に用いられた顔料のラマン分光分析と、その保存状態に関する予備的な調査',
      ),
    },
  },
  {
    name: 'explanation',
    isStatic: true,
    setup: async ({ server, apiAs }) => {
      const { author, moderator, reportId } = await createOpenCase(server.context, 'task');
      await apiAs(moderator).POST('/moderation/reports/{id}/resolve', {
        params: { path: { id: reportId } },
        body: { action: 'hide', reason: 'It offers authorship in return for payment.' },
      });
      return { user: author, link: 'notifications' };
    },
    steps: (app) => app.getByRole('button', { name: /hid your task/ }).click(),
  },
  {
    name: 'settings',
    setup: setUpSettings('granted'),
    variants: { denied: setUpSettings('denied') },
  },
  {
    name: 'offer-filter',
    isStatic: true,
    setup: setUpSettings('granted'),
    steps: (app) => app.getByText(/^Limits matching tasks/).scrollIntoViewIfNeeded(),
  },
  { name: 'alert-count', isStatic: true, setup: setUpAlertedTask },
  {
    name: 'share-task',
    isStatic: true,
    setup: setUpAlertedTask,
    steps: (app) => app.getByRole('button', { name: 'Share task' }).click(),
  },
  { name: 'pending-link', isStatic: true, setup: async () => ({ link: 'web/notifications' }) },
  {
    name: 'push-prompt',
    isStatic: true,
    setup: async ({ server }) => {
      const task = await createTask(server.context, await createUser(server.context));
      return {
        user: await createUser(server.context),
        link: `tasks/${task.id}`,
        steps: (app) => sendProposal(app, getFutureDate(server.context, 20)),
      };
    },
  },
  {
    name: 'weekly-offer',
    isStatic: true,
    setup: async ({ server }) => {
      const profile = { displayName: '', fields: [], profileCompletedAt: null };
      return { user: await createUser(server.context, profile) };
    },
    steps: async (app) => {
      await app.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor');
      await app.getByRole('button', { name: 'Next' }).click();
      await addTag(app, 'Fields', 'Materials chemistry');
      await app.getByRole('button', { name: 'Finish now' }).click();
      await app.getByRole('button', { name: 'Email me weekly' }).waitFor();
    },
  },
]);
