import moment from 'moment';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

moment.updateLocale('en', { relativeTime: { M: '1 month', y: '1 year' } });

/** Returns the phone's calendar date at `instant`, as `YYYY-MM-DD`. */
export function toLocalDate(instant) {
  const date = new Date(instant);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getStartOfDay(instant) {
  return new Date(instant).setHours(0, 0, 0, 0);
}

export function subtractDays(date, dayCount) {
  return moment(date).subtract(dayCount, 'days').format('YYYY-MM-DD');
}

/** Counts calendar days between two `YYYY-MM-DD` dates. A date after `today` has age 0. */
export function getAgeInDays(date, today) {
  return Math.max(0, (Date.parse(today) - Date.parse(date)) / DAY_MS);
}

/** False for an `instant` after `now`, which means that the clock has been set back since. */
export function isWithinLastDay(instant, now) {
  const elapsedMs = now - Date.parse(instant);
  return elapsedMs >= 0 && elapsedMs < DAY_MS;
}

export function formatAge(ageInDays) {
  if (ageInDays === 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  // By default, 11 months read as a year, beside a factor that says "in the last year".
  return moment.duration(-ageInDays, 'days').humanize(true, { M: 13 });
}

export function formatDate(date, today) {
  const ageInDays = getAgeInDays(date, today);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return moment(date).format('MMM D, YYYY');
}

export function formatSavedTime(instant, now) {
  return moment(instant).calendar(now, {
    sameDay: '[today at] LT',
    lastDay: '[yesterday at] LT',
    lastWeek: 'dddd [at] LT',
    nextDay: 'MMM D [at] LT',
    nextWeek: 'MMM D [at] LT',
    sameElse: 'MMM D, YYYY',
  });
}
