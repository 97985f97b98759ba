import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { getFirstRow } from '../../db/database.ts';
import { tags, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { purgeUnusedCustomTags } from './deleteUnusedCustomTags.ts';
import { loadVocabulary } from './loadVocabulary.ts';
import { resolveTags } from './resolveTags.ts';
import type { Tag } from './schemas.ts';

const server = setUpTestServer();

async function listMethods(q: string): Promise<Tag[]> {
  const user = await createUser(server.context, { profileCompletedAt: null });
  const { body } = await server.as(user).get(`/tags?kind=method&q=${encodeURIComponent(q)}`);
  return body.items as Tag[];
}

function resolveMethods(labels: string[]): Promise<number[]> {
  return resolveTags(server.context, 'method', labels, 'methods');
}

async function insertMethod(key: string, isCustom: boolean): Promise<number> {
  const rows = await server.context.db
    .insert(tags)
    .values({ kind: 'method', label: key, key, isCustom })
    .returning();
  return getFirstRow(rows).id;
}

describe('GET /tags', () => {
  test('lists the tag of an exact alias first, with that alias first and its user count', async () => {
    await createUser(server.context, { methods: ['X-ray diffraction'] });

    const [tag] = await listMethods('pxrd');

    expect(tag).toMatchObject({ label: 'X-ray diffraction', userCount: 1, isExactMatch: true });
    expect(tag?.aliases[0]).toBe('PXRD');
  });

  test('lists every meaning of an ambiguous alias first', async () => {
    expect((await listMethods('SEM')).slice(0, 2)).toMatchObject([
      { isExactMatch: true },
      { isExactMatch: true },
    ]);
  });

  test('finds a word in the middle of a label', async () => {
    expect((await listMethods('diffract')).map((tag) => tag.label)).toContain('X-ray diffraction');
  });

  test.each([
    ['behaviou', 'Behavioural assays'],
    ['paleog', 'Palaeography'],
    ['Mixed model', 'Mixed models'],
  ])('lists for %j the tag %j', async (q, label) => {
    expect((await listMethods(q)).map((tag) => tag.label)).toContain(label);
  });

  test('lists the most used tags when the text is empty', async () => {
    await createUser(server.context, { methods: ['X-ray diffraction'] });

    expect((await listMethods(''))[0]?.label).toBe('X-ray diffraction');
  });

  test('suggests a custom tag once three users have it', async () => {
    await createUser(server.context, { methods: ['Moth tickling'] });
    await createUser(server.context, { methods: ['moth-tickling'] });
    expect(await listMethods('moth tick')).toEqual([]);

    await createUser(server.context, { methods: ['MOTH TICKLING'] });

    expect(await listMethods('moth tick')).toMatchObject([
      { label: 'Moth tickling', userCount: 3 },
    ]);
  });

  test.each(['%', '\0'])('lists nothing for %j', async (q) => {
    expect(await listMethods(q)).toEqual([]);
  });

  test('continues after the cursor', async () => {
    const client = server.as(await createUser(server.context));
    const { items } = (await client.get('/tags?kind=field&limit=2')).body as { items: Tag[] };
    const { nextCursor } = (await client.get('/tags?kind=field&limit=1')).body;

    const { body } = await client.get(`/tags?kind=field&limit=1&cursor=${nextCursor}`);

    expect(body.items).toEqual(items.slice(1));
  });
});

describe('resolveTags', () => {
  test('resolves spellings and aliases of a tag to one id', async () => {
    expect(await resolveMethods(['xrd', 'PXRD', 'X-Ray Diffraction'])).toHaveLength(1);
  });

  test('resolves the singular of a label to its tag', async () => {
    const labels = ['randomised controlled trial', 'Randomised controlled trials'];

    expect(await resolveMethods(labels)).toHaveLength(1);
  });

  test('keeps a label with a decimal point apart from an earlier one without it', async () => {
    const earlierIds = await resolveMethods(['15 T magnet']);

    expect(await resolveMethods(['1.5 T magnet'])).not.toEqual(earlierIds);
  });

  test('keeps C, C++ and C# apart', async () => {
    expect(await resolveMethods(['C', 'C++', 'C#'])).toHaveLength(3);
  });

  test.each(['SEM', '???'])('throws a field error for "%s"', async (label) => {
    await expect(resolveMethods([label])).rejects.toMatchObject({
      status: 422,
      fieldErrors: { methods: expect.stringContaining(label) as string },
    });
  });

  test('creates each custom tag once for simultaneous transactions', async () => {
    const labels = ['Moth tickling', 'Newt juggling'];

    const results = await Promise.all(
      [labels, labels.toReversed(), labels].map((orderedLabels) =>
        runTransaction(server.context, (context) =>
          resolveTags(context, 'method', orderedLabels, 'methods'),
        ),
      ),
    );

    expect(new Set(results.flat()).size).toBe(2);
  });
});

describe('purgeUnusedCustomTags', () => {
  test('deletes only the custom tags that no user and no task has', async () => {
    const suspendedAt = server.clock.now();
    const owner = await createUser(server.context, { methods: ['Kept 1'], suspendedAt });
    await createTask(server.context, owner, { techniques: ['Kept 2'], status: 'closed' });
    await resolveMethods(['Unused']);

    await purgeUnusedCustomTags(server.context);

    expect(
      await server.context.db.select().from(tags).where(eq(tags.isCustom, true)).orderBy(tags.key),
    ).toMatchObject([{ label: 'Kept 1' }, { label: 'Kept 2' }]);
  });

  test('keeps a tag that an open transaction has resolved', async () => {
    const [tagId] = await resolveMethods(['Moth tickling']);

    await runTransaction(server.context, async (context) => {
      await resolveTags(context, 'method', ['Moth tickling'], 'methods');
      await purgeUnusedCustomTags(server.context);
    });

    expect(await resolveMethods(['Moth tickling'])).toEqual([tagId]);
  });
});

describe('loadVocabulary', () => {
  test('changes nothing when it runs again', async () => {
    const expectedRows = await server.context.db.select().from(tags).orderBy(tags.id);

    await loadVocabulary(server.context.db);

    expect(await server.context.db.select().from(tags).orderBy(tags.id)).toEqual(expectedRows);
  });

  test.each([
    ['a custom tag', true],
    ['a former label', false],
  ])('merges %s that has become an alias', async (_, isCustom) => {
    const { db } = server.context;
    const targetId = getFirstRow(await resolveMethods(['X-ray diffraction']));
    const sourceId = await insertMethod('pxrd', isCustom);
    const owner = await createUser(server.context, { methodIds: [sourceId] });
    await createUser(server.context, { methodIds: [sourceId, targetId] });
    await createTask(server.context, owner, { techniqueIds: [sourceId] });

    await loadVocabulary(db);

    expect(await resolveMethods(['PXRD'])).toEqual([targetId]);
    expect(await db.select().from(users)).toMatchObject([
      { methodIds: [targetId] },
      { methodIds: [targetId] },
    ]);
    expect(await db.select().from(tasks)).toMatchObject([{ techniqueIds: [targetId] }]);
    expect(await db.select().from(tags).where(eq(tags.id, targetId))).toMatchObject([
      { userCount: 2 },
    ]);
  });

  test('keeps a custom tag that has become an alias of several tags', async () => {
    const methodIds = [await insertMethod('sem', true)];
    await createUser(server.context, { methodIds });

    await loadVocabulary(server.context.db);

    expect(await server.context.db.select().from(users)).toMatchObject([{ methodIds }]);
  });
});
