import { expect, test } from 'vitest';
import { createBlock, createConnection, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { getBadgeDomain, recomputeEmailDomain } from '../users/emailDomain.ts';

const server = setUpTestServer();
const DEGREE = { degree: 'PhD', institution: 'Example University', startYear: 2015, endYear: 2019 };

async function createClient(overrides = {}) {
  return server.as(await createUser(server.context, overrides));
}

test('updateMe completes the profile once it has both a name and a field', async () => {
  const api = await createClient({ displayName: '', fields: [], profileCompletedAt: null });

  const withName = await api.patch('/me', { displayName: ' Ada \n Example ' });
  const withField = await api.patch('/me', { fields: ['History'] });

  expect(withName.body).toMatchObject({ displayName: 'Ada Example', isProfileComplete: false });
  expect(withField.body.isProfileComplete).toBe(true);
});

test('updateMe resolves aliases and removes duplicates', async () => {
  const api = await createClient();

  const { body } = await api.patch('/me', {
    methods: ['xrd', 'PXRD'],
    skills: ['Python', 'python', 'R'],
  });

  expect(body).toMatchObject({ methods: ['X-ray diffraction'], skills: ['Python', 'R'] });
});

test('updateMe keeps the properties that the request omits', async () => {
  const api = await createClient();
  const before = await api.patch('/me', {
    bio: 'Hello',
    orcid: '0000-0000-0000-108X',
    education: [DEGREE],
    showsEmailDomain: true,
  });

  expect((await api.patch('/me', {})).body).toEqual(before.body);
});

test('updateMe ignores properties that a user cannot set', async () => {
  const api = await createClient();

  const { body } = await api.patch('/me', { isModerator: true, emailDomain: 'example.edu' });

  expect(body).toMatchObject({ isModerator: false, emailDomain: null });
});

test.each([
  ['displayName', { displayName: 'A' }],
  ['displayName', { displayName: '\u200b\u3164' }],
  ['displayName', { displayName: '字'.repeat(61) }],
  ['fields', { fields: [] }],
  ['bio', { bio: 'x'.repeat(1001) }],
  ['careerStage', { careerStage: 'dean' }],
  ['orcid', { orcid: '0000-0000-0000-1081' }],
  ['orcid', { orcid: '0000-0000' }],
  ['orcid', { orcid: '10000-0000-0000-108X' }],
  ['orcid', { orcid: '0000-0000-0000-108X, 0000-0002-1825-0097' }],
  ['education', { education: Array(21).fill(DEGREE) }],
  ['education.0.endYear', { education: [{ ...DEGREE, endYear: 2014 }] }],
])('updateMe returns 422 naming %s for an invalid value (%#)', async (name, update) => {
  const response = await (await createClient()).patch('/me', update);

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, [name]]);
});

test.each([
  '0000-0000-0000-108X',
  '000000000000108x',
  ' https://orcid.org/0000-0000-0000-108X ',
  'https://orcid.org/my-orcid?orcid=0000-0000-0000-108X',
  'https://orcid.org/0000-0000-0000-108X?lang=en',
  'ORCID: 0000-0000-0000-108X',
  '\u202A0000–0000–0000–108X\u200B',
])('updateMe accepts the ORCID iD %j', async (orcid) => {
  const response = await (await createClient()).patch('/me', { orcid });

  expect(response.body.orcid).toBe('0000-0000-0000-108X');
});

test('updateMe replaces education and lists an ongoing entry first', async () => {
  const api = await createClient();
  await api.patch('/me', { education: [{ ...DEGREE, degree: 'BSc' }] });

  const { body } = await api.patch('/me', {
    education: [DEGREE, { ...DEGREE, degree: 'MBA', endYear: null }],
  });

  expect(body.education.map((entry) => entry.degree)).toEqual(['MBA', 'PhD']);
});

test('updateMe shows and hides the email domain on request', async () => {
  const api = await createClient({ email: 'ada@chem.example.edu' });

  expect((await api.patch('/me', { showsEmailDomain: true })).body.emailDomain).toBe(
    'chem.example.edu',
  );
  expect((await api.patch('/me', { showsEmailDomain: false })).body.emailDomain).toBeNull();
});

test('updateMe refuses the badge and saves nothing for a public mail provider', async () => {
  const api = await createClient({ email: 'ada@gmail.com' });

  const response = await api.patch('/me', { showsEmailDomain: true, education: [DEGREE] });

  expect(response.status).toBe(422);
  expect((await api.get('/me')).body).toMatchObject({ availableEmailDomain: null, education: [] });
});

test.each([
  ['ada@nus.edu.sg', 'nus.edu.sg'],
  ['ada@unican.es', 'unican.es'],
  ['ada@tuta.io', null],
  ['ada@fastmail.com', null],
  // A public provider under an academic suffix.
  ['ada@australia.edu', null],
])('getBadgeDomain maps %s to %s', (email, expectedDomain) => {
  expect(getBadgeDomain(email)).toBe(expectedDomain);
});

test.each([
  ['example.edu', 'ada@example.ac.jp', 'example.ac.jp'],
  ['example.edu', 'ada@gmail.com', null],
  [null, 'ada@example.ac.jp', null],
])(
  'recomputeEmailDomain turns the badge %s with the address %s into %s',
  (emailDomain, email, expected) => {
    expect(recomputeEmailDomain({ emailDomain }, email)).toBe(expected);
  },
);

test('getProfile lists the tags that the viewer shares', async () => {
  const user = await createUser(server.context, {
    fields: ['History', 'Materials chemistry'],
    methods: ['XRD'],
  });
  const api = await createClient({ methods: ['XRD'] });

  const { body } = await api.get(`/users/${user.id}`);

  expect(body.sharedTags).toEqual(['Materials chemistry', 'X-ray diffraction']);
});

test('getProfile allows editing for oneself and messaging only for a connection', async () => {
  const [user, unrelatedUser, contact] = await Promise.all(
    [1, 2, 3].map(() => createUser(server.context)),
  );
  await createConnection(server.context, contact, user);
  const getActions = async (viewer) =>
    (await server.as(viewer).get(`/users/${user.id}`)).body.allowedActions;

  expect(await getActions(user)).toEqual(['edit']);
  expect(await getActions(unrelatedUser)).toEqual([
    'follow',
    'connect',
    'invite',
    'report',
    'block',
  ]);
  expect(await getActions(contact)).toEqual(['follow', 'message', 'invite', 'report', 'block']);
});

test.each([
  { hiddenAt: new Date() },
  { suspendedAt: new Date() },
  { deletedAt: new Date() },
  { profileCompletedAt: null },
])('getProfile returns 404 for an unlisted user (%#)', async (overrides) => {
  const user = await createUser(server.context, overrides);

  expect((await (await createClient()).get(`/users/${user.id}`)).status).toBe(404);
});

test('getProfile returns 404 in both directions of a block', async () => {
  const [blocker, blocked] = await Promise.all([1, 2].map(() => createUser(server.context)));
  await createBlock(server.context, blocker, blocked);

  expect((await server.as(blocker).get(`/users/${blocked.id}`)).status).toBe(404);
  expect((await server.as(blocked).get(`/users/${blocker.id}`)).status).toBe(404);
});

test('getProfile gives the owner of a hidden profile the reason', async () => {
  const user = await createUser(server.context, {
    hiddenAt: new Date(),
    hiddenReason: 'Impersonation',
  });

  expect((await server.as(user).get(`/users/${user.id}`)).body.hiddenReason).toBe('Impersonation');
});

test('no profile or network response holds another user’s email address', async () => {
  const user = await createUser(server.context, {
    email: 'private@example.edu',
    emailDomain: 'example.edu',
  });
  const viewer = await createUser(server.context);
  await createConnection(server.context, user, viewer);
  await server.as(user).put(`/users/${viewer.id}/follow`);
  await server.as(viewer).put(`/users/${user.id}/follow`);

  for (const path of [`/users/${user.id}`, '/connections', '/me/followers', '/me/following']) {
    const json = JSON.stringify((await server.as(viewer).get(path)).body);
    expect(json).toContain(user.id);
    expect(json).not.toContain('private@');
  }
});
