import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiResponse } from '../../../test/apiClient.ts';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { follows, publications, tasks } from '../../db/schema/index.ts';

const server = setUpTestServer();
let viewer: TestUser;
let owner: TestUser;

beforeEach(async () => {
  viewer = await createUser(server.context, { displayName: 'Vera Viewer' });
  owner = await createUser(server.context, { displayName: 'Omar Owner' });
});

function requestSearch(query: Record<string, string>): Promise<ApiResponse> {
  return server.as(viewer).get(`/search?${new URLSearchParams(query).toString()}`);
}

async function searchIds(query: Record<string, string>): Promise<string[]> {
  const { items } = (await requestSearch(query)).body as { items: { id: string }[] };
  return items.map((item) => item.id);
}

describe('GET /search for tasks', () => {
  test.each([
    ['a prefix of a stemmed word', 'statisti', 'Statistical advice needed'],
    ['another inflection', 'dated ink', 'Dating medieval inks'],
    ['text without its accents', 'cordoba', 'Archives of Córdoba'],
    ['text with extra accents', 'rôle', 'The role of ash'],
    ['a word after a slash', 'eds', 'Mapping by SEM/EDS'],
    ['an alias of a label in the title', 'XRD', 'X-ray diffraction of clays'],
    ['a language with symbols', 'c++', 'Port a solver to C++'],
    ['a misspelling', 'perovksite', 'Perovskite films'],
    ['swapped letters in a short word', 'flims', 'Perovskite films'],
  ])('finds a task by %s', async (_, q, title) => {
    await createTask(server.context, owner, { title: 'Counting curlews' });
    const task = await createTask(server.context, owner, { title });

    expect(await searchIds({ q })).toEqual([task.id]);
  });

  test('finds a tagged task by an alias next to another word', async () => {
    const techniques = ['X-ray diffraction'];
    const partialMatch = await createTask(server.context, owner, {
      title: 'Old mortars',
      techniques,
    });
    const task = await createTask(server.context, owner, { title: 'Old clays', techniques });

    expect(await searchIds({ q: 'pxrd clays' })).toEqual([task.id, partialMatch.id]);
  });

  test('ranks a match in the title above a newer match in the objective', async () => {
    const titleMatch = await createTask(server.context, owner, { title: 'Zeolite synthesis' });
    server.clock.advance(1000);
    const objectiveMatch = await createTask(server.context, owner, { objective: 'A zeolite.' });

    expect(await searchIds({ q: 'zeolite' })).toEqual([titleMatch.id, objectiveMatch.id]);
  });

  test('corrects nothing when the text matches as typed', async () => {
    await createTask(server.context, owner, { title: 'Thin firms' });
    const task = await createTask(server.context, owner, { title: 'Thin films' });

    expect((await requestSearch({ q: 'films' })).body).toMatchObject({
      items: [{ id: task.id }],
      isCorrected: false,
    });
  });

  test('keeps the correction on later pages', async () => {
    await createTask(server.context, owner, { title: 'Perovskite films' });
    await createTask(server.context, owner, { title: 'Perovskite cells' });
    const cursor = (await requestSearch({ q: 'perovskyte', limit: '1' })).body.nextCursor as string;

    expect((await requestSearch({ q: 'perovskyte', cursor })).body).toMatchObject({
      items: [{}],
      isCorrected: true,
    });
  });

  test('lists the newest tasks first when the text is blank', async () => {
    const olderTask = await createTask(server.context, owner);
    server.clock.advance(1000);
    const newerTask = await createTask(server.context, owner);
    const cursor = (await requestSearch({ limit: '1' })).body.nextCursor as string;

    expect(await searchIds({ limit: '1' })).toEqual([newerTask.id]);
    expect(await searchIds({ cursor })).toEqual([olderTask.id]);
  });

  test.each([
    [{ field: 'history' }, { fields: ['History'] }],
    [{ type: 'coauthor' }, { type: 'coauthor' as const }],
    [{ dueBefore: '2001-02-03' }, { dueDate: '2001-02-03' }],
    [{ openTo: 'paid_work' }, { openTo: ['coauthorship' as const, 'paid_work' as const] }],
    [{ workMode: 'remote' }, { workMode: 'remote' as const }],
    [{ country: 'SE' }, { country: 'SE' }],
  ])('filters by %o', async (filter, overrides) => {
    await createTask(server.context, owner);
    const task = await createTask(server.context, owner, overrides);

    expect(await searchIds({ q: 'powders', ...filter })).toEqual([task.id]);
  });

  test('filters by the people whom the viewer follows', async () => {
    await createTask(server.context, await createUser(server.context));
    const task = await createTask(server.context, owner);
    await server.context.db
      .insert(follows)
      .values({ followerId: viewer.id, followeeId: owner.id, createdAt: server.clock.now() });

    expect(await searchIds({ following: 'true' })).toEqual([task.id]);
  });

  test('finds nothing in an unknown field', async () => {
    await createTask(server.context, owner);

    expect(await searchIds({ field: 'Unheard-of studies' })).toEqual([]);
  });

  test.each(['zeolite', 'zeolyte'])('reveals no unavailable task for "%s"', async (q) => {
    const now = server.clock.now();
    const title = 'Zeolite synthesis';
    await createTask(server.context, owner, { title, hiddenAt: now });
    await createTask(server.context, owner, { title, status: 'closed' });
    await createTask(server.context, await createUser(server.context, { suspendedAt: now }), {
      title,
    });
    const blocker = await createUser(server.context);
    await createTask(server.context, blocker, { title });
    await createBlock(server.context, blocker, viewer);

    expect((await requestSearch({ q })).body).toEqual({
      items: [],
      nextCursor: null,
      isCorrected: false,
    });
  });

  test('finds an edited task by its new title only', async () => {
    const task = await createTask(server.context, owner, { title: 'Counting curlews' });
    await server.context.db
      .update(tasks)
      .set({ title: 'Ringing plovers' })
      .where(eq(tasks.id, task.id));

    expect(await searchIds({ q: 'plovers' })).toEqual([task.id]);
    expect(await searchIds({ q: 'curlews' })).toEqual([]);
  });
});

describe('GET /search for researchers', () => {
  test.each([
    ['mull', { displayName: 'Jürgen Müller' }],
    ['Hiro T', { displayName: 'Hiro Tanaka' }],
    ["o'brien", { displayName: 'Aoife O’Brien' }],
    ["hawai'i", { affiliation: 'University of Hawaiʻi' }],
    ['lukasz', { displayName: 'Łukasz Nowak' }],
    ['田中', { displayName: '田中太郎' }],
    ['太郎', { displayName: '田中太郎' }],
    ['민준', { displayName: '김민준' }],
    ['ИВАН', { displayName: 'Мария Иванова' }],
    ['محمد', { displayName: 'مُحَمَّد علي' }],
    ['शर्मा', { displayName: 'अदिति शर्मा' }],
    ['สมชาย', { displayName: 'สมชาย ใจดี' }],
    ['uppsala', { affiliation: 'Uppsala University' }],
    ['XRD', { methods: ['X-ray diffraction'] }],
    ['glassblowing', { skills: ['Glassblowing'] }],
    ['cleanroom', { capabilities: ['Cleanroom access'] }],
  ])('finds "%s" in %o', async (q, overrides) => {
    const user = await createUser(server.context, overrides);

    expect((await requestSearch({ scope: 'researchers', q })).body).toMatchObject({
      items: [{ id: user.id }],
      isCorrected: false,
    });
  });

  test('finds a researcher by their name together with a publication title', async () => {
    await server.context.db
      .insert(publications)
      .values({ userId: owner.id, title: 'Tidal marshes', year: 2020, createdAt: new Date() });

    expect(await searchIds({ scope: 'researchers', q: 'omar marsh' })).toEqual([owner.id]);
  });

  test('lists the others who share the most tags first when the text is blank', async () => {
    server.clock.advance(1000);
    const historian = await createUser(server.context, { fields: ['History'] });

    expect((await requestSearch({ scope: 'researchers' })).body.items).toMatchObject([
      { id: owner.id, sharedTags: ['Materials chemistry'] },
      { id: historian.id, sharedTags: [] },
    ]);
  });

  test('filters by field', async () => {
    const historian = await createUser(server.context, { fields: ['History'] });

    expect(await searchIds({ scope: 'researchers', field: 'History' })).toEqual([historian.id]);
  });

  test('leaves out unlisted and blocked users', async () => {
    const displayName = 'Nadia Haddad';
    await createUser(server.context, { displayName, suspendedAt: server.clock.now() });
    await createUser(server.context, { displayName, hiddenAt: server.clock.now() });
    await createUser(server.context, { displayName, profileCompletedAt: null });
    await createBlock(server.context, viewer, await createUser(server.context, { displayName }));

    expect(await searchIds({ scope: 'researchers', q: displayName })).toEqual([]);
  });

  test('returns no email address', async () => {
    const { body } = await requestSearch({ scope: 'researchers', q: 'omar' });

    expect(JSON.stringify(body)).not.toContain(owner.email);
  });
});

describe('GET /search input', () => {
  test('returns 200 for any text', async () => {
    const examples = ["a' & !(b:* <-> \\", '\0', '%_', 'ŉ ʼ', '\u0301', 'ﷺ'.repeat(300), 'the of'];
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (q) => {
        expect((await requestSearch({ q })).status).toBe(200);
      }),
      { seed: 1, numRuns: 80, examples: examples.map((text): [string] => [text]) },
    );
  });

  test.each(['scope', 'type', 'dueBefore', 'country', 'cursor'])(
    'returns 422 when %s is invalid',
    async (name) => {
      const { status, body } = await requestSearch({ [name]: 'nonsense' });

      expect(status).toBe(422);
      expect(body.fieldErrors).toHaveProperty(name);
    },
  );
});
