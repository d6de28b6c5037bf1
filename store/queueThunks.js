import { ApiError, getFailureStatus } from '../api/errors';
import { isPending, needsManualRetry } from '../helpers/submissions';
import { refreshStation } from './searchThunks';
import { submissionChanged, submissionRemoved, submissionsReceived } from './submissionsSlice';
import { toastShown } from './toastSlice';

function getRoutes(api, kind) {
  return kind === 'report'
    ? { create: api.createReport, remove: api.deleteReport }
    : { create: api.createConfirmation, remove: api.deleteConfirmation };
}

/** Resolves to the ApiError that `request` rejects with, or to null if it succeeds. */
async function getApiError(request) {
  try {
    await request;
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

/** Resolves to true if the server answered, and to false if the queue should pause. */
function sendSubmission(submission) {
  return async (dispatch, getState, { api }) => {
    const { id, kind, attemptCount } = submission;
    const error = await getApiError(getRoutes(api, kind).create(submission));

    if (!error) {
      dispatch(submissionChanged({ id, state: 'submitted' }));
    } else if (error.kind === 'refused') {
      dispatch(submissionChanged({ id, refusalCode: error.code }));
    } else if (error.kind !== 'intercepted') {
      dispatch(submissionChanged({ id, attemptCount: attemptCount + 1 }));
    }
    return !error || error.kind === 'refused';
  };
}

/**
 * Deletes on the server whatever the phone's state says: a pending submission may have arrived
 * without its reply. Resolves like sendSubmission.
 */
function sendWithdrawal(submission) {
  return async (dispatch, getState, { api }) => {
    const { id, kind } = submission;
    const error = await getApiError(getRoutes(api, kind).remove(submission));
    if (error && error.kind !== 'refused') return false;

    if (error?.code === 'already_moderated') {
      dispatch(submissionChanged({ id, state: 'submitted', isWithdrawn: false }));
      dispatch(toastShown('A moderator already reviewed that report, so it stays.'));
      dispatch(syncSubmissions());
    } else {
      dispatch(submissionRemoved(id));
    }
    return true;
  };
}

function findNextSubmission({ submissions, device }) {
  if (device.isOnline === false) return undefined;
  return submissions.items.find(
    (submission) =>
      submission.isWithdrawn || (isPending(submission) && !needsManualRetry(submission)),
  );
}

/** Sends and withdraws, oldest first, until the first failure; then refreshes changed stations. */
export function processQueue() {
  return async (dispatch, getState, { runSerially }) => {
    const changedStationIds = new Set();

    await runSerially(async () => {
      let submission = findNextSubmission(getState());
      while (submission) {
        const send = submission.isWithdrawn ? sendWithdrawal : sendSubmission;
        if (!(await dispatch(send(submission)))) return;
        changedStationIds.add(submission.stationId);
        submission = findNextSubmission(getState());
      }
    });

    await Promise.all([...changedStationIds].map((id) => dispatch(refreshStation(id))));
  };
}

/** Runs the queue unless that would spend another try of a submission that has already failed. */
export function processUntriedQueue() {
  return (dispatch, getState) => {
    const submission = findNextSubmission(getState());
    if (submission?.isWithdrawn || submission?.attemptCount === 0) dispatch(processQueue());
  };
}

/** Reads this device's submissions from the server. Resolves to `loaded`, `offline` or `busy`. */
export function syncSubmissions() {
  return (dispatch, getState, { api, runSerially }) =>
    runSerially(async () => {
      const { device, settings } = getState();
      if (device.isOnline === false) return 'offline';
      try {
        const [reports, confirmations] = await Promise.all([
          api.getDeviceReports(settings.deviceId),
          api.getDeviceConfirmations(settings.deviceId),
        ]);
        dispatch(
          submissionsReceived([
            ...reports.map((report) => ({ ...report, kind: 'report' })),
            ...confirmations.map((fields) => ({
              ...fields,
              kind: 'confirmation',
              state: 'submitted',
            })),
          ]),
        );
        return 'loaded';
      } catch (error) {
        return getFailureStatus(error);
      }
    });
}

/** Like syncSubmissions. A reply proves the connection, so it is worth another try of the queue. */
export function refreshSubmissions() {
  return async (dispatch) => {
    const status = await dispatch(syncSubmissions());
    if (status === 'loaded') await dispatch(processQueue());
    return status;
  };
}
