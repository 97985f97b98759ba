import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications } from '../../db/schema/index.ts';
import { notifyUsers } from './notifyUsers.ts';

const server = setUpTestServer();

test('notifyUsers collapses a repeated unread notification into one row', async () => {
  const user = await createUser(server.context);
  const notification = { type: 'message', refId: randomUUID() };

  await notifyUsers(server.context, [user.id], notification);
  await notifyUsers(server.context, [user.id], notification);

  expect(await server.context.db.select().from(notifications)).toMatchObject([
    { userId: user.id, eventCount: 2 },
  ]);
});

test('notifyUsers skips a user who has blocked the actor', async () => {
  const [actor, blocker, recipient] = await Promise.all(
    [1, 2, 3].map(() => createUser(server.context)),
  );
  await createBlock(server.context, blocker, actor);

  await notifyUsers(server.context, [blocker.id, recipient.id], {
    type: 'task_edited',
    refId: randomUUID(),
    actorId: actor.id,
  });

  expect(await server.context.db.select().from(notifications)).toMatchObject([
    { userId: recipient.id },
  ]);
});
