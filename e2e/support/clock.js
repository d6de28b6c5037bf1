const DAY_MS = 24 * 60 * 60 * 1000;

// In Rapid City, these are 11 AM and 11 PM, or an hour later under daylight saving time.
export const MIDDAY_UTC_HOUR = 18;
export const MIDNIGHT_UTC_HOUR = 6;

/** Returns the last time that it was `utcHour`. A station's schedule covers the past day. */
export function getLatestTime(utcHour) {
  const timeToday = new Date().setUTCHours(utcHour, 0, 0, 0);
  return timeToday <= Date.now() ? timeToday : timeToday - DAY_MS;
}
