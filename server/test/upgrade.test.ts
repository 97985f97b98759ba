import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDevContext } from '../dev/startDevServer.ts';
import { attachments } from '../src/db/schema/index.ts';
import { migrateDatabase } from '../src/migrate.ts';
import { purgeUnclaimedAttachments } from '../src/modules/attachments/deleteAttachments.ts';
import { streamAttachmentContent } from '../src/modules/attachments/streamAttachmentContent.ts';
import { getAttachment } from '../src/modules/conversations/attachments/getAttachments.ts';
import { getMessagePage } from '../src/modules/conversations/getMessages.ts';
import { createEmptyDatabase, dropDatabase } from './databases.ts';

// Fills a database that has the schema of 0.1.0, upgrades it, and reads it through use cases.

const RELEASED_MIGRATION_COUNT = 3;

const [senderId, recipientId, conversationId, messageId, sentFileId, unsentFileId] = Array.from(
  { length: 6 },
  () => randomUUID(),
);

const RELEASED_ROWS = `
  insert into users (id, created_at) values ('${senderId}', now()), ('${recipientId}', now());
  insert into conversations (id, kind, last_sequence, created_at)
  values ('${conversationId}', 'direct', 1, now());
  insert into conversation_members (conversation_id, user_id, other_user_id, last_message_at)
  values ('${conversationId}', '${senderId}', '${recipientId}', now()),
    ('${conversationId}', '${recipientId}', '${senderId}', now());
  insert into messages (id, conversation_id, sender_id, client_id, sequence, body, sent_at)
  values ('${messageId}', '${conversationId}', '${senderId}', gen_random_uuid(), 1, '', now());
  insert into attachments
    (id, conversation_id, uploader_id, message_id, file_name, media_type, byte_count, content, created_at)
  values
    ('${sentFileId}', '${conversationId}', '${senderId}', '${messageId}', 'sent.csv', 'text/csv', 3, '1,2', '2020-01-01'),
    ('${unsentFileId}', '${conversationId}', '${senderId}', null, 'unsent.csv', 'text/csv', 3, '3,4', '2020-01-01');`;

let databaseUrl;
let context;
let pool;

async function applyReleasedMigrations() {
  const directory = await mkdtemp(join(tmpdir(), 'etal-migrations-'));
  await cp(new URL('../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ entries: entries.slice(0, RELEASED_MIGRATION_COUNT) }),
  );
  await migrate(context.db, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  databaseUrl = await createEmptyDatabase();
  ({ context, pool } = createDevContext({ databaseUrl }));
  await applyReleasedMigrations();
  await pool.query(RELEASED_ROWS);
  await migrateDatabase(pool);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

test('an upgrade keeps a sent file on its message', async () => {
  const page = await getMessagePage(context, recipientId, conversationId, {
    limit: 10,
    afterSequence: 0,
  });

  expect(page.items).toMatchObject([
    {
      id: messageId,
      attachment: { id: sentFileId, fileName: 'sent.csv' },
      isAttachmentDeleted: false,
    },
  ]);
});

test('an upgrade keeps the content of a sent file', async () => {
  const attachment = await getAttachment(context, recipientId, sentFileId);

  expect(await text(streamAttachmentContent(context, attachment))).toBe('1,2');
});

test('purgeUnclaimedAttachments deletes only the unsent file after an upgrade', async () => {
  await purgeUnclaimedAttachments(context);

  expect(await context.db.select({ id: attachments.id }).from(attachments)).toEqual([
    { id: sentFileId },
  ]);
});
