const path = require('node:path');

const { withAppBuildGradle } = require('expo/config-plugins');

const { withGradleProperty } = require('./withGradleProperty');

const RULES_PATH = path.join(__dirname, '../native/android/release-rules.pro');
const DEFAULT_RULES_PATTERN = /getDefaultProguardFile\("proguard-android(-optimize)?\.txt"\)/;

/** expo-speech-recognition writes each transcript to logcat with `Log.d`; R8 removes those calls from a release. */
function withoutAndroidDebugLogs(config) {
  config = withGradleProperty(config, { name: 'android.enableMinifyInReleaseBuilds', value: 'true' });
  return withAppBuildGradle(config, (modConfig) => {
    const { contents, path: gradlePath } = modConfig.modResults;
    const rulesPath = path.relative(path.dirname(gradlePath), RULES_PATH).replaceAll(path.sep, '/');
    if (contents.includes(rulesPath)) return modConfig;
    if (!DEFAULT_RULES_PATTERN.test(contents))
      throw new Error(`${gradlePath} has no getDefaultProguardFile call.`);

    // The template's default rules disable optimization, and with it `-assumenosideeffects`.
    modConfig.modResults.contents = contents.replace(
      DEFAULT_RULES_PATTERN,
      `getDefaultProguardFile("proguard-android-optimize.txt"), "${rulesPath}"`,
    );
    return modConfig;
  });
}

module.exports = { withoutAndroidDebugLogs };
