import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { markUserDeleted } from '../../../test/collaborationFixtures.ts';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import {
  createBlock,
  createCollaboration,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { createOpenCase } from '../../../test/moderationFactories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tasks, users } from '../../db/schema/index.ts';
import type { NotificationType } from './notificationTypes.ts';
import { notifyUsers } from './notifyUsers.ts';
import type { Notification } from './schemas.ts';

const server = setUpTestServer();

async function listNotifications(user: TestUser): Promise<Notification[]> {
  return (await server.as(user).get('/notifications')).body.items;
}

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await server.as(user).get('/notifications/unread-count')).body.unreadCount;
}

describe('GET /notifications', () => {
  test('names the actor and the task and links to the target', async () => {
    const { owner, proposer, task, proposal } = await createProposalNotification(server.context);

    expect(await listNotifications(owner)).toMatchObject([
      {
        title: 'Ben Example sent you a proposal',
        actor: { id: proposer.id },
        taskTitle: task.title,
        link: `proposals/${proposal.id}`,
        explanation: null,
        read: false,
      },
    ]);
    expect(await listNotifications(proposer)).toEqual([]);
  });

  test('pages newest first without repeating a row', async () => {
    const { owner, proposal: older } = await createProposalNotification(server.context);
    server.clock.advance(1000);
    const { proposal: newer } = await createProposalNotification(server.context, owner);

    const first = await server.as(owner).get('/notifications?limit=1');
    const second = await server.as(owner).get(`/notifications?cursor=${first.body.nextCursor}`);

    expect(first.body.items).toMatchObject([{ refId: newer.id }]);
    expect(second.body).toMatchObject({ items: [{ refId: older.id }], nextCursor: null });
  });

  test('collapses the messages of a conversation and omits their text', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    await createMessage(server.context, conversationId, ada, 'Unpublished result');
    await createMessage(server.context, conversationId, ada, 'Unpublished result');

    const items = await listNotifications(ben);

    expect(items).toMatchObject([
      { title: 'Ada Example sent you 2 messages', link: `conversations/${conversationId}` },
    ]);
    expect(JSON.stringify(items)).not.toContain('Unpublished');
  });

  test.each(['recipient', 'actor'])(
    'omits and does not count a row the %s blocks',
    async (role) => {
      const { owner, proposer } = await createProposalNotification(server.context);
      const [blocker, blocked] = role === 'recipient' ? [owner, proposer] : [proposer, owner];

      await createBlock(server.context, blocker, blocked);

      expect(await listNotifications(owner)).toEqual([]);
      expect(await getUnreadCount(owner)).toBe(0);
    },
  );

  test('explains and names nobody when the actor has deleted their account', async () => {
    const { owner, proposer } = await createProposalNotification(server.context);

    await markUserDeleted(server.context, proposer);

    expect(await listNotifications(owner)).toMatchObject([
      {
        title: 'A former researcher sent you a proposal',
        actor: null,
        link: null,
        explanation: expect.stringContaining('This proposal is no longer available'),
      },
    ]);
  });

  test('omits the name of an actor whose profile is hidden', async () => {
    const { owner, proposer } = await createProposalNotification(server.context);

    await server.context.db
      .update(users)
      .set({ hiddenAt: server.clock.now() })
      .where(eq(users.id, proposer.id));

    expect(JSON.stringify(await listNotifications(owner))).not.toContain('Ben Example');
  });

  test('omits the title and the link of a hidden task', async () => {
    const { owner, proposer, task } = await createProposalNotification(server.context);
    const source = { refId: task.id, taskId: task.id, actorId: owner.id };
    await notifyUsers(server.context, [proposer.id], { type: 'task_edited', ...source });

    await server.context.db.update(tasks).set({ hiddenAt: server.clock.now() });

    expect(await listNotifications(proposer)).toMatchObject([
      { taskTitle: null, link: null, explanation: expect.stringContaining('This task is no') },
    ]);
  });

  test.each<[NotificationType, string]>([
    ['collaboration_cancelled', ''],
    ['review_released', ''],
    ['review_due', '/review'],
  ])('keeps the title and link of %s when the partner is blocked', async (type, suffix) => {
    const [owner, partner] = [await createUser(server.context), await createUser(server.context)];
    const task = await createTask(server.context, owner);
    const { id } = await createCollaboration(server.context, task, partner);
    await createBlock(server.context, owner, partner);

    await notifyUsers(server.context, [partner.id], { type, refId: id, taskId: task.id });

    expect(await listNotifications(partner)).toMatchObject([
      { taskTitle: task.title, link: `collaborations/${id}${suffix}` },
    ]);
  });

  test('links a question to the questions of its task', async () => {
    const [owner, asker] = [await createUser(server.context), await createUser(server.context)];
    const task = await createTask(server.context, owner);

    await server.as(asker).post(`/tasks/${task.id}/questions`, { body: 'How large is a sample?' });

    expect(await listNotifications(owner)).toMatchObject([{ link: `tasks/${task.id}/questions` }]);
  });

  test('links an accepted connection to the profile of the user who accepted', async () => {
    const [ada, ben] = [await createUser(server.context), await createUser(server.context)];
    const request = await server.as(ada).post('/connections', { addresseeId: ben.id });

    await server.as(ben).post(`/connections/${request.body.id}/accept`);

    expect(await listNotifications(ada)).toMatchObject([{ link: `users/${ben.id}` }]);
  });

  test('gives the reason for hiding to the author and not to the reporter', async () => {
    const fixture = await createOpenCase(server.context, 'task');
    const reason = 'It advertises a paid service.';

    await server.as(fixture.moderator).post(fixture.resolvePath, { action: 'hide', reason });

    expect(await listNotifications(fixture.author)).toMatchObject([
      {
        title: 'Etal staff hid your task',
        explanation: expect.stringContaining(reason),
        link: `tasks/${fixture.targetId}`,
      },
    ]);
    expect(await listNotifications(fixture.reader)).toMatchObject([
      {
        title: 'Etal staff acted on your report',
        explanation: expect.not.stringContaining(reason),
      },
    ]);
  });
});

describe('marking as read', () => {
  test('POST /notifications/{id}/read marks one row and can be repeated', async () => {
    const { owner } = await createProposalNotification(server.context);
    await createProposalNotification(server.context, owner);
    const [{ id }] = await listNotifications(owner);

    await server.as(owner).post(`/notifications/${id}/read`);
    const repeated = await server.as(owner).post(`/notifications/${id}/read`);

    expect(repeated.status).toBe(204);
    expect(await getUnreadCount(owner)).toBe(1);
  });

  test('POST /notifications/{id}/read returns 404 for the row of another user', async () => {
    const { owner, proposer } = await createProposalNotification(server.context);
    const [{ id }] = await listNotifications(owner);

    const response = await server.as(proposer).post(`/notifications/${id}/read`);

    expect(response.status).toBe(404);
    expect(await getUnreadCount(owner)).toBe(1);
  });

  test('POST /notifications/read marks all rows of the viewer only', async () => {
    const { owner } = await createProposalNotification(server.context);
    await createProposalNotification(server.context, owner);
    const { owner: otherOwner } = await createProposalNotification(server.context);

    await server.as(owner).post('/notifications/read', {});

    expect([await getUnreadCount(owner), await getUnreadCount(otherOwner)]).toEqual([0, 1]);
  });

  test('POST /notifications/read marks only the rows about refId when it is given', async () => {
    const { owner, proposal } = await createProposalNotification(server.context);
    await createProposalNotification(server.context, owner);

    await server.as(owner).post('/notifications/read', { refId: proposal.id });

    const readItems = (await listNotifications(owner)).filter((item) => item.read);
    expect(readItems).toMatchObject([{ refId: proposal.id }]);
  });
});
