import { containsPoint, createArea, getCoveringRadius, getWidenedRadius } from '../../helpers/area';

const createTestArea = (center, radiusMiles) => createArea({ center, radiusMiles, origin: 'map' });

test('the center is rounded to three decimals', () => {
  const area = createTestArea({ lat: 44.08054, lon: -103.23101 }, 25);
  expect(area).toMatchObject({ centerLat: 44.081, centerLon: -103.231 });
});

test('the radius is capped at 100 miles', () => {
  expect(createTestArea({ lat: 44, lon: -103 }, 900).radiusMiles).toBe(100);
});

test.each([
  [25, 50],
  [60, 100],
  [100, 100],
])('%i miles widen to %i', (radiusMiles, expected) => {
  expect(getWidenedRadius({ radiusMiles })).toBe(expected);
});

test('an area reaches across the antimeridian', () => {
  const area = createTestArea({ lat: 52, lon: 179.9 }, 25);
  expect(containsPoint(area, { lat: 52, lon: -179.9 })).toBe(true);
});

test('the covering radius reaches the corner of the region', () => {
  expect(getCoveringRadius({ lat: 44, lon: -103, latDelta: 1, lonDelta: 1 })).toBe(43);
});

test('the covering radius is at least a mile', () => {
  expect(getCoveringRadius({ lat: 44, lon: -103, latDelta: 0, lonDelta: 0 })).toBe(1);
});
