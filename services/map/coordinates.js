import { wrapLongitude } from '../../helpers/camera';

export function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function toPosition({ latitude, longitude }) {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export function toRegion(nativeRegion) {
  const { latitudeDelta, longitudeDelta } = nativeRegion;
  // Across the antimeridian, Android's longitudeDelta is negative and iOS's longitude is over 180.
  const lonDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...toPosition(nativeRegion), latDelta: latitudeDelta, lonDelta };
}

/** True if `position` is within 2% of the region's span from its center. */
export function isCenteredOn(region, position) {
  return (
    Math.abs(region.lat - position.lat) < region.latDelta * 0.02 &&
    Math.abs(region.lon - position.lon) < region.lonDelta * 0.02
  );
}
