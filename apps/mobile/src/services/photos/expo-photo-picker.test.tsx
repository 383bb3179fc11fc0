import * as ImagePicker from 'expo-image-picker';
import { createExpoPhotoPicker } from './expo-photo-picker';

jest.mock('expo-image-picker');

const picker = createExpoPhotoPicker();
const asset = { uri: 'file:///a.heic', width: 4032, height: 3024 };

beforeEach(() => jest.resetAllMocks());

it('limits a gallery selection, and reads DateTimeOriginal as local time', async () => {
  const assets = ['2026:06:09 19:20:00', '0000:00:00 00:00:00', undefined].map((DateTimeOriginal) => ({
    ...asset,
    exif: { DateTimeOriginal },
  }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const photos = await picker.pickPhotos('gallery', 3);
  expect(photos.map((photo) => photo.capturedAt)).toEqual([new Date(2026, 5, 9, 19, 20), null, null]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it('reports a denied camera without launching it, and a cancellation as no photos', async () => {
  ImagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickPhotos('camera', 1)).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(await picker.pickPhotos('camera', 1)).toEqual([]);
});

it('distinguishes a permission error from an unreadable image', async () => {
  ImagePicker.launchImageLibraryAsync
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }))
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_FAILED_TO_READ_IMAGE' }));
  expect(await picker.pickPhotos('gallery', 1)).toBe('denied');
  await expect(picker.pickPhotos('gallery', 1)).rejects.toMatchObject({ code: 'invalid_image' });
});

it.each([
  [true, []],
  [false, ['camera']],
])('with canAskAgain %s, the blocked sources are %j', async (canAskAgain, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  expect(await picker.listBlockedSources()).toEqual(expected);
});

it.each([
  [null, 0],
  [{ code: 'ERR', message: '' }, 0],
  [{ canceled: false, assets: [asset] }, 1],
])('converts the pending result %j to %d photos', async (result, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await picker.takePendingPhotos()).toHaveLength(expectedCount);
});
