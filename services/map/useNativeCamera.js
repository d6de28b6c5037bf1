import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { fitCamera, getViewport, getVisibleRegion } from '../../helpers/camera';
import { toCoordinate } from './coordinates';

const ANIMATION_DURATION_MS = 400;

function toNativeCamera(camera) {
  return { center: toCoordinate(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/**
 * Positions the native map. The camera is computed here because Android fits `initialRegion`
 * before it applies the padding, and iOS drops a new region while the map is moving.
 */
export function useNativeCamera({ mapRef, initialRegion, padding, onFirstLayout }) {
  const [initialCamera, setInitialCamera] = useState(null);
  const sizeRef = useRef(null);
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef(initialRegion);
  const requestedCameraRef = useRef(null);

  const fitRegion = (region) => fitCamera(region, getViewport(sizeRef.current, padding));

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen has no size.
    if (layout.width === 0 || layout.height === 0) return;
    sizeRef.current = layout;
    if (initialCamera) return;

    const camera = fitRegion(pendingRegionRef.current);
    setInitialCamera(toNativeCamera(camera));
    onFirstLayout(getVisibleRegion(camera, getViewport(layout, padding)));
  }

  // Android calls this again when a hidden screen returns, with the camera that it saved on
  // hiding. A move that was requested in between has to be repeated.
  function handleMapReady() {
    if (!isReadyRef.current) {
      isReadyRef.current = true;
      requestedCameraRef.current = toNativeCamera(fitRegion(pendingRegionRef.current));
    }
    if (requestedCameraRef.current) mapRef.current.setCamera(requestedCameraRef.current);
  }

  function handleGesture() {
    requestedCameraRef.current = null;
  }

  async function moveTo(region) {
    if (!isReadyRef.current) {
      pendingRegionRef.current = region;
      return;
    }
    const camera = toNativeCamera(fitRegion(region));
    requestedCameraRef.current = camera;
    if (await AccessibilityInfo.isReduceMotionEnabled()) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    }
  }

  return { initialCamera, handleLayout, handleMapReady, handleGesture, moveTo };
}
