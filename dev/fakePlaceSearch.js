import { ApiError } from '../api/errors';
import { filterPlaces } from '../helpers/places';

const MAX_SUGGESTION_COUNT = 8;

// Most populous first, which is the order of suggestions.
const PLACES = [
  ['Calgary', 'AB', 'CA', 51.05, -114.085],
  ['El Paso', 'TX', 'US', 31.759, -106.487],
  ['Tacoma', 'WA', 'US', 47.253, -122.444],
  ['Trois-Rivières', 'QC', 'CA', 46.345, -72.548],
  ['Yuma', 'AZ', 'US', 32.725, -114.624],
  ['St. George', 'UT', 'US', 37.104, -113.584],
  ['Rapid City', 'SD', 'US', 44.081, -103.231],
  ["Coeur d'Alene", 'ID', 'US', 47.678, -116.78],
  ['Walla Walla', 'WA', 'US', 46.065, -118.343],
  ['Key West', 'FL', 'US', 24.555, -81.782],
  ['Banff', 'AB', 'CA', 51.176, -115.57],
  ['Moab', 'UT', 'US', 38.573, -109.55],
  ['Quartzsite', 'AZ', 'US', 33.664, -114.23],
  ['West Yellowstone', 'MT', 'US', 44.662, -111.104],
  ['Wall', 'SD', 'US', 43.993, -102.242],
].map(([name, region, countryCode, lat, lon]) => ({
  id: `${name}, ${region}`,
  name,
  region,
  countryCode,
  lat,
  lon,
}));

const MEXICAN_PLACES = ['Monterrey', 'Nogales', 'Tijuana'].map((name) => ({
  name,
  region: 'Mexico',
}));

/** Stands in for `api.getPlaces`. It matches the start of a name, and corrects no typos. */
export async function getFakePlaces(query) {
  const places = filterPlaces(PLACES, query);
  if (places.length === 0 && filterPlaces(MEXICAN_PLACES, query).length > 0) {
    throw new ApiError('refused', 'outside_coverage');
  }
  return places.slice(0, MAX_SUGGESTION_COUNT);
}
