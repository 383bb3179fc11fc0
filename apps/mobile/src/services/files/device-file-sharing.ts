import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './file-sharing';
import { resetSharedFilesDirectory } from './shared-files-directory';

export function createDeviceFileSharing(): FileSharing {
  return {
    async share({ name, mimeType, bytes }) {
      // The receiving app may read the file after `shareAsync` resolves, so it stays until the next call or a sign-out.
      const file = new File(resetSharedFilesDirectory(), name);
      file.create({ intermediates: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
