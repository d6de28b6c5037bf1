import { execFileSync } from 'node:child_process';

// Runs the config plugins as `expo prebuild` does, without writing the native projects.
function introspectReleaseConfig() {
  const env = {
    PATH: process.env.PATH,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    API_URL: 'https://api.test',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { env }))._internal.modResults;
}

const { android, ios } = introspectReleaseConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android asks only for foreground location and the network', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
  ]);
});

test('Android does not back up the stored deviceId', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('iOS asks for location only while the app is in use', () => {
  const locationKeys = Object.keys(ios.infoPlist).filter((key) => /Location|Motion/.test(key));

  expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('each platform gets its own Google Maps key', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});
