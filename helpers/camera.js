// Web Mercator as Google Maps defines it: at zoom z, the world is 256 * 2^z dp wide.
export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

const MAX_LATITUDE = 85;
const MIN_VIEWPORT_HEIGHT = 48;

const clamp = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export function wrapLongitude(lon) {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns world coordinates: x from 0 (180° W) to 1, and y from 0 (north) to 1. */
export function projectPosition({ lat, lon }) {
  const latRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lon: wrapLongitude((x - 0.5) * 360) };
}

/** Returns the size of the part of a map view that no overlay covers. */
export function getViewport({ width, height }, { top, bottom }) {
  return { width, height: Math.max(height - top - bottom, MIN_VIEWPORT_HEIGHT) };
}

/** Returns the closest camera, `{lat, lon, zoom}`, that shows all of `region` in `viewport`. */
export function fitCamera({ lat, lon, latDelta, lonDelta }, viewport) {
  const northWest = projectPosition({ lat: lat + latDelta / 2, lon: lon - lonDelta / 2 });
  const southEast = projectPosition({ lat: lat - latDelta / 2, lon: lon + lonDelta / 2 });
  const worldSize = Math.min(
    viewport.width / (southEast.x - northWest.x),
    viewport.height / (southEast.y - northWest.y),
  );
  return {
    ...unprojectPoint({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }),
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_ZOOM),
  };
}

/** Returns the degrees of longitude that `mapWidth` dp span at `zoom`. */
export function getLonDelta(zoom, mapWidth) {
  return (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
}

export function getVisibleRegion(camera, viewport) {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const { x, y } = projectPosition(camera);
  const north = unprojectPoint({ x, y: y - viewport.height / worldSize / 2 }).lat;
  const south = unprojectPoint({ x, y: y + viewport.height / worldSize / 2 }).lat;
  return {
    lat: (north + south) / 2,
    lon: camera.lon,
    latDelta: north - south,
    lonDelta: Math.min(getLonDelta(camera.zoom, viewport.width), 360),
  };
}
