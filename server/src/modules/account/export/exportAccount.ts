import { ReadableStream } from 'node:stream/web';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  attachments,
  conversationAttachments,
  proposalAttachments,
  taskAttachments,
} from '../../../db/schema/index.ts';
import { iterateInBatches } from '../../../utils/iterateInBatches.ts';
import { generateContentChunks } from '../../attachments/streamAttachmentContent.ts';
import { ACCOUNT_SECTIONS } from './accountSections.ts';
import { COLLABORATION_SECTIONS } from './collaborationSections.ts';
import { CONTACT_SECTIONS } from './contactSections.ts';
import { TASK_SECTIONS } from './taskSections.ts';

const SECTIONS = {
  ...ACCOUNT_SECTIONS,
  ...TASK_SECTIONS,
  ...COLLABORATION_SECTIONS,
  ...CONTACT_SECTIONS,
};

// A multiple of 3, so that the Base64 of each chunk has no padding and the chunks concatenate.
export const FILE_CHUNK_BYTES = 3 * 256 * 1024;

/** Formats the start of a JSON object's content. Another property must follow. */
function formatProperties(properties: Record<string, unknown>): string {
  return Object.entries(properties)
    .map(([name, value]) => `"${name}": ${JSON.stringify(value, null, 2)},\n`)
    .join('');
}

/** A list can have tens of thousands of records, too many to format in one turn of the event loop. */
async function formatSection(section: unknown): Promise<string> {
  if (!Array.isArray(section)) {
    return JSON.stringify(section, null, 2);
  }
  const records: string[] = [];
  for await (const record of iterateInBatches<unknown>(section)) {
    records.push(JSON.stringify(record, null, 2));
  }
  return `[${records.join(',\n')}]`;
}

function selectFileTasks(attachmentId: string): SQL {
  const query = sql`
    select json_agg(json_build_object('taskId', ${taskAttachments.taskId}, 'isPrivate', ${taskAttachments.isPrivate}))
    from ${taskAttachments} where ${taskAttachments.attachmentId} = ${attachmentId}`;
  return sql`coalesce((${query}), '[]')`;
}

function selectFileProposalIds(attachmentId: string): SQL {
  const query = sql`
    select json_agg(${proposalAttachments.proposalId})
    from ${proposalAttachments} where ${proposalAttachments.attachmentId} = ${attachmentId}`;
  return sql`coalesce((${query}), '[]')`;
}

/** Yields the items of a JSON array. It holds one chunk of one file, and no connection between chunks. */
async function* generateFileItems(context: Context, viewerId: string): AsyncGenerator<string> {
  const { db } = context;
  const fileIds = await db
    .select({ id: attachments.id, byteCount: attachments.byteCount })
    .from(attachments)
    .where(eq(attachments.uploaderId, viewerId))
    .orderBy(attachments.createdAt);
  let separator = '';
  for (const { id, byteCount } of fileIds) {
    const [file] = await db
      .select({
        conversationId: conversationAttachments.conversationId,
        messageId: conversationAttachments.messageId,
        tasks: selectFileTasks(id),
        proposalIds: selectFileProposalIds(id),
        fileName: attachments.fileName,
        mediaType: attachments.mediaType,
        createdAt: attachments.createdAt,
      })
      .from(attachments)
      .leftJoin(conversationAttachments, eq(conversationAttachments.attachmentId, attachments.id))
      .where(eq(attachments.id, id));
    // The user can delete a file during the download.
    if (file) {
      yield `${separator}{\n${formatProperties(file)}"base64Content": "`;
      for await (const chunk of generateContentChunks(
        context,
        { id, byteCount },
        FILE_CHUNK_BYTES,
      )) {
        yield chunk.toString('base64');
      }
      yield '"\n}';
      separator = ',\n';
    }
  }
}

async function* generateDocument(
  records: Record<string, unknown>,
  fileItems: AsyncIterable<string>,
): AsyncGenerator<Uint8Array> {
  yield Buffer.from('{\n');
  for (const [name, section] of Object.entries(records)) {
    yield Buffer.from(`"${name}": ${await formatSection(section)},\n`);
  }
  yield Buffer.from('"files": [');
  for await (const item of fileItems) {
    yield Buffer.from(item);
  }
  yield Buffer.from(']\n}\n');
}

/** Returns the export as a stream of JSON. Everything but the files is read before it starts. */
export async function exportAccount(
  context: Context,
  viewerId: string,
): Promise<globalThis.ReadableStream<Uint8Array>> {
  const records: Record<string, unknown> = { exportedAt: context.clock.now() };
  for (const [name, loadSection] of Object.entries(SECTIONS)) {
    records[name] = await loadSection(context, viewerId);
  }
  const chunks = generateDocument(records, generateFileItems(context, viewerId));
  return ReadableStream.from(chunks) as globalThis.ReadableStream<Uint8Array>;
}
