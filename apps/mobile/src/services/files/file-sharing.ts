export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** Opens the system share sheet, or downloads the file in a browser that has none. */
  share(file: SharedFile): Promise<void>;
}
