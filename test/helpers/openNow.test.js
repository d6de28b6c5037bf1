import { getDisplayedStatus } from '../../helpers/labels';
import { getOpenNow } from '../../helpers/openNow';
import { createStation } from '../support/factories';

function createScheduledStation(statesByStart, fields = {}) {
  const periods = Object.entries(statesByStart).map(([startsAt, state]) => ({ startsAt, state }));
  return createStation({ schedule: { validUntil: '2026-06-23T00:00:00Z', periods }, ...fields });
}

const getText = (station, now, status = 'open') =>
  getOpenNow(station, status, Date.parse(now))?.text ?? null;

// Arizona time, an hour behind the phone's zone in June.
const WEEKDAY_HOURS = {
  '2026-06-18T17:00:00-07:00': 'closed',
  '2026-06-19T08:00:00-07:00': 'open',
  '2026-06-19T17:00:00-07:00': 'closed',
  '2026-06-22T08:30:00-07:00': 'open',
};

test.each([
  ['2026-06-19T07:59:00-07:00', 'Closed now · opens 8 AM'],
  ['2026-06-19T08:00:00-07:00', 'Open until 5 PM'],
  ['2026-06-19T17:00:00-07:00', 'Closed now · opens Mon 8:30 AM'],
])('at %s, weekday hours read "%s" on the station’s clock', (now, expected) => {
  expect(getText(createScheduledStation(WEEKDAY_HOURS), now)).toBe(expected);
});

test('nothing is claimed once the schedule has expired', () => {
  expect(getText(createScheduledStation(WEEKDAY_HOURS), '2026-06-23T00:00:00Z')).toBeNull();
});

test('nothing is claimed before the schedule starts', () => {
  expect(getText(createScheduledStation(WEEKDAY_HOURS), '2026-06-01T00:00:00Z')).toBeNull();
});

test('nothing is claimed without a schedule', () => {
  expect(getText(createStation(), '2026-06-19T12:00:00Z')).toBeNull();
});

test('nothing is claimed in a period of unknown hours', () => {
  const station = createScheduledStation({ '2026-06-14T00:00:00-07:00': 'unknown' });
  expect(getText(station, '2026-06-19T12:00:00Z')).toBeNull();
});

test('an opening after a daylight-saving change keeps its wall-clock time', () => {
  const station = createScheduledStation({
    '2026-03-07T17:00:00-07:00': 'closed',
    '2026-03-08T08:00:00-06:00': 'open',
  });
  expect(getText(station, '2026-03-07T20:00:00-07:00')).toBe('Closed now · opens 8 AM');
});

test('a closed season names the day it ends', () => {
  const station = createScheduledStation({
    '2026-01-09T00:00:00-07:00': 'closed_for_season',
    '2026-05-01T00:00:00-06:00': 'unknown',
  });
  expect(getText(station, '2026-01-10T12:00:00Z')).toBe('Closed for the season · opens May 1');
});

test('a station that never closes is open 24 hours', () => {
  const station = createScheduledStation(
    { '2026-06-14T00:00:00-07:00': 'open' },
    { isOpen24h: true },
  );
  expect(getText(station, '2026-06-19T12:00:00Z')).toBe('Open 24 hours');
});

test.each([
  ['2026-06-20T00:00:00-07:00', 'Open until midnight'],
  ['2026-06-22T00:00:00-07:00', 'Open until Sun midnight'],
  ['2026-12-01T00:00:00-07:00', 'Open until Dec 1'],
])('a closing at %s reads "%s"', (closesAt, expected) => {
  const station = createScheduledStation({
    '2026-06-14T00:00:00-07:00': 'open',
    [closesAt]: 'closed',
  });
  expect(getText(station, '2026-06-19T12:00:00-07:00')).toBe(expected);
});

test.each(['closed', 'closed_reported'])('a %s station claims no hours', (status) => {
  const station = createScheduledStation(WEEKDAY_HOURS);
  expect(getText(station, '2026-06-19T12:00:00-07:00', status)).toBeNull();
});

test.each([
  ['open', 'closed_for_season'],
  ['seasonal', 'open'],
])('an override of %s silences listed hours that say %s', (status, state) => {
  const station = createScheduledStation(
    { '2026-06-14T00:00:00-07:00': state },
    { statusOverride: { status } },
  );
  expect(getText(station, '2026-06-19T12:00:00Z', status)).toBeNull();
});

test.each([
  ['open', 'open'],
  ['closed', 'after_hours'],
  ['closed_for_season', 'seasonal'],
])('a working station whose hours say %s is displayed as %s', (state, expected) => {
  expect(getDisplayedStatus({ status: 'open' }, { state })).toBe(expected);
});
