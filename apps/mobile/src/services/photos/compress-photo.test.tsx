import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import { compressPhoto } from './compress-photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));

const SMALL_SIZE = { width: 640, height: 480 };
const cacheDirectory = new Directory(Paths.cache, 'images');

function createFile(directory, name) {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1));
  return file;
}

const saveAsync = jest.fn(async function () {
  return { uri: createFile(cacheDirectory, 'result.jpg').uri, width: this.width, height: this.height };
});

function createContext(size) {
  return { resize: createContext, renderAsync: async () => ({ ...size, saveAsync }) };
}

beforeEach(() =>
  Image.compress.mockImplementation(async () => createFile(cacheDirectory, 'downscaled.jpg').uri),
);

it.each([
  [
    { width: 3024, height: 4032 },
    { width: 960, height: 1280 },
  ],
  [SMALL_SIZE, SMALL_SIZE],
])(
  'encodes a photo of %j as a JPEG of %j at quality 0.7, and leaves no file',
  async (sourceSize, expectedSize) => {
    ImageManipulator.manipulate.mockReturnValue(createContext(sourceSize));
    const { uri } = createFile(cacheDirectory, 'picked.heic');

    expect(await compressPhoto({ uri, ...sourceSize })).toEqual({
      ...expectedSize,
      jpegBytes: Uint8Array.of(1),
    });
    const longEdge = Math.max(expectedSize.width, expectedSize.height);
    expect(Image.compress).toHaveBeenLastCalledWith(
      uri,
      expect.objectContaining({ maxWidth: longEdge, maxHeight: longEdge }),
    );
    expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.7 });
    expect(cacheDirectory.list()).toEqual([]);
  },
);

it('leaves no file when decoding fails', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('corrupt')) });
  const { uri } = createFile(cacheDirectory, 'picked.heic');
  await expect(compressPhoto({ uri, ...SMALL_SIZE })).rejects.toThrow('corrupt');
  expect(cacheDirectory.list()).toEqual([]);
});

// On Android the compressor returns the original file when its output would be larger.
it.each([
  ['cache', false],
  ['document', true],
])(
  'for an uncompressed source in the %s directory, exists is %s afterwards',
  async (directoryName, exists) => {
    ImageManipulator.manipulate.mockReturnValue(createContext(SMALL_SIZE));
    Image.compress.mockImplementation(async (uri) => uri);
    const file = createFile(Paths[directoryName], 'picked.jpg');
    await compressPhoto({ uri: file.uri, ...SMALL_SIZE });
    expect(file.exists).toBe(exists);
  },
);
