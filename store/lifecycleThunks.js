import { deviceChanged } from './deviceSlice';
import { locateTraveler, refreshPermission, updatePosition } from './locationThunks';
import { processQueue, processUntriedQueue } from './queueThunks';
import { reloadSearch } from './searchThunks';
import { settingsChanged } from './settingsSlice';
import { submissionRemoved } from './submissionsSlice';
import { travelerReturned } from './visitSlice';

/** Restores or creates the deviceId, and removes stored submissions that have another. */
function restoreDeviceId() {
  return (dispatch, getState, { createId }) => {
    const { settings, submissions } = getState();
    // If the settings were damaged, the submissions still hold the id that can delete them.
    const deviceId = settings.deviceId ?? submissions.items[0]?.deviceId ?? createId();
    dispatch(settingsChanged({ deviceId }));
    // Submissions under another id remain only if the app was killed during "Delete my data".
    submissions.items
      .filter((submission) => submission.deviceId !== deviceId)
      .forEach(({ id }) => dispatch(submissionRemoved(id)));
  };
}

function readDeviceState() {
  return (dispatch, getState, { getRegionCode }) => {
    const now = Date.now();
    dispatch(deviceChanged({ now, regionCode: getRegionCode() }));
    dispatch(travelerReturned(now));
  };
}

/** Runs once the stored state is read and before the first frame, which shows the last area. */
export function prepareApp() {
  return (dispatch) => {
    dispatch(restoreDeviceId());
    dispatch(readDeviceState());
    dispatch(reloadSearch());
  };
}

/** Offline, the saved area is of more use than the traveler's surroundings, which may be blank. */
function locateAtLaunch() {
  return async (dispatch, getState) => {
    if ((await dispatch(refreshPermission())) !== 'granted') return;
    const { device, search, settings } = getState();
    const keepsArea = !settings.onboarded || (!device.isOnline && search.area);
    await dispatch(keepsArea ? updatePosition() : locateTraveler());
  };
}

function revalidateSearch() {
  return (dispatch, getState) => {
    if (getState().search.status !== 'idle') dispatch(reloadSearch());
  };
}

export function handleConnectivityChange(isOnline) {
  return (dispatch, getState) => {
    const wasOnline = getState().device.isOnline;
    if (isOnline === wasOnline) return;

    dispatch(deviceChanged({ isOnline }));
    if (wasOnline === null) dispatch(locateAtLaunch());
    if (wasOnline === false) dispatch(revalidateSearch());
    if (isOnline) dispatch(processQueue());
  };
}

export function handleForeground() {
  return async (dispatch, getState) => {
    const previousDevice = getState().device;
    dispatch(readDeviceState());
    dispatch(revalidateSearch());
    dispatch(processQueue());

    if ((await dispatch(refreshPermission())) !== 'granted') return;
    const wasUnavailable =
      previousDevice.permission !== 'granted' ||
      ['services_off', 'timed_out'].includes(previousDevice.locationStatus);
    const isLocating = getState().device.locationStatus === 'locating';
    if (!isLocating) await dispatch(wasUnavailable ? locateTraveler() : updatePosition());
  };
}

/** Ages the scores and hours, and retries requests, since a Wi-Fi login fires no network event. */
export function handleMinuteTick() {
  return (dispatch, getState) => {
    dispatch(deviceChanged({ now: Date.now() }));
    const { device, search } = getState();
    if (!device.isOnline) return;
    if (search.status === 'offline') dispatch(reloadSearch());
    dispatch(processUntriedQueue());
  };
}
