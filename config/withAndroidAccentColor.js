const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

function createColorAction(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    });
    return config;
  };
}

function addColorToTheme(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * A config plugin that replaces AppCompat's teal in the date and time dialogs and in text selection.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorAction(light));
  config = withAndroidColorsNight(config, createColorAction(dark));
  return withAndroidStyles(config, addColorToTheme);
};
