import { joinPhrases } from './text';

const FACILITY_NOUNS = {
  camp_site: 'campground',
  caravan_site: 'campground',
  fuel: 'fuel station',
  rest_area: 'rest area',
  services: 'service area',
  park: 'park',
};

/** Checks the fields that scoring and drawing read without a null check. */
export function isStation(value) {
  return (
    [value?.id, value?.title, value?.sourceUpdatedAt].every((text) => typeof text === 'string') &&
    [value.lat, value.lon].every(Number.isFinite) &&
    Array.isArray(value.reports) &&
    value.reports.every((report) => typeof report?.seenOn === 'string') &&
    (!value.schedule || Array.isArray(value.schedule.periods))
  );
}

/** Returns the fields that a report or a visit needs after the station has left the cache. */
export function getStationReference({ id, title, lat, lon }) {
  return { id, title, lat, lon };
}

export function formatFee({ fee, feeAmount }) {
  if (fee === 'no') return 'Free';
  return fee === 'yes' ? (feeAmount ?? 'Fee charged') : null;
}

export function formatAccess({ access }) {
  return { public: 'Open to the public', customers: 'Guests only' }[access] ?? null;
}

export function formatPotableWater({ potableWater, facility }) {
  if (potableWater === false) return 'No';
  if (potableWater !== true) return null;
  // The tag describes the whole facility, and the tap at the drain may be rinse water.
  return facility?.proximity === 'same'
    ? `At the ${FACILITY_NOUNS[facility.type] ?? 'site'}`
    : 'Yes';
}

/** Returns the facility's name, unless the title already holds it. */
export function formatFacility({ facility, title }) {
  if (!facility?.name || title.includes(facility.name)) return null;
  return `${facility.proximity === 'near' ? 'Near' : 'At'} ${facility.name}`;
}

export function formatTown({ nearestTown, title }) {
  if (!nearestTown) return null;
  return /^(Near|Station near) /.test(title) ? nearestTown : `Near ${nearestTown}`;
}

export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const MAX_SHORT_FEE_LENGTH = 12;

/** Returns the line under a title. A long fee description is left to the detail screen. */
export function formatSummaryLine(station) {
  const fee = formatFee(station);
  return joinPhrases([
    formatTown(station),
    fee?.length > MAX_SHORT_FEE_LENGTH ? 'Fee charged' : fee,
    station.access === 'customers' && formatAccess(station),
  ]);
}
