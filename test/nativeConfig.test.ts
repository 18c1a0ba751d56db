import { spawnSync } from 'node:child_process';

const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  EAS_BUILD_PLATFORM: 'android',
  EXPO_PUBLIC_API_URL: 'https://api.test',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
};

function introspectConfig(overrides = {}) {
  return spawnSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...RELEASE_ENVIRONMENT,
        ...overrides,
      },
    },
  );
}

const { ios, android } = JSON.parse(introspectConfig().stdout)._internal
  .modResults;
const { manifest } = android.manifest;
const androidPermissions = [...manifest['uses-permission']]
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']);

test('iOS keeps location, Bluetooth and audio running in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(['location', 'bluetooth-central', 'audio']),
  );
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
])('%s gives the app’s own reason', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Chimeway /);
});

test.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
])('Android declares %s', (name) => {
  expect(androidPermissions).toContain(`android.permission.${name}`);
});

test('Android declares the location permissions once, for every version', () => {
  expect(manifest).not.toHaveProperty('uses-permission-sdk-23');
});

test('neither platform asks for the microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(androidPermissions).not.toContain('android.permission.RECORD_AUDIO');
});

test('the Android manifest holds the Maps SDK key', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'maps-key',
    },
  });
});

test.each([
  ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
  ['EXPO_PUBLIC_API_URL', 'http://api.test'],
])('a release build fails when %s is "%s"', (name, value) => {
  const { status, stderr } = introspectConfig({ [name]: value });

  expect(status).not.toBe(0);
  expect(stderr).toContain(name);
});
