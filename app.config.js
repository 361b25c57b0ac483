const path = require('node:path');

const { version } = require('./package.json');
const english = require('./native/locales/en.json');
const { withAndroidBackupRules } = require('./plugins/withAndroidBackupRules');
const { withAndroidShortcuts } = require('./plugins/withAndroidShortcuts');
const { withAsyncStorageSize } = require('./plugins/withAsyncStorageSize');
const { withoutPushNotifications } = require('./plugins/withoutPushNotifications');

const APPLICATION_ID = 'app.evensay.mobile';
const LOCALE_TAGS = ['en', 'es', 'pt-BR', 'fr', 'de', 'it', 'pl'];
const COLORS = { darkBackground: '#071427', lightBackground: '#F5F9FF', primary: '#0A55C8' };

// Libraries merge these into the manifest. DETECT_SCREEN_CAPTURE must not be blocked:
// expo-screen-capture registers its callback at launch, which throws without it on Android 14.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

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
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Mods run in reverse order of registration, so this must precede expo-notifications.
      withoutPushNotifications,
      ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: COLORS.primary }],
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
      withAndroidBackupRules,
      [withAndroidShortcuts, { defaultLabels: english.shortcutLabels }],
      [withAsyncStorageSize, { sizeInMegabytes: 256 }],
    ],
  };
};
