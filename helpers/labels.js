import { formatDistance, formatRadius } from './distance';
import { formatFreshness, isClosedStatus } from './reliability';
import { MAX_RESULT_COUNT } from './results';
import { formatSummaryLine } from './station';
import { joinPhrases } from './text';

const STATUS_LABELS = {
  open: 'Open',
  closed_reported: 'Reported closed',
  closed: 'Closed',
  seasonal: 'Seasonal',
  unknown: 'Status unknown',
  after_hours: 'After hours',
};

const LEVEL_LABELS = {
  high: 'High confidence',
  medium: 'Medium confidence',
  low: 'Low confidence',
};

/** A working station that is shut at this hour is shown as `after_hours`, never as `open`. */
export function getDisplayedStatus({ status }, openNow) {
  if (status !== 'open' || !openNow || openNow.state === 'open') return status;
  return openNow.state === 'closed' ? 'after_hours' : 'seasonal';
}

export function formatStatus(status) {
  return STATUS_LABELS[status];
}

export function formatLevel({ level }) {
  return LEVEL_LABELS[level];
}

/** Returns what a screen reader says for a row or the map's card. */
export function describeResult({ station, reliability, distanceMiles }, openNow, units) {
  const phrases = [
    station.title,
    formatDistance(distanceMiles, units),
    formatSummaryLine(station),
    formatStatus(getDisplayedStatus(reliability, openNow)),
    openNow?.text,
    formatLevel(reliability),
    `score ${reliability.score}`,
    formatFreshness(reliability),
  ];
  return joinPhrases(phrases, ', ');
}

export function describePin({ station, reliability }) {
  const isClosed = isClosedStatus(reliability.status);
  return `${station.title}, ${isClosed ? formatStatus(reliability.status) : formatLevel(reliability)}`;
}

function getCenterName(area, origin) {
  if (area.placeName) return area.placeName;
  if (area.origin === 'map') return 'the map center';
  return origin.isTraveler ? 'your location' : 'your last location';
}

/** Returns the List's subtitle: how many, where, and what the distances count from. */
export function describeSearch({ area, origin, matchCount, units }) {
  const centerName = getCenterName(area, origin);
  const scope = `${formatRadius(area.radiusMiles, units)} of ${centerName}`;
  if (matchCount === null) return `Within ${scope}`;
  if (matchCount === 0) return `None within ${scope}`;

  const count =
    matchCount > MAX_RESULT_COUNT ? `Nearest ${MAX_RESULT_COUNT} of ${matchCount}` : matchCount;
  const isOriginStated = area.origin === 'position' && origin.isTraveler;
  const originText = !isOriginStated && `Distances from ${origin.isTraveler ? 'you' : centerName}`;
  return joinPhrases([`${count} within ${scope}`, originText], '\n');
}
