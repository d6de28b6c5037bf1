import { DAY_MS } from '../../helpers/dates';
import { handleMinuteTick } from '../../store/lifecycleThunks';
import { confirmStation } from '../../store/submissionThunks';
import { DEVICE_ID } from '../support/createPhone';
import { createStation } from '../support/factories';
import { advanceTime, startStore } from '../support/startStore';

const DUPLICATE_MESSAGE = 'You already reported this today.';
const UNLISTED_STATION = createStation({ id: 'node/9' });

test.each([true, false])('a duplicate is refused on the phone (online: %s)', async (isOnline) => {
  const app = await startStore({ isOnline });
  await app.sendReport();

  expect(await app.sendReport()).toBe(DUPLICATE_MESSAGE);
  expect(app.getSubmissions()).toHaveLength(1);
});

test.each([
  [DAY_MS - 1000, DUPLICATE_MESSAGE],
  [DAY_MS, null],
])('the same report %d ms later gives %j', async (elapsedMs, expectedMessage) => {
  const app = await startStore();
  await app.sendReport();

  await advanceTime(elapsedMs);

  expect(await app.sendReport()).toBe(expectedMessage);
});

test('another type or another station is no duplicate', async () => {
  const otherStation = createStation({ id: 'node/2' });
  const app = await startStore({ stations: [createStation(), otherStation] });
  await app.sendReport();

  await app.sendReport({ type: 'other' });
  await app.sendReport({}, otherStation);

  expect(app.database.reports).toHaveLength(3);
});

test('a duplicate that only the server knows gives the same message, and is not kept', async () => {
  const app = await startStore();
  app.database.addReport({
    deviceId: DEVICE_ID,
    type: 'closed',
    createdAt: '2026-06-15T12:00:00Z',
  });

  expect(await app.sendReport()).toBe(DUPLICATE_MESSAGE);
  expect(app.getSubmissions()).toEqual([]);
});

test('a second confirmation in a day is refused', async () => {
  const app = await startStore();
  await app.run(confirmStation(createStation()));

  await app.run(confirmStation(createStation()));

  expect(app.getState().toast.message).toBe('You already confirmed this today.');
});

test('a pin that the server finds too far gives the reason', async () => {
  const app = await startStore();
  const proposedPosition = { lat: 44.1, lon: -103.23 };

  const message = await app.sendReport({ type: 'location_wrong', proposedPosition });

  expect(message).toBe('The pin is more than 2 km from the station.');
});

test('a queued report that is refused keeps its reason and is not sent again', async () => {
  const app = await startStore({ isOnline: false });
  await app.sendReport({}, UNLISTED_STATION);

  await app.setOnline(true);
  await app.run(handleMinuteTick());

  expect(app.getSubmissions()).toMatchObject([{ refusalCode: 'station_not_found' }]);
  expect(app.server.getRequests('POST /reports')).toHaveLength(1);
});

test('a refusal does not block the queue', async () => {
  const app = await startStore({ isOnline: false });
  await app.sendReport({}, UNLISTED_STATION);
  await app.sendReport();

  await app.setOnline(true);

  expect(app.database.reports).toMatchObject([{ stationId: 'node/1' }]);
});
