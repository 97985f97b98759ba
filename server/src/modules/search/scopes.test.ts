import { beforeEach, expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { updateUser } from '../users/updateUser.ts';

const server = setUpTestServer();
const MATCHING_VALUES = {
  methods: ['X-ray diffraction'],
  instruments: ['Home-built furnace'],
  country: 'JP',
};
const FILTERS = ['method=PXRD', 'instrument=home-built furnace', 'country=JP'];
let viewer, owner;

beforeEach(async () => {
  viewer = await createUser(server.context);
  owner = await createUser(server.context, { country: 'SE' });
});

async function searchIds(query) {
  const { body } = await server.as(viewer).get(`/search?${query}`);
  return body.items.map((item) => item.id);
}

test.each(FILTERS)('search filters researchers by %s', async (filter) => {
  const researcher = await createUser(server.context, MATCHING_VALUES);

  expect(await searchIds(`scope=researchers&${filter}`)).toEqual([researcher.id]);
});

test('search finds a researcher by the country that updateMe stored', async () => {
  await server.as(owner).patch('/me', { country: 'KE' });

  expect(await searchIds('scope=researchers&country=KE')).toEqual([owner.id]);
});

test.each([...FILTERS, 'workMode=remote'])('search filters offerings by %s', async (filter) => {
  const id = await createTestOffering(server.context, owner, {
    ...MATCHING_VALUES,
    workMode: 'remote',
  });
  await createTestOffering(server.context, owner);

  expect(await searchIds(`scope=offerings&${filter}`)).toEqual([id]);
});

test.each(['cryoprobe', 'friday', 'XRD', 'cryoprboe'])(
  'search finds an offering by "%s"',
  async (text) => {
    const id = await createTestOffering(server.context, owner, MATCHING_VALUES);
    await createTestOffering(server.context, owner, {
      title: 'Latin lessons',
      description: 'Online.',
    });

    expect(await searchIds(`scope=offerings&q=${text}`)).toEqual([id]);
  },
);

test('search follows an edit of an offering', async () => {
  const id = await createTestOffering(server.context, owner);

  await server.as(owner).patch(`/me/offerings/${id}`, { title: 'Glovebox time' });

  expect(await searchIds('scope=offerings&q=glovebox')).toEqual([id]);
  expect(await searchIds('scope=offerings&q=cryoprobe')).toEqual([]);
});

test.each([
  ['unavailable', (id) => server.as(owner).patch(`/me/offerings/${id}`, { isAvailable: false })],
  ['deleted', (id) => server.as(owner).delete(`/me/offerings/${id}`)],
  ['of a blocking user', () => createBlock(server.context, owner, viewer)],
  [
    'of a suspended user',
    () => updateUser(server.context, owner, { suspendedAt: server.clock.now() }),
  ],
])('search omits an offering that is %s', async (_, changeState) => {
  await changeState(await createTestOffering(server.context, owner));

  expect(await searchIds('scope=offerings')).toEqual([]);
});
