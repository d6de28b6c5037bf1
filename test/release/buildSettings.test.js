import { readBuildSettings } from '../../scripts/buildSettings';

const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.test',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

test('a build is a release by default, and names every missing variable', () => {
  expect(() => readBuildSettings({})).toThrow(
    'A release build needs API_URL, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY.',
  );
});

test.each(Object.keys(RELEASE_ENVIRONMENT))('a blank %s fails a release', (name) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: ' ' })).toThrow(
    `A release build needs ${name}.`,
  );
});

test.each([
  ['API_URL', 'http://api.test'],
  ['API_URL', 'HTTP://api.test'],
  ['API_URL', 'api.test'],
  ['SENTRY_DSN', 'http://key@sentry.test/1'],
])('a release refuses %s=%s', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} must be an https:// address`,
  );
});

test('a release needs no Sentry DSN', () => {
  expect(readBuildSettings(RELEASE_ENVIRONMENT)).toEqual({
    isRelease: true,
    apiUrl: 'https://api.test',
    androidGoogleMapsApiKey: 'android-key',
    iosGoogleMapsApiKey: 'ios-key',
  });
});

test('a development build needs no key and accepts plain http', () => {
  const environment = { APP_VARIANT: 'development', API_URL: 'http://192.168.1.5:8000' };

  expect(readBuildSettings(environment)).toEqual({
    isRelease: false,
    apiUrl: 'http://192.168.1.5:8000',
  });
});

test('a production bundle is a release even with APP_VARIANT=development', () => {
  const environment = { APP_VARIANT: 'development', NODE_ENV: 'production' };

  expect(() => readBuildSettings(environment)).toThrow('A release build needs');
});
