import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { containsArea, containsPoint } from '../helpers/area';
import { getStartOfDay, isWithinLastDay, toLocalDate } from '../helpers/dates';
import { getDistanceMiles, resolveUnits } from '../helpers/distance';
import { computeReliability } from '../helpers/reliability';
import {
  applyFilters,
  findAlternative,
  getDistanceOrigin,
  MAX_RESULT_COUNT,
  sortByDistance,
  sortByReliability,
} from '../helpers/results';
import { getSavedTime } from '../helpers/stationCache';

// Scores change only with the station or the date, so each keeps its identity until then.
const scoreStation = weakMapMemoize((station, startOfDay) => ({
  station,
  reliability: computeReliability(station, startOfDay),
}));

export const selectNow = (state) => state.device.now;
export const selectToday = (state) => toLocalDate(state.device.now);
export const selectArea = (state) => state.search.area;
export const selectFilters = (state) => state.search.filters;
export const selectPosition = (state) => state.device.position;
export const selectUnits = (state) => resolveUnits(state.settings.units, state.device.regionCode);
export const selectIsMotionReduced = (state) => state.device.isMotionReduced;
export const selectHasActiveFilters = (state) => Object.values(state.search.filters).some(Boolean);

const selectStartOfDay = (state) => getStartOfDay(state.device.now);
const selectStationsById = (state) => state.stationCache.stations;

export const selectDistanceOrigin = createSelector(
  [selectArea, selectPosition],
  (area, position) => (area ? getDistanceOrigin(area, position) : null),
);

const selectCoveredArea = ({ search }) =>
  search.status === 'outside_coverage' ? null : search.area;

const selectStationsInArea = createSelector(
  [selectStationsById, selectCoveredArea],
  (stations, area) =>
    area ? Object.values(stations).filter((station) => containsPoint(area, station)) : [],
);

const selectUnfilteredResults = createSelector(
  [selectStationsInArea, selectDistanceOrigin, selectStartOfDay],
  (stations, origin, startOfDay) =>
    sortByDistance(
      stations.map((station) => scoreStation(station, startOfDay)),
      origin,
    ),
);

const selectMatches = createSelector([selectUnfilteredResults, selectFilters], applyFilters);

export const selectMatchCount = (state) => selectMatches(state).length;

/** Each result is `{station, reliability, distanceMiles}`. Nearest first. */
export const selectResults = createSelector([selectMatches], (matches) =>
  matches.slice(0, MAX_RESULT_COUNT),
);

export const selectSortedResults = createSelector(
  [selectResults, (state) => state.search.sortOrder],
  (results, sortOrder) => (sortOrder === 'reliability' ? sortByReliability(results) : results),
);

export const selectSavedTime = createSelector(
  [(state) => state.stationCache.areas, selectCoveredArea, selectStationsInArea],
  (savedAreas, area, stations) => (area ? getSavedTime(savedAreas, area, stations) : null),
);

export const selectIsSavedDataFresh = (state) =>
  isWithinLastDay(selectSavedTime(state), Date.now());

/** The search status, which turns `offline` as soon as the connection drops. */
export function selectSearchStatus({ search, device }) {
  const isOffline = device.isOnline === false && search.status !== 'outside_coverage';
  return isOffline ? 'offline' : search.status;
}

/** True if the area's stations are known, from the server or from the cache. */
export function selectHasAreaData(state) {
  return selectSavedTime(state) !== null;
}

/** True while loading an area that the cache holds only in part, or not at all. */
export function selectIsAwaitingArea({ search, stationCache }) {
  return (
    search.status === 'loading' &&
    !stationCache.areas.some((savedArea) => containsArea(savedArea, search.area))
  );
}

/** The number of matches, or null while the area's stations are unknown or still loading. */
export function selectKnownMatchCount(state) {
  return selectHasAreaData(state) && !selectIsAwaitingArea(state) ? selectMatchCount(state) : null;
}

export const selectIsEmpty = (state) => selectKnownMatchCount(state) === 0;

function selectScoredStation(state, stationId) {
  const station = selectStationsById(state)[stationId];
  return station ? scoreStation(station, selectStartOfDay(state)) : null;
}

/** A result for any cached station. Outside the searched area, its distance needs a position. */
export const selectStationResult = createSelector(
  [selectScoredStation, selectArea, selectDistanceOrigin, selectPosition],
  (scored, area, areaOrigin, position) => {
    if (!scored) return null;
    const origin = area && containsPoint(area, scored.station) ? areaOrigin : position;
    return { ...scored, distanceMiles: origin ? getDistanceMiles(origin, scored.station) : null };
  },
);

const selectAllScoredStations = createSelector(
  [selectStationsById, selectStartOfDay],
  (stations, startOfDay) =>
    Object.values(stations).map((station) => scoreStation(station, startOfDay)),
);

export const selectAlternative = createSelector(
  [selectScoredStation, selectAllScoredStations, selectNow],
  (scored, scoredStations, now) => scored && findAlternative(scored, scoredStations, now),
);

/** This device's submissions, newest first, without those being withdrawn. */
export const selectSubmissions = createSelector([(state) => state.submissions.items], (items) =>
  items
    .filter((submission) => !submission.isWithdrawn)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);
