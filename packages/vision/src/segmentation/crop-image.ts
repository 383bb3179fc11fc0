import sharp from 'sharp';
import { INPUT_SIZE } from '../network/vision-network.ts';
import type { RgbImage } from '../types.ts';
import type { Box } from './patch-grid.ts';

/** Stretches the part of `image` inside `box` to the encoders' input size. */
export async function cropImage(
  { data, width, height }: RgbImage,
  box: Box,
  isMirrored = false,
): Promise<RgbImage> {
  const left = Math.floor(box.left * width);
  const top = Math.floor(box.top * height);
  const right = Math.min(width, Math.ceil((box.left + box.width) * width));
  const bottom = Math.min(height, Math.ceil((box.top + box.height) * height));
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .extract({ left, top, width: right - left, height: bottom - top })
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'fill', kernel: 'cubic' })
    .flop(isMirrored)
    .raw()
    .toBuffer();
  return { data: pixels, width: INPUT_SIZE, height: INPUT_SIZE };
}
