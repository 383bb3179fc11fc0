import type { FilePicker } from './file-picker';

export function createDeviceFilePicker(): FilePicker {
  return {};
}
