import { memo } from 'react';

import { getClusterImage } from '../../assets/markerImages';
import { useServices } from '../../hooks/useServices';

const CLUSTER_Z_INDEX = 101;

function ClusterPin({ cluster, onPress }) {
  const { MapMarker } = useServices();
  return (
    <MapMarker
      lat={cluster.lat}
      lon={cluster.lon}
      image={getClusterImage(cluster.tone, cluster.count)}
      label={`${cluster.count} stations, zoom in`}
      zIndex={CLUSTER_Z_INDEX}
      onPress={() => onPress(cluster)}
    />
  );
}

export default memo(ClusterPin);
