import type { PhotoKey } from '../photos/photo-files';
import type { ApiClient } from './api-client';

/** Enough for a 300 KB photo at 40 kbit/s. */
const TRANSFER_TIMEOUT_MS = 60_000;

/** The server's copies of the photos. */
export interface PhotoStore {
  upload(token: string, key: PhotoKey, photo: Blob, signal?: AbortSignal): Promise<void>;
  /** Rejects with `not_found` until the device that took the photo has uploaded it. */
  download(token: string, key: PhotoKey, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
}

function getPhotoPath({ userId, mealId, photoId }: PhotoKey): string {
  return `/users/${userId}/meals/${mealId}/${photoId}.jpg`;
}

/** The result is stored permanently, so the page of a captive portal must not pass for a photo. */
async function readJpegBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const contentType = response.headers.get('content-type');
  if (contentType !== 'image/jpeg')
    throw new Error(`Content-Type must be image/jpeg, received ${contentType}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createHttpPhotoStore(apiClient: ApiClient): PhotoStore {
  return {
    upload(token, key, photo, signal) {
      const body = new FormData();
      body.append('photo', photo, 'photo.jpg');
      return apiClient.send({
        method: 'PUT',
        path: getPhotoPath(key),
        token,
        body,
        signal,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
    },
    download: (token, key, signal) =>
      apiClient.request(
        { method: 'GET', path: getPhotoPath(key), token, signal, timeoutMs: TRANSFER_TIMEOUT_MS },
        readJpegBytes,
      ),
  };
}
