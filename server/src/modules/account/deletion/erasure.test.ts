import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createAccountFixture, MARKERS, PARTNER_MARKER } from '../../../../test/accountFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { startJobRunner } from '../../../jobs/jobRunner.ts';
import { DAY_MS } from '../../../utils/time.ts';
import { runDailyJobs } from '../../../jobs/scheduledJobs.ts';
import { reports } from '../../../db/schema/index.ts';

const server = setUpTestServer();

/** Returns the columns, of every table in every schema, that contain each of `texts`. */
async function findColumnsContaining(texts: string[]): Promise<Record<string, string[]>> {
  const { db } = server.context;
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'm')
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`);
  const cells = tables.map(
    ({ name }) =>
      `select '${name}.' || entry.key as name, entry.value from ${name} record, jsonb_each_text(to_jsonb(record)) entry`,
  );
  // A bytea value is rendered in hexadecimal.
  const { rows } = await db.execute<{ text: string; names: string[] }>(sql`
    select search_text as text, array_agg(distinct name order by name) as names
    from (${sql.raw(cells.join(' union all '))}) cell, unnest(${sql.param(texts)}::text[]) search_text
    where strpos(lower(value), search_text) > 0 or strpos(value, encode(search_text::bytea, 'hex')) > 0
    group by search_text`);
  return Object.fromEntries(rows.map((row) => [row.text, row.names]));
}

test('findColumnsContaining finds every marker, in search tables too, before the deletion', async () => {
  await createAccountFixture(server);

  const columns = await findColumnsContaining(Object.values(MARKERS));

  expect(Object.keys(columns).sort()).toEqual(Object.values(MARKERS).sort());
  expect(columns[MARKERS.name]).toContain('search_words.word');
  expect(columns[MARKERS.fileContent]).toEqual(['attachments.content']);
});

test('deleteAccount leaves the user’s text only in frozen agreements and report snapshots', async () => {
  const { user } = await createAccountFixture(server);
  const jobRunner = await startJobRunner(server.context);
  await jobRunner.stop();

  await server.as(user).delete('/me');

  const { [MARKERS.name]: nameColumns = [], ...columns } = await findColumnsContaining([
    ...Object.values(MARKERS),
    'purge-sessions',
  ]);
  expect(nameColumns.filter((name) => name !== 'reports.snapshot')).toEqual([]);
  expect(columns).toEqual({
    [MARKERS.agreement]: [
      'amendments.previous_deliverables',
      'amendments.terms',
      'collaborations.approach',
      'collaborations.deliverables',
      'collaborations.terms',
      'collaborations.title',
      'reports.snapshot',
    ],
    [MARKERS.reportedMessage]: ['reports.snapshot'],
    // A job's name shows that the scan covers the pg-boss schema.
    'purge-sessions': expect.arrayContaining([expect.stringMatching(/^pgboss\.job/)]),
  });
});

test('deleteAccount leaves the user’s id only in the rows that other users or staff keep', async () => {
  const { user } = await createAccountFixture(server);

  await server.as(user).delete('/me');

  expect((await findColumnsContaining([user.id]))[user.id]).toEqual([
    'amendments.proposer_id',
    'collaborations.cancelled_by_id',
    'collaborations.collaborator_id',
    'collaborations.owner_id',
    'conversation_members.other_user_id',
    'conversation_members.user_id',
    'conversations.direct_key',
    'messages.sender_id',
    'notifications.actor_id',
    'proposals.proposer_id',
    'reports.reporter_id',
    'reports.target_user_id',
    'retained_email_hashes.user_id',
    'tasks.owner_id',
    'users.id',
  ]);
});

test('no text remains once both members are deleted and the report snapshots have expired', async () => {
  const { user, partner } = await createAccountFixture(server);
  await server.as(user).delete('/me');
  await server.as(partner).delete('/me');
  await server.context.db
    .update(reports)
    .set({ status: 'resolved', resolvedAt: server.clock.now() });

  server.clock.advance(90 * DAY_MS);
  await runDailyJobs(server.context);

  expect(await findColumnsContaining([...Object.values(MARKERS), PARTNER_MARKER])).toEqual({});
});
