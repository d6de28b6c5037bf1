import { createArea } from '../../helpers/area';
import {
  applyFilters,
  findAlternative,
  getDistanceOrigin,
  sortByReliability,
} from '../../helpers/results';
import { createStation } from '../support/factories';

const NOW = Date.parse('2026-06-15T18:00:00Z');

const createSchedule = (state) => ({
  validUntil: '2026-06-23T00:00:00Z',
  periods: [{ startsAt: '2026-06-01T00:00:00-06:00', state }],
});
const OUT_OF_SEASON = createSchedule('closed_for_season');

function createResult(
  id,
  { score = 50, level = 'medium', status = 'open', distanceMiles = 1, ...fields } = {},
) {
  return {
    station: createStation({ id, ...fields }),
    reliability: { score, level, status },
    distanceMiles,
  };
}

const getIds = (results) => results.map(({ station }) => station.id);

describe('applyFilters', () => {
  test.each([
    ['isFreeOnly', { fee: 'no' }],
    ['isOpen24hOnly', { isOpen24h: true }],
    ['needsPotableWater', { potableWater: true }],
  ])('%s drops a station whose value is unknown', (name, fields) => {
    const results = [createResult('unknown'), createResult('known', fields)];
    expect(getIds(applyFilters(results, { [name]: true }))).toEqual(['known']);
  });

  test('hidesLowConfidence keeps medium', () => {
    const results = [createResult('low', { level: 'low' }), createResult('medium')];
    expect(getIds(applyFilters(results, { hidesLowConfidence: true }))).toEqual(['medium']);
  });

  test('a station must pass every active filter', () => {
    const results = [createResult('free', { fee: 'no' })];
    expect(applyFilters(results, { isFreeOnly: true, needsPotableWater: true })).toEqual([]);
  });
});

describe('sortByReliability', () => {
  test('ranks by score, then by distance', () => {
    const results = [
      createResult('far', { distanceMiles: 9 }),
      createResult('near', { distanceMiles: 2 }),
      createResult('best', { score: 90, distanceMiles: 20 }),
    ];
    expect(getIds(sortByReliability(results))).toEqual(['best', 'near', 'far']);
  });

  test.each(['closed', 'closed_reported'])('ranks a %s station last', (status) => {
    const results = [
      createResult('closed', { score: 90, status }),
      createResult('worst', { score: 0 }),
    ];
    expect(getIds(sortByReliability(results))).toEqual(['worst', 'closed']);
  });
});

describe('getDistanceOrigin', () => {
  const area = createArea({ center: { lat: 44, lon: -103 }, radiusMiles: 25, origin: 'map' });

  test('is the traveler inside the area', () => {
    expect(getDistanceOrigin(area, { lat: 44.1, lon: -103 })).toEqual({
      lat: 44.1,
      lon: -103,
      isTraveler: true,
    });
  });

  test.each([null, { lat: 45, lon: -103 }])('is the center for position %j', (position) => {
    expect(getDistanceOrigin(area, position)).toEqual({ lat: 44, lon: -103, isTraveler: false });
  });
});

describe('findAlternative', () => {
  const doubtful = createResult('doubtful', { score: 30, level: 'low' });
  const distant = createResult('distant', { score: 90, lat: 44.5 });
  const findAlternativeId = (result, others) =>
    findAlternative(result, [result, ...others], NOW)?.station.id ?? null;

  test('takes the nearest higher score, not the highest', () => {
    const nearby = createResult('nearby', { score: 35, lat: 44.1 });
    expect(findAlternativeId(doubtful, [distant, nearby])).toBe('nearby');
  });

  test.each([
    ['an equal score', { score: 30 }],
    ['a closed station', { status: 'closed' }],
    ['a station reported closed', { status: 'closed_reported' }],
    ['a station out of season', { schedule: OUT_OF_SEASON }],
    ['a station closed at this hour', { schedule: createSchedule('closed') }],
    ['a station for guests only', { access: 'customers' }],
  ])('skips %s', (_, fields) => {
    const nearby = createResult('nearby', { lat: 44.1, ...fields });
    expect(findAlternativeId(doubtful, [distant, nearby])).toBe('distant');
  });

  test('is offered for a medium station that is out of season', () => {
    expect(findAlternativeId(createResult('shut', { schedule: OUT_OF_SEASON }), [distant])).toBe(
      'distant',
    );
  });

  test('is not offered for a usable medium station', () => {
    expect(findAlternativeId(createResult('usable'), [distant])).toBeNull();
  });

  test('ignores a saved station over 100 miles away', () => {
    expect(findAlternativeId(doubtful, [createResult('remote', { lat: 46 })])).toBeNull();
  });
});
