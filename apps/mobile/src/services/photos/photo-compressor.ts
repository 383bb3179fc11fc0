export const MAX_LONG_EDGE = 1280;
export const JPEG_QUALITY = 0.7;

interface PixelSize {
  width: number;
  height: number;
}

export interface CompressedPhoto extends PixelSize {
  jpegBytes: Uint8Array<ArrayBuffer>;
}

/** Returns an upright JPEG without metadata. Rejects when the image cannot be decoded. */
export type PhotoCompressor = (source: PixelSize & { uri: string }) => Promise<CompressedPhoto>;

/** Never upscales. */
export function fitToLongEdge({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_LONG_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
