import { beforeEach, expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { createModerator, createSpamReport } from '../../../test/moderationFactories.ts';
import { createTestOffering, OFFERING_INPUT } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { moderateCase } from '../moderation/moderateCase.ts';
import { purgeUnusedCustomTags } from '../tags/deleteUnusedCustomTags.ts';
import { mergeTag } from '../tags/mergeTag.ts';
import { findTagIds } from '../tags/resolveTags.ts';

const server = setUpTestServer();
let owner, visitor;

beforeEach(async () => {
  owner = await createUser(server.context);
  visitor = await createUser(server.context);
});

async function listOfferings(viewer) {
  return (await server.as(viewer).get(`/users/${owner.id}/offerings`)).body;
}

async function hideOffering(targetId) {
  const moderator = await createModerator(server.context);
  const reportId = await createSpamReport(server.context, visitor, {
    targetType: 'offering',
    targetId,
  });
  await moderateCase(server.context, moderator.id, reportId, { action: 'hide', reason: 'Spam.' });
  return { moderator, reportId };
}

test('createOffering stores an available offering with the labels of its tags', async () => {
  const input = { ...OFFERING_INPUT, methods: ['PXRD'], workMode: 'on_site', country: 'JP' };

  await server.as(owner).post('/me/offerings', input);

  expect((await listOfferings(visitor)).items).toMatchObject([
    {
      ...input,
      methods: ['X-ray diffraction'],
      isAvailable: true,
      owner: { id: owner.id },
      allowedActions: ['request', 'report'],
    },
  ]);
});

test('createOffering stores five of seven concurrent offerings', async () => {
  const responses = await Promise.all(
    Array.from({ length: 7 }, () => server.as(owner).post('/me/offerings', OFFERING_INPUT)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 422, 422]);
  expect((await listOfferings(owner)).canAdd).toBe(false);
});

test('listUserOfferings sets canAdd for the owner only', async () => {
  expect((await listOfferings(owner)).canAdd).toBe(true);
  expect((await listOfferings(visitor)).canAdd).toBe(false);
});

test('updateOffering keeps the properties that the request omits', async () => {
  const id = await createTestOffering(server.context, owner, { country: 'JP', isAvailable: false });

  const { body } = await server.as(owner).patch(`/me/offerings/${id}`, { methods: ['PXRD'] });

  expect(body).toMatchObject({
    ...OFFERING_INPUT,
    methods: ['X-ray diffraction'],
    country: 'JP',
    isAvailable: false,
  });
});

test('updateOffering accepts a request without changes', async () => {
  const id = await createTestOffering(server.context, owner);

  expect((await server.as(owner).patch(`/me/offerings/${id}`, {})).status).toBe(200);
});

test('listUserOfferings shows an unavailable offering without "request"', async () => {
  await createTestOffering(server.context, owner, { isAvailable: false });

  expect((await listOfferings(visitor)).items).toMatchObject([{ allowedActions: ['report'] }]);
});

test('deleteOffering removes the offering, and succeeds when repeated', async () => {
  const id = await createTestOffering(server.context, owner);

  await server.as(owner).delete(`/me/offerings/${id}`);

  expect((await listOfferings(owner)).items).toEqual([]);
  expect((await server.as(owner).delete(`/me/offerings/${id}`)).status).toBe(204);
});

test('getOffering returns 404 to a viewer who has blocked the owner', async () => {
  const id = await createTestOffering(server.context, owner);
  await createBlock(server.context, visitor, owner);

  expect((await server.as(visitor).get(`/offerings/${id}`)).status).toBe(404);
});

test('createReport captures the text of an offering', async () => {
  const id = await createTestOffering(server.context, owner);
  const { moderator } = await hideOffering(id);

  const { body } = await server.as(moderator).get(`/moderation/cases/offering/${id}`);

  expect(body.reports[0].snapshot).toMatchObject({
    headline: OFFERING_INPUT.title,
    properties: [{ text: OFFERING_INPUT.description }, { text: 'Materials chemistry' }],
  });
});

test('a hidden offering is shown to its owner only, who can delete but not edit it', async () => {
  await hideOffering(await createTestOffering(server.context, owner));

  expect((await listOfferings(visitor)).items).toEqual([]);
  expect((await server.as(visitor).get('/search?scope=offerings')).body.items).toEqual([]);
  expect((await listOfferings(owner)).items).toMatchObject([
    { hiddenReason: 'Spam.', allowedActions: ['delete'] },
  ]);
});

test('hiding an offering notifies its owner with a link to their profile', async () => {
  await hideOffering(await createTestOffering(server.context, owner));

  expect((await server.as(owner).get('/notifications')).body.items).toMatchObject([
    {
      type: 'content_hidden',
      title: expect.stringMatching(/\boffer\b/),
      link: `users/${owner.id}`,
    },
  ]);
});

test('restoring an offering shows it again', async () => {
  const id = await createTestOffering(server.context, owner);
  const { moderator, reportId } = await hideOffering(id);

  await moderateCase(server.context, moderator.id, reportId, {
    action: 'restore',
    reason: 'A mistake.',
  });

  expect((await listOfferings(visitor)).items).toMatchObject([{ id, hiddenReason: null }]);
});

test('purgeUnusedCustomTags keeps a tag that only an offering has', async () => {
  await createTestOffering(server.context, owner, { methods: ['Moth counting'] });

  await purgeUnusedCustomTags(server.context);

  expect((await listOfferings(visitor)).items).toMatchObject([{ methods: ['Moth counting'] }]);
});

test('mergeTag replaces the source tag of an offering', async () => {
  await createTestOffering(server.context, owner, { methods: ['Moth counting'] });
  const [sourceId, targetId] = await findTagIds(
    server.context,
    'method',
    ['Moth counting', 'PXRD'],
    'methods',
  );

  await mergeTag(server.context.db, { sourceId, targetId });

  expect((await listOfferings(visitor)).items).toMatchObject([{ methods: ['X-ray diffraction'] }]);
});
