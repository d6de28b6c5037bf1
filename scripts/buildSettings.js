const RELEASE_VARIABLES = ['API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];

function assertHttpsUrl(name, value) {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${name} must be an https:// address in a release build.`);
  }
}

/**
 * Reads the app's build settings from environment variables. A build is a release unless
 * APP_VARIANT is `development`, and a production bundle is a release in any case.
 */
function readBuildSettings(environment) {
  const readVariable = (name) => environment[name]?.trim() || undefined;
  const isRelease =
    readVariable('APP_VARIANT') !== 'development' || environment.NODE_ENV === 'production';

  if (isRelease) {
    const missingNames = RELEASE_VARIABLES.filter((name) => !readVariable(name));
    if (missingNames.length > 0) {
      throw new Error(
        `A release build needs ${missingNames.join(', ')}. ` +
          'For a development build, set APP_VARIANT=development. See docs/building.md.',
      );
    }
    ['API_URL', 'SENTRY_DSN']
      .filter(readVariable)
      .forEach((name) => assertHttpsUrl(name, readVariable(name)));
  }

  return {
    isRelease,
    apiUrl: readVariable('API_URL'),
    androidGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
    iosGoogleMapsApiKey: readVariable('GOOGLE_MAPS_IOS_API_KEY'),
    sentryDsn: readVariable('SENTRY_DSN'),
    sentryOrganization: readVariable('SENTRY_ORG'),
    sentryProject: readVariable('SENTRY_PROJECT'),
  };
}

module.exports = { readBuildSettings };
