import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import { compressPhoto } from './compress-photo';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn(async (uri) => uri) } }));

// The compressor returns the original file here, as it does on Android when its output would be larger.
it.each([
  [
    { width: 3024, height: 4032 },
    { width: 960, height: 1280 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('encodes a photo of %j as a JPEG of %j at quality 0.7', async (sourceSize, expectedSize) => {
  const saveAsync = jest.fn(async function () {
    return { uri: 'file:///result.jpg', width: this.width, height: this.height };
  });
  const createContext = (size) => ({
    resize: createContext,
    renderAsync: async () => ({ ...size, saveAsync }),
  });
  ImageManipulator.manipulate.mockReturnValue(createContext(sourceSize));
  const file = { bytes: async () => Uint8Array.of(1), delete: jest.fn() };
  File.mockImplementation(() => file);

  expect(await compressPhoto({ uri: 'file:///a.heic', ...sourceSize })).toEqual({
    ...expectedSize,
    jpegBytes: Uint8Array.of(1),
  });
  const longEdge = Math.max(expectedSize.width, expectedSize.height);
  expect(Image.compress).toHaveBeenLastCalledWith(
    'file:///a.heic',
    expect.objectContaining({ maxWidth: longEdge, maxHeight: longEdge }),
  );
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(file.delete).toHaveBeenCalled();
});
