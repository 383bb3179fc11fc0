export type PhotoStore = object;

export function createHttpPhotoStore(_apiClient: unknown): PhotoStore {
  return {};
}
