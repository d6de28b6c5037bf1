import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserDotImage } from '../../assets/markerImages';
import { mapColors } from '../../services/map/mapStyle';
import { createCameraController } from './createCameraController';
import { drawMap } from './drawMap';
import { getPositionAt } from './frame';
import { MapContext } from './MapContext';
import MapMarker from './MapMarker';

// Like the native map, this one is ready shortly after layout, when its overlays are measured.
const READY_DELAY_MS = 50;

/** The stand-in for services/map/MapView. It draws on a canvas and needs no network. */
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
  const surfaceRef = useRef(null);
  const canvasRef = useRef(null);
  const controllerRef = useRef(null);
  const [firstRegion] = useState(initialRegion);
  const [size, setSize] = useState(null);
  const [frame, setFrame] = useState(null);
  const [markers, setMarkers] = useState([]);
  const onMoveEnd = useEffectEvent((region, details) => onRegionChange?.(region, details));

  useEffect(() => {
    controllerRef.current = createCameraController(surfaceRef.current, {
      initialRegion: firstRegion,
      onFrame: setFrame,
      onMoveEnd: (region, details) => onMoveEnd(region, details),
    });
    return controllerRef.current.destroy;
  }, [firstRegion]);

  useEffect(() => {
    if (!size) return undefined;
    const layout = { size, padding: { top, bottom } };
    const timerId = setTimeout(controllerRef.current.setLayout, READY_DELAY_MS, layout);
    return () => clearTimeout(timerId);
  }, [size, top, bottom]);

  useEffect(() => {
    if (frame) drawMap(canvasRef.current, frame, { circle, markers });
  }, [frame, circle, markers]);

  useImperativeHandle(ref, () => ({ moveTo: (region) => controllerRef.current.moveTo(region) }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleClick({ nativeEvent: { offsetX, offsetY } }) {
    if (frame) onPress?.(getPositionAt(frame, { x: offsetX, y: offsetY }));
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      aria-hidden={!isInteractive}
      onLayout={handleLayout}
      style={[styles.container, style]}
    >
      <div ref={surfaceRef} inert={!isInteractive} style={SURFACE_CSS}>
        <canvas ref={canvasRef} onClick={handleClick} style={CANVAS_CSS} />
        {frame && (
          <MapContext value={{ frame, setMarkers }}>
            {userPosition && <MapMarker {...userPosition} image={getUserDotImage()} />}
            {children}
          </MapContext>
        )}
      </div>
    </View>
  );
}

const SURFACE_CSS = { position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none' };
const CANVAS_CSS = { width: '100%', height: '100%', background: mapColors.water, cursor: 'grab' };

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
});
