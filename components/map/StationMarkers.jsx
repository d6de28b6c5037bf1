import { memo, useMemo } from 'react';

import { groupMarkers } from '../../helpers/clusters';
import ClusterPin from './ClusterPin';
import StationPin from './StationPin';

function StationMarkers({ results, zoom, selectedResult, onStationPress, onClusterPress }) {
  const { unclusteredResults, clusters } = useMemo(
    () => groupMarkers(results, zoom),
    [results, zoom],
  );
  // The selected station keeps a pin of its own even while it is inside a cluster.
  const isSelectionClustered = selectedResult && !unclusteredResults.includes(selectedResult);
  const pinnedResults = isSelectionClustered
    ? [...unclusteredResults, selectedResult]
    : unclusteredResults;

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
