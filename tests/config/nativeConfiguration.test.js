import { execFileSync } from 'node:child_process';

let manifest;
let application;
let gradleProperties;
let infoPlist;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type=introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  ({ manifest } = android.manifest);
  [application] = manifest.application;
  ({ gradleProperties } = android);
  ({ infoPlist } = ios);
});

function findAttributes(elements, name) {
  return elements.find(({ $ }) => $['android:name'] === name)?.$;
}

function listPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('declares only the needed permissions', () => {
    expect(listPermissions(false)).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
    ]);
  });

  test('removes the microphone, storage and overlay permissions that libraries add', () => {
    expect(listPermissions(true)).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('never scans for location', () => {
    const attributes = findAttributes(
      manifest['uses-permission'],
      'android.permission.BLUETOOTH_SCAN',
    );

    expect(attributes['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('declares location only up to API 30', () => {
    expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $['android:maxSdkVersion'])).toEqual([
      '30',
      '30',
    ]);
  });

  test('is not backed up', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('allows HTTP to devices in release builds', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('raises the storage size', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('opts out of WebView metrics', () => {
    expect(
      findAttributes(application['meta-data'], 'android.webkit.WebView.MetricsOptOut')[
        'android:value'
      ],
    ).toBe('true');
  });

  test("removes ML Kit's uploader", () => {
    const serviceName =
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

    expect(findAttributes(application.service, serviceName)['tools:node']).toBe('remove');
  });
});

describe('iOS', () => {
  function listUsageKeys(plist) {
    return Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();
  }

  test('asks only for Bluetooth, the camera, the local network and photos', () => {
    expect(listUsageKeys(infoPlist)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("uses the app's own permission texts", () => {
    expect(infoPlist).toMatchObject(require('@assets/locales/en.json').ios);
  });

  test('allows HTTP to private addresses only', () => {
    const { NSExceptionDomains, ...settings } = infoPlist.NSAppTransportSecurity;

    expect(settings).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
    expect(Object.keys(NSExceptionDomains)).toEqual([
      '10.0.0.0/8',
      '172.16.0.0/12',
      '192.168.0.0/16',
      '169.254.0.0/16',
    ]);
  });

  test('runs nothing in the background', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
