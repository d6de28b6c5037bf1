import moment from 'moment';

import { isClosedStatus } from './reliability';

const DAYS_NAMED_BY_WEEKDAY = 6;

function findCurrentPeriods(schedule, now) {
  if (!schedule || now >= Date.parse(schedule.validUntil)) return null;
  const index = schedule.periods.findLastIndex((period) => Date.parse(period.startsAt) <= now);
  return index < 0 ? null : { current: schedule.periods[index], next: schedule.periods[index + 1] };
}

function formatTime(time) {
  if (time.hour() === 0 && time.minute() === 0) return 'midnight';
  return time.format(time.minute() === 0 ? 'h A' : 'h:mm A');
}

/** Formats `startsAt` on the station's clock, whose UTC offset the string carries. */
function formatChange(startsAt, now) {
  const change = moment.parseZone(startsAt);
  if (change.diff(now, 'hours') < 24) return formatTime(change);

  // Midnight ends the day before, so "Fri midnight" is the end of Friday.
  const day = change.clone().subtract(1, 'minute');
  return change.diff(now, 'days') < DAYS_NAMED_BY_WEEKDAY
    ? `${day.format('ddd')} ${formatTime(change)}`
    : change.format('MMM D');
}

function describePeriod(station, { current, next }, now) {
  if (current.state === 'closed_for_season') {
    const reopening = next && ` · opens ${moment.parseZone(next.startsAt).format('MMM D')}`;
    return `Closed for the season${reopening ?? ''}`;
  }
  if (current.state === 'closed') {
    const opening = next?.state === 'open' ? ` · opens ${formatChange(next.startsAt, now)}` : '';
    return `Closed now${opening}`;
  }
  if (station.isOpen24h) return 'Open 24 hours';
  return next && next.state !== 'unknown'
    ? `Open until ${formatChange(next.startsAt, now)}`
    : 'Open now';
}

/** A closure or a moderator's override outranks listed hours that say otherwise. */
function isContradicted(state, station, status) {
  const override = station.statusOverride?.status;
  return (
    isClosedStatus(status) ||
    (override === 'open' && state === 'closed_for_season') ||
    (override === 'seasonal' && state === 'open')
  );
}

/** Returns `{state, text}` for the station's hours at `now`, or null if nothing can be claimed. */
export function getOpenNow(station, status, now) {
  const periods = findCurrentPeriods(station.schedule, now);
  if (!periods) return null;

  const { state } = periods.current;
  if (state === 'unknown' || isContradicted(state, station, status)) return null;
  return { state, text: describePeriod(station, periods, now) };
}
