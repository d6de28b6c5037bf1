// Invented data: woodland is a threshold on noise, and matches no real forest.
import { contours } from 'd3-contour';

import { TILE_SIZE } from '../../helpers/camera';
import { getWorldBounds, getZoom } from './frame';
import { getNoise } from './noise';
import { createShape } from './shapes';

const SAMPLE_SPACING_PIXELS = 4;
const BASE_LEVEL = 9;
const THRESHOLD = 0.5;

export function getWoodland(frame) {
  // Samples are fixed to the world, so that outlines hold still during a pan.
  const level = Math.floor(getZoom(frame));
  const spacing = SAMPLE_SPACING_PIXELS / (TILE_SIZE * 2 ** level);
  const { left, top, right, bottom } = getWorldBounds(frame);
  const firstColumn = Math.floor(left / spacing) - 2;
  const firstRow = Math.floor(top / spacing) - 2;
  const columnCount = Math.ceil(right / spacing) - firstColumn + 3;
  const rowCount = Math.ceil(bottom / spacing) - firstRow + 3;
  const getPoint = (column, row) => ({
    x: (firstColumn + column) * spacing,
    y: (firstRow + row) * spacing,
  });

  // The finest octave has a period of about 100 pixels at every zoom.
  const octaveCount = Math.max(1, level + 3 - BASE_LEVEL);
  const values = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const point = getPoint(index % columnCount, Math.floor(index / columnCount));
    return getNoise(point, 0.75 * 2 ** BASE_LEVEL, octaveCount, 0.85);
  });

  const { coordinates } = contours().size([columnCount, rowCount]).contour(values, THRESHOLD);
  return coordinates.flat().map((ring) => createShape(ring.map((cell) => getPoint(...cell))));
}
