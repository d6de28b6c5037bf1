export const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 100;

const COUNTRY_NAMES = { US: 'USA', CA: 'Canada' };

export function formatPlace({ name, region }) {
  return `${name}, ${region}`;
}

export function getCountryName({ countryCode }) {
  return COUNTRY_NAMES[countryCode];
}

function foldText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Matches `query` against the start of each place, ignoring case, accents and punctuation. */
export function filterPlaces(places, query) {
  const foldedQuery = foldText(query);
  return places.filter((place) => foldText(formatPlace(place)).startsWith(foldedQuery));
}
