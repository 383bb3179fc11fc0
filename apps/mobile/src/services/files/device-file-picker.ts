import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './file-picker';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No `type` filter: Android providers give CSV files many MIME types, and a filter would disable the rest.
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
      if (!asset) return null;
      const cachedCopy = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: cachedCopy.size,
        readBytes: () => cachedCopy.bytes(),
        release: () => cachedCopy.delete(),
      };
    },
  };
}
