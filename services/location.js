import * as Location from 'expo-location';

import { MINUTE_MS } from '../helpers/dates';

// A moving RV covers about 10 miles in this time, which is the smallest search radius.
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

// `blocked` means that the OS shows no dialog any more. On iOS, one denial is enough.
function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function toPosition({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getLastKnownPosition() {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return fix && toPosition(fix);
  },

  /** May never settle, so the caller applies a timeout. */
  async getCurrentPosition() {
    const fix = await Location.getCurrentPositionAsync({
      // Android's lower accuracies leave GPS off, and find no position where there is no signal.
      accuracy: Location.Accuracy.High,
      // Otherwise Android asks the user to turn on network location before every request.
      mayShowUserSettingsDialog: false,
    });
    return toPosition(fix);
  },
};
