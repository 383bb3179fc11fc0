import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import {
  fitToLongEdge,
  JPEG_QUALITY,
  MAX_LONG_EDGE,
  type CompressedPhoto,
  type PhotoCompressor,
} from './photo-compressor';

const INTERMEDIATE_JPEG_QUALITY = 0.9;

async function encodeJpeg(uri: string): Promise<CompressedPhoto> {
  const uprightImage = await ImageManipulator.manipulate(uri).renderAsync();
  const fittedImage = await ImageManipulator.manipulate(uprightImage)
    .resize(fitToLongEdge(uprightImage))
    .renderAsync();
  const result = await fittedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const jpegBytes = await new File(result.uri).bytes();
  deleteFile(result.uri);
  return { jpegBytes, width: result.width, height: result.height };
}

/** A failure must not reject a photo that was encoded. */
function deleteFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(error);
  }
}

/**
 * react-native-compressor downscales, but copies EXIF with GPS, and on Android returns the original file when
 * that is smaller. The final encoding by expo-image-manipulator drops the metadata and enforces size and format.
 */
export const compressPhoto: PhotoCompressor = async ({ uri, width, height }) => {
  // Manual mode upscales. The picker reports 0 for a size that it cannot read.
  const longEdge = Math.min(MAX_LONG_EDGE, Math.max(width, height) || MAX_LONG_EDGE);
  try {
    const downscaledUri = await Image.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: longEdge,
      maxHeight: longEdge,
      quality: INTERMEDIATE_JPEG_QUALITY,
      output: 'jpg',
    });
    return await encodeJpeg(downscaledUri).finally(() => {
      if (Paths.basename(downscaledUri) !== Paths.basename(uri)) deleteFile(downscaledUri);
    });
  } finally {
    // The picker's copy can hold GPS data too. A file outside the cache directory belongs to the user.
    if (uri.startsWith(Paths.cache.uri)) deleteFile(uri);
  }
};
