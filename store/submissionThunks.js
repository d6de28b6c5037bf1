import { toLocalDate } from '../helpers/dates';
import { MESSAGES } from '../helpers/messages';
import { resolveWithin } from '../helpers/promises';
import {
  createSubmission,
  getRefusalMessage,
  hasDuplicate,
  isPending,
} from '../helpers/submissions';
import { processQueue } from './queueThunks';
import { submissionAdded, submissionChanged, submissionRemoved } from './submissionsSlice';
import { toastShown } from './toastSlice';

// On a slow connection, the traveler moves on after this long and the queue finishes the send.
const SEND_WAIT_MS = 6000;

const TOASTS = {
  report: {
    sent: 'Report sent. Thanks for helping other travelers.',
    queued: 'Report saved. It will send when you have a connection.',
  },
  confirmation: {
    sent: 'Confirmed. Thanks for helping other travelers.',
    queued: 'Confirmation saved. It will send when you have a connection.',
  },
};

/** Resolves to null once the state is stored, or to the reason why it is not. */
function saveStateOrGetFailure() {
  return async (dispatch, getState, { saveState, isStorageReadable }) => {
    if (await saveState()) return null;
    return isStorageReadable() ? MESSAGES.storageFailed : MESSAGES.storageUnreadable;
  };
}

/** Saves and sends a submission. Resolves to null, or to the reason why it was not accepted. */
function saveAndSendSubmission(station, fields) {
  return async (dispatch, getState, { createId, haptics }) => {
    const { settings, submissions } = getState();
    const draft = createSubmission({
      ...fields,
      id: createId(),
      deviceId: settings.deviceId,
      stationId: station.id,
      stationTitle: station.title,
      createdAt: new Date().toISOString(),
    });
    if (hasDuplicate(submissions.items, draft, Date.now())) {
      return getRefusalMessage(`duplicate_${draft.kind}`);
    }

    dispatch(submissionAdded(draft));
    const storageFailure = await dispatch(saveStateOrGetFailure());
    if (storageFailure) {
      dispatch(submissionRemoved(draft.id));
      return storageFailure;
    }

    await resolveWithin(dispatch(processQueue()), SEND_WAIT_MS);
    const outcome = getState().submissions.items.find(({ id }) => id === draft.id) ?? draft;
    if (outcome.refusalCode) {
      dispatch(submissionRemoved(draft.id));
      return getRefusalMessage(outcome.refusalCode);
    }

    haptics.playSuccess();
    dispatch(toastShown(TOASTS[draft.kind][isPending(outcome) ? 'queued' : 'sent']));
    return null;
  };
}

export function submitReport(station, { type, note, seenOn, proposedPosition }) {
  return saveAndSendSubmission(station, {
    kind: 'report',
    type,
    note,
    seenOn,
    proposedLat: proposedPosition?.lat ?? null,
    proposedLon: proposedPosition?.lon ?? null,
  });
}

export function confirmStation(station, seenAt = Date.now()) {
  return async (dispatch) => {
    const fields = { kind: 'confirmation', seenOn: toLocalDate(seenAt) };
    const failureMessage = await dispatch(saveAndSendSubmission(station, fields));
    if (failureMessage) dispatch(toastShown(failureMessage));
  };
}

export function retrySubmission(id) {
  return async (dispatch, getState) => {
    dispatch(submissionChanged({ id, attemptCount: 0 }));
    await dispatch(processQueue());
    const submission = getState().submissions.items.find((item) => item.id === id);
    if (submission && isPending(submission)) {
      dispatch(toastShown('Still couldn’t send it. We’ll keep trying.'));
    }
  };
}

/** Hides the submission at once. It stays in the queue until the server has deleted it too. */
export function withdrawSubmission(id) {
  return async (dispatch) => {
    dispatch(submissionChanged({ id, isWithdrawn: true }));
    const storageFailure = await dispatch(saveStateOrGetFailure());
    if (storageFailure) {
      dispatch(submissionChanged({ id, isWithdrawn: false }));
      dispatch(toastShown(storageFailure));
      return;
    }
    await dispatch(processQueue());
  };
}
