import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createDeviceFilePicker } from './device-file-picker';

jest.mock('expo-document-picker');

describe('createDeviceFilePicker', () => {
  it('reads the cached copy, also when the provider reports no size, and deletes it on release', async () => {
    const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
    cachedCopy.create({ intermediates: true });
    cachedCopy.write(Uint8Array.of(97, 44, 98));
    const assets = [{ name: 'servings.csv', uri: cachedCopy.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const file = await createDeviceFilePicker().pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
    expect(file).toMatchObject({ name: 'servings.csv', byteCount: 3 });
    expect(await file?.readBytes()).toEqual(Uint8Array.of(97, 44, 98));
    file?.release();
    expect(cachedCopy.exists).toBe(false);
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createDeviceFilePicker().pickFile()).toBeNull();
  });
});
