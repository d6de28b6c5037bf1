import '../support/testHooks';

import { createApi } from '../../api/createApi';
import { createStation } from '../support/factories';
import { createFakeServer } from '../support/fakeApi/createFakeServer';

const SEARCH = { lat: 44.08, lon: -103.23, radiusMiles: 25 };
const REPORT = {
  id: 'report-under-test-0001',
  stationId: 'node/1',
  deviceId: 'device-under-test-0001',
  type: 'closed',
  note: 'Gate locked',
  seenOn: '2026-06-15',
  proposedLat: null,
  proposedLon: null,
};

let server;
let api;

beforeEach(() => {
  server = createFakeServer([createStation()]);
  api = createApi({ baseUrl: 'https://api.test', adapter: server.adapter });
});

test('a search resolves to the stations', async () => {
  expect(await api.getStations(SEARCH)).toEqual([createStation()]);
});

test('a report is sent without the fields that only the phone keeps', async () => {
  await api.createReport({ ...REPORT, kind: 'report', attemptCount: 2, stationTitle: 'Elk Creek' });

  expect(server.requests[0].body).toEqual(REPORT);
});

test('a withdrawal identifies the device in a header', async () => {
  await api.createReport(REPORT);

  await api.deleteReport(REPORT);

  expect(server.requests[1].header['X-Device-Id']).toBe('device-under-test-0001');
});

test('a request fails as busy after 15 s, and no sooner', async () => {
  server.injectFault('timeout');
  const onError = jest.fn();
  api.getStations(SEARCH).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'busy' }));
});

test.each([
  ['getStations', SEARCH],
  ['getStationReports', 'node/1'],
  ['getStationConfirmations', 'node/1'],
  ['getOverrides', ['node/1']],
  ['getPlaces', 'wall'],
  ['createReport', REPORT],
  ['createConfirmation', REPORT],
  ['deleteReport', REPORT],
  ['deleteConfirmation', REPORT],
  ['getDeviceReports', REPORT.deviceId],
  ['getDeviceConfirmations', REPORT.deviceId],
  ['deleteDevice', REPORT.deviceId],
])('%s does not take a Wi-Fi login page for success', async (name, argument) => {
  server.injectFault('login_page');

  await expect(api[name](argument)).rejects.toMatchObject({ kind: 'intercepted' });
});

test('a JSON list of something other than stations is not the API’s reply', async () => {
  const adapter = async () => ({ status: 200, data: '[{"id":"node/1"}]' });

  const reply = createApi({ baseUrl: 'https://api.test', adapter }).getStations(SEARCH);

  await expect(reply).rejects.toMatchObject({ kind: 'intercepted' });
});

test('an error carries no id, note or position', async () => {
  server.injectFault('unavailable');

  const error = await api.createReport(REPORT).catch((reason) => reason);

  expect({ ...error, message: error.message }).toEqual({
    name: 'ApiError',
    kind: 'busy',
    code: null,
    message: 'API request failed: kind=busy code=null',
  });
});
