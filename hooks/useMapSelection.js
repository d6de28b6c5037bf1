import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectArea, selectResults } from '../store/selectors';
import { useServices } from './useServices';

/**
 * Tracks the selected station, until it leaves the results or another area is searched.
 * `cardResult` outlives the selection, so that the card has content while it slides out.
 */
export function useMapSelection() {
  const { haptics } = useServices();
  const area = useSelector(selectArea);
  const results = useSelector(selectResults);
  const [selection, setSelection] = useState(null);

  const selectStation = useCallback(
    (station) => {
      haptics.playSelection();
      setSelection({ stationId: station.id, area, isActive: true });
    },
    [area, haptics],
  );
  const clearSelection = () => setSelection(selection && { ...selection, isActive: false });

  const cardResult = results.find(({ station }) => station.id === selection?.stationId) ?? null;
  const selectedResult = selection?.isActive && selection.area === area ? cardResult : null;
  return { selectedResult, cardResult, selectStation, clearSelection };
}
