import { describe, expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function listTags(kind: string, q: string, user?) {
  const client = server.as(user ?? (await createUser(server.context, { fields: [] })));
  return (await client.get(`/tags?kind=${kind}&q=${encodeURIComponent(q)}`)).body.items;
}

async function listLabels(kind: string, q: string) {
  return (await listTags(kind, q)).map((tag) => tag.label);
}

describe('GET /tags', () => {
  test.each([
    ['field', 'Urology', 'Neurology'],
    ['method', 'Coding', 'Amplicon sequencing'],
    ['method', 'Coding', 'Text encoding'],
    ['field', 'Art', 'Earth science'],
    ['field', 'Physics', 'Geophysics'],
  ])('does not match the %s %j inside a word of %j', async (kind, q, label) => {
    expect(await listLabels(kind, q)).not.toContain(label);
  });

  test.each([
    ['field', 'behavior', 'Animal behaviour'],
    ['method', 'vapor deposition', 'Chemical vapour deposition'],
    ['method', 'xray diff', 'X-ray diffraction'],
    ['instrument', 'sequencers', 'Sanger sequencer'],
    ['instrument', 'DNA sequencer', 'Short-read sequencer'],
  ])('matches the %s %j at the start of a word of %j', async (kind, q, label) => {
    expect(await listLabels(kind, q)).toContain(label);
  });

  test('lists a matching label before a more used tag with a matching alias', async () => {
    await createUser(server.context, { fields: ['Heritage science'] });

    expect(await listLabels('field', 'Art')).toEqual([
      'Art history',
      'Artificial intelligence',
      'Heritage science',
    ]);
  });

  test.each([
    ['field', 'Art', 'Heritage science', 'Art conservation'],
    ['method', 'Go', 'Remote sensing', 'Google Earth Engine'],
    ['instrument', 'Laser', 'Metal 3D printer', 'Laser powder bed fusion system'],
  ])('shows for the %s %j that %j matched as %j', async (kind, q, label, expectedAlias) => {
    const tag = (await listTags(kind, q)).find((item) => item.label === label);

    expect(tag).toMatchObject({ isExactMatch: false });
    expect(tag.aliases[0]).toBe(expectedAlias);
  });

  test.each([
    ['Bruker Avance', 'NMR spectrometer'],
    ['rigaku smartlab', 'Diffractometer'],
    ['Titan Krios', 'Cryo-electron microscope'],
  ])('finds the model %j as %j', async (q, label) => {
    expect((await listTags('instrument', q))[0]).toMatchObject({ label, isExactMatch: true });
  });

  test('starts with broad disciplines while no field is used', async () => {
    expect((await listLabels('field', '')).slice(0, 3)).toEqual([
      'Biology',
      'Chemistry',
      'Medicine',
    ]);
  });

  test('shows the stored label of a custom tag that another profile has', async () => {
    await createUser(server.context, { instruments: ['nanosims 50l'] });

    expect(await listTags('instrument', 'NanoSIMS 50L')).toMatchObject([
      { label: 'nanosims 50l', isExactMatch: true },
    ]);
  });

  test('shows the stored label of a custom tag that another user’s task has', async () => {
    const owner = await createUser(server.context);
    await createTask(server.context, owner, { instruments: ['nanosims 50l'] });

    expect(await listLabels('instrument', 'NanoSIMS 50L')).toEqual(['nanosims 50l']);
  });

  test('does not show a custom tag that only the viewer has', async () => {
    const user = await createUser(server.context, { instruments: ['nanosims 50l'] });

    expect(await listTags('instrument', 'NanoSIMS 50L', user)).toEqual([]);
  });
});

describe('GET /tags/common', () => {
  async function listCommonLabels(query: string) {
    const user = await createUser(server.context, { fields: [], profileCompletedAt: null });
    return (await server.as(user).get(`/tags/common${query}`)).body.items.map((tag) => tag.label);
  }

  async function createTwoUsers(fields: string[], methods: string[]) {
    await createUser(server.context, { fields, methods });
    await createUser(server.context, { fields, methods });
  }

  test('lists the broad disciplines without fields', async () => {
    expect(await listCommonLabels('')).toEqual(expect.arrayContaining(['Biology', 'History']));
  });

  test('lists the typical tags of the discipline of a field that nobody has', async () => {
    expect(await listCommonLabels('?fields=Medieval history')).toEqual(
      expect.arrayContaining(['Palaeography', 'Book scanner']),
    );
  });

  test('lists first what people in the field use, and not what others use', async () => {
    await createTwoUsers(['Medieval history'], ['Codicology']);
    await createTwoUsers(['Virology'], ['PCR']);

    const labels = await listCommonLabels('?fields=Medieval history');

    expect(labels[0]).toBe('Codicology');
    expect(labels).not.toContain('PCR');
  });

  test('does not list a custom tag of fewer than three profiles', async () => {
    await createTwoUsers(['Medieval history'], ['Moth tickling']);

    expect(await listCommonLabels('?fields=Medieval history')).not.toContain('Moth tickling');
  });

  test('lists nothing for an unknown field', async () => {
    expect(await listCommonLabels('?fields=Mothology')).toEqual([]);
  });
});
