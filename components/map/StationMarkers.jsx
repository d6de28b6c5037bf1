import { memo, useMemo } from 'react';

import { createClusterIndex, getMarkers } from '../../helpers/clusters';
import ClusterPin from './ClusterPin';
import StationPin from './StationPin';

function StationMarkers({ results, zoom, selectedResult, onStationPress, onClusterPress }) {
  const clusterIndex = useMemo(() => createClusterIndex(results), [results]);
  const { loneResults, clusters } = useMemo(
    () => getMarkers(clusterIndex, zoom),
    [clusterIndex, zoom],
  );
  // The selected station keeps a pin of its own even while it is inside a cluster.
  const isSelectionClustered = selectedResult && !loneResults.includes(selectedResult);
  const pinnedResults = isSelectionClustered ? [...loneResults, selectedResult] : loneResults;

  return (
    <>
      {clusters.map((cluster) => (
        <ClusterPin key={cluster.id} cluster={cluster} onPress={onClusterPress} />
      ))}
      {pinnedResults.map((result) => (
        <StationPin
          key={result.station.id}
          station={result.station}
          reliability={result.reliability}
          isSelected={result === selectedResult}
          onPress={onStationPress}
        />
      ))}
    </>
  );
}

export default memo(StationMarkers);
