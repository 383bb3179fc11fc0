import type { PhotoFiles, PhotoKey } from '../../src/services/photos/photo-files';

export class FakePhotoFiles implements PhotoFiles {
  files: (PhotoKey & { jpegBytes: Uint8Array<ArrayBuffer> })[] = [];

  async write(key: PhotoKey, jpegBytes: Uint8Array<ArrayBuffer>) {
    this.files = [...this.files.filter((file) => file !== this.findFile(key)), { ...key, jpegBytes }];
  }

  async read(key: PhotoKey) {
    const file = this.findFile(key);
    return file ? new Blob([file.jpegBytes], { type: 'image/jpeg' }) : null;
  }

  async findUri(key: PhotoKey) {
    return this.findFile(key) ? `memory://${key.userId}/${key.mealId}/${key.photoId}` : null;
  }

  async pruneMeal(userId: string, mealId: string, retainedPhotoIds: readonly string[]) {
    this.files = this.files.filter(
      (file) => file.userId !== userId || file.mealId !== mealId || retainedPhotoIds.includes(file.photoId),
    );
  }

  async removeUser(userId: string) {
    this.files = this.files.filter((file) => file.userId !== userId);
  }

  private findFile({ userId, mealId, photoId }: PhotoKey) {
    return this.files.find(
      (file) => file.userId === userId && file.mealId === mealId && file.photoId === photoId,
    );
  }
}
