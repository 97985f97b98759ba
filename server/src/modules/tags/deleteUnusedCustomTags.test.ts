import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tags } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { deleteAccount } from '../account/deletion/deleteAccount.ts';
import { purgeUnusedCustomTags } from './deleteUnusedCustomTags.ts';
import { resolveTags } from './resolveTags.ts';

const server = setUpTestServer();

function listCustomTags() {
  return server.context.db.select({ label: tags.label }).from(tags).where(eq(tags.isCustom, true));
}

test.each([
  ['deleteAccount', (context, user) => deleteAccount(context, user.id)],
  ['purgeUnusedCustomTags', (context) => purgeUnusedCustomTags(context)],
])("%s does not lock the custom tag of another user's task", async (_name, run) => {
  const user = await createUser(server.context, { methods: ['Own method'] });
  await createTask(server.context, await createUser(server.context), { techniques: ['In use'] });

  const unlockedTags = await runTransaction(server.context, async (context) => {
    await run(context, user);
    return server.context.db.execute(
      sql`select from tags where label = 'In use' for key share skip locked`,
    );
  });

  expect(unlockedTags.rowCount).toBe(1);
});

test("deleteAccount deletes the custom tag of the user's offering", async () => {
  const user = await createUser(server.context);
  await createTestOffering(server.context, user, { methods: ['Moth tickling'] });
  expect(await listCustomTags()).toEqual([{ label: 'Moth tickling' }]);

  await server.as(user).delete('/me');

  expect(await listCustomTags()).toEqual([]);
});

test('purgeUnusedCustomTags deletes more tags than one batch holds', async () => {
  const labels = Array.from({ length: 450 }, (_, index) => `Unused ${index}`);
  await resolveTags(server.context, 'method', labels, 'methods');

  await purgeUnusedCustomTags(server.context);

  expect(await listCustomTags()).toEqual([]);
});
