import { eq, isNotNull } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import * as schema from '../../src/db/schema/index.ts';
import { cloneDatabase, dropDatabase } from '../../test/databases.ts';
import { FakeMailer } from '../../test/fakes.ts';
import { createDevContext } from '../startDevServer.ts';
import { researchers } from './data/researchers.ts';
import { tasks } from './data/tasks.ts';
import { seedCommunity, type SeededCommunity } from './seedCommunity.ts';

const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
const mailer = new FakeMailer();
const { context, pool } = createDevContext({ databaseUrl, mailer });
const { db } = context;

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

test('seedCommunity stores nothing when an event fails after the first sign-ups', async () => {
  await pool.query('alter table tasks add constraint fails_seeding check (false)');

  await expect(seedCommunity(context)).rejects.toThrow('insert into "tasks"');

  await pool.query('alter table tasks drop constraint fails_seeding');
  expect(await db.$count(schema.users)).toBe(0);
});

describe('on an empty database', () => {
  let community: SeededCommunity;

  beforeAll(async () => {
    community = await seedCommunity(context);
  }, 180_000);

  test('seedCommunity creates every researcher, one of them deleted and one a moderator', async () => {
    expect(await db.$count(schema.users)).toBe(researchers.length);
    expect(await db.$count(schema.users, isNotNull(schema.users.deletedAt))).toBe(1);
    expect(await db.$count(schema.users, eq(schema.users.isModerator, true))).toBe(1);
  });

  test('seedCommunity leaves each task in the status that its data names', async () => {
    const rows = await db.select().from(schema.tasks);
    const statusesById = new Map(rows.map((row) => [row.id, row.status]));

    expect(tasks.map(({ key }) => [key, statusesById.get(community.getTaskId(key))])).toEqual(
      tasks.map(({ key, status }) => [key, status]),
    );
  });

  test.each([
    ['task status', schema.tasks.status, ['open', 'in_progress', 'completed', 'closed']],
    ['task type', schema.tasks.type, schema.tasks.type.enumValues],
    ['proposal status', schema.proposals.status, schema.proposals.status.enumValues],
    ['collaboration status', schema.collaborations.status, schema.collaborations.status.enumValues],
    ['amendment status', schema.amendments.status, schema.amendments.status.enumValues],
    ['escalation outcome', schema.moderationActions.action, ['close_as_delivered']],
    ['conversation kind', schema.conversations.kind, schema.conversations.kind.enumValues],
    ['connection status', schema.connections.status, ['pending', 'accepted']],
    ['report target type', schema.reports.targetType, ['task', 'user', 'message', 'answer']],
    ['kind of staff work', schema.moderationActions.action, ['hide', 'rename_tag']],
    ['origin of a tag', schema.tags.isCustom, [true, false]],
    ['offering availability', schema.offerings.isAvailable, [true, false]],
    ['attachment media type', schema.attachments.mediaType, ['image/png', 'text/csv']],
  ])('seedCommunity covers every %s', async (_name, column, expectedValues) => {
    const rows = await db.selectDistinct({ value: column }).from(column.table);

    expect(rows.map((row) => row.value)).toEqual(expect.arrayContaining([...expectedValues]));
  });

  test('seedCommunity gives Maya released, unreleased and anonymised reviews', async () => {
    const isAboutMaya = eq(schema.reviews.subjectId, community.getUser('maya').id);

    expect(await db.select().from(schema.reviews).where(isAboutMaya)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ authorId: expect.any(String), releasedAt: expect.any(Date) }),
        expect.objectContaining({ releasedAt: null }),
        expect.objectContaining({ authorId: null }),
      ]),
    );
  });

  test('seedCommunity leaves unread notifications but sends and queues no email', async () => {
    const { notifications } = schema;

    expect(await db.$count(notifications, eq(notifications.read, false))).toBeGreaterThan(0);
    expect(await db.$count(notifications, isNotNull(notifications.emailDueAt))).toBe(0);
    expect(mailer.sentEmails).toEqual([]);
  });
});
