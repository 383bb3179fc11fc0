import type { ImagePickerAsset } from 'expo-image-picker';

/** Returns the EXIF tag DateTimeOriginal, which expo-image-picker does not read on the web. */
export async function readCaptureTimestamp({ file }: ImagePickerAsset): Promise<unknown> {
  const { load } = await import('exifreader');
  return file && load(await file.arrayBuffer()).DateTimeOriginal?.description;
}
