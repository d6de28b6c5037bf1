import { projectPosition, TILE_SIZE, unprojectPoint } from '../../helpers/camera';

/**
 * A frame places the world on the screen: `{k, x, y}` is d3-zoom's transform, where k is the
 * world's width in pixels, and `{width, height}` is the view's size.
 */
export function getZoom(frame) {
  return Math.log2(frame.k / TILE_SIZE);
}

export function toScreenPoint(frame, { x, y }) {
  return { x: x * frame.k + frame.x, y: y * frame.k + frame.y };
}

function toWorldPoint(frame, { x, y }) {
  return { x: (x - frame.x) / frame.k, y: (y - frame.y) / frame.k };
}

export function locateOnScreen(frame, position) {
  return toScreenPoint(frame, projectPosition(position));
}

export function getPositionAt(frame, screenPoint) {
  return unprojectPoint(toWorldPoint(frame, screenPoint));
}

/** Returns the view's bounds in world coordinates. */
export function getWorldBounds(frame) {
  const { x: left, y: top } = toWorldPoint(frame, { x: 0, y: 0 });
  const { x: right, y: bottom } = toWorldPoint(frame, { x: frame.width, y: frame.height });
  return { left, top, right, bottom };
}
