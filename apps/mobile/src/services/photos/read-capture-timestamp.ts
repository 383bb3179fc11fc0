import type { ImagePickerAsset } from 'expo-image-picker';

/** Returns the EXIF tag DateTimeOriginal. */
export async function readCaptureTimestamp(asset: ImagePickerAsset): Promise<unknown> {
  return asset.exif?.DateTimeOriginal;
}
