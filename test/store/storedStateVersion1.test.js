import { startStore } from '../support/startStore';
// What a phone holds under format version 1. Never edit it: add a migration and another file.
import storedValues from './storedStateVersion1.json';

const startOffline = () => startStore({ storedValues, isOnline: false });

test('the settings open whole', async () => {
  const app = await startOffline();

  expect(app.getState().settings).toMatchObject({
    units: 'km',
    radiusMiles: 50,
    deviceId: 'device-under-test-0001',
    onboarded: true,
  });
});

test('the last search opens whole', async () => {
  const app = await startOffline();

  expect(app.getState().search).toMatchObject({
    area: { centerLat: 44.081, centerLon: -103.231, radiusMiles: 50, placeName: 'Rapid City, SD' },
    filters: { isFreeOnly: true, hidesLowConfidence: false },
    sortOrder: 'reliability',
    recentPlaces: [{ name: 'Rapid City', region: 'SD' }],
  });
});

test('the saved stations open whole', async () => {
  const app = await startOffline();

  expect(app.getResultIds()).toEqual(['node/1']);
  expect(app.getState().stationCache.stations['node/1']).toMatchObject({
    title: 'Elk Creek Campground',
    fee: 'no',
    schedule: { periods: [{ state: 'open' }] },
    reports: [{ type: 'other' }, { type: 'fee_wrong' }],
  });
});

test('the submissions open whole', async () => {
  const app = await startOffline();

  expect(app.getSubmissions()).toMatchObject([
    { kind: 'confirmation', state: 'pending_send' },
    { type: 'location_wrong', state: 'pending_send', proposedLat: 44.085 },
    { type: 'fee_wrong', state: 'submitted', note: 'Café 🚐' },
  ]);
});

test('the queued withdrawal, report and confirmation are sent in order', async () => {
  const app = await startStore({ storedValues });

  const routes = app.server.requests.map(({ route }) => route);
  expect(routes.filter((route) => !route.startsWith('GET'))).toEqual([
    'DELETE /reports/{id}',
    'POST /reports',
    'POST /confirmations',
  ]);
});

test('the visit in progress is asked about', async () => {
  jest.setSystemTime(Date.parse('2026-06-15T19:00:00Z'));

  const app = await startOffline();

  expect(app.getState().visit.due.station.title).toBe('Elk Creek Campground');
});
