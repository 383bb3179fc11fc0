import type { PhotoPicker, PhotoSource, PickedPhoto } from '../../src/services/photos/photo-picker';

export const PICKED_PHOTO: PickedPhoto = {
  uri: 'file:///picked.jpg',
  width: 640,
  height: 480,
  capturedAt: null,
};

export class FakePhotoPicker implements PhotoPicker {
  deniedSources: PhotoSource[] = [];
  pendingPhotos: PickedPhoto[] = [];

  async pickPhotos(source: PhotoSource) {
    return this.deniedSources.includes(source) ? 'denied' : [PICKED_PHOTO];
  }

  async listBlockedSources() {
    return this.deniedSources;
  }

  async takePendingPhotos() {
    return this.pendingPhotos.splice(0);
  }
}
