import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { ParserPool } from './ParserPool.ts';

const server = setUpTestServer();
const TIDES = { title: 'Tides', year: 2020 };
let author;

beforeEach(async () => {
  author = await createUser(server.context);
});

const postImport = (body) => server.as(author).post('/me/publications/import', body);
const listPublications = async () =>
  (await server.as(author).get(`/users/${author.id}/publications`)).body.items;

test('importPublications fills in only the missing fields of a stored work', async () => {
  await postImport({ items: [{ ...TIDES, url: 'https://example.org/mine' }] });

  await postImport({
    items: [
      { title: 'TIDES', year: 2020, venue: 'Ocean Notes', doi: '10.5555/t', url: 'example.org/b' },
    ],
  });

  expect(await listPublications()).toMatchObject([
    { ...TIDES, venue: 'Ocean Notes', doi: '10.5555/t', url: 'https://example.org/mine' },
  ]);
});

test('importPublications fills in the missing fields of an earlier item', async () => {
  await postImport({ items: [TIDES, { ...TIDES, doi: '10.5555/t' }] });

  expect(await listPublications()).toMatchObject([{ doi: '10.5555/t' }]);
});

test('importPublications stores two chapters with their book’s DOI once each', async () => {
  const items = ['Tides', 'Waves'].map((title) => ({ title, year: 2020, doi: '10.5555/book' }));

  const response = await postImport({ items: [...items, ...items] });

  expect(response.body).toEqual({ importedCount: 2, duplicateCount: 2 });
});

test('importPublications accepts 2,000 previewed items with 30 keywords each', async () => {
  const items = Array.from({ length: 2000 }, (_, index) => ({
    title: `Study ${index} of "[{,}]" \\`,
    venue: '',
    year: 2020,
    doi: null,
    url: null,
    keywords: Array(30).fill('tides'),
    duplicateIn: null,
    addsDetails: false,
  }));

  expect((await postImport({ items })).body.importedCount).toBe(2000);
});

test.each([
  ['nested arrays', '['.repeat(2_500_000) + ']'.repeat(2_500_000)],
  ['sibling objects', `[${'{},'.repeat(1_600_000)}{}]`],
])('importPublications returns 413 for 5 MB of %s', async (_name, json) => {
  expect((await postImport(Buffer.from(`{"items":${json}}`))).status).toBe(413);
});

test('importPublications returns 429 after 120 requests in an hour, refused ones included', async () => {
  for (let index = 0; index < 120; index += 1) await postImport({ items: 'invalid' });

  expect((await postImport({ items: [TIDES] })).status).toBe(429);
});

test('parsePublications aborts the parser’s signal when the connection closes', async () => {
  const parseFile = vi.spyOn(ParserPool.prototype, 'parseFile');
  onTestFinished(() => parseFile.mockRestore());
  const controller = new AbortController();
  const entries = '@article{a,title={$x$},year=2020}\n'.repeat(5000);
  const response = fetch(`${server.url}/me/publications/parse`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${author.token}`,
      'content-type': 'application/octet-stream',
    },
    body: entries,
    signal: controller.signal,
  });
  await vi.waitUntil(() => parseFile.mock.calls.length > 0, { timeout: 10_000 });

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
  expect(await parseFile.mock.results[0].value).toEqual({
    refusal: expect.stringContaining('interrupted'),
  });
});
