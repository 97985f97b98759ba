import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { users } from '../../db/schema/index.ts';

const server = setUpTestServer();

async function createSharedTask(overrides = {}, ownerOverrides = {}) {
  const owner = await createUser(server.context, ownerOverrides);
  return createTask(server.context, owner, { visibility: 'link', ...overrides });
}

async function getPage(taskId: string): Promise<string> {
  return (await server.anonymous.get(`/web/tasks/${taskId}`)).body;
}

async function expectBlankPage(taskId: string) {
  const unknownId = randomUUID();
  expect((await getPage(taskId)).replace(taskId, unknownId)).toBe(await getPage(unknownId));
}

test('GET /web/tasks/{id} shows a task that is shared by link', async () => {
  const task = await createSharedTask(
    {
      techniques: ['X-ray diffraction'],
      startDate: '2031-01-18',
      dueDate: '2031-03-12',
      openTo: ['coauthorship', 'paid_work'],
      status: 'in_progress',
    },
    { displayName: 'Aditi Nair', affiliation: 'Example University' },
  );

  const page = await getPage(task.id);

  for (const text of [
    task.title,
    task.objective,
    'Aditi Nair',
    '>AN</span>',
    'Example University',
    'X-ray diffraction',
    '18 Jan – 12 Mar 2031',
    'Open to co-authorship or paid work',
    'In progress',
    `href="etal://tasks/${task.id}"`,
  ]) {
    expect(page).toContain(text);
  }
});

test('GET /web/tasks/{id} has Open Graph tags and noindex', async () => {
  const task = await createSharedTask({ objective: `Line one\n\n${'𝛼'.repeat(300)}` });

  const page = await getPage(task.id);

  expect(page).toContain('<meta name="robots" content="noindex" />');
  expect(page).toContain(`"og:title" content="${task.title}"`);
  expect(page).toContain(`"og:description" content="Line one ${'𝛼'.repeat(191)}…"`);
  expect(page).toContain(`"og:url" content="${server.url}/web/tasks/${task.id}"`);
});

test('GET /web/tasks/{id} omits the private details, the deliverables and the address', async () => {
  const task = await createSharedTask(
    { privateDetails: 'zqx hypothesis', deliverables: 'zqx patterns' },
    { email: 'zqx@example.org' },
  );

  expect(await getPage(task.id)).not.toContain('zqx');
});

test('GET /web/tasks/{id} escapes every text of the user', async () => {
  const text = '"><i>in situ</i>';
  const task = await createSharedTask(
    { title: text, objective: text, techniques: [text] },
    { displayName: text, affiliation: text },
  );

  const page = await getPage(task.id);

  expect(page).toContain('&quot;&gt;&lt;i&gt;in situ');
  expect(page).not.toContain('<i>');
});

test.each([
  ['invited-only', { visibility: 'invited' }],
  ['hidden', { hiddenAt: new Date() }],
  ['deleted', { deletedAt: new Date() }],
])('GET /web/tasks/{id} is the blank page when the task is %s', async (_, overrides) => {
  await expectBlankPage((await createSharedTask(overrides)).id);
});

test.each(['hiddenAt', 'suspendedAt', 'deletedAt'])(
  'GET /web/tasks/{id} is the blank page when the owner has %s',
  async (column) => {
    const task = await createSharedTask();
    await server.context.db
      .update(users)
      .set({ [column]: server.clock.now() })
      .where(eq(users.id, task.ownerId));

    await expectBlankPage(task.id);
  },
);
