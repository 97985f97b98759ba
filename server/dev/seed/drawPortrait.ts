import { PNG } from 'pngjs';

const SIDE_LENGTH = 384;
const BACKGROUND_COLORS = [0xcfe8dc, 0xf6dfc4, 0xd3e3f6, 0xe6d9f2, 0xf5d5d5];
const SKIN_COLORS = [0x8d5a3b, 0xe9b999, 0xc68a62, 0xf3cfb3];
const HAIR_COLORS = [0x26201e, 0x5a3825, 0x8f8f94];
const SHIRT_COLORS = [0x1f6f5c, 0x2f4b7c, 0xb5532a, 0x5b4a86, 0x37474f, 0x9c3552, 0xc9962c];

/** The centre and the radii are fractions of the image's side. */
type Ellipse = [color: number, x: number, y: number, radiusX: number, radiusY: number];

/** From the front to the back. */
function listEllipses(variant: number): Ellipse[] {
  const pickColor = (colors: number[]): number => colors[variant % colors.length] ?? 0;
  const skin = pickColor(SKIN_COLORS);
  const hair = pickColor(HAIR_COLORS);
  return [
    [hair, 0.5, 0.27, 0.17, 0.08],
    [skin, 0.5, 0.43, 0.17, 0.2],
    [skin, 0.5, 0.66, 0.08, 0.11],
    [pickColor(SHIRT_COLORS), 0.5, 1, 0.38, 0.31],
    variant % 2 === 0 ? [hair, 0.5, 0.43, 0.24, 0.28] : [hair, 0.5, 0.35, 0.19, 0.18],
    [pickColor(BACKGROUND_COLORS), 0.5, 0.5, 1, 1],
  ];
}

/** Draws a faceless head and shoulders as a PNG. `variant` selects the colours and the hair. */
export function drawPortrait(variant: number): Buffer {
  const ellipses = listEllipses(variant);
  const image = new PNG({ width: SIDE_LENGTH, height: SIDE_LENGTH });
  for (let index = 0; index < SIDE_LENGTH ** 2; index += 1) {
    const pixelX = (index % SIDE_LENGTH) / SIDE_LENGTH;
    const pixelY = Math.floor(index / SIDE_LENGTH) / SIDE_LENGTH;
    const ellipse = ellipses.find(
      ([, x, y, radiusX, radiusY]) =>
        ((pixelX - x) / radiusX) ** 2 + ((pixelY - y) / radiusY) ** 2 <= 1,
    );
    image.data.writeUInt32BE((ellipse?.[0] ?? 0) * 256 + 255, index * 4);
  }
  return PNG.sync.write(image, { filterType: 0 });
}
