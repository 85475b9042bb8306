const { expo: appConfig } = require('../app.json');

module.exports = {
  name: appConfig.name,
  slug: 'deckbeam-dev',
  version: appConfig.version,
  platforms: ['ios', 'android', 'web'],
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  backgroundColor: appConfig.backgroundColor,
  // Expo Go reads this key instead of the expo-localization plugin's option.
  extra: { supportsRTL: false },
};
