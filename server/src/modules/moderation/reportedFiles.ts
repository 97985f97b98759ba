import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments, reportAttachments, reports } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import type { Attachment } from '../attachments/schemas.ts';
import { isOwnCase } from './caseConditions.ts';
import { snapshotSchema, type Snapshot } from './schemas.ts';

/** The target's own files. The files of the messages before a reported one are not among them. */
function listReportedFiles({ files, messages }: Snapshot): Attachment[] {
  return (
    files ?? messages.flatMap(({ isReported, attachment }) => (isReported && attachment) || [])
  );
}

/** The caller holds the lock of the files' uploader. */
export async function copyReportedFiles(
  { db }: Context,
  reportId: string,
  snapshot: Snapshot,
): Promise<void> {
  const fileIds = listReportedFiles(snapshot).map((file) => file.id);
  await db.execute(sql`
    insert into ${reportAttachments} (report_id, file_index, content)
    select ${reportId}, file.position - 1, ${attachments.content}
    from unnest(${sql.param(fileIds)}::uuid[]) with ordinality file(id, position)
    join ${attachments} on ${attachments.id} = file.id`);
}

export async function getReportedFile(
  { db }: Context,
  viewerId: string,
  reportId: string,
  fileIndex: number,
): Promise<{ attachment: Attachment; content: Buffer }> {
  const [row] = await db
    .select({ snapshot: reports.snapshot, content: reportAttachments.content })
    .from(reports)
    .innerJoin(reportAttachments, eq(reportAttachments.reportId, reports.id))
    .where(
      and(
        eq(reports.id, reportId),
        eq(reportAttachments.fileIndex, fileIndex),
        not(isOwnCase(viewerId, reports)),
      ),
    );
  const attachment = row?.snapshot
    ? listReportedFiles(snapshotSchema.parse(row.snapshot))[fileIndex]
    : undefined;
  if (!row || !attachment) {
    throw createNotFoundError('file', reportId);
  }
  return { attachment, content: row.content };
}
