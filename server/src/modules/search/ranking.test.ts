import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { searchDocuments, tasks } from '../../db/schema/index.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { LARGE_SCOPE_SIZE, SAMPLE_SIZE } from './analyzeText.ts';
import { RANKED_WINDOW_SIZE } from './rankMatches.ts';

const server = setUpTestServer();
let viewer: TestUser;
let owner: TestUser;

beforeEach(async () => {
  viewer = await createUser(server.context);
  owner = await createUser(server.context);
});

/** Each task is newer than the one before it, so that a tie would list them in reverse. */
async function createTasks(titles: string[]) {
  const text = { objective: '.', deliverables: '.' };
  const { type, startDate, dueDate } = await createTask(server.context, owner, {
    status: 'closed',
  });
  await server.context.db.insert(tasks).values(
    titles.map((title, index) => ({
      ...{ ...text, ownerId: owner.id, title, type, startDate, dueDate },
      createdAt: addMilliseconds(server.clock.now(), Math.floor(index / 2) + Math.min(index, 9)),
    })),
  );
  server.clock.advance(60_000);
}

async function search(query: Record<string, string>) {
  return (await server.as(viewer).get(`/search?${new URLSearchParams(query)}`)).body;
}

async function searchTitles(q: string) {
  return (await search({ q })).items.map((item) => item.title);
}

/** Reads every page, and publishes a better match after each. */
async function readAllPages(q: string) {
  const items = [];
  let cursor = null;
  do {
    const page = await search({ q, limit: '50', ...(cursor && { cursor }) });
    items.push(...page.items);
    cursor = page.nextCursor;
    await createTasks([`${q}, ${q}, ${q}`]);
  } while (cursor);
  return items;
}

describe('GET /search', () => {
  test('lists the tasks with every word before those with some', async () => {
    await createTasks([
      'A long survey of fossil bones from caves, with some XRD',
      'Need XRD on bones',
    ]);

    expect((await search({ q: 'XRD of fossil bones' })).items).toMatchObject([
      { isPartialMatch: false },
      { title: 'Need XRD on bones', isPartialMatch: true },
    ]);
  });

  test('ranks a rare word above a common one', async () => {
    await createTasks(['Zeolite films', 'Clay samples', 'Bone samples', 'Peat samples']);

    expect((await searchTitles('zeolite samples'))[0]).toBe('Zeolite films');
  });

  test('ranks a whole word above a longer one', async () => {
    await createTasks(['Cave art', 'Cave arteries']);

    expect(await searchTitles('art')).toEqual(['Cave art', 'Cave arteries']);
  });

  test('ranks a small word beside its neighbour first', async () => {
    await createTasks(['Vitamin A assay', 'Vitamin D assay']);

    expect(await searchTitles('vitamin A')).toEqual(['Vitamin A assay', 'Vitamin D assay']);
  });

  test('ranks a pasted sentence by its content words', async () => {
    await createTasks(['Radiocarbon dating of peat cores', 'Cores of the stars', 'Who can do it']);

    expect(
      await searchTitles(
        'I am looking for someone who can help us with dating the peat cores that we took.',
      ),
    ).toEqual(['Radiocarbon dating of peat cores', 'Cores of the stars']);
  });

  test('searches for small words when they are all there is', async () => {
    await createTasks(['Staging To Be or Not to Be', 'Counting curlews']);

    expect(await searchTitles('to be or not to be')).toEqual(['Staging To Be or Not to Be']);
  });

  test('finds nothing when only small words are shared', async () => {
    await createTasks(['Dating of the inks']);

    expect(await searchTitles('migration of the curlews')).toEqual([]);
  });

  test('finds nothing when only a single letter or digit is shared', async () => {
    await createTasks(['6 medieval inks']);

    expect(await searchTitles('IL-6')).toEqual([]);
  });

  test('lists a task with a one-letter tag as a partial match', async () => {
    await createTasks(['Port a model to R']);

    expect(await searchTitles('R or Python')).toEqual(['Port a model to R']);
  });

  test('ignores the words after 400 characters, counted as they are normalised', async () => {
    await createTasks(['Zeolite films']);

    expect(await searchTitles(`${'ﷺ'.repeat(30)} zeolite`)).toEqual([]);
  });

  test('corrects a word that matches nothing, and only that word', async () => {
    await createTasks(['Perovskite films', 'Perovskite firms']);

    expect(await search({ q: 'perovksite films' })).toMatchObject({
      items: [
        { title: 'Perovskite films', isPartialMatch: false },
        { title: 'Perovskite firms', isPartialMatch: true },
      ],
      isCorrected: true,
    });
  });

  test('responds alike whether or not a task that the viewer may not see has a word', async () => {
    await createTasks(['Zeolite films', 'Thin films']);
    const queries = ['zeolyte films', 'perovskyte films'].map((q) => ({ q, limit: '1' }));
    const expected = await Promise.all(queries.map(search));
    const blocker = await createUser(server.context);
    await createBlock(server.context, blocker, viewer);

    await createTask(server.context, blocker, { title: 'Zeolyte and perovskite films' });

    expect(await Promise.all(queries.map(search))).toEqual(expected);
  });

  test('ranks the oldest of many matches first when it is the best', async () => {
    await createTasks(['Soil', ...Array(RANKED_WINDOW_SIZE).fill('Soil from many farms')]);

    expect((await searchTitles('soils'))[0]).toBe('Soil');
  });

  test('lists an old task with the initial before one with only the word', async () => {
    await createTasks(['Escherichia coli', 'Coli counts', ...Array(SAMPLE_SIZE).fill('Soil')]);

    expect((await search({ q: 'E. coli' })).items).toMatchObject([
      { title: 'Escherichia coli', isPartialMatch: false },
      { title: 'Coli counts', isPartialMatch: true },
    ]);
  });

  test('reaches every match once while new matches change the weights', async () => {
    await createTasks(
      ['Soil cores', 'Deep soil', 'Ice cores'].flatMap((title) => Array(40).fill(title)),
    );

    const items = await readAllPages('cores soil');

    expect(new Set(items.map((item) => item.id)).size).toBe(120);
    expect(items).toHaveLength(120);
  });
});

describe('GET /search in a large scope', () => {
  beforeEach(async () => {
    // Documents without a task are never listed, but count in the size of the scope.
    await server.context.db.execute(sql`
      insert into ${searchDocuments} (id, scope, created_at, title_key, lexemes)
      select gen_random_uuid(), 'tasks', 'epoch', '', '' from generate_series(1, ${LARGE_SCOPE_SIZE})`);
  });

  test('lists an exact title first although it is the oldest match', async () => {
    await createTasks(['Soil cores', ...Array(RANKED_WINDOW_SIZE).fill('Soil cores, soil cores')]);

    expect((await searchTitles('soil CORES!'))[0]).toBe('Soil cores');
  });

  test('lists an old task with a rare word before those with a common one', async () => {
    await createTasks(['Zeolite films', ...Array(SAMPLE_SIZE).fill('Soil')]);

    expect((await searchTitles('zeolite soil'))[0]).toBe('Zeolite films');
  });

  test('reaches every match once while new matches arrive', async () => {
    const titles = [
      ...Array(RANKED_WINDOW_SIZE + 7).fill('Soil with deep cores'),
      ...Array(RANKED_WINDOW_SIZE + 7).fill('Soil'),
      'Ice cores',
    ];
    await createTasks(titles);

    const items = await readAllPages('soil cores');

    expect(items.map((item) => item.title).sort()).toEqual(titles.sort());
    expect(new Set(items.map((item) => item.id)).size).toBe(titles.length);
  });
});
