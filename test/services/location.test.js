import * as Location from 'expo-location';

import { location } from '../../services/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 44.08, longitude: -103.23, altitude: 976 }, timestamp: 0 };

describe.each([
  ['getPermission', Location.getForegroundPermissionsAsync],
  ['requestPermission', Location.requestForegroundPermissionsAsync],
])('%s', (methodName, libraryMethod) => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedPermission) => {
    libraryMethod.mockResolvedValue({ status, canAskAgain });

    expect(await location[methodName]()).toBe(expectedPermission);
  });
});

test('the last known position is at most ten minutes old', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getLastKnownPosition()).toEqual({ lat: 44.08, lon: -103.23 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 600_000 });
});

test('the last known position is null when the phone has none', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownPosition()).toBeNull();
});

test('the current position uses GPS and opens no settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toEqual({ lat: 44.08, lon: -103.23 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});
