import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../../test/imageFactories.ts';
import { resizeImage } from './resizeImage.ts';

const UNREADABLE = { status: 422, userMessage: expect.stringContaining('damaged') };

async function getTopLeftPixel(content: Buffer): Promise<number[]> {
  const pixels = await sharp(content).raw().toBuffer();
  return [...pixels.subarray(0, 3)].map((value) => Math.round(value / 255));
}

test.each(['jpeg', 'png', 'webp', 'gif'] as const)(
  'resizeImage crops a %s to a square WebP',
  async (format) => {
    const content = await createImage(300, 200).toFormat(format).toBuffer();

    const metadata = await sharp(await resizeImage(content, 100)).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 100, height: 100 });
  },
);

test('resizeImage does not enlarge an image', async () => {
  const content = await createImage(30, 20).png().toBuffer();

  const metadata = await sharp(await resizeImage(content, 100)).metadata();

  expect(metadata).toMatchObject({ width: 30, height: 20 });
});

test('resizeImage drops EXIF, XMP and ICC data', async () => {
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 42/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Lund</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const { exif, xmp, icc } = await sharp(await resizeImage(content, 100)).metadata();

  expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
});

test('resizeImage applies the EXIF orientation', async () => {
  // Orientation 6 turns the image clockwise, which moves its red bottom half to the left.
  const content = await createImage(64, 32, 'blue')
    .extend({ bottom: 32, background: 'red' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await getTopLeftPixel(await resizeImage(content, 64))).toEqual([1, 0, 0]);
});

test('resizeImage makes a transparent background white', async () => {
  const content = await createImage(8, 8, 'black').ensureAlpha(0).png().toBuffer();

  expect(await getTopLeftPixel(await resizeImage(content, 8))).toEqual([1, 1, 1]);
});

test('resizeImage refuses more than 50 megapixels from the header alone', async () => {
  const content = await createImage().jpeg().toBuffer();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(5_001, frameOffset + 5);
  content.writeUInt16BE(10_000, frameOffset + 7);

  await expect(resizeImage(content, 100)).rejects.toMatchObject({
    status: 422,
    userMessage: 'An image can have up to 50 megapixels',
  });
});

test('resizeImage refuses a truncated image', async () => {
  const content = await createImage(800, 800).jpeg().toBuffer();

  await expect(resizeImage(content.subarray(0, 1500), 100)).rejects.toMatchObject(UNREADABLE);
});

test.each([
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['a TIFF', () => createImage().tiff().toBuffer()],
  ['text', async () => 'A1,soil'],
  ['an empty file', async () => ''],
])('resizeImage refuses %s', async (_description, createContent) => {
  await expect(resizeImage(Buffer.from(await createContent()), 100)).rejects.toMatchObject(
    UNREADABLE,
  );
});
