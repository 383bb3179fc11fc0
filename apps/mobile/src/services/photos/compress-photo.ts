import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import { fitToLongEdge, JPEG_QUALITY, MAX_LONG_EDGE, type PhotoCompressor } from './photo-compressor';

const INTERMEDIATE_JPEG_QUALITY = 0.9;

/**
 * react-native-compressor downscales, but copies EXIF with GPS, and on Android returns the original file when
 * that is smaller. The final encoding by expo-image-manipulator drops the metadata and enforces size and format.
 */
export const compressPhoto: PhotoCompressor = async ({ uri, width, height }) => {
  // Manual mode upscales. The picker reports 0 for a size that it cannot read.
  const longEdge = Math.min(MAX_LONG_EDGE, Math.max(width, height) || MAX_LONG_EDGE);
  const downscaledUri = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: longEdge,
    maxHeight: longEdge,
    quality: INTERMEDIATE_JPEG_QUALITY,
    output: 'jpg',
  });

  const uprightImage = await ImageManipulator.manipulate(downscaledUri).renderAsync();
  const fittedImage = await ImageManipulator.manipulate(uprightImage)
    .resize(fitToLongEdge(uprightImage))
    .renderAsync();
  const result = await fittedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const file = new File(result.uri);
  const jpegBytes = await file.bytes();
  file.delete();
  return { jpegBytes, width: result.width, height: result.height };
};
