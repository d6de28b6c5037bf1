import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { getUserDotImage } from '../../assets/markerImages';
import { colors, getTint } from '../../theme';
import { MAX_ZOOM, MIN_ZOOM } from '../../helpers/camera';
import { isCenteredOn, toCoordinate, toPosition, toRegion } from './coordinates';
import MapMarker from './MapMarker';
import { GOOGLE_MAP_STYLE, mapColors } from './mapStyle';
import { useNativeCamera } from './useNativeCamera';

const FIXED_MAP_PROPS = {
  provider: PROVIDER_GOOGLE,
  customMapStyle: GOOGLE_MAP_STYLE,
  userInterfaceStyle: 'dark',
  loadingBackgroundColor: mapColors.land,
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
};

/**
 * Google's map. A region is `{lat, lon, latDelta, lonDelta}` and describes the area inside
 * `padding`, which is the height in dp that overlays cover. `ref.moveTo(region)` moves the map.
 */
export default function MapView({
  ref,
  style,
  initialRegion,
  padding: { top = 0, bottom = 0 } = {},
  isInteractive = true,
  userPosition,
  circle,
  onRegionChange,
  onPress,
  accessibilityLabel,
  children,
}) {
  const mapRef = useRef(null);
  const pressedPositionRef = useRef(null);
  const camera = useNativeCamera({
    mapRef,
    initialRegion,
    padding: { top, bottom },
    onFirstLayout: (region) => onRegionChange?.(region, { isGesture: false }),
  });

  useImperativeHandle(ref, () => ({ moveTo: camera.moveTo }));

  function handleMarkerPress({ nativeEvent }) {
    pressedPositionRef.current = toPosition(nativeEvent.coordinate);
  }

  function handleMoveEnd(nativeRegion, details) {
    const region = toRegion(nativeRegion);
    // iOS ignores moveOnMarkerPress and centers a pressed marker. That move is not a pan.
    const pressedPosition = pressedPositionRef.current;
    const isMarkerMove = pressedPosition !== null && isCenteredOn(region, pressedPosition);
    const isGesture = Boolean(details.isGesture) && !isMarkerMove;
    pressedPositionRef.current = null;

    if (details.isGesture) camera.handleGesture();
    onRegionChange?.(region, { isGesture });
  }

  function handlePress({ nativeEvent }) {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <View
      testID="map"
      aria-hidden={!isInteractive}
      onLayout={camera.handleLayout}
      style={[styles.container, !isInteractive && styles.static, style]}
    >
      {camera.initialCamera && (
        <NativeMapView
          {...FIXED_MAP_PROPS}
          ref={mapRef}
          accessibilityLabel={accessibilityLabel}
          initialCamera={camera.initialCamera}
          mapPadding={{ top, bottom, left: 0, right: 0 }}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          onMapReady={camera.handleMapReady}
          onMarkerPress={handleMarkerPress}
          onRegionChangeComplete={handleMoveEnd}
          onPress={handlePress}
          onPoiClick={handlePress}
          style={styles.map}
        >
          {circle && (
            <Circle
              center={toCoordinate(circle)}
              radius={circle.radiusMeters}
              fillColor={getTint(colors.accent)}
              strokeColor={colors.accent}
              strokeWidth={2}
            />
          )}
          {userPosition && <MapMarker {...userPosition} image={getUserDotImage()} />}
          {children}
        </NativeMapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
  static: { pointerEvents: 'none' },
  map: { flex: 1, backgroundColor: mapColors.land },
});
