import { handleForeground } from '../../store/lifecycleThunks';
import { locateTraveler, refreshPermission } from '../../store/locationThunks';
import { selectArea, selectPosition } from '../../store/selectors';
import { advanceTime, QUARTZSITE, RAPID_CITY, startStore } from '../support/startStore';

const startGranted = (location) => startStore({ location: { permission: 'granted', ...location } });
const getLocationStatus = (app) => app.getState().device.locationStatus;
const getSearchedLatitudes = (app) =>
  app.server.getRequests('GET /stations').map(({ query }) => query.lat);

test('a launch with permission searches around the traveler', async () => {
  const app = await startGranted();

  expect(app.select(selectArea)).toMatchObject({
    centerLat: 44.08,
    centerLon: -103.23,
    radiusMiles: 25,
    origin: 'position',
  });
});

test.each(['undetermined', 'denied', 'blocked'])(
  'a launch with the permission %s reads no position and sends nothing',
  async (permission) => {
    const app = await startStore({ location: { permission } });

    expect(app.select(selectPosition)).toBeNull();
    expect(app.server.requests).toEqual([]);
  },
);

test('the last known position is searched without waiting for a fix', async () => {
  const app = await startGranted({ lastKnownPosition: RAPID_CITY, fixDelayMs: 10_000 });

  expect(app.getResultIds()).toEqual(['node/1']);
});

test.each([
  ['0.3 miles', 44.084, [44.08]],
  ['0.7 miles', 44.09, [44.08, 44.09]],
])('a fix %s from the last known position', async (distance, lat, expectedLatitudes) => {
  const currentPosition = { lat, lon: -103.23 };

  const app = await startGranted({ lastKnownPosition: RAPID_CITY, currentPosition });

  expect(getSearchedLatitudes(app)).toEqual(expectedLatitudes);
});

test('a fix that never arrives times out after 12 s', async () => {
  const app = await startGranted({ fixDelayMs: 60_000 });

  await advanceTime(11_900);
  expect(getLocationStatus(app)).toBe('locating');

  await advanceTime(100);
  expect(getLocationStatus(app)).toBe('timed_out');
});

test('a fix that fails is treated as one that never arrived', async () => {
  const app = await startGranted({ getCurrentPosition: () => Promise.reject(new Error('No fix')) });

  expect(getLocationStatus(app)).toBe('timed_out');
});

test('location services that are off are reported', async () => {
  const app = await startGranted({ areServicesEnabled: false });

  expect(getLocationStatus(app)).toBe('services_off');
});

test('a late fix does not replace an area chosen meanwhile', async () => {
  const app = await startGranted({ fixDelayMs: 5000 });
  await app.searchAround(QUARTZSITE);

  await advanceTime(5000);

  expect(getSearchedLatitudes(app)).toEqual([33.664]);
});

test('a fix that arrives after the permission is revoked is dropped', async () => {
  const app = await startGranted({ fixDelayMs: 5000 });
  app.phone.location.permission = 'blocked';
  await app.run(refreshPermission());

  await advanceTime(5000);

  expect(app.select(selectPosition)).toBeNull();
});

test('an offline launch keeps the saved area although the traveler has moved', async () => {
  const app = await startGranted();
  await app.setOnline(false);
  app.phone.location.currentPosition = QUARTZSITE;

  await app.restart();

  expect(app.getResultIds()).toEqual(['node/1']);
});

test('locating searches again after another area was chosen', async () => {
  const app = await startGranted();
  await app.searchAround(QUARTZSITE);

  await app.run(locateTraveler());

  expect(app.getResultIds()).toEqual(['node/1']);
});

describe('on return to the app', () => {
  test('a search around the traveler follows them out of its area', async () => {
    const app = await startGranted();
    app.phone.location.currentPosition = QUARTZSITE;

    await app.run(handleForeground());

    expect(app.select(selectArea).centerLat).toBe(33.664);
  });

  test('a position that cannot be renewed is forgotten', async () => {
    const app = await startGranted();
    app.phone.location.areServicesEnabled = false;

    await app.run(handleForeground());

    expect(app.select(selectPosition)).toBeNull();
  });

  test('the position updates and an area chosen on the map stays', async () => {
    const app = await startGranted();
    await app.searchAround(RAPID_CITY);
    app.phone.location.currentPosition = QUARTZSITE;

    await app.run(handleForeground());

    expect(app.select(selectPosition)).toEqual(QUARTZSITE);
    expect(app.select(selectArea).centerLat).toBe(44.08);
  });

  test('location services turned on meanwhile start a search', async () => {
    const app = await startGranted({ areServicesEnabled: false });
    app.phone.location.areServicesEnabled = true;

    await app.run(handleForeground());

    expect(app.getResultIds()).toEqual(['node/1']);
  });

  test('a fix that had timed out is tried again', async () => {
    const app = await startGranted({ fixDelayMs: 60_000 });
    await advanceTime(12_000);
    app.phone.location.fixDelayMs = 0;

    await app.run(handleForeground());

    expect(getLocationStatus(app)).toBe('idle');
    expect(app.getResultIds()).toEqual(['node/1']);
  });

  test('a permission revoked meanwhile forgets the position', async () => {
    const app = await startGranted();
    app.phone.location.permission = 'blocked';

    await app.run(handleForeground());

    expect(app.select(selectPosition)).toBeNull();
  });
});
