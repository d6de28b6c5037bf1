import { createApi } from '../../api/createApi';
import { createFakeLocation } from './createFakeLocation';
import { createFakeStorage } from './createFakeStorage';
import { createProcess } from './createProcess';
import { createStation } from './factories';
import { createFakeServer } from './fakeApi/createFakeServer';

export const DEVICE_ID = 'device-under-test-0001';

const ONBOARDED_VALUES = {
  'persist:settings': JSON.stringify({ deviceId: `"${DEVICE_ID}"`, onboarded: 'true' }),
};

/** Everything that outlives a run of the app: the phone's storage and systems, and the server. */
export function createPhone({
  stations = [createStation()],
  storedValues = ONBOARDED_VALUES,
  location,
  isOnline = true,
  regionCode = 'US',
} = {}) {
  let idCount = 0;
  let networkListener = null;

  const phone = {
    server: createFakeServer(stations),
    storage: createFakeStorage(storedValues),
    location: createFakeLocation(location),
    linking: { openUrl: jest.fn(), openSettings: jest.fn(), share: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    crashReports: { captureError: jest.fn() },
    restartApp: jest.fn(),
    hideSplashScreen: jest.fn(),
    isOnline,
    process: null,

    setOnline(value) {
      phone.isOnline = value;
      networkListener?.(value);
    },

    /** Moves the phone's clock, and not the server's. */
    shiftClock(offsetMs) {
      jest.setSystemTime(Date.now() + offsetMs);
      phone.server.database.clockOffsetMs -= offsetMs;
    },

    /** Kills the running app, if any, and returns the services of a new run. */
    startProcess() {
      phone.process?.killAfterSteps(0);
      phone.process = createProcess();
      networkListener = null;
      return createServices(phone.process);
    },
  };

  function subscribe(listener) {
    networkListener = listener;
    listener(phone.isOnline);
    return () => {
      networkListener = null;
    };
  }

  function createServices({ bindIo }) {
    const { server, storage } = phone;
    const sendRequest = (config) =>
      phone.isOnline ? server.adapter(config) : Promise.reject(new Error('Network Error'));
    return {
      api: createApi({ baseUrl: 'https://api.test', adapter: bindIo(sendRequest) }),
      appVersion: '1.2.3',
      storage: {
        getItem: bindIo(storage.getItem),
        setItem: bindIo(storage.setItem),
        removeItem: bindIo(storage.removeItem),
      },
      createId: () => `generated-random-id-${String(++idCount).padStart(4, '0')}`,
      getRegionCode: () => regionCode,
      network: { subscribe },
      location: phone.location,
      linking: phone.linking,
      haptics: phone.haptics,
      crashReports: phone.crashReports,
      restartApp: phone.restartApp,
      hideSplashScreen: phone.hideSplashScreen,
    };
  }

  return phone;
}
