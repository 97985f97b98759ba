import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments, profilePhotos, reportAttachments, reports } from '../../db/schema/index.ts';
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

/** The caller holds the lock of the files' uploader, or of the photo's user. */
export async function copyReportedFiles(
  { db }: Context,
  reportId: string,
  snapshot: Snapshot,
): Promise<void> {
  if (snapshot.photoId) {
    await db.execute(sql`
      insert into ${reportAttachments} (report_id, content)
      select ${reports.id}, ${profilePhotos.content}
      from ${reports} join ${profilePhotos} on ${profilePhotos.userId} = ${reports.targetId}
      where ${reports.id} = ${reportId}`);
    return;
  }
  const fileIds = listReportedFiles(snapshot).map((file) => file.id);
  await db.execute(sql`
    insert into ${reportAttachments} (report_id, file_index, content)
    select ${reportId}, file.position - 1, ${attachments.content}
    from unnest(${sql.param(fileIds)}::uuid[]) with ordinality file(id, position)
    join ${attachments} on ${attachments.id} = file.id`);
}

function findFileName(snapshot: Snapshot, fileIndex: number): string | undefined {
  return snapshot.photoId ? 'photo.webp' : listReportedFiles(snapshot)[fileIndex]?.fileName;
}

export async function getReportedFile(
  { db }: Context,
  viewerId: string,
  reportId: string,
  fileIndex: number,
): Promise<{ fileName: string; content: Buffer }> {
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
  const fileName = row?.snapshot
    ? findFileName(snapshotSchema.parse(row.snapshot), fileIndex)
    : undefined;
  if (!row || !fileName) {
    throw createNotFoundError('file', reportId);
  }
  return { fileName, content: row.content };
}
