import { buffer } from 'node:stream/consumers';
import { eq, sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import type { Context } from '../../context.ts';
import { attachments, attachmentThumbnails } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { InvalidImageError, resizeImage } from '../../utils/resizeImage.ts';
import { getAttachment } from './getAttachment.ts';
import type { Attachment } from './schemas.ts';
import { CHUNK_BYTES, generateContentChunks } from './streamAttachmentContent.ts';

/** A chat shows 220 by 165 points, at up to three pixels each. Another shape would be cropped twice. */
const WIDTH = 660;
const HEIGHT = 495;

/** Holds one original in memory at a time, and lets requests for one image share its thumbnail. */
const creationQueue = new PQueue({ concurrency: 1 });

type Thumbnail = Pick<typeof attachmentThumbnails.$inferSelect, 'content'>;

async function findThumbnail({ db }: Context, id: string): Promise<Thumbnail | undefined> {
  const [thumbnail] = await db
    .select({ content: attachmentThumbnails.content })
    .from(attachmentThumbnails)
    .where(eq(attachmentThumbnails.attachmentId, id));
  return thumbnail;
}

async function createThumbnail(context: Context, attachment: Attachment): Promise<Thumbnail> {
  const original = await buffer(generateContentChunks(context, attachment, CHUNK_BYTES));
  const content = await resizeImage(original, WIDTH, HEIGHT).catch((error: unknown) => {
    if (error instanceof InvalidImageError) {
      return null;
    }
    throw error;
  });
  // The select has no row if the attachment was deleted during the resize.
  await context.db.execute(sql`
    insert into ${attachmentThumbnails} (attachment_id, content)
    select ${attachments.id}, ${content}::bytea from ${attachments}
    where ${attachments.id} = ${attachment.id} for key share
    on conflict do nothing`);
  return { content };
}

async function findOrCreateThumbnail(context: Context, attachment: Attachment): Promise<Thumbnail> {
  return (
    (await findThumbnail(context, attachment.id)) ??
    creationQueue.add(
      async () =>
        (await findThumbnail(context, attachment.id)) ?? createThumbnail(context, attachment),
    )
  );
}

/** Creates the thumbnail at its first request. Throws a 404 unless the file is a decodable image. */
export async function getThumbnail(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<Buffer> {
  const attachment = await getAttachment(context, viewerId, attachmentId);
  const thumbnail = attachment.isImage ? await findOrCreateThumbnail(context, attachment) : null;
  if (!thumbnail?.content) {
    throw createNotFoundError('preview', attachmentId);
  }
  return thumbnail.content;
}
