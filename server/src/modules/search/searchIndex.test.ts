import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { publications, searchDocuments, searchWords, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { deleteOrphanedSearchWords } from './deleteOrphanedSearchWords.ts';

const server = setUpTestServer();

async function readIndexText(): Promise<string> {
  const { db } = server.context;
  return JSON.stringify([
    await db.select().from(searchDocuments),
    await db.select().from(searchWords),
  ]);
}

async function markDeleted(user: { id: string }): Promise<void> {
  await server.context.db
    .update(users)
    .set({ deletedAt: server.clock.now() })
    .where(eq(users.id, user.id));
}

async function insertPublications(
  user: { id: string },
  titles: string[],
  year = 2020,
): Promise<void> {
  await server.context.db
    .insert(publications)
    .values(titles.map((title) => ({ userId: user.id, title, year, createdAt: new Date() })));
}

describe('the search triggers', () => {
  test('keep no word of a deleted user', async () => {
    const user = await createUser(server.context, { displayName: 'Quillon Zarathy' });
    await insertPublications(user, ['Xylophage beetles']);
    expect(await readIndexText()).toContain('xylophage');

    await markDeleted(user);

    expect(await readIndexText()).not.toMatch(/quillon|zarath|xylophag/);
  });

  test('keep no word of a hidden task', async () => {
    await createTask(server.context, await createUser(server.context), { title: 'Xylophages' });

    await server.context.db.update(tasks).set({ hiddenAt: server.clock.now() });

    expect(await readIndexText()).not.toContain('xylophag');
  });

  test('keep no word of a deleted publication', async () => {
    await insertPublications(await createUser(server.context), ['Xylophage beetles']);

    await server.context.db.delete(publications);

    expect(await readIndexText()).not.toContain('xylophag');
  });

  test('keep a word of a deleted user that another document has', async () => {
    const user = await createUser(server.context, { displayName: 'Ana Quillon' });
    const sameNameUser = await createUser(server.context, { displayName: 'Ben Quillon' });

    await markDeleted(user);

    expect(
      await server.context.db.select().from(searchWords).where(eq(searchWords.word, 'quillon')),
    ).toEqual([{ documentId: sameNameUser.id, word: 'quillon' }]);
  });

  test('index 2,000 publications whose distinct words exceed the size of a tsvector', async () => {
    const user = await createUser(server.context);
    const createTitle = (): string =>
      Array.from({ length: 15 }, () => `z${randomUUID().replaceAll('-', '')}`).join(' ');

    await insertPublications(user, ['Aardvarks'], 2021);
    await insertPublications(user, Array.from({ length: 1999 }, createTitle));

    const { body } = await server.as(user).get('/search?scope=researchers&q=aardvark');
    expect(body.items).toMatchObject([{ id: user.id }]);
  });

  test('index the words of the oldest of 2,000 publications', async () => {
    const user = await createUser(server.context);

    await insertPublications(user, ['Aardvarks'], 1990);
    await insertPublications(
      user,
      Array(1999).fill('A long title about the tidal marshes of the northern coast'),
    );

    const { body } = await server.as(user).get('/search?scope=researchers&q=aardvark');
    expect(body.items).toMatchObject([{ id: user.id }]);
  });

  test('let a writer commit while another open transaction adds the same new word', async () => {
    const owner = await createUser(server.context);

    await runTransaction(server.context, async (context) => {
      await createTask(context, owner, { title: 'Xylophage survey' });
      await createTask(server.context, owner, { title: 'Xylophage census' });
    });

    expect((await server.as(owner).get('/search?q=xylofage')).body.items).toHaveLength(2);
  });

  test('let a task close when another task added the same new word simultaneously', async () => {
    const owner = await createUser(server.context);
    const task = await runTransaction(server.context, async (context) => {
      const firstTask = await createTask(context, owner, { title: 'Xylophage survey' });
      await createTask(server.context, owner, { title: 'Xylophage census' });
      return firstTask;
    });

    const response = await server.as(owner).post(`/tasks/${task.id}/close`);

    expect(response.status).toBe(200);
    expect((await server.as(owner).get('/search?q=xylofage')).body.items).toHaveLength(1);
  });
});

describe('deleteOrphanedSearchWords', () => {
  test('deletes the word that two users had when they were deleted simultaneously', async () => {
    const user = await createUser(server.context, { displayName: 'Ana Quillon' });
    const sameNameUser = await createUser(server.context, { displayName: 'Ben Quillon' });
    await createUser(server.context, { displayName: 'Cleo Marsh' });
    await runTransaction(server.context, async ({ db }) => {
      await db.update(users).set({ deletedAt: new Date() }).where(eq(users.id, sameNameUser.id));
      await markDeleted(user);
    });

    await deleteOrphanedSearchWords(server.context);

    const words = (await server.context.db.select().from(searchWords)).map((row) => row.word);
    expect(words).not.toContain('quillon');
    expect(words).toContain('marsh');
  });
});
