import Supercluster from 'supercluster';

import { TILE_SIZE } from './camera';
import { getTone } from './reliability';

const CLUSTER_RADIUS_DP = 34;
const MAX_CLUSTER_ZOOM = 15;
const ZOOM_STEP = 0.25;
const WORLD_BOUNDS = [-180, -85, 180, 85];
const TONES_BEST_FIRST = ['high', 'medium', 'low', 'closed'];

/** Returns the zoom in steps, so that rounding errors during a pan do not regroup the markers. */
export function getZoom(lonDelta, mapWidth) {
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * lonDelta));
  return Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
}

function createClusterIndex(results, radius) {
  // In order of id, the markers keep their order when distances change, so none is re-inserted.
  const orderedResults = [...results].sort((first, second) =>
    first.station.id < second.station.id ? -1 : 1,
  );
  const points = orderedResults.map((result) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [result.station.lon, result.station.lat] },
    properties: { result },
  }));
  return new Supercluster({
    extent: TILE_SIZE,
    radius,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ result }) => ({ toneIndex: TONES_BEST_FIRST.indexOf(getTone(result.reliability)) }),
    reduce: (cluster, { toneIndex }) => {
      cluster.toneIndex = Math.min(cluster.toneIndex, toneIndex);
    },
  }).load(points);
}

/**
 * Splits `results` into single pins and clusters, which take their best station's tone. It reads the
 * whole world, so that a pan changes no marker.
 */
export function groupMarkers(results, zoom) {
  // Supercluster has whole zoom levels only, so the fraction scales its radius instead.
  const zoomFraction = zoom % 1;
  const clusterIndex = createClusterIndex(results, CLUSTER_RADIUS_DP / 2 ** zoomFraction);
  const features = clusterIndex.getClusters(WORLD_BOUNDS, Math.floor(zoom));
  const isCluster = (feature) => feature.properties.cluster;
  return {
    unclusteredResults: features
      .filter((feature) => !isCluster(feature))
      .map((feature) => feature.properties.result),
    clusters: features.filter(isCluster).map(({ id, geometry, properties }) => ({
      id,
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      count: properties.point_count,
      tone: TONES_BEST_FIRST[properties.toneIndex],
      expansionZoom: clusterIndex.getClusterExpansionZoom(id) + zoomFraction,
    })),
  };
}
