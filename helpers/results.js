import { containsPoint, getCenter, MAX_RADIUS_MILES } from './area';
import { getDistanceMiles } from './distance';
import { getOpenNow } from './openNow';
import { isClosedStatus } from './reliability';

export const MAX_RESULT_COUNT = 200;

export const FILTERS = [
  { name: 'isFreeOnly', label: 'Free only', accepts: ({ station }) => station.fee === 'no' },
  { name: 'isOpen24hOnly', label: 'Open 24h', accepts: ({ station }) => station.isOpen24h },
  {
    name: 'needsPotableWater',
    label: 'Potable water',
    accepts: ({ station }) => station.potableWater === true,
  },
  {
    name: 'hidesLowConfidence',
    label: 'Hide low confidence',
    accepts: ({ reliability }) => reliability.level !== 'low',
  },
];

/** Distances count from the traveler when `position` is inside `area`, else from its center. */
export function getDistanceOrigin(area, position) {
  return position && containsPoint(area, position)
    ? { ...position, isTraveler: true }
    : { ...getCenter(area), isTraveler: false };
}

/** Adds `distanceMiles` from `origin` to each `{station, reliability}`, nearest first. */
export function sortByDistance(scoredStations, origin) {
  return scoredStations
    .map((scored) => ({ ...scored, distanceMiles: getDistanceMiles(origin, scored.station) }))
    .sort((first, second) => first.distanceMiles - second.distanceMiles);
}

export function applyFilters(results, filters) {
  const activeFilters = FILTERS.filter(({ name }) => filters[name]);
  return results.filter((result) => activeFilters.every(({ accepts }) => accepts(result)));
}

export function sortByReliability(results) {
  const getClosedRank = ({ reliability }) => Number(isClosedStatus(reliability.status));
  return [...results].sort(
    (first, second) =>
      getClosedRank(first) - getClosedRank(second) ||
      second.reliability.score - first.reliability.score ||
      first.distanceMiles - second.distanceMiles,
  );
}

function isUnavailable({ station, reliability }, now) {
  const openNow = getOpenNow(station, reliability.status, now);
  return isClosedStatus(reliability.status) || (openNow !== null && openNow.state !== 'open');
}

/** For a doubtful station, returns the nearest usable one with a higher score; otherwise null. */
export function findAlternative(scored, scoredStations, now) {
  if (scored.reliability.level !== 'low' && !isUnavailable(scored, now)) return null;

  const candidates = scoredStations.filter(
    (candidate) =>
      candidate.reliability.score > scored.reliability.score &&
      candidate.station.access !== 'customers' &&
      !isUnavailable(candidate, now),
  );
  const [nearest] = sortByDistance(candidates, scored.station);
  return nearest?.distanceMiles <= MAX_RADIUS_MILES ? nearest : null;
}
