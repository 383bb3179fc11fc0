import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { PhotoFiles, PhotoKey } from './photo-files';

function getPath({ userId, mealId, photoId }: PhotoKey): string {
  return `${userId}/${mealId}/${photoId}`;
}

export function createDevicePhotoFiles(): PhotoFiles {
  const store = createStore('meal-photos', 'photos');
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
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
    }
  }

  return {
    write: (key, jpegBytes) => set(getPath(key), jpegBytes, store),
    read: readBlob,
    async findUri(key) {
      const path = getPath(key);
      const blob = objectUrls.has(path) ? null : await readBlob(key);
      if (blob && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
      return objectUrls.get(path) ?? null;
    },
    pruneMeal: (userId, mealId, retainedPhotoIds) => removePaths(`${userId}/${mealId}/`, retainedPhotoIds),
    removeUser: (userId) => removePaths(`${userId}/`, []),
  };
}
