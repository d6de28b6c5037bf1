import { formatAge, getAgeInDays, toLocalDate } from './dates';
import { formatCount } from './text';

export const REPORT_WINDOW_DAYS = 180;

const CLOSED_WINDOW_DAYS = 30;
const CLOSED_DEVICE_COUNT = 2;
const STARTING_SCORE = 50;
const HOURS_POINTS = 10;
const FEE_POINTS = 5;
const REPORT_POINTS = -15;
const MIN_REPORT_POINTS = -45;
const MIN_HIGH_SCORE = 70;
const MIN_MEDIUM_SCORE = 40;

const FRESHNESS_BANDS = [
  { freshness: 'fresh', maxAgeInDays: 90, points: 25, period: 'in the last 90 days' },
  { freshness: 'aging', maxAgeInDays: 365, points: 0, period: 'in the last year' },
  { freshness: 'stale', maxAgeInDays: Infinity, points: -20, period: 'over a year ago' },
];

/** A map edit is not a visit, so its verb is "Updated". */
function getLastCheck({ checkDate, sourceUpdatedAt, confirmedOn }) {
  const reference = checkDate
    ? { verb: 'Checked', date: checkDate }
    : { verb: 'Updated', date: toLocalDate(sourceUpdatedAt) };
  return confirmedOn && confirmedOn >= reference.date
    ? { verb: 'Confirmed', date: confirmedOn }
    : reference;
}

function getFreshnessFactor(station, verb, band) {
  const hasTravelerCount =
    verb === 'Confirmed' && band.freshness === 'fresh' && station.confirmationCount > 0;
  const subject = hasTravelerCount
    ? `${verb} by ${formatCount(station.confirmationCount, 'traveler')}`
    : verb;
  return { label: `${subject} ${band.period}`, points: band.points };
}

function getKnownFactFactors(station) {
  return [
    station.openingHours && { label: 'Hours are known', points: HOURS_POINTS },
    station.fee !== 'unknown' && { label: 'Fee is known', points: FEE_POINTS },
  ].filter(Boolean);
}

function getReportFactors(reportCount) {
  if (reportCount === 0) return [];
  const points = Math.max(reportCount * REPORT_POINTS, MIN_REPORT_POINTS);
  return [{ label: formatCount(reportCount, 'open report'), points }];
}

function getReportsWithin(reports, dayCount, today) {
  return reports.filter((report) => getAgeInDays(report.seenOn, today) <= dayCount);
}

function getStatus(station, today) {
  if (station.statusOverride) return station.statusOverride.status;

  const closedReporters = getReportsWithin(station.reports, CLOSED_WINDOW_DAYS, today)
    .filter((report) => report.type === 'closed')
    .map((report) => report.reporterIndex);
  if (new Set(closedReporters).size >= CLOSED_DEVICE_COUNT) return 'closed_reported';

  if (station.isSeasonal) return 'seasonal';
  return station.openingHours || station.fee !== 'unknown' ? 'open' : 'unknown';
}

export function isClosedStatus(status) {
  return status === 'closed' || status === 'closed_reported';
}

export function getLevel(score) {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
}

/** Derives status, freshness and confidence at `now`. The points of `factors` sum to `score`. */
export function computeReliability(station, now) {
  const today = toLocalDate(now);
  const { verb, date } = getLastCheck(station);
  const ageInDays = getAgeInDays(date, today);
  const band = FRESHNESS_BANDS.find(({ maxAgeInDays }) => ageInDays <= maxAgeInDays);
  const openReports = getReportsWithin(station.reports, REPORT_WINDOW_DAYS, today);

  const factors = [
    { label: 'Starting score', points: STARTING_SCORE },
    getFreshnessFactor(station, verb, band),
    ...getKnownFactFactors(station),
    ...getReportFactors(openReports.length),
  ];
  const total = factors.reduce((sum, factor) => sum + factor.points, 0);
  const score = Math.min(Math.max(total, 0), 100);
  if (score !== total) {
    factors.push({ label: 'Scores stay between 0 and 100', points: score - total });
  }

  const status = getStatus(station, today);
  return {
    status,
    freshness: band.freshness,
    score,
    level: isClosedStatus(status) ? 'low' : getLevel(score),
    factors,
    lastCheck: { verb, ageInDays },
    openReports,
  };
}

export function formatFreshness({ lastCheck }) {
  return `${lastCheck.verb} ${formatAge(lastCheck.ageInDays)}`;
}

/** Returns the key of the color and pin image: the level, or `closed`. */
export function getTone({ status, level }) {
  return isClosedStatus(status) ? 'closed' : level;
}
