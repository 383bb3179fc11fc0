export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
  capturedAt: Date | null;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. A browser can return more than `maxCount`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'denied'>;
  /** The sources that only the system settings can enable again. */
  listBlockedSources(): Promise<PhotoSource[]>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}
