import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { CONTINENT_REGION, getAreaRegion } from '../helpers/area';
import { selectArea } from '../store/selectors';

/** Tracks what the main map shows, and moves it to each area that a search asks it to show. */
export function useMapCamera() {
  const area = useSelector(selectArea);
  const cameraArea = useSelector((state) => state.search.cameraArea);
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => (area ? getAreaRegion(area) : CONTINENT_REGION));
  const [region, setRegion] = useState(initialRegion);
  // The area at the time of the last pan. Choosing another area ends the panned state.
  const [lastPan, setLastPan] = useState(null);

  useEffect(() => {
    if (cameraArea) mapRef.current.moveTo(getAreaRegion(cameraArea));
  }, [cameraArea]);

  function handleRegionChange(visibleRegion, { isGesture }) {
    setRegion(visibleRegion);
    if (isGesture) setLastPan({ area });
  }

  /** Centers on a point, showing `lonDelta` degrees across. The height never limits the fit. */
  const centerOnPoint = useCallback(({ lat, lon }, lonDelta) => {
    mapRef.current.moveTo({ lat, lon, lonDelta, latDelta: lonDelta / 100 });
  }, []);

  const isPanned = lastPan !== null && lastPan.area === area;
  return { mapRef, initialRegion, region, isPanned, handleRegionChange, centerOnPoint };
}
