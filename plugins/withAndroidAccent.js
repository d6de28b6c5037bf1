const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Gives Android's date picker and text cursor the app's primaryColor instead of teal. */
module.exports = function withAndroidAccent(config) {
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
};
