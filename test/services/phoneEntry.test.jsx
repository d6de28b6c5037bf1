import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import NativeMapView from 'react-native-maps';

import { CONTINENT_REGION } from '../../helpers/area';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.invalid' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

jest.useFakeTimers();

test('the phone entry, with its real services, goes from first launch to the map', async () => {
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  const layout = { width: 390, height: 760 };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });

  const { center } = screen.UNSAFE_getByType(NativeMapView).props.initialCamera;
  expect(center.longitude).toBeCloseTo(CONTINENT_REGION.lon);
});
