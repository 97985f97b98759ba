import { expect, test } from 'vitest';
import { markUserDeleted } from '../../../test/collaborationFixtures.ts';
import { createUser, type TestUser } from '../../../test/factories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notificationPreferences } from '../../db/schema/index.ts';
import { HOUR_MS } from '../../utils/time.ts';
import { getPreferences, updatePreferences } from '../notifications/preferences.ts';
import { sendActivityEmails } from '../notifications/sendActivityEmails.ts';
import { createUnsubscribeToken } from '../notifications/unsubscribe.ts';

const server = setUpTestServer();

function getWeeklyPath(user: TestUser): string {
  const token = createUnsubscribeToken(server.context.config, { userId: user.id, list: 'weekly' });
  return `/web/unsubscribe?token=${token}`;
}

async function createSubscriber(): Promise<TestUser> {
  const user = await createUser(server.context);
  await updatePreferences(server.context, user.id, { weeklyEmail: true });
  return user;
}

test('POST to the List-Unsubscribe URL turns off activity emails and keeps alerts', async () => {
  const { owner } = await createProposalNotification(server.context);
  server.clock.advance(HOUR_MS);
  await sendActivityEmails(server.context);
  const url = new URL(
    String(server.mailer.sentEmails[0].headers?.['List-Unsubscribe']).slice(1, -1),
  );

  const response = await fetch(server.url + url.pathname + url.search, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });

  expect(response.status).toBe(200);
  const { categories } = await getPreferences(server.context, owner.id);
  expect(categories.filter(({ alert, email }) => email || !alert)).toEqual([]);
});

test('POST /web/unsubscribe turns off only the weekly email for a weekly token', async () => {
  const user = await createSubscriber();
  const before = await getPreferences(server.context, user.id);

  await server.anonymous.post(getWeeklyPath(user));

  expect(await getPreferences(server.context, user.id)).toEqual({ ...before, weeklyEmail: false });
});

test('GET /web/unsubscribe shows a form and changes nothing', async () => {
  const user = await createSubscriber();

  const response = await server.anonymous.get(getWeeklyPath(user));

  expect(response.body).toContain('<form method="post"');
  expect((await getPreferences(server.context, user.id)).weeklyEmail).toBe(true);
});

test('POST /web/unsubscribe returns 404 when the token was signed for another user', async () => {
  const [user, otherUser] = [await createSubscriber(), await createSubscriber()];

  const response = await server.anonymous.post(
    getWeeklyPath(otherUser).replace(otherUser.id, user.id),
  );

  expect(response.status).toBe(404);
  expect((await getPreferences(server.context, user.id)).weeklyEmail).toBe(true);
});

test.each(['', '?token=', '?token=a.weekly.é'])(
  'POST /web/unsubscribe returns 404 for the query "%s"',
  async (query) => {
    expect((await server.anonymous.post(`/web/unsubscribe${query}`)).status).toBe(404);
  },
);

test('POST /web/unsubscribe stores nothing for a deleted user', async () => {
  const user = await createUser(server.context);
  await markUserDeleted(server.context, user);

  const response = await server.anonymous.post(getWeeklyPath(user));

  expect(response.status).toBe(200);
  expect(await server.context.db.$count(notificationPreferences)).toBe(0);
});
