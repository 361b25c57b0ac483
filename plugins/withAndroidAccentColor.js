const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

/** Replaces AppCompat's teal in native controls such as the date picker dialog. */
function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
}

module.exports = { withAndroidAccentColor };
