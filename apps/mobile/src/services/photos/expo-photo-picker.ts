import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../app-error';
import type { PhotoPicker, PickedPhoto } from './photo-picker';
import { readCaptureTimestamp } from './read-capture-timestamp';

const PERMISSION_ERROR_CODES: unknown[] = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

async function convertAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  // A photo with unreadable metadata is still usable.
  const timestamp = await readCaptureTimestamp(asset).catch(() => null);
  // EXIF writes `YYYY:MM:DD HH:MM:SS` in local time.
  const capturedAt = parseISO(String(timestamp).replace(/^(\d{4}):(\d{2}):/, '$1-$2-'));
  const { uri, width, height } = asset;
  return { uri, width, height, capturedAt: isValid(capturedAt) ? capturedAt : null };
}

function convertResult({ assets }: ImagePicker.ImagePickerResult): Promise<PickedPhoto[]> {
  return Promise.all((assets ?? []).map(convertAsset));
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      try {
        if (source === 'gallery') {
          const options = { exif: true, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
          return await convertResult(await ImagePicker.launchImageLibraryAsync(options));
        }
        if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
        return await convertResult(await ImagePicker.launchCameraAsync());
      } catch (error) {
        if (error instanceof Error && 'code' in error && PERMISSION_ERROR_CODES.includes(error.code))
          return 'denied';
        throw AppError.wrap(error, 'invalid_image');
      }
    },
    // The system's gallery picker runs outside the app and needs no permission, so it is never blocked in advance.
    async listBlockedSources() {
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      return granted || canAskAgain ? [] : ['camera'];
    },
    async takePendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? convertResult(result) : [];
    },
  };
}
