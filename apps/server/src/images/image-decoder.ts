import { MAX_PHOTO_PIXELS } from '@meal-logging/domain';
import type { RgbImage } from '@meal-logging/vision';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../api-error.ts';

interface DecodeOptions {
  /** A larger image is scaled down to this long edge. Without it, the image keeps its size. */
  maxEdge?: number;
  /** A decode that is still queued when this aborts is skipped. */
  signal?: AbortSignal;
}

export interface ImageDecoder {
  /** Returns upright sRGB pixels, so no metadata survives. Rejects with `invalid_image` or `image_too_large`. */
  decodeImage(bytes: Uint8Array, options?: DecodeOptions): Promise<RgbImage>;
}

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
/** libvips holds a whole progressive JPEG or interlaced PNG in memory, so few decodes may run at once. */
const DECODE_CONCURRENCY = 2;

function throwInvalidImage(): never {
  throw new ApiError('invalid_image', 'a photo must be a complete JPEG, PNG or WebP image');
}

async function decodePixels(bytes: Uint8Array, { maxEdge, signal }: DecodeOptions): Promise<RgbImage> {
  signal?.throwIfAborted();
  // The default `failOn` also rejects the harmless warnings that some phones' JPEGs raise.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidImage);
  if (!SUPPORTED_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `a photo must be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels, received ${width} x ${height}`,
    );
  }

  const { data, info } = await image
    .resize({ width: maxEdge, height: maxEdge, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  return { data, width: info.width, height: info.height };
}

export function createImageDecoder(): ImageDecoder {
  sharp.cache(false);
  const queue = new PQueue({ concurrency: DECODE_CONCURRENCY });
  return {
    async decodeImage(bytes, options = {}) {
      if (bytes.length === 0) throwInvalidImage();
      return queue.add(() => decodePixels(bytes, options));
    },
  };
}

export function encodeJpeg({ data, width, height }: RgbImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}
