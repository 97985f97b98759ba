import { expect, test } from 'vitest';
import { createConversationPair } from '../../../test/conversationFactories.ts';
import { createUser, type TestUser } from '../../../test/factories.ts';
import {
  createFileMessage,
  createModerator,
  createOpenCase,
  createReviewTarget,
  createSpamReport,
} from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { reportAttachments } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import { createReport } from './createReport.ts';
import { eraseExpiredSnapshots } from './eraseExpiredSnapshots.ts';
import { moderateCase } from './moderateCase.ts';
import { setModeratorRole } from './moderatorRole.ts';
import { getCase } from './readCases.ts';
import { getReportedFile } from './reportedFiles.ts';

const server = setUpTestServer();

const DISMISSAL = { action: 'dismiss', reason: 'Not spam.' } as const;

interface FileCase {
  moderator: TestUser;
  sender: TestUser;
  reportId: string;
  earlierAttachmentId: string;
  attachmentId: string;
}

async function createFileCase(): Promise<FileCase> {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const earlier = await createFileMessage(server.context, conversationId, ben, 'earlier.txt');
  const { messageId, attachmentId } = await createFileMessage(
    server.context,
    conversationId,
    ben,
    'reported.txt',
  );
  return {
    moderator: await createModerator(server.context),
    sender: ben,
    reportId: await createSpamReport(server.context, ada, {
      targetType: 'message',
      targetId: messageId,
    }),
    earlierAttachmentId: earlier.attachmentId,
    attachmentId,
  };
}

test('listModerationCases groups the reports of one target', async () => {
  const { moderator, targetType, targetId } = await createOpenCase(server.context, 'task');
  await createReport(server.context, (await createUser(server.context)).id, {
    targetType,
    targetId,
    reason: 'harassment',
  });

  const response = await server.as(moderator).get('/moderation/reports');

  expect(response.body.items).toMatchObject([
    { targetId, reportCount: 2, reasons: ['spam', 'harassment'] },
  ]);
});

test('listModerationCases moves a decided case from open to resolved', async () => {
  const { moderator, reportId } = await createOpenCase(server.context, 'task');
  await moderateCase(server.context, moderator.id, reportId, DISMISSAL);

  const open = await server.as(moderator).get('/moderation/reports?status=open');
  const resolved = await server.as(moderator).get('/moderation/reports?status=resolved');

  expect(open.body.items).toEqual([]);
  expect(resolved.body.items).toMatchObject([{ latestAction: 'dismiss' }]);
});

test('listModerationCases lists a case only as open when it is reported again', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  await moderateCase(server.context, fixture.moderator.id, fixture.reportId, DISMISSAL);
  await createSpamReport(server.context, fixture.reader, fixture);

  const open = await server.as(fixture.moderator).get('/moderation/reports?status=open');
  const resolved = await server.as(fixture.moderator).get('/moderation/reports?status=resolved');

  expect(open.body.items).toMatchObject([{ reportCount: 1 }]);
  expect(resolved.body.items).toEqual([]);
});

test('listModerationCases pages newest first', async () => {
  const older = await createOpenCase(server.context, 'task');
  server.clock.advance(1000);
  const newer = await createOpenCase(server.context, 'user');
  const client = server.as(older.moderator);

  const first = await client.get('/moderation/reports?limit=1');
  const second = await client.get(`/moderation/reports?limit=1&cursor=${first.body.nextCursor}`);

  expect(first.body.items).toMatchObject([{ targetId: newer.targetId }]);
  expect(second.body).toMatchObject({ items: [{ targetId: older.targetId }], nextCursor: null });
});

test('staff reads omit a case when the moderator is its author', async () => {
  const { moderator, author, reportId, casePath } = await createOpenCase(server.context, 'task');
  await moderateCase(server.context, moderator.id, reportId, DISMISSAL);
  await setModeratorRole(server.context, author.email, true);

  expect((await server.as(author).get('/moderation/reports?status=resolved')).body.items).toEqual(
    [],
  );
  expect((await server.as(author).get('/moderation/audit-log')).body.items).toEqual([]);
  expect((await server.as(author).get(casePath)).status).toBe(404);
});

test('listModerationCases omits a review when the moderator is its subject', async () => {
  const target = await createReviewTarget(server.context);
  await createSpamReport(server.context, await createUser(server.context), target);
  await setModeratorRole(server.context, target.reader.email, true);

  expect((await server.as(target.reader).get('/moderation/reports')).body.items).toEqual([]);
});

test('listAuditLog pages the actions with their moderator and reason, newest first', async () => {
  const { moderator, author, reportId } = await createOpenCase(server.context, 'task');
  await moderateCase(server.context, moderator.id, reportId, { action: 'hide', reason: 'Spam.' });
  await moderateCase(server.context, moderator.id, reportId, {
    action: 'restore',
    reason: 'A mistake.',
  });

  const first = await server.as(moderator).get('/moderation/audit-log?limit=1');
  const second = await server
    .as(moderator)
    .get(`/moderation/audit-log?cursor=${first.body.nextCursor}`);

  const people = { moderator: { id: moderator.id }, author: { id: author.id } };
  expect(first.body.items).toMatchObject([{ action: 'restore', reason: 'A mistake.', ...people }]);
  expect(second.body.items).toMatchObject([{ action: 'hide', reason: 'Spam.', ...people }]);
});

test('downloadReportedAttachment serves the file after its sender has deleted it', async () => {
  const { moderator, sender, reportId, attachmentId } = await createFileCase();
  await server.as(sender).delete(`/attachments/${attachmentId}`);

  const response = await server.as(moderator).get(`/moderation/reports/${reportId}/attachment`);

  expect(response.body).toBe('reported.txt');
  expect(response.headers.get('content-disposition')).toMatch(/^attachment;.*reported\.txt/);
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test('downloadAttachment returns 404 to a moderator for a file before the reported one', async () => {
  const { moderator, earlierAttachmentId } = await createFileCase();

  expect(
    (await server.as(moderator).get(`/attachments/${earlierAttachmentId}/content`)).status,
  ).toBe(404);
});

test.each([
  ['keeps', 89, { snapshot: expect.anything(), details: expect.any(String) }],
  ['erases', 90, { snapshot: null, details: null }],
])(
  'eraseExpiredSnapshots %s the snapshot and details %i days after resolution',
  async (_result, dayCount, expected) => {
    const { moderator, reportId, targetType, targetId } = await createOpenCase(
      server.context,
      'task',
    );
    await moderateCase(server.context, moderator.id, reportId, DISMISSAL);
    server.clock.advance(dayCount * DAY_MS);

    await eraseExpiredSnapshots(server.context);

    expect(
      (await getCase(server.context, moderator.id, { targetType, targetId })).reports,
    ).toMatchObject([expected]);
  },
);

test('eraseExpiredSnapshots keeps the file of an open report, however old', async () => {
  const { moderator, reportId } = await createFileCase();
  server.clock.advance(365 * DAY_MS);

  await eraseExpiredSnapshots(server.context);

  expect(String((await getReportedFile(server.context, moderator.id, reportId, 0)).content)).toBe(
    'reported.txt',
  );
});

test('eraseExpiredSnapshots deletes the copy of a reported file', async () => {
  const { moderator, reportId } = await createFileCase();
  await moderateCase(server.context, moderator.id, reportId, DISMISSAL);
  server.clock.advance(90 * DAY_MS);

  await eraseExpiredSnapshots(server.context);

  expect(await server.context.db.$count(reportAttachments)).toBe(0);
});
