import { and, eq, ne, not } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { createTask, createUser } from '../../../../test/factories.ts';
import { createModerator } from '../../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { lockUsers } from '../../../db/locks.ts';
import { tags, tasks } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { loadVocabulary } from '../../tags/loadVocabulary.ts';
import { findTagIds, resolveTags } from '../../tags/resolveTags.ts';

const server = setUpTestServer();

const LABEL = 'Eccology';

/** The vocabulary outlives a test, so its aliases are restored. */
afterEach(async () => {
  const { db } = server.context;
  const changedTags = await db
    .update(tags)
    .set({ staffAliases: [] })
    .where(and(not(tags.isCustom), ne(tags.staffAliases, [])))
    .returning();
  if (changedTags.length > 0) {
    await loadVocabulary(db);
  }
});

async function setUp() {
  const fieldIds = await resolveTags(server.context, 'field', [LABEL], 'fields');
  const user = await createUser(server.context, { fieldIds });
  const task = await createTask(server.context, user, { fieldIds });
  const staff = server.as(await createModerator(server.context));
  const changeTag = (operation, label, tagId = fieldIds[0]) =>
    staff.post(`/moderation/tags/${tagId}/${operation}`, { label, reason: 'A typo.' });
  return { client: server.as(user), task, staff, changeTag };
}

async function findFieldId(label) {
  return (await findTagIds(server.context, 'field', [label], 'fields'))[0];
}

test('listCustomTags lists custom tags, the most used first', async () => {
  const { staff } = await setUp();
  const fieldIds = await resolveTags(server.context, 'field', ['Dowsing'], 'fields');
  await createUser(server.context, { fieldIds });

  expect((await staff.get('/moderation/tags')).body.items).toMatchObject([
    { label: LABEL, userCount: 1, taskCount: 1 },
    { label: 'Dowsing', userCount: 1, taskCount: 0 },
  ]);
});

test('listCustomTags filters by q', async () => {
  const { staff } = await setUp();
  await resolveTags(server.context, 'field', ['Dowsing'], 'fields');

  expect((await staff.get('/moderation/tags?q=ECC')).body.items).toMatchObject([{ label: LABEL }]);
});

test.each([
  ['merge', 'Ecology', ['Ecology']],
  ['rename', 'Echology', ['Echology']],
  ['rename', 'ECCOLOGY', ['ECCOLOGY']],
  ['remove', undefined, []],
])('%s with label %s changes profiles and tasks', async (operation, label, expectedFields) => {
  const { client, task, changeTag } = await setUp();

  await changeTag(operation, label);

  expect((await client.get('/me')).body.fields).toEqual(expectedFields);
  expect((await client.get(`/tasks/${task.id}`)).body.fields).toEqual(expectedFields);
});

test.each([
  ['merge', 'Ecology'],
  ['rename', 'Echology'],
  ['remove', undefined],
])('%s is audited', async (operation, label) => {
  const { staff, changeTag } = await setUp();

  await changeTag(operation, label);

  expect((await staff.get('/moderation/audit-log')).body.items).toMatchObject([
    { action: `${operation}_tag`, tagLabel: LABEL, newTagLabel: label ?? null, reason: 'A typo.' },
  ]);
});

test('removeCustomTag also changes an unlisted profile and a closed task', async () => {
  const { task: openTask, changeTag } = await setUp();
  const { fieldIds } = openTask;
  const user = await createUser(server.context, { fieldIds, profileCompletedAt: null });
  const task = await createTask(server.context, user, { fieldIds, status: 'closed' });

  await changeTag('remove', undefined);

  expect((await server.as(user).get('/me')).body.fields).toEqual([]);
  expect(await server.context.db.select().from(tasks).where(eq(tasks.id, task.id))).toMatchObject([
    { fieldIds: [] },
  ]);
});

test('mergeCustomTag leaves an alias that survives a vocabulary reload', async () => {
  const { changeTag } = await setUp();
  await changeTag('merge', 'Ecology');

  await loadVocabulary(server.context.db);

  expect(await findFieldId(LABEL)).toBe(await findFieldId('Ecology'));
});

test('mergeCustomTag passes on the aliases of the merged tag', async () => {
  const { changeTag } = await setUp();
  await changeTag('rename', 'Echology');

  await changeTag('merge', 'Ecology', await findFieldId('Echology'));

  expect(await findFieldId(LABEL)).toBe(await findFieldId('Ecology'));
});

test('renameCustomTag makes search find the new spelling', async () => {
  const { staff, task, changeTag } = await setUp();

  await changeTag('rename', 'Dowsing');

  expect(JSON.stringify((await staff.get('/search?scope=tasks&q=dowsing')).body)).toContain(
    task.id,
  );
});

test.each([
  ['merge', 'No such field'],
  ['merge', LABEL],
  ['rename', 'Ecology'],
  ['rename', LABEL],
  ['rename', '…'],
])('%s returns 422 naming the label when it is "%s"', async (operation, label) => {
  const { changeTag } = await setUp();

  expect((await changeTag(operation, label)).body.fieldErrors).toHaveProperty('label');
});

test('removeCustomTag returns 404 for a tag of the vocabulary', async () => {
  const { changeTag } = await setUp();

  expect((await changeTag('remove', undefined, await findFieldId('Ecology'))).status).toBe(404);
});

test('removeCustomTag returns 503 and keeps the tag while a write holds its lock', async () => {
  const { task, changeTag } = await setUp();

  const response = await runTransaction(server.context, async (context) => {
    await lockUsers(context, [task.ownerId]);
    return changeTag('remove');
  });

  expect(response.status).toBe(503);
  expect(await findFieldId(LABEL)).toBeDefined();
});
