import haversineDistance from 'haversine-distance';

const METERS_PER_MILE = 1609.344;
const MILE_REGION_CODES = ['US', 'GB'];

export const MILES_PER_DEGREE_OF_LATITUDE = 69;

export function getDistanceMeters(from, to) {
  return haversineDistance([from.lon, from.lat], [to.lon, to.lat]);
}

export function getDistanceMiles(from, to) {
  return getDistanceMeters(from, to) / METERS_PER_MILE;
}

/** Returns `miles` or `km` for the units setting, which may be `auto`. */
export function resolveUnits(units, regionCode) {
  if (units !== 'auto') return units;
  return MILE_REGION_CODES.includes(regionCode ?? 'US') ? 'miles' : 'km';
}

function convertMiles(miles, units) {
  return units === 'km'
    ? { value: (miles * METERS_PER_MILE) / 1000, symbol: 'km' }
    : { value: miles, symbol: 'mi' };
}

export function formatDistance(miles, units) {
  const { value, symbol } = convertMiles(miles, units);
  return `${value < 9.95 ? value.toFixed(1) : Math.round(value)} ${symbol}`;
}

export function formatRadius(miles, units) {
  const { value, symbol } = convertMiles(miles, units);
  return `${Math.round(value)} ${symbol}`;
}
