import { cacheCleared } from '../../store/actions';
import { filterToggled } from '../../store/searchSlice';
import {
  changeDefaultRadius,
  refreshStation,
  reloadSearch,
  searchPlace,
  searchRegion,
  widenSearch,
} from '../../store/searchThunks';
import { selectSearchStatus, selectStationResult } from '../../store/selectors';
import { createStation } from '../support/factories';
import { advanceTime, QUARTZSITE, RAPID_CITY, startStore } from '../support/startStore';

const STATIONS = [createStation(), createStation({ id: 'node/2', ...QUARTZSITE })];

const getQueries = (app) => app.server.getRequests('GET /stations').map(({ query }) => query);
const getStation = (app) => selectStationResult(app.getState(), 'node/1').station;

test('one request draws a search, with the center rounded to 3 decimals', async () => {
  const app = await startStore();

  await app.searchAround({ lat: 44.080549, lon: -103.231049 });

  expect(app.server.requests.map(({ query }) => query)).toEqual([
    { lat: 44.081, lon: -103.231, radiusMiles: 25 },
  ]);
  expect(app.getResultIds()).toEqual(['node/1']);
});

test('a center outside the US and Canada sends nothing', async () => {
  const app = await startStore();

  await app.searchAround({ lat: 31.69, lon: -106.42 });

  expect(app.select(selectSearchStatus)).toBe('outside_coverage');
  expect(app.server.requests).toEqual([]);
});

test('widening doubles the radius and stops at 100 miles', async () => {
  const app = await startStore();
  await app.searchAround(RAPID_CITY, 40);

  await app.run(widenSearch());
  await app.run(widenSearch());

  expect(getQueries(app).map(({ radiusMiles }) => radiusMiles)).toEqual([40, 80, 100]);
});

test('a search of a very wide map covers 100 miles', async () => {
  const app = await startStore();

  await app.run(searchRegion({ ...RAPID_CITY, latDelta: 20, lonDelta: 20 }));

  expect(getQueries(app)).toEqual([{ ...RAPID_CITY, radiusMiles: 100 }]);
});

test('a new default radius reloads the current area', async () => {
  const app = await startStore();
  await app.searchAround();

  await app.run(changeDefaultRadius(10));

  expect(getQueries(app)[1]).toEqual({ ...RAPID_CITY, radiusMiles: 10 });
});

test('filters apply before the results are cut to the nearest 200', async () => {
  const unknownFeeStations = Array.from({ length: 200 }, (_, index) =>
    createStation({ id: `node/${index}` }),
  );
  const freeStation = createStation({ id: 'way/1', lat: 44.2, fee: 'no' });
  const app = await startStore({ stations: [...unknownFeeStations, freeStation] });
  await app.searchAround();
  expect(app.getResultIds()).toHaveLength(200);

  await app.run(filterToggled('isFreeOnly'));

  expect(app.getResultIds()).toEqual(['way/1']);
});

test('recent towns are the last five, newest first, each once', async () => {
  const app = await startStore();

  for (const id of ['a', 'b', 'c', 'd', 'e', 'f', 'd']) {
    await app.run(searchPlace({ id, name: id, region: 'SD', ...RAPID_CITY }));
  }

  expect(app.getState().search.recentPlaces.map(({ id }) => id)).toEqual(['d', 'f', 'e', 'c', 'b']);
});

describe('late replies', () => {
  test('a late reply does not replace a newer search', async () => {
    const app = await startStore({ stations: STATIONS });
    app.server.delayReplies(5000, { count: 1 });
    await app.searchAround(RAPID_CITY);
    await app.searchAround(QUARTZSITE);

    await advanceTime(5000);

    expect(app.getResultIds()).toEqual(['node/2']);
  });

  test('a late timeout does not mark a newer search as busy', async () => {
    const app = await startStore({ stations: STATIONS });
    app.server.injectFault('timeout', { count: 1 });
    await app.searchAround(RAPID_CITY);
    await app.searchAround(QUARTZSITE);

    await advanceTime(15_000);

    expect(app.select(selectSearchStatus)).toBe('loaded');
  });

  test('a late reply does not refill a cleared cache', async () => {
    const app = await startStore();
    app.server.delayReplies(5000);
    await app.searchAround();
    await app.run(cacheCleared());

    await advanceTime(5000);

    expect(app.getResultIds()).toEqual([]);
  });

  test('a late search reply does not hide a report sent since', async () => {
    const app = await startStore();
    await app.searchAround();
    app.server.delayReplies(5000, { route: 'GET /stations' });
    await app.run(reloadSearch());
    await app.sendReport();

    await advanceTime(5000);

    expect(getStation(app).reports).toMatchObject([{ type: 'closed' }]);
  });

  test('a late search reply still updates the facts of a station refreshed since', async () => {
    const app = await startStore();
    await app.searchAround();
    app.database.stations = [createStation({ fee: 'no' })];
    app.server.delayReplies(5000, { route: 'GET /stations' });
    await app.run(reloadSearch());
    await app.sendReport();

    await advanceTime(5000);

    expect(getStation(app).fee).toBe('no');
  });

  test('a late refresh does not replace a newer refresh', async () => {
    const app = await startStore();
    await app.searchAround();
    app.server.delayReplies(5000, { route: 'GET /overrides', count: 1 });
    await app.run(refreshStation('node/1'));
    app.database.addOverride({ status: 'closed' });
    await app.run(refreshStation('node/1'));

    await advanceTime(5000);

    expect(getStation(app).statusOverride).toMatchObject({ status: 'closed' });
  });
});
