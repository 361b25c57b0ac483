const path = require('node:path');

const { version } = require('./package.json');
const { BLOCKED_PERMISSIONS } = require('./native/android/blockedPermissions');
const english = require('./native/locales/en.json');
const { withAndroidAccentColor } = require('./plugins/withAndroidAccentColor');
const { withAndroidBackupRules } = require('./plugins/withAndroidBackupRules');
const { withAndroidShortcuts } = require('./plugins/withAndroidShortcuts');
const { withGradleProperty } = require('./plugins/withGradleProperty');
const { withIosSceneLifecycle } = require('./plugins/withIosSceneLifecycle');
const { withoutAndroidDebugLogs } = require('./plugins/withoutAndroidDebugLogs');
const { withoutPushNotifications } = require('./plugins/withoutPushNotifications');

const APPLICATION_ID = 'app.evensay.mobile';
const LOCALE_TAGS = ['en', 'es', 'pt-BR', 'fr', 'de', 'it', 'pl'];
const COLORS = {
  darkBackground: '#071427',
  lightBackground: '#F5F9FF',
  darkPrimary: '#5A9CFF',
  lightPrimary: '#0A55C8',
};

function loadLocale(localeTag) {
  const { permissions, shortcutLabels } = require(`./native/locales/${localeTag}.json`);
  return { ios: { ...permissions, 'Localizable.strings': shortcutLabels }, android: shortcutLabels };
}

/** Paths are relative to `projectRoot`, so another Expo project root can extend this configuration. */
module.exports = function createAppConfig({ projectRoot }) {
  const resolvePath = (repositoryPath) => path.relative(projectRoot, path.join(__dirname, repositoryPath));

  return {
    name: 'Evensay',
    slug: 'evensay',
    scheme: 'evensay',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    updates: { enabled: false },
    locales: Object.fromEntries(LOCALE_TAGS.map((localeTag) => [localeTag, loadLocale(localeTag)])),
    experiments: { inlineModules: { watchedDirectories: [resolvePath('native/ios')] } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      infoPlist: {
        ...english.permissions,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon-foreground.png'),
        backgroundImage: resolvePath('assets/adaptive-icon-background.png'),
        monochromeImage: resolvePath('assets/adaptive-icon-monochrome.png'),
      },
      // The notification at the end of a timed practice needs an exact alarm.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      // Mods run in reverse order of registration, so this must precede expo-notifications.
      withoutPushNotifications,
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: COLORS.lightPrimary },
      ],
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-image-picker', { cameraPermission: false }],
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      'expo-speech-recognition',
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-light.png'),
          imageWidth: 180,
          backgroundColor: COLORS.lightBackground,
          dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: COLORS.darkBackground },
        },
      ],
      withIosSceneLifecycle,
      [withAndroidAccentColor, { light: COLORS.lightPrimary, dark: COLORS.darkPrimary }],
      withAndroidBackupRules,
      withoutAndroidDebugLogs,
      [withAndroidShortcuts, { defaultLabels: english.shortcutLabels }],
      // AsyncStorage's default limit on Android is 6 MB.
      [withGradleProperty, { name: 'AsyncStorage_db_size_in_MB', value: '256' }],
      // R8 and lint run in the Gradle daemon, whose default is 2 GB of heap and 512 MB of metaspace.
      [withGradleProperty, { name: 'org.gradle.jvmargs', value: '-Xmx4096m -XX:MaxMetaspaceSize=1024m' }],
    ],
  };
};
