import { screen } from '@testing-library/react-native';

import { CONTINENT_REGION } from '../../helpers/area';
import { advanceTime, renderApp } from '../support/renderApp';
import { getButton, getMap, leaveAndReturn, press, queryButton } from '../support/userActions';

const PIN = 'Elk Creek Campground, Medium confidence';
const BLOCKED_TEXT = /^Location is off for DumpScout/;

describe('first launch', () => {
  const renderFirstLaunch = (location) => renderApp({ storedValues: {}, location });

  test('the prompt shows once the splash screen hides, before any request', async () => {
    const { phone, server } = await renderFirstLaunch();

    expect(screen.getByRole('heading', { name: 'Find a dump station that works' })).toBeVisible();
    expect(phone.hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(server.requests).toEqual([]);
  });

  test('"Allow location" opens the map on the nearby stations', async () => {
    await renderFirstLaunch();

    await press('Allow location');

    expect(getButton(PIN)).toBeVisible();
  });

  test('"Allow location" is busy while the system asks', async () => {
    await renderFirstLaunch({ requestPermission: () => new Promise(() => {}) });

    await press('Allow location');

    expect(getButton('Allow location')).toBeBusy();
  });

  test.each(['Allow location', 'Not now'])(
    '"%s" without a grant opens the continent, with a hint',
    async (label) => {
      await renderFirstLaunch({ dialogResult: 'denied' });

      await press(label);

      expect(getMap()).toHaveProp('initialRegion', CONTINENT_REGION);
      expect(screen.getByText('Search a town to see its dump stations')).toBeVisible();
    },
  );

  test('the prompt does not return at the next launch', async () => {
    const app = await renderFirstLaunch();
    await press('Not now');

    await app.restart();

    expect(getMap()).toBeVisible();
  });

  test('a blocked permission links to the system’s settings', async () => {
    const { phone } = await renderFirstLaunch({ permission: 'blocked' });

    await press('Open settings');

    expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('"Locate me"', () => {
  test('reopens the explanation after a denial, and a grant closes it', async () => {
    await renderApp({ location: { permission: 'denied' } });

    await press('Locate me');
    await press('Allow location');

    expect(getButton(PIN)).toBeVisible();
  });

  test('offers the settings when the system no longer asks', async () => {
    await renderApp({ location: { permission: 'denied', dialogResult: 'blocked' } });

    await press('Locate me');
    await press('Allow location');

    expect(screen.getByText(BLOCKED_TEXT)).toBeVisible();
  });

  test('closes its explanation after a grant in the system’s settings', async () => {
    const { phone } = await renderApp({ location: { permission: 'blocked' } });
    await press('Locate me');

    await leaveAndReturn(() => (phone.location.permission = 'granted'));

    expect(screen.queryByText(BLOCKED_TEXT)).toBeNull();
    expect(getButton(PIN)).toBeVisible();
  });

  test('explains that location services are off', async () => {
    await renderApp({ location: { permission: 'granted', areServicesEnabled: false } });

    await press('Locate me');

    expect(screen.getByText(/^Location is turned off on this phone\. Turn it on/)).toBeVisible();
  });
});

test('the map shows progress while it waits for a fix', async () => {
  await renderApp({ location: { permission: 'granted', fixDelayMs: 5000 } });

  expect(screen.getByRole('progressbar', { name: 'Finding your location…' })).toBeVisible();
});

test('a fix that never arrives can be tried again', async () => {
  const { phone } = await renderApp({ location: { permission: 'granted', fixDelayMs: 60_000 } });
  await advanceTime(12_000);
  expect(screen.getByText('Couldn’t find your location')).toBeVisible();
  phone.location.fixDelayMs = 0;

  await press('Try again');

  expect(getButton(PIN)).toBeVisible();
  expect(queryButton('Try again')).toBeNull();
});

test('a permission revoked in the system’s settings takes the position off the map', async () => {
  const { phone } = await renderApp();
  expect(getMap()).toHaveProp('userPosition', { lat: 44.08, lon: -103.23 });

  await leaveAndReturn(() => (phone.location.permission = 'blocked'));

  expect(getMap()).toHaveProp('userPosition', null);
});
