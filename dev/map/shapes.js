import { getWorldBounds } from './frame';

/** A shape is a list of world points with its bounding box, which makes culling cheap. */
export function createShape(points) {
  const shape = { points, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    shape.left = Math.min(shape.left, x);
    shape.top = Math.min(shape.top, y);
    shape.right = Math.max(shape.right, x);
    shape.bottom = Math.max(shape.bottom, y);
  }
  return shape;
}

export function selectVisibleShapes(frame, shapes, margin = 0) {
  const { left, top, right, bottom } = getWorldBounds(frame);
  return shapes.filter(
    (shape) =>
      shape.right > left - margin &&
      shape.left < right + margin &&
      shape.bottom > top - margin &&
      shape.top < bottom + margin,
  );
}

function traceShapes(context, frame, shapes) {
  context.beginPath();
  for (const { points } of selectVisibleShapes(frame, shapes)) {
    context.moveTo(points[0].x * frame.k + frame.x, points[0].y * frame.k + frame.y);
    for (const { x, y } of points) context.lineTo(x * frame.k + frame.x, y * frame.k + frame.y);
  }
}

export function fillShapes(context, frame, shapes, color) {
  traceShapes(context, frame, shapes);
  context.fillStyle = color;
  context.fill('evenodd');
}

export function strokeShapes(context, frame, shapes, color, width) {
  traceShapes(context, frame, shapes);
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}
