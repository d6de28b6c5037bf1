import { weakMapMemoize } from '@reduxjs/toolkit';

import { containsArea, containsPoint, getCenter } from './area';
import { getDistanceMiles } from './distance';

// Android cannot read a stored value over about 2 MB. The margin below 1.5 MB holds the area list.
const MAX_STATION_BYTES = 1_450_000;
const MAX_AREA_COUNT = 100;
const MAX_REPLY_LENGTH = 1000;

export const EMPTY_CACHE = { areas: [], stations: {} };

/** redux-persist serializes each field of a slice and then the slice, which escapes every quote. */
const getStoredByteCount = weakMapMemoize((station) => {
  const storedText = JSON.stringify(JSON.stringify({ [station.id]: station }));
  return new TextEncoder().encode(storedText).length;
});

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Returns the longest prefix of `items` whose sizes sum to at most MAX_STATION_BYTES. */
function takeWithinLimit(items, getByteCount) {
  let totalByteCount = 0;
  const overflowIndex = items.findIndex((item) => {
    totalByteCount += getByteCount(item);
    return totalByteCount > MAX_STATION_BYTES;
  });
  return overflowIndex < 0 ? items : items.slice(0, overflowIndex);
}

/** Shrinks `area` to the part that a truncated, nearest-first reply describes completely. */
function getCompleteArea(area, stations) {
  const keptStations = takeWithinLimit(stations, getStoredByteCount);
  if (keptStations.length === stations.length && stations.length < MAX_REPLY_LENGTH) return area;
  const farthestMiles = getDistanceMiles(getCenter(area), keptStations.at(-1));
  return { ...area, radiusMiles: farthestMiles };
}

/** Keeps the most recently used `areas` that fit. Each station counts toward its first area. */
function evictAreas(areas, stations) {
  const groups = areas.slice(0, MAX_AREA_COUNT).map((area) => ({ area, stations: [] }));
  for (const station of stations) {
    groups.find(({ area }) => containsPoint(area, station))?.stations.push(station);
  }
  const keptGroups = takeWithinLimit(groups, (group) =>
    group.stations.reduce((sum, station) => sum + getStoredByteCount(station), 0),
  );
  const keptStations = keptGroups.flatMap((group) => group.stations);
  return {
    areas: keptGroups.map((group) => group.area),
    stations: Object.fromEntries(keptStations.map((station) => [station.id, station])),
  };
}

/** Replaces the cached stations inside `searchedArea` with the reply's `stations`. */
export function addArea(cache, searchedArea, stations) {
  const area = getCompleteArea(searchedArea, stations);
  const replyIds = new Set(stations.map((station) => station.id));
  const otherAreas = cache.areas.filter((savedArea) => !containsArea(area, savedArea));
  const otherStations = Object.values(cache.stations).filter(
    (station) => !replyIds.has(station.id) && !containsPoint(area, station),
  );
  return evictAreas([area, ...otherAreas], [...stations, ...otherStations]);
}

export function updateStation(cache, stationId, changes) {
  const station = cache.stations[stationId];
  if (!station || isEqual(station, { ...station, ...changes })) return cache;
  const stations = { ...cache.stations, [stationId]: { ...station, ...changes } };
  return evictAreas(cache.areas, Object.values(stations));
}

/** Moves the saved area that covers `area` to the front, so that it is evicted last. */
export function markAreaUsed(cache, area) {
  const usedArea = cache.areas.find((savedArea) => containsArea(savedArea, area));
  if (!usedArea || usedArea === cache.areas[0]) return cache;
  return { ...cache, areas: [usedArea, ...cache.areas.filter((saved) => saved !== usedArea)] };
}

/** Returns when the data inside `area` was saved, or null if the cache knows nothing about it. */
export function getSavedTime(savedAreas, area, stationsInArea) {
  const getNewestTime = (areas) =>
    areas
      .map(({ queriedAt }) => queriedAt)
      .sort()
      .at(-1);

  const coveringTime = getNewestTime(savedAreas.filter((saved) => containsArea(saved, area)));
  if (coveringTime) return coveringTime;

  const stationTimes = stationsInArea.map((station) =>
    getNewestTime(savedAreas.filter((saved) => containsPoint(saved, station))),
  );
  return stationTimes.sort()[0] ?? null;
}
