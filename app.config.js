const { version } = require('./package.json');
const { colors } = require('./assets/palette');
const { readBuildSettings } = require('./scripts/buildSettings');

// Both stores need a higher number for each upload.
const BUILD_NUMBER = 1;

const LOCATION_PERMISSION_TEXT =
  'DumpScout uses your location while the app is open to find the dump stations nearest to you.';

// Expo's template and libraries declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function getPlugins(settings) {
  const { androidGoogleMapsApiKey, iosGoogleMapsApiKey } = settings;
  const { sentryOrganization: organization, sentryProject: project } = settings;
  return [
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: colors.background },
    ],
    './plugins/withAndroidAccent',
    // This plugin only uploads source maps, and it fails the build without a Sentry project.
    ...(project ? [['@sentry/react-native/expo', { organization, project }]] : []),
  ];
}

module.exports = () => {
  const settings = readBuildSettings(process.env);
  // A development build has its own id, so that a store cannot accept it as the release.
  const applicationId = settings.isRelease ? 'com.dumpscout.app' : 'com.dumpscout.app.dev';

  return {
    name: 'DumpScout',
    slug: 'dumpscout',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    icon: './assets/icons/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      // The stored deviceId is a credential. iOS excludes AsyncStorage from backups by default.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        backgroundImage: './assets/icons/adaptive-background.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
      },
    },
    plugins: getPlugins(settings),
    extra: { apiUrl: settings.apiUrl, sentryDsn: settings.sentryDsn },
  };
};
