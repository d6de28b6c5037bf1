import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import coverage from '../server/dumpscout/geography/coverage.json';

export function isInCoverage({ lat, lon }) {
  return coverage.features.some((country) => booleanPointInPolygon([lon, lat], country));
}
