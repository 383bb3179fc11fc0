import { execSync } from 'node:child_process';
import { expect, it } from 'vitest';

it('the introspected config declares only the permissions that the app uses, and the link scheme', () => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(androidPermissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    // expo-image-picker requires it to open the camera on Android 9 and earlier.
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);

  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('meals'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('share'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('meals'),
  });
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('meallogging');
});
