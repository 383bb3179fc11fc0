import type { PhotoStore } from '../../src/services/api/photo-store';
import { AppError, type ErrorCode } from '../../src/services/app-error';
import type { PhotoKey } from '../../src/services/photos/photo-files';

function getPath({ userId, mealId, photoId }: PhotoKey) {
  return `${userId}/${mealId}/${photoId}`;
}

export class FakePhotoStore implements PhotoStore {
  readonly photos = new Map<string, Blob>();
  uploadAttemptCount = 0;
  /** While this is set, every upload rejects with it. */
  uploadErrorCode: ErrorCode | null = null;

  async upload(_token: string, key: PhotoKey, photo: Blob) {
    this.uploadAttemptCount += 1;
    if (this.uploadErrorCode) throw new AppError(this.uploadErrorCode, 'uploadErrorCode is set');
    this.photos.set(getPath(key), photo);
  }

  async download(_token: string, key: PhotoKey) {
    const photo = this.photos.get(getPath(key));
    if (!photo) throw new AppError('not_found', `${getPath(key)} was not uploaded`);
    return new Uint8Array(await photo.arrayBuffer());
  }
}
