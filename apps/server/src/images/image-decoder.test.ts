import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createTestPhoto } from '../../test/test-photo.ts';
import { createImageDecoder } from './image-decoder.ts';

const { convertToJpeg, decodeImage } = createImageDecoder();
const photo = await createTestPhoto({ background: 'black' });

it.each([
  [1, 64, 0, 0],
  [2, 64, 63, 0],
  [3, 64, 63, 47],
  [4, 64, 0, 47],
  [5, 48, 0, 0],
  [6, 48, 47, 0],
  [7, 48, 47, 63],
  [8, 48, 0, 63],
])(
  'applies EXIF orientation %i and removes the metadata',
  async (orientation, expectedWidth, cornerX, cornerY) => {
    const whiteCorner = await createTestPhoto({ width: 16, height: 16, background: 'white' });
    const source = sharp(photo).composite([{ input: whiteCorner, left: 0, top: 0 }]);
    const bytes = await source.withMetadata({ orientation }).toBuffer();
    const image = await decodeImage(bytes);

    expect(image.width).toBe(expectedWidth);
    expect(image.data[(cornerY * image.width + cornerX) * 3]).toBeGreaterThan(240);
    const { width, exif } = await sharp(await convertToJpeg(bytes)).metadata();
    expect({ width, exif }).toEqual({ width: expectedWidth });
  },
);

it.each([
  ['WebP', sharp(photo).webp()],
  ['CMYK JPEG', sharp(photo).toColourspace('cmyk')],
  ['greyscale PNG with alpha', sharp(photo).toColourspace('b-w').ensureAlpha().png()],
  ['16-bit PNG', sharp(photo).toColourspace('rgb16').png()],
])('decodes a %s to three bytes a pixel', async (_name, source) => {
  expect((await decodeImage(await source.toBuffer())).data).toHaveLength(64 * 48 * 3);
});

it('makes transparent pixels white', async () => {
  const { data } = await decodeImage(await sharp(photo).ensureAlpha(0).png().toBuffer());
  expect(new Set(data)).toEqual(new Set([255]));
});

it('scales down to maxEdge and never up', async () => {
  expect(await decodeImage(photo, { maxEdge: 32 })).toMatchObject({ width: 32, height: 24 });
  expect(await decodeImage(photo, { maxEdge: 1280 })).toMatchObject({ width: 64, height: 48 });
});

const noisePhoto = await sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } })
  .jpeg()
  .toBuffer();

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['a truncated JPEG', noisePhoto.subarray(0, noisePhoto.length / 2)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF', await sharp(photo).gif().toBuffer()],
])('rejects %s', async (_name, bytes) => {
  await expect(decodeImage(bytes)).rejects.toMatchObject({ code: 'invalid_image' });
});
