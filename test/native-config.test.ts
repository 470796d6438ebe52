import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { COLORS, LOGO_COLORS } from '@/constants/tokens';
import { dependencies } from '@/package.json';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

/** Lists the permissions that Gradle merges in from the manifests of the app's dependencies. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

function listMergedPermissions() {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

test('Android declares only the permissions that features use', () => {
  expect(listMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the permission to add photos', () => {
  // expo-dev-client removes its own local network entry from release builds.
  const keys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !ios.infoPlist[key].includes('Expo Dev Launcher'),
  );

  expect(keys).toEqual(['NSPhotoLibraryAddUsageDescription']);
});

test('iOS has no entitlement or background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("both platforms register the scheme of Google's redirect", () => {
  const iosSchemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  const androidSchemes = manifest.application[0].activity[0]['intent-filter']
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$['android:scheme']);

  expect(iosSchemes).toContain(config.ios.bundleIdentifier);
  expect(androidSchemes).toContain(config.android.package);
});

test('the splash screen and adaptive icon use the color tokens', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splash.backgroundColor).toBe(COLORS.light.background);
  expect(splash.dark.backgroundColor).toBe(COLORS.dark.background);
  expect(config.android.adaptiveIcon.backgroundColor).toBe(LOGO_COLORS.background);
});
