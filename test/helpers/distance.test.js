import {
  formatDistance,
  formatRadius,
  getDistanceMiles,
  resolveUnits,
} from '../../helpers/distance';

test('Rapid City to Denver is 314 miles', () => {
  const miles = getDistanceMiles({ lat: 44.0805, lon: -103.231 }, { lat: 39.7392, lon: -104.9903 });
  expect(Math.round(miles)).toBe(314);
});

test.each([
  [0, 'miles', '0.0 mi'],
  [3.14, 'miles', '3.1 mi'],
  [9.96, 'miles', '10 mi'],
  [14.4, 'miles', '14 mi'],
  [5, 'km', '8.0 km'],
  [10, 'km', '16 km'],
])('%d miles in %s read "%s"', (miles, units, expected) => {
  expect(formatDistance(miles, units)).toBe(expected);
});

test('a radius is a whole number in either unit', () => {
  expect([formatRadius(5, 'miles'), formatRadius(100, 'km')]).toEqual(['5 mi', '161 km']);
});

test.each([
  ['auto', 'US', 'miles'],
  ['auto', 'CA', 'km'],
  ['auto', null, 'miles'],
  ['miles', 'CA', 'miles'],
  ['km', 'US', 'km'],
])('units=%s in region %s resolve to %s', (units, regionCode, expected) => {
  expect(resolveUnits(units, regionCode)).toBe(expected);
});
