const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a crash to its source map.
const config = getSentryExpoConfig(__dirname);

config.resolver.blockList = [
  ...config.resolver.blockList,
  // Paper's default icon set is an optional dependency with a 1.3 MB font. The app uses Ionicons.
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
  /server[\\/]\.venv[\\/]/,
];

module.exports = config;
