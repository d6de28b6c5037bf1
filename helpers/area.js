import { getDistanceMiles, MILES_PER_DEGREE_OF_LATITUDE } from './distance';

export const MAX_RADIUS_MILES = 100;
export const RADIUS_CHOICES_MILES = [10, 25, 50, MAX_RADIUS_MILES];

export const CONTINENT_REGION = { lat: 44, lon: -97, latDelta: 36, lonDelta: 62 };

// Three decimals are about 100 m: enough for a search, and coarser than the phone's position.
const roundCoordinate = (degrees) => Number(degrees.toFixed(3));

/** `origin` says what chose the center: `position`, `place` (named by `placeName`) or `map`. */
export function createArea({ center, radiusMiles, origin, placeName = null }) {
  return {
    centerLat: roundCoordinate(center.lat),
    centerLon: roundCoordinate(center.lon),
    radiusMiles: Math.min(radiusMiles, MAX_RADIUS_MILES),
    origin,
    placeName,
  };
}

export function isArea(value) {
  return [value?.centerLat, value?.centerLon, value?.radiusMiles].every(Number.isFinite);
}

export function getCenter(area) {
  return { lat: area.centerLat, lon: area.centerLon };
}

export function containsPoint(area, point) {
  // The latitude bound rejects most distant points without trigonometry.
  const latitudeMiles = Math.abs(point.lat - area.centerLat) * MILES_PER_DEGREE_OF_LATITUDE;
  return (
    latitudeMiles <= area.radiusMiles &&
    getDistanceMiles(getCenter(area), point) <= area.radiusMiles
  );
}

export function containsArea(outerArea, innerArea) {
  const centerDistance = getDistanceMiles(getCenter(outerArea), getCenter(innerArea));
  return centerDistance + innerArea.radiusMiles <= outerArea.radiusMiles;
}

export function getWidenedRadius(area) {
  return Math.min(area.radiusMiles * 2, MAX_RADIUS_MILES);
}

/** Returns the map region that bounds a circle. */
export function getRegionAround({ lat, lon }, radiusMiles) {
  const latDelta = (2 * radiusMiles) / MILES_PER_DEGREE_OF_LATITUDE;
  return { lat, lon, latDelta, lonDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

export function getAreaRegion(area) {
  return getRegionAround(getCenter(area), area.radiusMiles);
}

/** Returns the whole number of miles from the center of `region` to its farthest corner. */
export function getCoveringRadius({ lat, lon, latDelta, lonDelta }) {
  const southCorner = { lat: lat - latDelta / 2, lon: lon + lonDelta / 2 };
  return Math.max(1, Math.ceil(getDistanceMiles({ lat, lon }, southCorner)));
}
