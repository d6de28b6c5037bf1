import './testHooks';

import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import App from '../../App';
import { createPhone } from './createPhone';
import { fakeViews } from './fakeViews';

const PHONE_SIZE = { width: 390, height: 844 };
const SETTLE_STEP_MS = 30;

const appStateListeners = new Set();

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests, writes and transitions finish. Effects run only between `act` calls. */
export async function settleApp() {
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
}

export async function setAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await settleApp();
}

function fakeSystem({ windowSize, isMotionReduced }) {
  const dimensions = { ...windowSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/**
 * Renders the whole App on a new fake phone (see createPhone). By default the traveler is past the
 * first launch and has granted location in Rapid City. `prepare(phone)` runs before the launch.
 */
export async function renderApp({
  windowSize = PHONE_SIZE,
  isMotionReduced = true,
  views,
  prepare,
  ...phoneOptions
} = {}) {
  fakeSystem({ windowSize, isMotionReduced });
  const phone = createPhone({ location: { permission: 'granted' }, ...phoneOptions });
  prepare?.(phone);

  async function launch() {
    render(<App services={{ ...phone.startProcess(), ...fakeViews, ...views }} />);
    await settleApp();
  }
  await launch();

  return {
    phone,
    server: phone.server,
    database: phone.server.database,
    async setOnline(isOnline) {
      await act(async () => phone.setOnline(isOnline));
      await settleApp();
    },
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}
