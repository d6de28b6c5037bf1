import '../support/testHooks';

import { createApi } from '../../api/createApi';
import { createStation } from '../support/factories';
import { createFakeServer, serverErrors } from '../support/fakeApi/createFakeServer';

// The other tests are only as strict as the fake, so its own checks are tested here.

const OTHER_DEVICE_ID = 'device-under-test-0002';
const REPORT = {
  id: 'report-under-test-0001',
  stationId: 'node/1',
  deviceId: 'device-under-test-0001',
  type: 'closed',
  note: '',
  seenOn: '2026-06-15',
  proposedLat: null,
  proposedLon: null,
};

function connectApi(stations = [createStation()]) {
  return createApi({ baseUrl: 'https://api.test', adapter: createFakeServer(stations).adapter });
}

const takeServerErrors = () => serverErrors.splice(0).map(({ message }) => message);

test('a request body that breaks openapi.json is recorded', async () => {
  await expect(connectApi().createReport({ ...REPORT, seenOn: '6/15/2026' })).rejects.toThrow();

  expect(takeServerErrors()).toEqual([
    'POST /reports request body/seenOn must match format "date"',
  ]);
});

test('a reply that breaks openapi.json is recorded', async () => {
  const api = connectApi([createStation({ nearestTown: 5 })]);

  await expect(api.getStations({ lat: 44.08, lon: -103.23, radiusMiles: 1 })).rejects.toThrow();

  expect(takeServerErrors()).toEqual(['GET /stations response body/0/nearestTown must be string']);
});

test('the same id twice stores one report', async () => {
  const api = connectApi();

  await api.createReport(REPORT);
  await api.createReport(REPORT);

  expect(await api.getDeviceReports(REPORT.deviceId)).toHaveLength(1);
});

test.each([
  ['duplicate_report', {}],
  ['station_not_found', { stationId: 'node/9' }],
  ['location_too_far', { type: 'location_wrong', proposedLat: 44.1, proposedLon: -103.23 }],
  ['invalid_request', { type: 'other', seenOn: '2026-06-17' }],
])('a second report is refused with %s', async (code, fields) => {
  const api = connectApi();
  await api.createReport(REPORT);

  const reply = api.createReport({ ...REPORT, id: 'report-under-test-0002', ...fields });

  await expect(reply).rejects.toMatchObject({ kind: 'refused', code });
});

test('another device cannot withdraw a report', async () => {
  const api = connectApi();
  await api.createReport(REPORT);

  const reply = api.deleteReport({ ...REPORT, deviceId: OTHER_DEVICE_ID });

  await expect(reply).rejects.toMatchObject({ code: 'not_found' });
});

test('a confirmation does not count on the day of a closed report', async () => {
  const api = connectApi();
  await api.createReport(REPORT);

  await api.createConfirmation({ ...REPORT, deviceId: OTHER_DEVICE_ID });

  expect(await api.getStationConfirmations('node/1')).toEqual({
    confirmedOn: null,
    confirmationCount: 0,
  });
});
