import { getFailureStatus } from '../api/errors';
import { createArea, getCenter, getCoveringRadius, getWidenedRadius } from '../helpers/area';
import { isInCoverage } from '../helpers/coverage';
import { formatPlace } from '../helpers/places';
import { areaChosen, placeChosen, searchEnded, searchStarted } from './searchSlice';
import { settingsChanged } from './settingsSlice';
import { areaLoaded, stationRefreshed } from './stationCacheSlice';

/** What refreshStation fetched while a search was in flight is newer than the search's reply. */
function keepRefreshedStations(replyStations, stationsAtRequest, stationsAtReply) {
  return replyStations.map((station) => {
    const cachedStation = stationsAtReply[station.id];
    if (!cachedStation || cachedStation === stationsAtRequest[station.id]) return station;
    const { reports, statusOverride, confirmedOn, confirmationCount } = cachedStation;
    return { ...station, reports, statusOverride, confirmedOn, confirmationCount };
  });
}

/** Fetches the current area. Its cached stations stay on screen meanwhile, and on failure. */
export function reloadSearch() {
  return async (dispatch, getState, { api }) => {
    const { area } = getState().search;
    if (!area) return;

    dispatch(searchStarted());
    const { search, stationCache, device } = getState();
    const isLatestRequest = () => getState().search.requestNumber === search.requestNumber;
    if (!isInCoverage(getCenter(area))) return dispatch(searchEnded('outside_coverage'));
    if (device.isOnline === false) return dispatch(searchEnded('offline'));

    try {
      const reply = await api.getStations({ ...getCenter(area), radiusMiles: area.radiusMiles });
      if (!isLatestRequest()) return;
      const { stations: stationsAtReply } = getState().stationCache;
      const stations = keepRefreshedStations(reply, stationCache.stations, stationsAtReply);
      dispatch(areaLoaded({ area: { ...area, queriedAt: new Date().toISOString() }, stations }));
      dispatch(searchEnded('loaded'));
    } catch (error) {
      const status = getFailureStatus(error);
      if (isLatestRequest()) dispatch(searchEnded(status));
    }
  };
}

export function searchArea(area, { movesMap = true } = {}) {
  return (dispatch) => {
    dispatch(areaChosen({ area, movesMap }));
    return dispatch(reloadSearch());
  };
}

export function searchPlace(place) {
  return (dispatch, getState) => {
    const { radiusMiles } = getState().settings;
    const placeName = formatPlace(place);
    dispatch(placeChosen(place));
    return dispatch(
      searchArea(createArea({ center: place, radiusMiles, origin: 'place', placeName })),
    );
  };
}

/** Searches the visible map. The map moves only if it shows more than one search can cover. */
export function searchRegion(region) {
  const radiusMiles = getCoveringRadius(region);
  const area = createArea({ center: region, radiusMiles, origin: 'map' });
  const movesMap = area.radiusMiles < radiusMiles && isInCoverage(region);
  return searchArea(area, { movesMap });
}

export function widenSearch() {
  return (dispatch, getState) => {
    const { area } = getState().search;
    return dispatch(searchArea({ ...area, radiusMiles: getWidenedRadius(area) }));
  };
}

export function changeDefaultRadius(radiusMiles) {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ radiusMiles }));
    const { area } = getState().search;
    if (area) dispatch(searchArea({ ...area, radiusMiles }));
  };
}

/** Updates a cached station's reports, override and confirmations. A failure keeps the old ones. */
export function refreshStation(stationId) {
  return async (dispatch, getState, { api, latestRefreshByStationId }) => {
    const { device, stationCache } = getState();
    if (device.isOnline === false || !stationCache.stations[stationId]) return 'offline';

    const refresh = Promise.all([
      api.getStationReports(stationId),
      api.getOverrides([stationId]),
      api.getStationConfirmations(stationId),
    ]);
    latestRefreshByStationId.set(stationId, refresh);
    try {
      const [reports, [statusOverride = null], confirmations] = await refresh;
      if (latestRefreshByStationId.get(stationId) === refresh) {
        const changes = { reports, statusOverride, ...confirmations };
        dispatch(stationRefreshed({ stationId, changes }));
      }
      return 'loaded';
    } catch (error) {
      return getFailureStatus(error);
    }
  };
}
