/** Keeps Expo's CLI from contacting its servers or downloading its debugger. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
