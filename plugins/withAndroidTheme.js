const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const THEME_ITEMS = {
  // Xiaomi phones apply Force Dark unless the theme opts out, and it inverts the barcodes.
  'android:forceDarkAllowed': 'false',
  // The date and time dialogs, the text cursor and the selection handles are teal by default.
  colorAccent: '@color/colorAccent',
};

function assignThemeItems(stylesConfig) {
  const parent = Styles.getAppThemeGroup();
  for (const [name, value] of Object.entries(THEME_ITEMS)) {
    const item = { add: true, parent, name, value };
    stylesConfig.modResults = Styles.assignStylesValue(stylesConfig.modResults, item);
  }
  return stylesConfig;
}

function assignAccentColor(colorsConfig, value) {
  const color = { name: 'colorAccent', value };
  colorsConfig.modResults = Colors.assignColorValue(colorsConfig.modResults, color);
  return colorsConfig;
}

module.exports = function withAndroidTheme(config, { lightAccent, darkAccent }) {
  config = withAndroidColors(config, (colors) => assignAccentColor(colors, lightAccent));
  config = withAndroidColorsNight(config, (colors) => assignAccentColor(colors, darkAccent));
  return withAndroidStyles(config, assignThemeItems);
};
