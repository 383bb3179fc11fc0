export interface PhotoKey {
  userId: string;
  mealId: string;
  photoId: string;
}

/** The photos on this device. Paths derive from the key, because iOS moves the document directory on updates. */
export interface PhotoFiles {
  write(key: PhotoKey, jpegBytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The result can be appended to a FormData. Null when the file is not on this device. */
  read(key: PhotoKey): Promise<Blob | null>;
  /** A URI for an image view. Null when the file is not on this device. */
  findUri(key: PhotoKey): Promise<string | null>;
  pruneMeal(userId: string, mealId: string, retainedPhotoIds: readonly string[]): Promise<void>;
  removeUser(userId: string): Promise<void>;
}
