import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createUpload } from '../../../test/attachmentFactories.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { DAY_MS } from '../../utils/time.ts';
import { purgeUnclaimedAttachments } from './deleteAttachments.ts';
import { BYTES_PER_MB } from './schemas.ts';

const server = setUpTestServer({ ATTACHMENT_TOTAL_MB: '1' });

function putFile(
  user: { token: string },
  { id = String(randomUUID()), fileName = 'samples.csv', content = Buffer.from('A1,soil') } = {},
) {
  return server.as(user).put(`/attachments/${id}?${new URLSearchParams({ fileName })}`, content, {
    'content-type': 'application/octet-stream',
  });
}

describe('PUT /attachments/:id', () => {
  test('stores the bytes under the id', async () => {
    const ada = await createUser(server.context);
    const id = randomUUID();

    await putFile(ada, { id });

    expect((await server.as(ada).get(`/attachments/${id}/content`)).body).toBe('A1,soil');
  });

  test('stores one file for a repeated request', async () => {
    const ada = await createUser(server.context);
    const id = randomUUID();

    const responses = await Promise.all([putFile(ada, { id }), putFile(ada, { id })]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await server.context.db.$count(attachments)).toBe(1);
  });

  test('returns 409 and keeps the file for the id of another user’s upload', async () => {
    const ada = await createUser(server.context);
    const id = await createUpload(server.context, ada, 'samples.csv', 'A1,sand');

    const { status } = await putFile(await createUser(server.context), { id });

    expect(status).toBe(409);
    expect((await server.as(ada).get(`/attachments/${id}/content`)).body).toBe('A1,sand');
  });

  test('returns 422 for a program', async () => {
    const response = await putFile(await createUser(server.context), { fileName: 'setup.EXE' });

    expect(response.status).toBe(422);
  });

  test('keeps concurrent uploads within ATTACHMENT_TOTAL_MB', async () => {
    const users = [await createUser(server.context), await createUser(server.context)];
    const content = Buffer.alloc(0.6 * BYTES_PER_MB);

    const responses = await Promise.all(users.map((user) => putFile(user, { content })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 413]);
    expect(await server.context.db.$count(attachments)).toBe(1);
  });

  test('inserts the file before it waits for the lock on the total', async () => {
    const ada = await createUser(server.context);

    const { upload } = await runTransaction(server.context, async ({ db }) => {
      await db.execute(sql`select pg_advisory_xact_lock(hashtext('attachment_total'))`);
      const upload = putFile(ada);
      await vi.waitUntil(async () => {
        const { rowCount } = await db.execute(sql`
          select from pg_locks awaited join pg_locks held using (pid)
          where awaited.locktype = 'advisory' and not awaited.granted
            and held.database = (select oid from pg_database where datname = current_database())
            and held.relation = 'attachments'::regclass and held.mode = 'RowExclusiveLock'`);
        return rowCount === 1;
      }, 10_000);
      return { upload };
    });

    expect((await upload).status).toBe(200);
  });

  test.each([{ 'content-length': '1000' }, { 'transfer-encoding': 'chunked' }])(
    'logs no error for a cancelled upload with %o',
    async (headers) => {
      const ada = await createUser(server.context);
      const logError = vi.spyOn(server.context.logger, 'error');
      const logInfo = vi.spyOn(server.context.logger, 'info');
      onTestFinished(() => void vi.restoreAllMocks());
      const outgoing = request(`${server.url}/attachments/${randomUUID()}?fileName=a.csv`, {
        method: 'PUT',
        headers: {
          ...headers,
          authorization: `Bearer ${ada.token}`,
          expect: '100-continue',
          'content-type': 'application/octet-stream',
        },
      });
      await once(outgoing, 'continue');

      outgoing.write('A1,', () => outgoing.destroy());
      await once(outgoing, 'error');

      await vi.waitUntil(() => logInfo.mock.calls.length > 0, 10_000);
      expect(logInfo).toHaveBeenCalledWith(expect.objectContaining({ status: 400 }), 'request');
      expect(logError).not.toHaveBeenCalled();
    },
  );
});

describe('an upload that nothing carries', () => {
  test('returns 404 for another user', async () => {
    const id = await createUpload(server.context, await createUser(server.context));

    const response = await server.as(await createUser(server.context)).get(`/attachments/${id}`);

    expect(response.status).toBe(404);
  });

  test('can be deleted by its uploader', async () => {
    const ada = await createUser(server.context);

    await server.as(ada).delete(`/attachments/${await createUpload(server.context, ada)}`);

    expect(await server.context.db.$count(attachments)).toBe(0);
  });

  test('is purged after a week', async () => {
    await createUpload(server.context, await createUser(server.context));
    server.clock.advance(8 * DAY_MS);

    await purgeUnclaimedAttachments(server.context);

    expect(await server.context.db.$count(attachments)).toBe(0);
  });
});
