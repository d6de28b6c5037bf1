import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, setAppState, settleApp } from './renderApp';

const DIALOG_FADE_MS = 300;

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getMap = () => screen.getByLabelText('Map of stations');

/** FlashList recycles its cells, so their `index` prop gives the order and the tree does not. */
function getCellIndex(element) {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** Returns what a screen reader says for each row or card, from top to bottom. */
export function getRowLabels() {
  return screen
    .queryAllByLabelText(/, score \d+, /)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel);
}

export const getRowTitles = () => getRowLabels().map((label) => label.split(',')[0]);

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

export async function fireAndSettle(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await settleApp();
}

export function press(name, role = 'button') {
  return fireAndSettle(screen.getByRole(role, { name }), 'press');
}

export function typeText(label, text) {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text);
}

export function openTab(name) {
  return fireAndSettle(screen.getByLabelText(name), 'press');
}

export function panMap(center, delta = 0.5) {
  const region = { ...center, latDelta: delta, lonDelta: delta };
  return fireAndSettle(getMap(), 'regionChange', region, { isGesture: true });
}

export function pullToRefresh() {
  return fireAndSettle(screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1), 'refresh');
}

export async function waitForDialogToClose() {
  await advanceTime(DIALOG_FADE_MS);
}

/** Switches to another app, runs `whileAway`, and returns. */
export async function leaveAndReturn(whileAway) {
  await setAppState('background');
  whileAway();
  await setAppState('active');
}

export async function openMyReports() {
  await openTab('Settings');
  await press(/^My reports/);
}

/** Both taps land before React renders again, so a disabled state cannot stop the second. */
export async function doublePress(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleApp();
}
