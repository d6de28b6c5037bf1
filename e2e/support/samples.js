// Stations of server/dev/samples. Scores include the seeded reports and confirmations.

const createSample = (id, title, lat, lon) => ({ id, title, lat, lon });

/** Every fact, open 24 hours, checked 30 days ago: 90. */
export const ELK_CREEK = createSample(
  'node/90000000001',
  'Elk Creek Campground',
  44.2246,
  -103.3712,
);
/** No phone. */
export const VALLEY = createSample('node/90000000002', 'Valley Travel Center', 44.0668, -103.1562);
/** Reported closed by two devices. */
export const FAIRGROUNDS = createSample(
  'node/90000000003',
  'Fairgrounds RV Dump',
  44.0772,
  -103.1951,
);
/** Out of season, and for guests only. */
export const PINE_LAKE = createSample(
  'way/90000000004',
  'Pine Lake Campground',
  44.0716,
  -103.4874,
);
/** Stale, with a known fee: 35. */
export const CANYON = createSample('node/90000000005', 'Canyon Rest Area', 44.1563, -103.3039);
/** Closed by a moderator, with a note. */
export const OLD_MILL = createSample('node/90000000006', 'Old Mill RV Park', 43.9873, -103.2741);
/** Stale, with two reports from different devices: 0. */
export const BOXELDER = createSample('node/90000000007', 'Boxelder Fuel Stop', 44.1187, -103.0741);
/** Confirmed by three devices. */
export const HILLTOP = createSample(
  'node/90000000008',
  'Hilltop Service Plaza',
  44.1121,
  -103.2094,
);
/** No name and no facts. */
export const UNNAMED = createSample(
  'node/90000000009',
  'Station near Hill City',
  43.9012,
  -103.5341,
);
/** A title of 80 characters. */
export const VETERANS = createSample(
  'node/90000000010',
  'Black Hills Veterans Memorial Recreation Area and Equestrian Campground RV Lanes',
  43.9381,
  -103.5583,
);
/** In season. */
export const SPRING_HOLLOW = createSample(
  'node/90000000011',
  'Spring Hollow Campground',
  44.0249,
  -103.3426,
);
/** Open from 7 AM to 9 PM. */
export const COTTONWOOD = createSample(
  'node/90000000012',
  'Cottonwood City Park',
  44.0731,
  -103.2668,
);
/** Far from any other station, so its pin is never in a cluster. The nearest to BADLANDS. */
export const MEADOWLARK = createSample('node/90000000018', 'Meadowlark Park', 44.0981, -102.8412);
/** For guests only. */
export const SKYLINE = createSample('way/90000000021', 'Skyline RV Village', 44.0352, -103.2243);
/** In Quartzsite. */
export const ROADRUNNER = createSample(
  'node/90000000029',
  'Roadrunner Dump & Water',
  33.6742,
  -114.2176,
);
/** In Alberta. */
export const COAL_TOWN = createSample(
  'node/90000000054',
  'Coal Town Sani-Dump',
  51.0864,
  -115.3402,
);

export const RAPID_CITY = { lat: 44.0805, lon: -103.231 };
/** No sample within 25 miles, and one within 50. */
export const BADLANDS = { lat: 43.99, lon: -102.05 };
/** No sample within 100 miles. */
export const KANSAS = { lat: 38.5, lon: -98.5 };
export const MONTERREY = { lat: 25.68, lon: -100.32 };

/** Returns the position 0.7 miles, or 1.1 km, south of `station`. */
export function getPositionNear({ lat, lon }) {
  return { lat: lat - 0.01, lon };
}
