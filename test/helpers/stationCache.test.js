import { addArea, EMPTY_CACHE, getSavedTime, markAreaUsed } from '../../helpers/stationCache';
import { createStation } from '../support/factories';

const createSavedArea = (centerLat, fields) => ({
  centerLat,
  centerLon: -103.23,
  radiusMiles: 25,
  queriedAt: '2026-06-15T12:00:00.000Z',
  ...fields,
});

/** Adds an area whose one station fills 40% of the cache. */
function addLargeArea(cache, lat) {
  const station = createStation({ id: `node/${lat}`, lat, description: 'x'.repeat(580_000) });
  return addArea(cache, createSavedArea(lat), [station]);
}

test('a reply removes the stations that it no longer lists', () => {
  const cache = addArea(EMPTY_CACHE, createSavedArea(44), [createStation()]);
  expect(addArea(cache, createSavedArea(44), []).stations).toEqual({});
});

test('a reply keeps the stations of other areas', () => {
  const cache = addArea(EMPTY_CACHE, createSavedArea(44), [createStation()]);
  expect(Object.keys(addArea(cache, createSavedArea(40), []).stations)).toEqual(['node/1']);
});

test('a full cache evicts the least recently used area', () => {
  const cache = markAreaUsed([40, 42].reduce(addLargeArea, EMPTY_CACHE), createSavedArea(40));
  expect(Object.keys(addLargeArea(cache, 44).stations)).toEqual(['node/44', 'node/40']);
});

test('a reply larger than the cache keeps its nearest stations', () => {
  const stations = [44.01, 44.02, 44.03].map((lat) =>
    createStation({ id: `node/${lat}`, lat, description: 'x'.repeat(580_000) }),
  );
  const cache = addArea(EMPTY_CACHE, createSavedArea(44), stations);
  expect(Object.keys(cache.stations)).toEqual(['node/44.01', 'node/44.02']);
});

test('an area inside a saved one has that one’s time', () => {
  const area = createSavedArea(44.1, { radiusMiles: 10 });
  expect(getSavedTime([createSavedArea(44)], area, [])).toBe('2026-06-15T12:00:00.000Z');
});

test('an area pieced together from several has the oldest time', () => {
  const savedAreas = [
    createSavedArea(44.4),
    createSavedArea(43.6, { queriedAt: '2026-06-01T12:00:00.000Z' }),
  ];
  const stations = [createStation({ lat: 44.2 }), createStation({ lat: 43.8 })];
  expect(getSavedTime(savedAreas, createSavedArea(44), stations)).toBe('2026-06-01T12:00:00.000Z');
});

test('an area that was never searched has no time', () => {
  expect(getSavedTime([createSavedArea(40)], createSavedArea(44), [])).toBeNull();
});
