import { isWithinLastDay } from './dates';

// A submission is a report or a confirmation (its `kind`). Both share one queue.

export const MAX_ATTEMPT_COUNT = 3;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PIN_DISTANCE_METERS = 2000;

export const REPORT_TYPES = {
  closed: { label: 'Closed', icon: 'lock-closed-outline' },
  location_wrong: { label: 'Location wrong', icon: 'location-outline' },
  fee_wrong: { label: 'Fee wrong', icon: 'cash-outline' },
  hours_wrong: { label: 'Hours wrong', icon: 'time-outline' },
  contact_wrong: { label: 'Phone or website wrong', icon: 'call-outline' },
  not_a_dump_station: { label: 'Not a dump station', icon: 'ban-outline' },
  other: { label: 'Other', icon: 'help-circle-outline' },
};

const CONFIRMATION_TYPE = { label: 'It worked', icon: 'checkmark-circle-outline' };

const REFUSAL_MESSAGES = {
  duplicate_report: 'You already reported this today.',
  duplicate_confirmation: 'You already confirmed this today.',
  location_too_far: 'The pin is more than 2 km from the station.',
  station_not_found: 'This station is no longer listed.',
  invalid_request: 'This wasn’t accepted. Check that your phone’s date is right.',
};

/** A type added by a later server release reads as "Other". */
export function getSubmissionType({ kind, type }) {
  return kind === 'confirmation' ? CONFIRMATION_TYPE : (REPORT_TYPES[type] ?? REPORT_TYPES.other);
}

export function getRefusalMessage(code) {
  return REFUSAL_MESSAGES[code] ?? 'This wasn’t accepted.';
}

export function isSubmission(value) {
  const texts = [value?.id, value?.kind, value?.deviceId, value?.seenOn, value?.state];
  return texts.every((text) => typeof text === 'string');
}

export function isPending({ state, refusalCode, isWithdrawn }) {
  return state === 'pending_send' && !refusalCode && !isWithdrawn;
}

export function needsManualRetry(submission) {
  return isPending(submission) && submission.attemptCount >= MAX_ATTEMPT_COUNT;
}

export function isWithdrawable({ state }) {
  return state === 'pending_send' || state === 'submitted';
}

/** True if `submissions` has the same kind, station and type as `draft` within 24 hours. */
export function hasDuplicate(submissions, draft, now) {
  return submissions.some(
    (submission) =>
      !submission.isWithdrawn &&
      !submission.refusalCode &&
      submission.kind === draft.kind &&
      submission.stationId === draft.stationId &&
      submission.type === draft.type &&
      isWithinLastDay(submission.createdAt, now),
  );
}

export function createSubmission(fields) {
  return {
    state: 'pending_send',
    attemptCount: 0,
    refusalCode: null,
    isWithdrawn: false,
    ...fields,
  };
}

/**
 * Applies the server's list to the phone's. The server decides `state` and `stationId`; the phone
 * keeps what it has not sent, what it is withdrawing, and `createdAt` on its own clock.
 */
export function mergeSubmissions(localSubmissions, serverSubmissions) {
  const serverById = new Map(serverSubmissions.map((submission) => [submission.id, submission]));
  const localIds = new Set(localSubmissions.map((submission) => submission.id));

  const restored = serverSubmissions.filter(({ id }) => !localIds.has(id)).map(createSubmission);
  const updated = localSubmissions
    .filter(({ id, state }) => serverById.has(id) || state === 'pending_send')
    .map((local) => {
      const stored = serverById.get(local.id);
      if (!stored) return local;
      return { ...local, state: stored.state, stationId: stored.stationId, refusalCode: null };
    });
  return [...restored, ...updated];
}

/** Returns `{type, count, lastSeenOn}` for each type among `reports`, most recently seen first. */
export function groupReportsByType(reports) {
  const newestFirst = [...reports].sort((first, second) =>
    second.seenOn.localeCompare(first.seenOn),
  );
  return [...new Set(newestFirst.map((report) => report.type))].map((type) => {
    const reportsOfType = newestFirst.filter((report) => report.type === type);
    return { type, count: reportsOfType.length, lastSeenOn: reportsOfType[0].seenOn };
  });
}
