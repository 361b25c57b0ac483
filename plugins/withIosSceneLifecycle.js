const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const FACTORY_PROVIDER_PROTOCOL = 'ExpoReactNativeFactoryProvider';
const SUPERCLASS_PATTERN = /(?<=class AppDelegate: ExpoAppDelegate)(?= \{)/;
const WINDOW_CREATION_PATTERN = /#if os\(iOS\)[^#]*factory\.startReactNative[^#]*#endif\s*\n/;

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
      },
    ],
  },
};

// Expo's scene delegate creates the window and starts React Native with the app delegate's factory.
function removeWindowCreation(source) {
  if (source.includes(FACTORY_PROVIDER_PROTOCOL)) return source;
  if (!SUPERCLASS_PATTERN.test(source) || !WINDOW_CREATION_PATTERN.test(source)) {
    throw new Error('AppDelegate.swift does not match the Expo SDK 57 template.');
  }
  return source
    .replace(SUPERCLASS_PATTERN, `, ${FACTORY_PROVIDER_PROTOCOL}`)
    .replace(WINDOW_CREATION_PATTERN, '');
}

/**
 * An app built with Xcode 27 aborts at launch without the scene life cycle.
 * Expo's template has it from SDK 58, which makes this plugin obsolete.
 */
function withIosSceneLifecycle(config) {
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return modConfig;
  });
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = removeWindowCreation(modConfig.modResults.contents);
    return modConfig;
  });
}

module.exports = { withIosSceneLifecycle };
