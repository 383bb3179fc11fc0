import { Directory, File, Paths } from 'expo-file-system';
import { resetSharedFilesDirectory } from '../files/shared-files-directory';
import type { PhotoFiles, PhotoKey } from './photo-files';

function getDirectory(...segments: string[]): Directory {
  return new Directory(Paths.document, 'photos', ...segments);
}

function getFile({ userId, mealId, photoId }: PhotoKey, extension: string = 'jpg'): File {
  return new File(getDirectory(userId, mealId), `${photoId}.${extension}`);
}

function findFile(key: PhotoKey): File | null {
  const file = getFile(key);
  return file.exists ? file : null;
}

export function createDevicePhotoFiles(): PhotoFiles {
  return {
    async write(key, jpegBytes) {
      const temporaryFile = getFile(key, 'tmp');
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(jpegBytes);
      await temporaryFile.move(getFile(key), { overwrite: true });
    },
    read: async (key) => findFile(key),
    findUri: async (key) => findFile(key)?.uri ?? null,
    async pruneMeal(userId, mealId, retainedPhotoIds) {
      const directory = getDirectory(userId, mealId);
      if (!directory.exists) return;
      if (retainedPhotoIds.length === 0) return directory.delete();
      for (const file of directory.list()) {
        if (!retainedPhotoIds.some((photoId) => file.name === `${photoId}.jpg`)) file.delete();
      }
    },
    async removeUser(userId) {
      // The last shared file can be an export of this user's diary.
      resetSharedFilesDirectory();
      const directory = getDirectory(userId);
      if (directory.exists) directory.delete();
    },
  };
}
