import { ReadableStream } from 'node:stream/web';
import { create as createContentDisposition } from 'content-disposition';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { BYTES_PER_MB, type Attachment } from './schemas.ts';

export const CHUNK_BYTES = BYTES_PER_MB;

/** Runs one query for each chunk. Throws a 404 if the file is deleted between two of them. */
export async function* generateContentChunks(
  { db }: Context,
  { id, byteCount }: Pick<Attachment, 'id' | 'byteCount'>,
  chunkBytes: number,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < byteCount; offset += chunkBytes) {
    const [row] = await db
      .select({ chunk: sql<Buffer>`substr(${attachments.content}, ${offset + 1}, ${chunkBytes})` })
      .from(attachments)
      .where(eq(attachments.id, id));
    if (!row) {
      throw createNotFoundError('file', id);
    }
    yield row.chunk;
  }
}

/**
 * Loads each chunk only when the client has taken the one before, so a client that stops reading
 * holds one chunk and no database connection. It does not check who may read `attachment`.
 */
export function streamAttachmentContent(
  context: Context,
  attachment: Attachment,
): globalThis.ReadableStream<Uint8Array> {
  const chunks = generateContentChunks(context, attachment, CHUNK_BYTES);
  return ReadableStream.from(chunks) as globalThis.ReadableStream<Uint8Array>;
}

/** Only a raster image keeps its type, so that a browser never runs an uploaded file. */
export function buildDownloadHeaders(attachment: Attachment): Record<string, string> {
  return {
    'Content-Length': String(attachment.byteCount),
    'Content-Type': attachment.isImage ? attachment.mediaType : 'application/octet-stream',
    'Content-Disposition': createContentDisposition(attachment.fileName),
    'Content-Security-Policy': "default-src 'none'; sandbox",
  };
}
