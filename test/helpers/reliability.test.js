import * as fc from 'fast-check';

import { subtractDays } from '../../helpers/dates';
import { computeReliability, formatFreshness, getLevel, getTone } from '../../helpers/reliability';
import { createPublicReport, createStation } from '../support/factories';

const NOW = new Date(2026, 5, 15, 12).getTime();

const getPastDate = (ageInDays) => subtractDays('2026-06-15', ageInDays);
const scoreStation = (fields) => computeReliability(createStation(fields), NOW);
const createReports = (count, fields) =>
  Array.from({ length: count }, (_, reporterIndex) =>
    createPublicReport({ reporterIndex, ...fields }),
  );
const createOverride = (status) => ({
  stationId: 'node/1',
  status,
  setAt: '2026-06-01T12:00:00Z',
  note: null,
});

describe('freshness', () => {
  test.each([
    [0, 'fresh', 75],
    [90, 'fresh', 75],
    [91, 'aging', 50],
    [365, 'aging', 50],
    [366, 'stale', 30],
  ])('a check %i days old is %s and scores %i', (ageInDays, freshness, score) => {
    expect(scoreStation({ checkDate: getPastDate(ageInDays) })).toMatchObject({ freshness, score });
  });

  test('the check date outranks a later map edit', () => {
    const fields = { checkDate: getPastDate(400), sourceUpdatedAt: '2026-06-14T18:00:00Z' };
    expect(scoreStation(fields).freshness).toBe('stale');
  });

  test('a map edit is dated by the local calendar', () => {
    const { lastCheck } = scoreStation({ sourceUpdatedAt: '2026-06-15T02:00:00Z' });
    expect(lastCheck.ageInDays).toBe(1);
  });

  test('a date ahead of a slow clock counts as today', () => {
    expect(formatFreshness(scoreStation({ checkDate: '2026-06-16' }))).toBe('Checked today');
  });

  test.each([
    [{ checkDate: getPastDate(1) }, 'Checked yesterday'],
    [{ checkDate: getPastDate(30) }, 'Checked 1 month ago'],
    [{ checkDate: getPastDate(91) }, 'Checked 3 months ago'],
    [{ checkDate: getPastDate(340) }, 'Checked 11 months ago'],
    [{ checkDate: getPastDate(400) }, 'Checked 1 year ago'],
    [{ sourceUpdatedAt: '2023-06-01T18:00:00Z' }, 'Updated 3 years ago'],
    [{ confirmedOn: getPastDate(2) }, 'Confirmed 2 days ago'],
  ])('%j reads "%s"', (fields, expected) => {
    expect(formatFreshness(scoreStation(fields))).toBe(expected);
  });
});

describe('score', () => {
  test('known hours add 10', () => {
    expect(scoreStation({ openingHours: '24/7' }).score).toBe(60);
  });

  test.each(['yes', 'no'])('fee=%s adds 5', (fee) => {
    expect(scoreStation({ fee }).score).toBe(55);
  });

  test.each([
    [1, 35],
    [2, 20],
    [3, 5],
    [4, 5],
  ])('%i reports leave %i of 50', (reportCount, expected) => {
    expect(scoreStation({ reports: createReports(reportCount) }).score).toBe(expected);
  });

  test.each([
    [180, 35],
    [181, 50],
  ])('a report seen %i days ago leaves %i', (ageInDays, expected) => {
    const reports = createReports(1, { seenOn: getPastDate(ageInDays) });
    expect(scoreStation({ reports }).score).toBe(expected);
  });

  test('a negative total is raised to 0 by a factor of its own', () => {
    const { factors } = scoreStation({ checkDate: getPastDate(400), reports: createReports(3) });
    expect(factors).toEqual([
      { label: 'Starting score', points: 50 },
      { label: 'Checked over a year ago', points: -20 },
      { label: '3 open reports', points: -45 },
      { label: 'Scores stay between 0 and 100', points: 15 },
    ]);
  });

  test.each([
    [39, 'low'],
    [40, 'medium'],
    [69, 'medium'],
    [70, 'high'],
  ])('%i is %s', (score, expected) => {
    expect(getLevel(score)).toBe(expected);
  });
});

describe('confirmations', () => {
  test('one takes a stale station with a known fee from 35 to 80', () => {
    const fields = { checkDate: getPastDate(400), fee: 'yes' };
    const confirmed = { ...fields, confirmedOn: getPastDate(0), confirmationCount: 1 };
    expect([scoreStation(fields).score, scoreStation(confirmed).score]).toEqual([35, 80]);
  });

  test('the factor names the number of travelers', () => {
    const { factors } = scoreStation({ confirmedOn: getPastDate(2), confirmationCount: 3 });
    expect(factors[1].label).toBe('Confirmed by 3 travelers in the last 90 days');
  });

  test('a cached traveler count is dropped once the confirmation is over 90 days old', () => {
    const { factors } = scoreStation({ confirmedOn: getPastDate(91), confirmationCount: 3 });
    expect(factors[1].label).toBe('Confirmed in the last year');
  });

  test('one older than the check date is ignored', () => {
    const fields = { checkDate: getPastDate(5), confirmedOn: getPastDate(6), confirmationCount: 1 };
    expect(formatFreshness(scoreStation(fields))).toBe('Checked 5 days ago');
  });

  test('one cancels no report', () => {
    expect(scoreStation({ confirmedOn: getPastDate(0), reports: createReports(1) }).score).toBe(60);
  });
});

describe('status', () => {
  const closedReports = createReports(2, { type: 'closed' });

  test.each([
    [{}, 'unknown'],
    [{ fee: 'no' }, 'open'],
    [{ openingHours: '24/7' }, 'open'],
    [{ openingHours: 'Apr-Oct', isSeasonal: true }, 'seasonal'],
  ])('%j is %s', (fields, expected) => {
    expect(scoreStation(fields).status).toBe(expected);
  });

  test('closed reports from two devices outrank the season', () => {
    expect(scoreStation({ reports: closedReports, isSeasonal: true }).status).toBe(
      'closed_reported',
    );
  });

  test('two closed reports from one device do not close a station', () => {
    const reports = createReports(2, { type: 'closed', reporterIndex: 0 });
    expect(scoreStation({ reports }).status).toBe('unknown');
  });

  test('reports of other types do not close a station', () => {
    const reports = createReports(2, { type: 'not_a_dump_station' });
    expect(scoreStation({ reports }).status).toBe('unknown');
  });

  test.each([
    [30, 'closed_reported'],
    [31, 'unknown'],
  ])('closed reports seen %i days ago give %s', (ageInDays, expected) => {
    const reports = createReports(2, { type: 'closed', seenOn: getPastDate(ageInDays) });
    expect(scoreStation({ reports }).status).toBe(expected);
  });

  test.each(['open', 'closed', 'seasonal'])('an override of %s outranks reports', (status) => {
    const fields = { reports: closedReports, statusOverride: createOverride(status) };
    expect(scoreStation(fields).status).toBe(status);
  });

  test('a closed station keeps its score and rates low', () => {
    const fields = { checkDate: getPastDate(0), statusOverride: createOverride('closed') };
    expect(scoreStation(fields)).toMatchObject({ score: 75, level: 'low' });
  });

  test('a station reported closed has the grey tone', () => {
    expect(getTone(scoreStation({ reports: closedReports }))).toBe('closed');
  });
});

describe('for any station', () => {
  const OPTIONS = { seed: 20270110, numRuns: 300 };
  const anyDate = fc.nat(800).map(getPastDate);
  const anyReport = fc
    .record({ type: fc.constantFrom('closed', 'other'), seenOn: anyDate, reporterIndex: fc.nat(3) })
    .map(createPublicReport);
  const anyFields = fc.record({
    checkDate: fc.option(anyDate),
    confirmedOn: fc.option(anyDate),
    fee: fc.constantFrom('yes', 'no', 'unknown'),
    openingHours: fc.option(fc.constant('24/7')),
    reports: fc.array(anyReport, { maxLength: 6 }),
  });

  test('the factors add up to the score', () => {
    const property = fc.property(anyFields, (fields) => {
      const { factors, score } = scoreStation(fields);
      expect(factors.reduce((sum, factor) => sum + factor.points, 0)).toBe(score);
    });
    fc.assert(property, OPTIONS);
  });

  test('another report never raises the score', () => {
    const property = fc.property(anyFields, anyReport, (fields, report) => {
      const reported = scoreStation({ ...fields, reports: [...fields.reports, report] });
      expect(reported.score).toBeLessThanOrEqual(scoreStation(fields).score);
    });
    fc.assert(property, OPTIONS);
  });

  test('a confirmation never lowers the score', () => {
    const property = fc.property(anyFields, (fields) => {
      const unconfirmed = scoreStation({ ...fields, confirmedOn: null });
      expect(scoreStation(fields).score).toBeGreaterThanOrEqual(unconfirmed.score);
    });
    fc.assert(property, OPTIONS);
  });
});
