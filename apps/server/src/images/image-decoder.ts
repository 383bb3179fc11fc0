import { MAX_PHOTO_PIXELS } from '@meal-logging/domain';
import type { RgbImage } from '@meal-logging/vision';
import PQueue from 'p-queue';
import sharp, { type Sharp } from 'sharp';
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
  /** Returns the same pixels as a JPEG, without holding them in memory. */
  convertToJpeg(bytes: Uint8Array, options?: DecodeOptions): Promise<Buffer>;
}

/** The signatures of JPEG, PNG and WebP. Checked first, so that no input reaches libvips's other parsers. */
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
/** Above what the app sends. */
const LARGE_IMAGE_PIXELS = 2_000_000;

function throwInvalidImage(): never {
  throw new ApiError('invalid_image', 'a photo must be a complete JPEG, PNG or WebP image');
}

async function readHeader(bytes: Uint8Array): Promise<{ image: Sharp; pixelCount: number }> {
  if (!SIGNATURE_PATTERN.test(String.fromCharCode(...bytes.subarray(0, 12)))) throwInvalidImage();
  // The default `failOn` also rejects the harmless warnings that some phones' JPEGs raise.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `a photo must be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels, received ${width} x ${height}`,
    );
  }
  return { image, pixelCount: width * height };
}

export function createImageDecoder(): ImageDecoder {
  sharp.cache(false);
  // libvips cannot stream a progressive JPEG or an interlaced PNG, so large images are decoded one at a time.
  // Their queue is separate, so that they do not delay the app's photos.
  const largeImageQueue = new PQueue({ concurrency: 1 });
  const smallImageQueue = new PQueue({ concurrency: 2 });

  async function processImage<Output>(
    bytes: Uint8Array,
    { maxEdge, signal }: DecodeOptions,
    writeOutput: (image: Sharp) => Promise<Output>,
  ): Promise<Output> {
    const { image, pixelCount } = await readHeader(bytes);
    image
      .resize({ width: maxEdge, height: maxEdge, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb');
    return (pixelCount > LARGE_IMAGE_PIXELS ? largeImageQueue : smallImageQueue).add(() => {
      signal?.throwIfAborted();
      return writeOutput(image).catch(throwInvalidImage);
    });
  }

  return {
    async decodeImage(bytes, options = {}) {
      const { data, info } = await processImage(bytes, options, (image) =>
        image.raw().toBuffer({ resolveWithObject: true }),
      );
      return { data, width: info.width, height: info.height };
    },
    convertToJpeg: (bytes, options = {}) =>
      processImage(bytes, options, (image) => image.jpeg({ quality: 85 }).toBuffer()),
  };
}
