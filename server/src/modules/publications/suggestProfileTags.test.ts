import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function importAndSuggest(publications: object[]) {
  const client = server.as(await createUser(server.context, { profileCompletedAt: null }));
  const items = publications.map((fields, index) => ({
    title: 'Notes',
    year: 1900 + index,
    ...fields,
  }));
  await client.post('/me/publications/import', { items });
  return (await client.get('/me/tag-suggestions')).body.items;
}

test('GET /me/tag-suggestions reads titles, keywords and venues', async () => {
  const items = await importAndSuggest([
    { title: 'Dendrochronology of oaks', venue: 'Ecology Notes', keywords: ['increment borer'] },
  ]);

  expect(items).toEqual([
    { kind: 'field', label: 'Ecology', publicationCount: 1 },
    { kind: 'method', label: 'Dendrochronology', publicationCount: 1 },
    { kind: 'instrument', label: 'Increment borer', publicationCount: 1 },
  ]);
});

test('GET /me/tag-suggestions ranks by papers, not by mentions', async () => {
  const items = await importAndSuggest([
    { title: 'Epigraphy and more epigraphy', keywords: ['epigraphy'] },
    { title: 'Papyrology' },
    { keywords: ['papyrology'] },
  ]);

  expect(items).toMatchObject([
    { label: 'Papyrology', publicationCount: 2 },
    { label: 'Epigraphy', publicationCount: 1 },
  ]);
});

test('GET /me/tag-suggestions takes an everyday word for a field in a venue, not in a title', async () => {
  const items = await importAndSuggest([{ title: 'A new design', venue: 'Journal of Philosophy' }]);

  expect(items).toMatchObject([{ label: 'Philosophy' }]);
});

test('GET /me/tag-suggestions leaves out what one paper of a long list shows', async () => {
  const items = await importAndSuggest([
    ...Array(20).fill({ title: 'Papyrology' }),
    { title: 'Epigraphy' },
  ]);

  expect(items).toMatchObject([{ label: 'Papyrology' }]);
});

test('GET /me/tag-suggestions ignores the publications of others', async () => {
  await importAndSuggest([{ title: 'Papyrology' }]);

  expect(await importAndSuggest([])).toEqual([]);
});

test('GET /me/tag-suggestions stops reading after 12,000 words of the latest papers', async () => {
  const items = await importAndSuggest([
    { title: 'Epigraphy', year: 2022 },
    ...Array.from({ length: 15 }, (_, paperIndex) => ({
      year: 2021,
      title: Array.from(
        { length: 5 },
        (_, index) => `${paperIndex} ${index}${' q'.repeat(90)}`,
      ).join(';'),
      keywords: Array.from(
        { length: 10 },
        (_, index) => `${paperIndex} ${index}${' q'.repeat(45)}`,
      ),
    })),
    { title: 'Papyrology', year: 2020 },
  ]);

  expect(items).toMatchObject([{ label: 'Epigraphy' }]);
});
