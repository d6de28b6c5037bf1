import { getDirectionsUrl, getShareContent } from '../helpers/links';
import { getStationReference } from '../helpers/station';
import { toastShown } from './toastSlice';
import { visitCancelled, visitStarted } from './visitSlice';

/** Runs `open` with the linking service. Resolves to false, after a toast, if it fails. */
function runLinkAction(open, failureMessage) {
  return async (dispatch, getState, { linking }) => {
    try {
      await open(linking);
      return true;
    } catch {
      dispatch(toastShown(failureMessage));
      return false;
    }
  };
}

export function openDirections(station, platform) {
  return async (dispatch, getState, { saveState }) => {
    // Saved first, because the system may suspend the app as soon as the maps app opens.
    dispatch(visitStarted({ station: getStationReference(station), startedAt: Date.now() }));
    await saveState();

    const openMapsApp = (linking) => linking.openUrl(getDirectionsUrl(station, platform));
    const isOpen = await dispatch(
      runLinkAction(openMapsApp, 'Couldn’t open a maps app on this phone.'),
    );
    if (!isOpen) dispatch(visitCancelled());
  };
}

export function openDialer({ url, text }) {
  return runLinkAction((linking) => linking.openUrl(url), `Couldn’t start a call. Dial ${text}.`);
}

export function openWebsite(url) {
  return runLinkAction((linking) => linking.openUrl(url), 'Couldn’t open the website.');
}

export function openShareSheet(station) {
  const shareStation = (linking) => linking.share(getShareContent(station));
  return runLinkAction(shareStation, 'Couldn’t share this station.');
}

export function openSystemSettings() {
  const failureMessage = 'Couldn’t open your phone’s settings. Open them from the home screen.';
  return runLinkAction((linking) => linking.openSettings(), failureMessage);
}
