/** @jest-environment node */
const fs = require('node:fs');
const path = require('node:path');

const { LOCALE_TAGS, REPOSITORY_ROOT, runExpo } = require('./nativeProject');

const USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

let config, ios, android, application;

beforeAll(() => {
  config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], REPOSITORY_ROOT));
  ({ ios, android } = config._internal.modResults);
  [application] = android.manifest.manifest.application;
});

function getPermissions({ isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getMetaDataValue(name) {
  return application['meta-data'].find(({ $ }) => $['android:name'] === name).$['android:value'];
}

describe('iOS', () => {
  test('declares only the expected usage descriptions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // A build phase of the development client strips the local network key from a release.
    expect(keys.sort()).toEqual([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test.each(LOCALE_TAGS)('has each usage description in %s', (localeTag) => {
    for (const key of USAGE_DESCRIPTION_KEYS) expect(config.locales[localeTag].ios[key]).toContain('Evensay');
  });

  test('has no entitlement and no background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('excludes AsyncStorage from backups and file sharing', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
  });

  test('forbids cleartext traffic outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("registers the app's URL schemes and none for the development client", () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toEqual(['evensay', 'app.evensay.mobile']);
  });
});

describe('Android', () => {
  test('requests only the expected permissions', () => {
    expect(getPermissions({ isBlocked: false })).toEqual([
      'INTERNET',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test("blocks every other permission of the dependencies' manifests", () => {
    const { dependencies } = require('../../package.json');
    const libraryPermissions = Object.keys(dependencies)
      .map((name) => path.join(REPOSITORY_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath))
      .flatMap((manifestPath) => [
        ...fs
          .readFileSync(manifestPath, 'utf8')
          .matchAll(/<uses-permission\s+android:name="(?:android\.permission\.)?([^"]+)"/g),
      ])
      .map((match) => match[1]);
    const declaredPermissions = [
      ...getPermissions({ isBlocked: true }),
      ...getPermissions({ isBlocked: false }),
    ];

    expect(libraryPermissions.filter((name) => !declaredPermissions.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('disables backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('disables Firebase registration', () => {
    expect(getMetaDataValue('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

test('over-the-air updates are disabled on both platforms', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(getMetaDataValue('expo.modules.updates.ENABLED')).toBe('false');
});
