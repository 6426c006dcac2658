import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../../package.json';

const BUILD_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'example.firebaseapp.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
};

let infoPlist;
let entitlements;
let manifest;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, ...BUILD_ENVIRONMENT },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  ({ manifest } = android.manifest);
});

/** Returns the permissions that the Android build merges in from the dependencies' manifests. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

test('iOS asks only for location while in use and for photos', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('iOS has no background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android has exactly the expected permissions', () => {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('iOS claims the domain of the sign-in links', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:example.firebaseapp.com',
  ]);
});

test('iOS registers the URL scheme of Google sign-in', () => {
  const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
  expect(schemes).toContain('com.googleusercontent.apps.123-abc');
});

test('Android receives the map key', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});
