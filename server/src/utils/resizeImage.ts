import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../errors.ts';

export const RESIZED_MEDIA_TYPE = 'image/webp';

const MAX_INPUT_MEGAPIXELS = 50;
const MAX_INPUT_PIXELS = MAX_INPUT_MEGAPIXELS * 1_000_000;

// libvips selects a decoder by the content. No other, such as that of SVG, may parse an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});
// No input is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

/** sharp decodes in libuv's pool of four threads, which DNS and file access also need. */
const decodingQueue = new PQueue({ concurrency: 2 });

export class InvalidImageError extends ApiError {
  constructor(userMessage: string, detail: string, cause?: unknown) {
    super('invalid_input', userMessage, { detail, cause, fieldErrors: { body: userMessage } });
  }
}

/** Reads only the header. */
async function assertWithinPixelLimit(content: Buffer): Promise<void> {
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  if (width * height > MAX_INPUT_PIXELS) {
    throw new InvalidImageError(
      `An image can have up to ${MAX_INPUT_MEGAPIXELS} megapixels`,
      `image has ${width} x ${height} pixels, expected at most ${MAX_INPUT_PIXELS}`,
    );
  }
}

/**
 * Returns the centre of the image, upright, opaque and without metadata, at most `width` by `height`
 * pixels. Throws an `InvalidImageError` unless `content` is an intact JPEG, PNG, WebP or GIF.
 */
export async function resizeImage(
  content: Buffer,
  width: number,
  height: number = width,
): Promise<Buffer> {
  try {
    await assertWithinPixelLimit(content);
    return await decodingQueue.add(() =>
      sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
        .resize(width, height, { withoutEnlargement: true })
        .flatten({ background: 'white' })
        .webp({ effort: 2 })
        .toBuffer(),
    );
  } catch (error) {
    throw error instanceof InvalidImageError
      ? error
      : new InvalidImageError(
          'This image is damaged, or isn’t a JPEG, PNG, WebP or GIF',
          `content of ${content.byteLength} bytes cannot be decoded`,
          error,
        );
  }
}
