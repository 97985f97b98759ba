import { z } from '@hono/zod-openapi';
import { RESIZED_MEDIA_TYPE } from '../utils/resizeImage.ts';
import type { RequestContext } from './renderDocument.ts';

export const resizedImageContent = {
  [RESIZED_MEDIA_TYPE]: { schema: z.string().openapi({ format: 'binary' }) },
};

/** Keeps `no-store`: the app has its own image cache, which unlike an HTTP cache it can erase. */
export function sendResizedImage(c: RequestContext, content: Buffer): Response {
  return c.body(new Uint8Array(content), 200, { 'Content-Type': RESIZED_MEDIA_TYPE });
}
