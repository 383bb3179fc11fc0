import { Directory, Paths } from 'expo-file-system';

/** Deletes the last file that was given to the share sheet, and returns the directory for the next. */
export function resetSharedFilesDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  return directory;
}
