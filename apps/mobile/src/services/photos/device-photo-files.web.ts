import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { PhotoFiles, PhotoKey } from './photo-files';

function getPath({ userId, mealId, photoId }: PhotoKey): string {
  return `${userId}/${mealId}/${photoId}`;
}

export function createDevicePhotoFiles(): PhotoFiles {
  const store = createStore('meal-photos', 'photos');
  // Screens cache these for as long as the account is active, and another device can restore a deleted photo.
  const objectUrls = new Map<string, string>();

  async function readBlob(key: PhotoKey): Promise<Blob | null> {
    const jpegBytes = await get<Uint8Array<ArrayBuffer>>(getPath(key), store);
    return jpegBytes ? new Blob([jpegBytes], { type: 'image/jpeg' }) : null;
  }

  async function removePaths(prefix: string, retainedNames: readonly string[]): Promise<void> {
    const storedKeys = await store('readonly', (objectStore) =>
      promisifyRequest(objectStore.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    );
    const paths = storedKeys.map(String).filter((path) => !retainedNames.includes(path.slice(prefix.length)));
    if (paths.length > 0) await delMany(paths, store);
  }

  return {
    write: (key, jpegBytes) => set(getPath(key), jpegBytes, store),
    read: readBlob,
    async findUri(key) {
      const path = getPath(key);
      const blob = await readBlob(key);
      if (!blob) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },
    pruneMeal: (userId, mealId, retainedPhotoIds) => removePaths(`${userId}/${mealId}/`, retainedPhotoIds),
    async removeUser(userId) {
      await removePaths(`${userId}/`, []);
      for (const [path, url] of objectUrls) {
        if (!path.startsWith(`${userId}/`)) continue;
        URL.revokeObjectURL(url);
        objectUrls.delete(path);
      }
    },
  };
}
