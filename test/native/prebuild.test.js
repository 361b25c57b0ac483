/** @jest-environment node */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { LOCALE_TAGS, REPOSITORY_ROOT, runExpo } = require('./nativeProject');

const PROJECT_ENTRIES = ['app.config.js', 'package.json', 'assets', 'native', 'plugins'];
const SHORTCUT_IDS = ['analyse', 'rewrite', 'voice', 'breathing'];
const SHORTCUT_LINKS = SHORTCUT_IDS.map((id) => `evensay://${id}`);
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

let projectRoot;

const resolvePath = (...segments) => path.join(projectRoot, ...segments);
const readFile = (...segments) => fs.readFileSync(resolvePath(...segments), 'utf8');
const readXml = (...segments) => XML.parseXMLAsync(readFile(...segments));
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'evensay-prebuild-'));
  for (const entry of PROJECT_ENTRIES) {
    fs.cpSync(path.join(REPOSITORY_ROOT, entry), resolvePath(entry), { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), resolvePath('node_modules'));
  runExpo(['prebuild', '--no-install'], projectRoot);
}, 300_000);

afterAll(() => fs.rmSync(projectRoot, { recursive: true, force: true }));

describe('Android', () => {
  test('the launcher activity declares the shortcuts', async () => {
    const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
    expect(manifest.application[0].activity[0]['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  test('each shortcut opens its link in the forwarding activity', async () => {
    const { shortcuts } = await readXml(RESOURCE_DIRECTORY, 'xml/shortcuts.xml');
    const intents = shortcuts.shortcut.map((shortcut) => shortcut.intent[0].$);

    expect(intents.map((intent) => intent['android:data'])).toEqual(SHORTCUT_LINKS);
    for (const intent of intents) {
      const classPath = `${intent['android:targetClass'].replaceAll('.', '/')}.kt`;
      expect(readFile('android/app/src/main/java', classPath)).toContain('class ShortcutActivity');
    }
  });

  test("the forwarding activity runs outside the main activity's task", async () => {
    const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
    expect(manifest.application[0].activity.slice(1).map(({ $ }) => $)).toEqual([
      expect.objectContaining({ 'android:name': '.ShortcutActivity', 'android:taskAffinity': '' }),
    ]);
  });

  test('each shortcut is bound to the App Action', async () => {
    const { shortcuts } = await readXml(RESOURCE_DIRECTORY, 'xml/shortcuts.xml');
    const [capability] = shortcuts.capability;

    expect(capability.intent[0]['url-template'][0].$['android:value']).toBe('evensay://{feature}');
    expect(shortcuts.shortcut.map(({ $ }) => $['android:shortcutId'])).toEqual(SHORTCUT_IDS);
    for (const shortcut of shortcuts.shortcut) {
      expect(shortcut['capability-binding'][0].$['android:key']).toBe(capability.$['android:name']);
    }
  });

  test.each(SHORTCUT_IDS)('the %s shortcut has a vector icon', async (id) => {
    expect(await readXml(RESOURCE_DIRECTORY, `drawable/shortcut_${id}.xml`)).toHaveProperty('vector');
  });

  test.each(['values', ...LOCALE_TAGS.map((tag) => `values-b+${tag.replace('-', '+')}`)])(
    '%s has each shortcut label',
    async (directory) => {
      const expectedNames = findAll(readFile(RESOURCE_DIRECTORY, 'xml/shortcuts.xml'), /@string\/(\w+)/g);
      const { resources } = await readXml(RESOURCE_DIRECTORY, directory, 'strings.xml');

      expect(new Set(expectedNames).size).toBe(8);
      expect(resources.string.map(({ $ }) => $.name)).toEqual(expect.arrayContaining(expectedNames));
    },
  );

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', async (section) => {
    const document = await readXml(RESOURCE_DIRECTORY, 'xml/data_extraction_rules.xml');
    const domains = document['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test.each([
    ['values', '#0A55C8'],
    ['values-night', '#5A9CFF'],
  ])('%s sets the accent color of native dialogs to %s', (directory, expectedColor) => {
    expect(readFile(RESOURCE_DIRECTORY, 'values/styles.xml')).toContain('>@color/colorAccent<');
    expect(readFile(RESOURCE_DIRECTORY, directory, 'colors.xml')).toContain(
      `"colorAccent">${expectedColor}<`,
    );
  });

  test('a release applies the rules that remove debug logs and keep ML Kit', () => {
    const [rulesPath] = findAll(
      readFile('android/app/build.gradle'),
      /proguard-android-optimize\.txt"\), "([^"]+)"/g,
    );

    expect(readFile('android/app', rulesPath)).toContain('-assumenosideeffects class android.util.Log');
    expect(readFile('android/app', rulesPath)).toContain('-keep class com.google.mlkit.** { *; }');
    expect(readFile('android/gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
  });
});

describe('iOS', () => {
  const readIntentSource = () => readFile('native/ios/EvensayShortcuts.swift');
  const readXcodeProject = () => readFile('ios/Evensay.xcodeproj/project.pbxproj');

  test("Info.plist names Expo's scene delegate", () => {
    const [className] = findAll(
      readFile('ios/Evensay/Info.plist'),
      /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g,
    );
    expect(readFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${className})`,
    );
  });

  test('the app delegate provides the React Native factory and creates no window', () => {
    const source = readFile('ios/Evensay/AppDelegate.swift');

    expect(source).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
    expect(source).toContain('reactNativeFactory = factory');
    expect(source).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('the app target includes native/ios', () => {
    expect(readXcodeProject()).toMatch(
      /PBXFileSystemSynchronizedRootGroup;[^;]*;[^;]*;[^;]*;\s*path = "?\.\.\/native\/ios/,
    );
    expect(readXcodeProject()).toMatch(/fileSystemSynchronizedGroups = \(\s*\w+ \/\* native\/ios \*\//);
  });

  test('each App Intent opens its link', () => {
    expect(findAll(readIntentSource(), /openLink\("(.+)"\)/g)).toEqual(SHORTCUT_LINKS);
  });

  test.each(LOCALE_TAGS)('%s translates each Siri phrase and names the app in it', (localeTag) => {
    const phrases = findAll(readIntentSource(), /phrases: \["(.+)"\]/g);
    const strings = readFile(`native/ios/${localeTag}.lproj/AppShortcuts.strings`);

    expect(phrases).toHaveLength(SHORTCUT_IDS.length);
    expect(findAll(strings, /^"(.+)" = ".*\$\{applicationName\}.*";$/gm)).toEqual(
      phrases.map((phrase) => phrase.replace('\\(.applicationName)', '${applicationName}')),
    );
  });

  test.each(LOCALE_TAGS)('%s translates each shortcut title', (localeTag) => {
    const strings = readFile(`ios/Evensay/Supporting/${localeTag}.lproj/Localizable.strings`);

    expect(findAll(strings, /^(\w+) = /gm).sort()).toEqual(
      findAll(readIntentSource(), /"(shortcut_\w+)"/g).sort(),
    );
    expect(readXcodeProject()).toContain(`${localeTag}.lproj/Localizable.strings`);
  });

  test("a release strips the development client's local network keys", () => {
    expect(readXcodeProject()).toContain('Strip Local Network Keys for Release');
  });
});
