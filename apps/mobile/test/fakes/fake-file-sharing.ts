import type { FileSharing, SharedFile } from '../../src/services/files/file-sharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async share(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
