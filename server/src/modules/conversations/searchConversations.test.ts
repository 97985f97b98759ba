import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCollaboration, createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tasks, users } from '../../db/schema/index.ts';

const server = setUpTestServer();

async function setUpConversation() {
  const owner = await createUser(server.context, { displayName: 'Greta Brückner' });
  const viewer = await createUser(server.context);
  const task = await createTask(server.context, owner, { title: 'X-ray study of fossil bones' });
  await createCollaboration(server.context, task, viewer);

  async function countMatches(text: string) {
    const { body } = await server.as(viewer).get(`/conversations?q=${encodeURIComponent(text)}`);
    return body.items.length;
  }
  return { owner, task, countMatches };
}

test.each([
  ['a name without its accent', 'bruckner', 1],
  ['the start of a word of the title', 'foss', 1],
  ['words of the name and the title in any order', 'bones greta x ray', 1],
  ['a word that neither has', 'greta coral', 0],
  ['a LIKE wildcard', '%', 0],
])('GET /conversations searched for %s (%s) returns %i items', async (_name, text, itemCount) => {
  const { countMatches } = await setUpConversation();

  expect(await countMatches(text)).toBe(itemCount);
});

test('GET /conversations does not match the name of a hidden profile', async () => {
  const { owner, countMatches } = await setUpConversation();
  const hiddenAt = server.context.clock.now();
  await server.context.db.update(users).set({ hiddenAt }).where(eq(users.id, owner.id));

  expect(await countMatches('greta')).toBe(0);
});

test('GET /conversations does not match the title of a hidden task', async () => {
  const { task, countMatches } = await setUpConversation();
  const hiddenAt = server.context.clock.now();
  await server.context.db.update(tasks).set({ hiddenAt }).where(eq(tasks.id, task.id));

  expect(await countMatches('fossil')).toBe(0);
});
