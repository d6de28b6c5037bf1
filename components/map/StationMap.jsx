import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { getLonDelta } from '../../helpers/camera';
import { getZoom } from '../../helpers/clusters';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useServices } from '../../hooks/useServices';
import { searchRegion } from '../../store/searchThunks';
import { selectPosition, selectResults } from '../../store/selectors';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import FilterChips from '../search/FilterChips';
import SearchBar from '../search/SearchBar';
import MapCorner from './MapCorner';
import MapNotices from './MapNotices';
import StationCard from './StationCard';
import StationMarkers from './StationMarkers';

// Heights with spacing, and the least map that should stay visible between them and the card.
const SEARCH_BAR_HEIGHT = 64;
const FILTER_ROW_HEIGHT = 56;
const MIN_VISIBLE_MAP_HEIGHT = 200;

export default function StationMap({ width, selection }) {
  const { selectedResult, cardResult, selectStation, clearSelection } = selection;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const results = useSelector(selectResults);
  const position = useSelector(selectPosition);
  const { mapRef, initialRegion, region, isPanned, handleRegionChange, centerOnPoint } =
    useMapCamera();
  const [cardHeight, setCardHeight] = useState(0);
  const [mapHeight, setMapHeight] = useState(0);

  const bottomPadding = selectedResult ? cardHeight + spacing.md : 0;
  const spareHeight =
    mapHeight - insets.top - SEARCH_BAR_HEIGHT - FILTER_ROW_HEIGHT - bottomPadding;
  // On a small screen, the card takes the place of every control but the search bar.
  const hasRoomForControls =
    !selectedResult || mapHeight === 0 || spareHeight >= MIN_VISIBLE_MAP_HEIGHT;
  const topPadding = insets.top + SEARCH_BAR_HEIGHT + (hasRoomForControls ? FILTER_ROW_HEIGHT : 0);

  const zoomToCluster = useCallback(
    (cluster) => centerOnPoint(cluster, getLonDelta(cluster.expansionZoom + 1, width)),
    [centerOnPoint, width],
  );

  // The card could cover the pin, and a station chosen in the list may be off screen.
  const revealSelection = useEffectEvent(() =>
    centerOnPoint(selectedResult.station, region.lonDelta),
  );
  const selectedStationId = selectedResult?.station.id;
  useEffect(() => {
    if (selectedStationId && cardHeight > 0) revealSelection();
  }, [selectedStationId, cardHeight]);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.topControls, { marginTop: insets.top + spacing.sm }]}>
        <SearchBar />
        {hasRoomForControls && <FilterChips />}
        {hasRoomForControls && (
          <MapNotices isPanned={isPanned} onSearchHere={() => dispatch(searchRegion(region))} />
        )}
      </View>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of stations"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        padding={{ top: topPadding, bottom: bottomPadding }}
        userPosition={position}
        onRegionChange={handleRegionChange}
        onPress={clearSelection}
      >
        <StationMarkers
          results={results}
          zoom={getZoom(region.lonDelta, width)}
          selectedResult={selectedResult}
          onStationPress={selectStation}
          onClusterPress={zoomToCluster}
        />
      </MapView>
      <MapCorner bottom={bottomPadding} hasLocateButton={hasRoomForControls} />
      <View style={styles.cardLayer}>
        {cardResult && (
          <StationCard
            result={cardResult}
            isOpen={selectedResult !== null}
            onDismiss={clearSelection}
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // The controls come before the map for screen readers, and are raised above it.
  topControls: {
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  cardLayer: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'box-none' },
});
