export interface PickedFile {
  name: string;
  /** Known before the contents are read, so that an oversized file is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the app's temporary copy. The user's file stays. */
  release(): void;
}

export interface FilePicker {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
