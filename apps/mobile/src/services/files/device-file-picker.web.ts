import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from './file-picker';

const EXTENSIONS = ['.csv', '.tsv', '.txt', '.zip'];

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // By default the picker reads the whole file into a base64 string.
      const [asset] = (await getDocumentAsync({ type: EXTENSIONS, base64: false })).assets ?? [];
      if (!asset?.file) return null;
      const { file, uri } = asset;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
