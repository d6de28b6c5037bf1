import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { startCrashReports } from '../../services/crashReports/startCrashReports';

// The SDK's JavaScript runs as it does on a phone. Only its native module is replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the worker alive.
  jest.useFakeTimers({ advanceTimers: true });
  require('react-native').NativeModules.RNSentry = {
    disableNativeFramesTracking() {},
    setTag() {},
    addBreadcrumb: jest.fn(),
    captureEnvelope: jest.fn(async () => true),
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      breadcrumbs: [{ type: 'http', data: { url: 'https://api.test/stations?lat=44.081' } }],
      contexts: {
        app: { device_app_hash: 'installation-id' },
        device: { id: 'installation-id', model: 'Pixel 9', name: "Pat's phone" },
      },
    }),
    fetchNativeRelease: async () => ({ id: 'com.dumpscout.app', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    initNativeSdk: jest.fn(async () => true),
    setUser: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.test/1';
const DEVICE_ID = '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';
const { RNSentry } = NativeModules;

async function waitForEnvelopes() {
  await Sentry.flush();
  return RNSentry.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
}

beforeAll(() => {
  // A debug build would ask Metro to symbolicate each stack.
  jest.replaceProperty(global, '__DEV__', false);
});

afterAll(() => {
  jest.useRealTimers();
});

test('without a DSN, nothing starts and nothing is sent', async () => {
  startCrashReports(undefined).captureError(new Error('Render failed'));

  expect(await waitForEnvelopes()).toEqual([]);
  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test('the native SDK records crashes and nothing else', () => {
  startCrashReports(DSN);

  const [options] = RNSentry.initNativeSdk.mock.lastCall;
  expect(options).toMatchObject({
    enableNativeCrashHandling: true,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
  expect(Object.keys(options).filter((name) => /SampleRate|Sampler/.test(name))).toEqual([]);
});

test("a constant replaces the native SDK's installation id as the user", async () => {
  startCrashReports(DSN);
  await Sentry.flush();

  expect(RNSentry.setUser.mock.lastCall[0]).toEqual({ id: 'anonymous' });
});

test('a captured error is sent with its message and the phone model', async () => {
  startCrashReports(DSN).captureError(new TypeError("Cannot read property 'title' of null"));

  const [envelope] = await waitForEnvelopes();
  expect(envelope).toContain("Cannot read property 'title' of null");
  expect(envelope).toContain('Pixel 9');
});

test('a sent error holds no id, position, URL or device name', async () => {
  const crashReports = startCrashReports(DSN);
  Sentry.addBreadcrumb({ message: `GET /devices/${DEVICE_ID}/reports` });

  crashReports.captureError(new Error(`Request failed for ${DEVICE_ID} at 44.081`));

  const [envelope] = await waitForEnvelopes();
  expect(envelope).toContain('Request failed for [id] at [number]');
  expect(envelope).not.toMatch(/9b1deb4d|lat=|api\.test|installation-id|Pat's/);
});

test("a thrown object's values are not sent", async () => {
  startCrashReports(DSN).captureError({ note: 'Gate was locked', deviceId: DEVICE_ID });

  const [envelope] = await waitForEnvelopes();
  expect(envelope).not.toMatch(/Gate was locked|9b1deb4d/);
});

test('a failure to send does not reach the app', async () => {
  RNSentry.captureEnvelope.mockRejectedValueOnce(new Error('Sentry is unreachable'));

  startCrashReports(DSN).captureError(new Error('Render failed'));

  await expect(waitForEnvelopes()).resolves.toHaveLength(1);
});
