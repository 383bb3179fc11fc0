import { fitToLongEdge, JPEG_QUALITY, type PhotoCompressor } from './photo-compressor';

/** The browser applies the EXIF orientation while decoding, and a canvas carries no metadata. */
export const compressPhoto: PhotoCompressor = async ({ uri }) => {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitToLongEdge(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width} x ${height} canvas`);

  // JPEG has no alpha channel: transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpegBytes: new Uint8Array(await blob.arrayBuffer()), width, height };
};
