import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, zoomIdentity, zoomTransform } from 'd3-zoom';

import {
  fitCamera,
  getViewport,
  getVisibleRegion,
  MAX_ZOOM,
  MIN_ZOOM,
  projectPosition,
  TILE_SIZE,
} from '../../helpers/camera';
import { getPositionAt, getZoom } from './frame';

const ANIMATION_DURATION_MS = 400;

/** Pans and zooms `element` by mouse, wheel and touch, and on request. */
export function createCameraController(element, { initialRegion, onFrame, onMoveEnd }) {
  let layout = null;
  // The requested region, until the camera arrives or the user takes over.
  let targetRegion = initialRegion;
  let isGesture = false;

  const getCenter = () => ({
    x: layout.size.width / 2,
    y: layout.padding.top + getViewport(layout.size, layout.padding).height / 2,
  });

  function getCamera() {
    const transform = zoomTransform(element);
    return { ...getPositionAt(transform, getCenter()), zoom: getZoom(transform) };
  }

  function setCamera(camera, durationMs) {
    const center = getCenter();
    const point = projectPosition(camera);
    const transform = zoomIdentity
      .translate(center.x, center.y)
      .scale(TILE_SIZE * 2 ** camera.zoom)
      .translate(-point.x, -point.y);
    if (durationMs === 0) {
      targetRegion = null;
      selection.call(behavior.transform, transform);
    } else {
      const transition = selection.transition().duration(durationMs);
      transition.call(behavior.transform, transform).on('end', () => (targetRegion = null));
    }
  }

  function fitTargetRegion(isAnimated) {
    const camera = fitCamera(targetRegion, getViewport(layout.size, layout.padding));
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    setCamera(camera, isAnimated && !isMotionReduced ? ANIMATION_DURATION_MS : 0);
  }

  const behavior = zoom()
    .scaleExtent([TILE_SIZE * 2 ** MIN_ZOOM, TILE_SIZE * 2 ** MAX_ZOOM])
    .extent(() => [
      [0, 0],
      [layout.size.width, layout.size.height],
    ])
    .clickDistance(4)
    .filter((event) => layout && !event.button && !event.target.closest('[data-draggable]'))
    .on('zoom', ({ transform, sourceEvent }) => {
      isGesture = Boolean(sourceEvent);
      if (isGesture) targetRegion = null;
      onFrame({ ...transform, ...layout.size });
    })
    .on('end', ({ sourceEvent }) => {
      // d3-zoom also ends a gesture after a click that moved nothing.
      if (sourceEvent && !isGesture) return;
      const region = getVisibleRegion(getCamera(), getViewport(layout.size, layout.padding));
      onMoveEnd(region, { isGesture });
      isGesture = false;
    });
  const selection = select(element).call(behavior);

  return {
    moveTo(region) {
      targetRegion = region;
      if (layout) fitTargetRegion(true);
    },

    /** As on a phone, the camera's target stays at the center of the area inside the padding. */
    setLayout(nextLayout) {
      const camera = layout && getCamera();
      layout = nextLayout;
      if (targetRegion) fitTargetRegion(Boolean(camera));
      else setCamera(camera, 0);
    },

    destroy() {
      selection.interrupt().on('.zoom', null);
    },
  };
}
