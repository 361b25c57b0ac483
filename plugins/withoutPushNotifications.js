const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement and Firebase registration that expo-notifications brings. */
function withoutPushNotifications(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

module.exports = { withoutPushNotifications };
