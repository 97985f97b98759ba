import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notificationCategory } from '../../db/schema/index.ts';

const PATH = '/notification-preferences';

const server = setUpTestServer();

test('GET /notification-preferences has every category on and the weekly email off for a new user', async () => {
  const user = await createUser(server.context);

  expect((await server.as(user).get(PATH)).body).toEqual({
    categories: notificationCategory.enumValues.map((category) => ({
      category,
      alert: true,
      email: true,
    })),
    weeklyEmail: false,
    openTo: [],
  });
});

test('PATCH /notification-preferences keeps every one of several concurrent changes', async () => {
  const client = server.as(await createUser(server.context));

  await Promise.all([
    client.patch(PATH, { categories: [{ category: 'messages', email: false }] }),
    client.patch(PATH, { categories: [{ category: 'reviews', email: false }] }),
    client.patch(PATH, { weeklyEmail: true }),
  ]);

  expect((await client.get(PATH)).body).toEqual({
    categories: expect.arrayContaining([
      { category: 'messages', alert: true, email: false },
      { category: 'reviews', alert: true, email: false },
      { category: 'network', alert: true, email: true },
    ]),
    weeklyEmail: true,
    openTo: [],
  });
});

test('PATCH /notification-preferences returns 422 for an unknown category', async () => {
  const client = server.as(await createUser(server.context));

  const response = await client.patch(PATH, { categories: [{ category: 'news', email: false }] });

  expect(response.status).toBe(422);
});

test('GET /notifications lists a row without its alert when the category is muted', async () => {
  const client = server.as((await createProposalNotification(server.context)).owner);

  await client.patch(PATH, { categories: [{ category: 'proposals', alert: false }] });

  expect((await client.get('/notifications')).body.items).toMatchObject([
    { isAlertEnabled: false },
  ]);
});

test('PATCH /notification-preferences changes only the offers that it names', async () => {
  const client = server.as(await createUser(server.context));
  const offers = ['paid_work', 'coauthorship'].map((offer) => ({ offer, isSelected: true }));
  await client.patch(PATH, { offers });

  const { body } = await client.patch(PATH, {
    offers: [{ offer: 'paid_work', isSelected: false }],
  });

  expect(body.openTo).toEqual(['coauthorship']);
});
