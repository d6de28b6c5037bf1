import { DAY_MS, MINUTE_MS } from '../../helpers/dates';
import { handleForeground } from '../../store/lifecycleThunks';
import { openDirections } from '../../store/linkThunks';
import { createStation } from '../support/factories';
import { startStore } from '../support/startStore';

const getDueTitle = (app) => app.getState().visit.due?.station.title ?? null;

async function startVisit() {
  const app = await startStore();
  await app.run(openDirections(createStation(), 'ios'));
  return app;
}

/** Returns to the app `elapsedMs` after Directions was tapped. */
function returnAfter(app, elapsedMs) {
  jest.setSystemTime(Date.parse('2026-06-15T18:00:00.020Z') + elapsedMs);
  return app.run(handleForeground());
}

test.each([
  [10 * MINUTE_MS - 1, null],
  [10 * MINUTE_MS, 'Elk Creek Campground'],
  [DAY_MS, 'Elk Creek Campground'],
  [DAY_MS + 1, null],
  [-DAY_MS, null],
])('a return %d ms after Directions asks about %s', async (elapsedMs, expectedTitle) => {
  const app = await startVisit();

  await returnAfter(app, elapsedMs);

  expect(getDueTitle(app)).toBe(expectedTitle);
});

test('an early return leaves the question for a later one', async () => {
  const app = await startVisit();
  await returnAfter(app, MINUTE_MS);

  await returnAfter(app, 30 * MINUTE_MS);

  expect(getDueTitle(app)).toBe('Elk Creek Campground');
});

test('the question is asked although the app was killed during the drive', async () => {
  const app = await startVisit();
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);

  await app.restart();

  expect(getDueTitle(app)).toBe('Elk Creek Campground');
});

test('the question is asked once', async () => {
  const app = await startVisit();
  await returnAfter(app, 30 * MINUTE_MS);

  await app.restart();

  expect(getDueTitle(app)).toBeNull();
});

test('the question is about the latest directions', async () => {
  const app = await startVisit();
  await app.run(openDirections(createStation({ id: 'node/2', title: 'Box Elder' }), 'ios'));

  await returnAfter(app, 30 * MINUTE_MS);

  expect(getDueTitle(app)).toBe('Box Elder');
});

test('there is no question after a report on that station', async () => {
  const app = await startVisit();
  await app.sendReport();

  await returnAfter(app, 30 * MINUTE_MS);

  expect(getDueTitle(app)).toBeNull();
});

test('there is no question if the maps app did not open', async () => {
  const app = await startStore();
  app.phone.linking.openUrl.mockRejectedValue(new Error('No handler'));
  await app.run(openDirections(createStation(), 'ios'));

  await returnAfter(app, 30 * MINUTE_MS);

  expect(getDueTitle(app)).toBeNull();
});
