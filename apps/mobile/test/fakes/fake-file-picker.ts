import type { FilePicker } from '../../src/services/files/file-picker';

export class FakeFilePicker implements FilePicker {
  /** Null makes the user cancel. */
  file: { name: string; bytes: Uint8Array } | null = null;

  async pickFile() {
    if (!this.file) return null;
    const { name, bytes } = this.file;
    return { name, byteCount: bytes.length, readBytes: async () => bytes, release: () => undefined };
  }
}
