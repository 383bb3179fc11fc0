import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceFileSharing } from './device-file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a cached copy of the bytes, and removes the previous copy', async () => {
  const fileSharing = createDeviceFileSharing();
  await fileSharing.share({ name: 'diary.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) });
  await fileSharing.share({ name: 'card.png', mimeType: 'image/png', bytes: Uint8Array.of(2, 3) });

  const [[firstUri], [secondUri, options]] = shareAsync.mock.calls;
  expect(secondUri).toMatch(/^file:.*\/shared\/card\.png$/);
  expect(options).toEqual({ mimeType: 'image/png' });
  expect([...(await new File(secondUri).bytes())]).toEqual([2, 3]);
  expect(new File(firstUri).exists).toBe(false);
});
