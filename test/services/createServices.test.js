import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { createApi } from '../../api/createApi';
import { createServices } from '../../services/createServices';

jest.mock('../../api/createApi');
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.test' } },
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

test("takes the API's address and the version from the app config", () => {
  const services = createServices();

  expect(createApi).toHaveBeenCalledWith({ baseUrl: 'https://api.test' });
  expect(services.appVersion).toBe('1.2.3');
});

test("the region code is the first locale's", () => {
  getLocales.mockReturnValue([{ regionCode: 'CA' }, { regionCode: 'US' }]);

  expect(createServices().getRegionCode()).toBe('CA');
});

test('keeps the splash screen until the app hides it', () => {
  const services = createServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
