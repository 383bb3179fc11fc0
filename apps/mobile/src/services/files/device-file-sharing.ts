import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './file-sharing';

export function createDeviceFileSharing(): FileSharing {
  return {
    async share({ name, mimeType, bytes }) {
      // The receiving app may read the file after `shareAsync` resolves, so it is removed by the next call.
      const directory = new Directory(Paths.cache, 'shared');
      if (directory.exists) directory.delete();
      const file = new File(directory, name);
      file.create({ intermediates: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
