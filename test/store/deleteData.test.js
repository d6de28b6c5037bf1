import { openDirections } from '../../store/linkThunks';
import { searchPlace } from '../../store/searchThunks';
import { settingsChanged } from '../../store/settingsSlice';
import { deleteAllData } from '../../store/dataDeletionThunks';
import { confirmStation } from '../../store/submissionThunks';
import { DEVICE_ID } from '../support/createPhone';
import { createStation } from '../support/factories';
import { advanceTime, RAPID_CITY, startStore } from '../support/startStore';

const PLACE = { id: '1', name: 'Rapid City', region: 'SD', countryCode: 'US', ...RAPID_CITY };
const PERSONAL_DATA = new RegExp(`${DEVICE_ID}|Rapid City|Elk Creek|44\\.08`);

const getStoredText = (app) => Object.values(app.phone.storage.values).join();

async function startWithData() {
  const app = await startStore();
  await app.run(searchPlace(PLACE));
  await app.sendReport();
  await app.run(confirmStation(createStation()));
  await app.run(openDirections(createStation(), 'ios'));
  return app;
}

test('the server loses this device’s submissions and keeps the others', async () => {
  const app = await startWithData();
  app.database.addReport({ note: 'another traveler' });

  expect(await app.run(deleteAllData())).toBe('deleted');

  expect(app.database.reports).toMatchObject([{ note: 'another traveler' }]);
  expect(app.database.confirmations).toEqual([]);
});

test('storage keeps no id, town, station or position', async () => {
  const app = await startWithData();

  await app.run(deleteAllData());

  expect(getStoredText(app)).not.toMatch(PERSONAL_DATA);
});

test('storage keeps none of them when it is full, either', async () => {
  const app = await startWithData();
  app.phone.storage.capacityBytes = 2000;

  expect(await app.run(deleteAllData())).toBe('deleted');

  expect(getStoredText(app)).not.toMatch(PERSONAL_DATA);
});

test('settings return to their defaults, under a new deviceId', async () => {
  const app = await startStore();
  await app.run(settingsChanged({ units: 'km', radiusMiles: 100 }));

  await app.run(deleteAllData());
  await app.restart();

  expect(app.getState().settings).toMatchObject({
    units: 'auto',
    radiusMiles: 25,
    deviceId: 'generated-random-id-0001',
  });
});

test.each([
  ['unreachable', 'offline'],
  ['lost_reply', 'offline'],
  ['login_page', 'offline'],
  ['unavailable', 'busy'],
])('the fault %s gives %s and keeps the deviceId and the data', async (fault, outcome) => {
  const app = await startWithData();
  app.server.injectFault(fault);

  expect(await app.run(deleteAllData())).toBe(outcome);

  expect(app.getState().settings.deviceId).toBe(DEVICE_ID);
  expect(app.getSubmissions()).toHaveLength(2);
});

test('a report in flight is deleted too', async () => {
  const app = await startStore();
  app.server.delayReplies(3000, { count: 1 });
  await app.sendReport();

  await app.run(deleteAllData());
  await advanceTime(3000);

  expect(app.database.reports).toEqual([]);
  expect(app.getSubmissions()).toEqual([]);
});

test('a queued report is not sent afterwards', async () => {
  const app = await startStore();
  app.server.injectFault('unavailable', { count: 1 });
  await app.sendReport();

  await app.run(deleteAllData());
  await app.restart();

  expect(app.database.reports).toEqual([]);
});

test('a search in flight does not refill the cache', async () => {
  const app = await startStore();
  app.server.delayReplies(3000, { count: 1 });
  await app.searchAround();

  await app.run(deleteAllData());
  await advanceTime(3000);

  expect(getStoredText(app)).not.toMatch(PERSONAL_DATA);
});

test('storage that cannot be written is reported', async () => {
  const app = await startStore();
  app.phone.storage.capacityBytes = 0;

  expect(await app.run(deleteAllData())).toBe('storage_failed');
});

test('with the deviceId unreadable, no other id is deleted in its place', async () => {
  const app = await startWithData();
  app.phone.storage.unreadableKeys = ['persist:settings', 'persist:submissions'];
  await app.restart();

  expect(await app.run(deleteAllData())).toBe('storage_unreadable');

  expect(app.server.getRequests('DELETE /devices/{deviceId}')).toEqual([]);
});
