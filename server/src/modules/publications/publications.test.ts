import { beforeEach, expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const TIDES = { title: 'Tides', venue: 'Ocean Notes', year: 2020 };
let author;
let api;

beforeEach(async () => {
  author = await createUser(server.context);
  api = server.as(author);
});

function buildItems(itemCount: number, prefix = 'Study') {
  return Array.from({ length: itemCount }, (_, index) => ({
    title: `${prefix} ${index} ${'of tidal mixing '.repeat(10)}`,
    year: 2000 + (index % 3),
  }));
}

const getPublicationCount = async () => (await api.get('/me')).body.publicationCount;

const parseFile = (content: string) =>
  api.post('/me/publications/parse', Buffer.from(content), {
    'content-type': 'application/octet-stream',
  });

test.each([
  [
    'https://doi.org/10.5555/(SICI)1234-5678(1999)23+<91::AID-AB4>3.0.CO;2-C',
    '10.5555/(SICI)1234-5678(1999)23+<91::AID-AB4>3.0.CO;2-C',
    'https://doi.org/10.5555/(SICI)1234-5678(1999)23%2B%3C91%3A%3AAID-AB4%3E3.0.CO%3B2-C',
  ],
  ['doi:10.5555/X', '10.5555/X', 'https://doi.org/10.5555/X'],
  ['10.5555/a#b?c', '10.5555/a#b?c', 'https://doi.org/10.5555/a%23b%3Fc'],
])('createPublication stores the DOI %s bare and encodes its link', async (input, doi, link) => {
  const response = await api.post('/me/publications', { ...TIDES, doi: input });

  expect(response.body).toMatchObject({ doi, link });
});

test.each([
  ['doi', 'not a doi'],
  ['url', 'javascript:alert(1)'],
  ['url', 'ftp://example.org/paper'],
  ['year', 20],
  ['title', '  '],
])('createPublication returns 422 naming %s when it is %j', async (name, value) => {
  const response = await api.post('/me/publications', { ...TIDES, [name]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, [name]]);
});

test('createPublication stores one row when the same work is sent five times at once', async () => {
  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map(() => api.post('/me/publications', TIDES)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
  expect(await getPublicationCount()).toBe(1);
});

test('updatePublication changes only the given properties', async () => {
  const { body } = await api.post('/me/publications', {
    ...TIDES,
    doi: '10.5555/X',
    url: 'example.org/a',
  });

  const response = await api.patch(`/me/publications/${body.id}`, { year: 2021, doi: '' });

  expect(response.body).toMatchObject({
    ...TIDES,
    year: 2021,
    doi: null,
    link: 'https://example.org/a',
  });
});

test('updatePublication returns 404 for another user’s publication', async () => {
  const { body } = await api.post('/me/publications', TIDES);
  const unrelatedUser = server.as(await createUser(server.context));

  expect((await unrelatedUser.patch(`/me/publications/${body.id}`, { year: 1999 })).status).toBe(
    404,
  );
});

test('deletePublication removes only the viewer’s own publication', async () => {
  const { body } = await api.post('/me/publications', TIDES);

  await server.as(await createUser(server.context)).delete(`/me/publications/${body.id}`);
  expect((await api.get(`/me/publications/${body.id}`)).status).toBe(200);

  await api.delete(`/me/publications/${body.id}`);
  expect(await getPublicationCount()).toBe(0);
});

test('listPublications pages through every row, the latest year first', async () => {
  await api.post('/me/publications/import', { items: buildItems(5) });
  const path = `/users/${author.id}/publications?limit=3`;

  const firstPage = (await api.get(path)).body;
  const secondPage = (await api.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

  const years = [...firstPage.items, ...secondPage.items].map((item) => item.year);
  expect([years, secondPage.nextCursor]).toEqual([[2002, 2001, 2001, 2000, 2000], null]);
});

test('listPublications returns 404 to a blocked viewer', async () => {
  const viewer = await createUser(server.context);
  await createBlock(server.context, author, viewer);

  expect((await server.as(viewer).get(`/users/${author.id}/publications`)).status).toBe(404);
});

test('importPublications leaves out duplicates of stored and of earlier items', async () => {
  await api.post('/me/publications', TIDES);
  const waves = { title: 'Waves', year: 2020, doi: '10.5555/w' };

  const response = await api.post('/me/publications/import', {
    items: [
      { ...TIDES, title: 'TIDES', doi: '10.5555/t' },
      waves,
      waves,
      { ...waves, doi: '10.5555/w2' },
    ],
  });

  expect(response.body).toEqual({ importedCount: 2, duplicateCount: 2 });
});

test('importPublications accepts 2,000 items in a body over 256 kB', async () => {
  await api.post('/me/publications/import', { items: buildItems(2000) });

  expect(await getPublicationCount()).toBe(2000);
});

test('importPublications stores nothing of a concurrent batch that would pass the limit', async () => {
  const responses = await Promise.all(
    ['First', 'Second'].map((prefix) =>
      api.post('/me/publications/import', { items: buildItems(1001, prefix) }),
    ),
  );

  expect(responses.find((response) => response.status === 422).body.message).toContain('2,000');
  expect(await getPublicationCount()).toBe(1001);
});

test('parsePublications marks a stored work and stores nothing', async () => {
  await api.post('/me/publications', TIDES);

  const response = await parseFile(
    '@article{a,title={Tides},year=2020}\n@article{b,title={Waves},year=2020}',
  );

  expect(response.body.items.map((item) => item.duplicateIn)).toEqual(['profile', null]);
  expect(await getPublicationCount()).toBe(1);
});

test('parsePublications returns 422 for a file of another kind', async () => {
  const response = await parseFile('title,year');

  expect([response.status, response.body.message]).toEqual([
    422,
    expect.stringContaining('BibTeX'),
  ]);
});

test('parsePublications returns 413 naming the limit for a file over 5 MB', async () => {
  const response = await parseFile(' '.repeat(5 * 1024 * 1024 + 1));

  expect([response.status, response.body.message]).toEqual([413, expect.stringContaining('5 MB')]);
});

test('createPublication succeeds during profile setup', async () => {
  const newUser = await createUser(server.context, { profileCompletedAt: null });

  expect((await server.as(newUser).post('/me/publications', TIDES)).status).toBe(201);
});
