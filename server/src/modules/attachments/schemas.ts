import { z } from '@hono/zod-openapi';
import { attachments } from '../../db/schema/index.ts';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 10 * BYTES_PER_MB;

export const UPLOAD_SIZE_LIMIT = {
  maxBytes: MAX_ATTACHMENT_BYTES,
  userMessage: 'A file can be up to 10 MB',
};

/** Raster formats only: an SVG file can hold scripts. */
const IMAGE_MEDIA_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp', 'image/heic'];

/** Path separators, control characters and the bidirectional controls that disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

/** Instruments write many formats, so only programs and installers are refused. */
export const programExtensionSchema = z
  .enum('apk bat cmd dll dmg exe ipa jar lnk msi pkg scr vbs'.split(' '))
  .describe('An upload whose name ends in one of these extensions is refused');

export const uploadQuerySchema = z.object({
  fileName: createTextSchema(1, 255).overwrite((name) => name.replace(UNSAFE_NAME_CHARACTERS, '_')),
  mediaType: z
    .string()
    .toLowerCase()
    .regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/, 'This file has an unknown type')
    .default('application/octet-stream'),
});

export const binaryContent = {
  'application/octet-stream': { schema: z.string().openapi({ format: 'binary' }) },
};

export const attachmentSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    mediaType: z.string(),
    byteCount: z.int().min(1).max(MAX_ATTACHMENT_BYTES),
    isImage: z.boolean(),
    uploaderId: idSchema,
    createdAt: instantSchema,
  })
  .openapi('Attachment');

export type Attachment = z.infer<typeof attachmentSchema>;

/** The columns to select for `buildAttachment`. They exclude the content. */
export const attachmentColumns = {
  id: attachments.id,
  fileName: attachments.fileName,
  mediaType: attachments.mediaType,
  byteCount: attachments.byteCount,
  uploaderId: attachments.uploaderId,
  createdAt: attachments.createdAt,
};

export type AttachmentRow = Pick<typeof attachments.$inferSelect, keyof typeof attachmentColumns>;

export function buildAttachment(row: AttachmentRow): Attachment {
  return {
    id: row.id,
    fileName: row.fileName,
    mediaType: row.mediaType,
    byteCount: row.byteCount,
    isImage: IMAGE_MEDIA_TYPES.includes(row.mediaType),
    uploaderId: row.uploaderId,
    createdAt: row.createdAt.toISOString(),
  };
}
