import { DAY_MS } from '../../helpers/dates';
import { handleForeground, handleMinuteTick } from '../../store/lifecycleThunks';
import { reloadSearch } from '../../store/searchThunks';
import {
  selectHasAreaData,
  selectIsEmpty,
  selectIsSavedDataFresh,
  selectResults,
  selectSearchStatus,
} from '../../store/selectors';
import { createStation } from '../support/factories';
import { advanceTime, QUARTZSITE, RAPID_CITY, startStore } from '../support/startStore';

async function startWithSavedArea(options) {
  const app = await startStore(options);
  await app.searchAround();
  return app;
}

test('a cold start shows the saved area before any reply', async () => {
  const app = await startWithSavedArea();
  app.server.delayReplies(5000);

  await app.restart();

  expect(app.select(selectSearchStatus)).toBe('loading');
  expect(app.getResultIds()).toEqual(['node/1']);
});

test('a saved area is revalidated, so that another traveler’s report appears', async () => {
  const app = await startWithSavedArea();
  app.database.addReport();

  await app.searchAround();

  expect(app.select(selectResults)[0].reliability.score).toBe(35);
});

test('a station that the server no longer lists leaves the cache', async () => {
  const app = await startWithSavedArea();
  app.database.stations = [];

  await app.run(reloadSearch());

  expect(app.getResultIds()).toEqual([]);
});

test.each([
  [DAY_MS - 1000, true],
  [DAY_MS, false],
])('%d ms after a search, its saved data is fresh: %s', async (elapsedMs, isFresh) => {
  const app = await startWithSavedArea();

  await advanceTime(elapsedMs);

  expect(app.select(selectIsSavedDataFresh)).toBe(isFresh);
});

test.each([
  ['rate_limited', 'busy'],
  ['unavailable', 'busy'],
  ['timeout', 'busy'],
  ['unreachable', 'offline'],
  ['login_page', 'offline'],
])('the fault %s gives the status %s and keeps the cache', async (fault, status) => {
  const app = await startWithSavedArea();
  app.server.injectFault(fault);

  await app.run(reloadSearch());
  await advanceTime(15_000);

  expect(app.select(selectSearchStatus)).toBe(status);
  expect(app.getResultIds()).toEqual(['node/1']);
});

describe('offline', () => {
  test('a cold start shows stations saved a year ago', async () => {
    const app = await startWithSavedArea();
    await app.setOnline(false);
    await advanceTime(365 * DAY_MS);

    await app.restart();

    expect(app.select(selectSearchStatus)).toBe('offline');
    expect(app.getResultIds()).toEqual(['node/1']);
  });

  test('a new area shows the saved stations inside its radius', async () => {
    const stations = [createStation(), createStation({ id: 'node/2', lat: 44.4 })];
    const app = await startWithSavedArea({ stations });
    await app.setOnline(false);

    await app.searchAround({ lat: 44.6, lon: -103.23 });

    expect(app.getResultIds()).toEqual(['node/2']);
  });

  test('an area that was never saved is unknown, not empty', async () => {
    const app = await startWithSavedArea();
    await app.setOnline(false);

    await app.searchAround(QUARTZSITE);

    expect(app.select(selectHasAreaData)).toBe(false);
    expect(app.select(selectIsEmpty)).toBe(false);
  });

  test('a saved station’s score ages', async () => {
    const app = await startWithSavedArea({
      stations: [createStation({ checkDate: '2026-03-17' })],
    });
    await app.setOnline(false);
    expect(app.select(selectResults)[0].reliability.score).toBe(75);

    await advanceTime(DAY_MS);
    await app.run(handleForeground());

    expect(app.select(selectResults)[0].reliability.score).toBe(50);
  });

  test('the search reloads when the connection returns', async () => {
    const app = await startStore({ isOnline: false });
    await app.searchAround(RAPID_CITY);

    await app.setOnline(true);

    expect(app.getResultIds()).toEqual(['node/1']);
  });

  test('the search reloads within a minute of signing in to the Wi-Fi', async () => {
    const app = await startStore();
    app.server.injectFault('login_page', { count: 1 });
    await app.searchAround();

    await app.run(handleMinuteTick());

    expect(app.getResultIds()).toEqual(['node/1']);
  });
});
