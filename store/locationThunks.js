import { containsPoint, createArea, getCenter } from '../helpers/area';
import { getDistanceMiles } from '../helpers/distance';
import { resolveWithin } from '../helpers/promises';
import { deviceChanged, permissionChanged } from './deviceSlice';
import { searchArea } from './searchThunks';

const POSITION_TIMEOUT_MS = 12_000;
const MIN_RECENTER_DISTANCE_MILES = 0.5;

const resolveToNull = () => null;

export function refreshPermission() {
  return async (dispatch, getState, { location }) => {
    const permission = await location.getPermission();
    dispatch(permissionChanged(permission));
    return permission;
  };
}

export function requestPermission() {
  return async (dispatch, getState, { location }) => {
    const permission = await location.requestPermission();
    dispatch(permissionChanged(permission));
    return permission;
  };
}

/** Reads the last known position and then a current one, and passes each to `onPosition`. */
function readPositions(onPosition) {
  return async (dispatch, getState, { location }) => {
    if (!(await location.hasServicesEnabled())) return 'services_off';

    const acceptPosition = (position) => {
      if (!position || getState().device.permission !== 'granted') return;
      dispatch(deviceChanged({ position }));
      onPosition(position);
    };
    const lastKnownPosition = await location.getLastKnownPosition().catch(resolveToNull);
    acceptPosition(lastKnownPosition);

    const currentPosition = await resolveWithin(
      location.getCurrentPosition().catch(resolveToNull),
      POSITION_TIMEOUT_MS,
    );
    acceptPosition(currentPosition);
    return lastKnownPosition || currentPosition ? 'idle' : 'timed_out';
  };
}

function createPositionArea(position, { radiusMiles }) {
  return createArea({ center: position, radiusMiles, origin: 'position' });
}

/**
 * Updates the position, and so the distances. The search moves only if it was around the traveler,
 * who has since left it and is online.
 */
export function updatePosition() {
  return async (dispatch, getState) => {
    function followTraveler(position) {
      const { search, settings, device } = getState();
      const hasLeftArea =
        search.area?.origin === 'position' && !containsPoint(search.area, position);
      if (hasLeftArea && device.isOnline)
        dispatch(searchArea(createPositionArea(position, settings)));
    }

    const locationStatus = await dispatch(readPositions(followTraveler));
    // An earlier position may be hours of driving away.
    if (locationStatus !== 'idle') dispatch(deviceChanged({ position: null }));
  };
}

/** Searches around the traveler, unless they search elsewhere before the position arrives. */
export function locateTraveler() {
  return async (dispatch, getState) => {
    let expectedArea = getState().search.area;
    let hasSearched = false;

    function searchAroundPosition(position) {
      const { search, settings } = getState();
      if (search.area !== expectedArea) return;
      const movedMiles = hasSearched
        ? getDistanceMiles(getCenter(search.area), position)
        : Infinity;
      if (movedMiles < MIN_RECENTER_DISTANCE_MILES) return;

      expectedArea = createPositionArea(position, settings);
      hasSearched = true;
      dispatch(searchArea(expectedArea));
    }

    dispatch(deviceChanged({ locationStatus: 'locating' }));
    const locationStatus = await dispatch(readPositions(searchAroundPosition));
    const isSuperseded = getState().search.area !== expectedArea;
    dispatch(deviceChanged({ locationStatus: isSuperseded ? 'idle' : locationStatus }));
    return locationStatus;
  };
}
