import { screen } from '@testing-library/react-native';

import { DEVICE_ID } from '../support/createPhone';
import { createStation } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  doublePress,
  fireAndSettle,
  getButton,
  leaveAndReturn,
  openTab,
  press,
} from '../support/userActions';

const getPicker = () => screen.getByLabelText('Option picker');

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test('the defaults, the version and the credits show', async () => {
  await renderSettings();

  expect(getButton('Units, Auto (miles)')).toBeVisible();
  expect(getButton('Search radius, 25 mi')).toBeVisible();
  expect(screen.getByText(/DumpScout 1\.2\.3.*OpenStreetMap.*GeoNames/s)).toBeVisible();
});

describe('pickers', () => {
  test('a change of units changes the List', async () => {
    await renderSettings({ stations: [createStation({ lat: 44.18 })] });
    await press(/^Units/);

    await fireAndSettle(getPicker(), 'select', 'km');
    await openTab('List');

    expect(screen.getByText('11 km')).toBeVisible();
  });

  test('in Canada, the radius choices are in kilometers', async () => {
    await renderSettings({ regionCode: 'CA' });

    await press('Search radius, 40 km');

    const labels = getPicker().props.options.map(({ label }) => label);
    expect(labels).toEqual(['16 km', '40 km', '80 km', '161 km']);
  });

  test('a chosen radius is used at the next launch', async () => {
    const app = await renderSettings();
    await press(/^Search radius/);
    await fireAndSettle(getPicker(), 'select', 100);

    await app.restart();

    expect(app.server.requests.at(-1).query.radiusMiles).toBe(100);
  });

  test('a dismissed picker changes nothing', async () => {
    await renderSettings();
    await press(/^Search radius/);

    await fireAndSettle(getPicker(), 'dismiss');

    expect(screen.queryByLabelText('Option picker')).toBeNull();
    expect(getButton('Search radius, 25 mi')).toBeVisible();
  });
});

describe('location', () => {
  test('the row opens the system’s settings, and shows a change made there', async () => {
    const { phone } = await renderSettings();

    await press('Location, Allowed');
    await leaveAndReturn(() => (phone.location.permission = 'blocked'));

    expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
    expect(getButton('Location, Not allowed')).toBeVisible();
  });

  test('a permission never asked for opens the explanation', async () => {
    await renderSettings({ location: { permission: 'undetermined' } });

    await press('Location, Not set up');

    expect(getButton('Allow location')).toBeVisible();
  });
});

describe('"Clear cached stations"', () => {
  test('empties the cache and says so', async () => {
    await renderSettings();

    await press('Clear cached stations, 1 saved');

    expect(screen.getByText('Cached stations cleared.')).toBeOnTheScreen();
    expect(getButton('Clear cached stations, 0 saved')).toBeVisible();
  });

  test('leaves the Map with a way to search again', async () => {
    await renderSettings();
    await press(/^Clear cached stations/);
    await openTab('Map');

    await press('Search this area');

    expect(getButton('Elk Creek Campground, Medium confidence')).toBeVisible();
  });
});

describe('"Delete my data"', () => {
  async function renderDeleteDialog() {
    const app = await renderSettings();
    app.database.addReport({ deviceId: DEVICE_ID });
    await press('Delete my data');
    return app;
  }

  test('"Cancel" deletes nothing', async () => {
    const { database } = await renderDeleteDialog();

    await press('Cancel');

    expect(database.reports).toHaveLength(1);
  });

  test('"Delete everything" deletes once, even on a double tap', async () => {
    const { server, database } = await renderDeleteDialog();

    await doublePress('Delete everything');

    expect(server.getRequests('DELETE /devices/{deviceId}')).toHaveLength(1);
    expect(database.reports).toEqual([]);
    expect(screen.getByText('Your data has been deleted.')).toBeOnTheScreen();
  });

  test('offline, it says that it failed, and "Try again" works later', async () => {
    const app = await renderDeleteDialog();
    await app.setOnline(false);
    await press('Delete everything');
    expect(screen.getByRole('heading', { name: 'Couldn’t delete your data' })).toBeOnTheScreen();
    await app.setOnline(true);

    await press('Try again');

    expect(app.database.reports).toEqual([]);
  });
});
