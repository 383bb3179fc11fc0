import { Directory, File, Paths } from 'expo-file-system';
import { createDevicePhotoFiles } from './device-photo-files';

const photoFiles = createDevicePhotoFiles();

async function writePhotos(paths) {
  const keys = paths.map((path) => {
    const [userId, mealId, photoId] = path.split('/');
    return { userId, mealId, photoId };
  });
  for (const key of keys) await photoFiles.write(key, Uint8Array.of(1));
  return async function listStoredPaths() {
    const uris = await Promise.all(keys.map(photoFiles.findUri));
    return paths.filter((_, index) => uris[index] !== null);
  };
}

it('replaces a photo in the document directory, and leaves no temporary file', async () => {
  const key = { userId: 'user', mealId: 'meal', photoId: 'photo' };
  expect(await photoFiles.read(key)).toBeNull();
  await photoFiles.write(key, Uint8Array.of(1));
  await photoFiles.write(key, Uint8Array.of(2, 3));

  const files = new Directory(Paths.document, 'photos/user/meal').list();
  expect(files.map((file) => file.uri)).toEqual([await photoFiles.findUri(key)]);
  expect([...(await (await photoFiles.read(key)).bytes())]).toEqual([2, 3]);
});

it('prunes the photos of one meal that are not retained', async () => {
  const listStoredPaths = await writePhotos(['a/lunch/1', 'a/lunch/2', 'a/dinner/3']);
  await photoFiles.pruneMeal('a', 'lunch', ['2']);
  expect(await listStoredPaths()).toEqual(['a/lunch/2', 'a/dinner/3']);
  await photoFiles.pruneMeal('a', 'lunch', []);
  await photoFiles.pruneMeal('a', 'unknown', []);
  expect(await listStoredPaths()).toEqual(['a/dinner/3']);
});

it('removes the photos of one user and the last shared file', async () => {
  const sharedFile = new File(Paths.cache, 'shared/diary.csv');
  sharedFile.create({ intermediates: true });
  const listStoredPaths = await writePhotos(['b/lunch/1', 'c/lunch/1']);
  await photoFiles.removeUser('b');
  await photoFiles.removeUser('b');
  expect(await listStoredPaths()).toEqual(['c/lunch/1']);
  expect(sharedFile.exists).toBe(false);
});
