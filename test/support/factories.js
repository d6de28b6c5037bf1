/** A station in Rapid City with no known facts, last edited on 2026-01-15. */
export function createStation(overrides = {}) {
  return {
    id: 'node/1',
    source: 'osm',
    lat: 44.08,
    lon: -103.23,
    title: 'Elk Creek Campground',
    name: null,
    operator: null,
    address: null,
    phone: null,
    website: null,
    description: null,
    fee: 'unknown',
    feeAmount: null,
    potableWater: null,
    access: 'unknown',
    facility: null,
    openingHours: null,
    hoursText: null,
    isFacilityHours: false,
    isOpen24h: false,
    isSeasonal: false,
    schedule: null,
    sourceUpdatedAt: '2026-01-15T18:00:00Z',
    checkDate: null,
    countryCode: 'US',
    nearestTown: 'Rapid City, SD',
    fetchedAt: '2026-06-15T12:00:00Z',
    confirmedOn: null,
    confirmationCount: 0,
    reports: [],
    statusOverride: null,
    ...overrides,
  };
}

export function createPublicReport(overrides = {}) {
  const seenOn = overrides.seenOn ?? '2026-06-14';
  return {
    type: 'other',
    seenOn,
    createdAt: `${seenOn}T18:00:00Z`,
    reporterIndex: 0,
    ...overrides,
  };
}
