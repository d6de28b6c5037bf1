import { memo } from 'react';

import { getPinImage } from '../../assets/markerImages';
import { describePin } from '../../helpers/labels';
import { getTone } from '../../helpers/reliability';
import { useServices } from '../../hooks/useServices';

// Pins otherwise stack by score, which is at most 100.
const SELECTED_Z_INDEX = 200;

function StationPin({ station, reliability, isSelected, onPress }) {
  const { MapMarker } = useServices();
  return (
    <MapMarker
      lat={station.lat}
      lon={station.lon}
      image={getPinImage(getTone(reliability), isSelected)}
      label={describePin({ station, reliability })}
      zIndex={isSelected ? SELECTED_Z_INDEX : reliability.score}
      onPress={() => onPress?.(station)}
    />
  );
}

export default memo(StationPin);
