import Supercluster from 'supercluster';

import { getTone } from './reliability';

const TILE_SIZE = 256;
const CLUSTER_RADIUS_DP = 32;
const MAX_CLUSTER_ZOOM = 14;
const WORLD_BOUNDS = [-180, -85, 180, 85];
const TONES_BEST_FIRST = ['high', 'medium', 'low', 'closed'];

export function createClusterIndex(results) {
  const points = results.map((result) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [result.station.lon, result.station.lat] },
    properties: { result },
  }));
  return new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_DP,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ result }) => ({ toneIndex: TONES_BEST_FIRST.indexOf(getTone(result.reliability)) }),
    reduce: (cluster, { toneIndex }) => {
      cluster.toneIndex = Math.min(cluster.toneIndex, toneIndex);
    },
  }).load(points);
}

export function getZoom(lonDelta, mapWidth) {
  return Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lonDelta)));
}

export function getLonDelta(zoom, mapWidth) {
  return (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
}

/**
 * Splits the index into lone results and clusters, which take their best station's tone. It reads
 * the whole world, so that a pan changes no marker.
 */
export function getMarkers(clusterIndex, zoom) {
  const features = clusterIndex.getClusters(WORLD_BOUNDS, zoom);
  const isCluster = (feature) => feature.properties.cluster;
  return {
    loneResults: features
      .filter((feature) => !isCluster(feature))
      .map((feature) => feature.properties.result),
    clusters: features.filter(isCluster).map(({ id, geometry, properties }) => ({
      id,
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      count: properties.point_count,
      tone: TONES_BEST_FIRST[properties.toneIndex],
      expansionZoom: clusterIndex.getClusterExpansionZoom(id),
    })),
  };
}
