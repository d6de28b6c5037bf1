// Invented data: roads link neighboring towns, and streets follow a broken grid. They give the
// map a sense of scale and match no real road.
import { Delaunay } from 'd3-delaunay';

import { getWorldBounds } from './frame';
import { TOWNS } from './geography';
import { getNoise } from './noise';
import { createShape, selectVisibleShapes } from './shapes';

const HIGHWAY_TOWN_COUNT = 2500;
const MAX_LINK_LENGTH = 0.016;
const CURVE_POINT_COUNT = 96;

const getLength = ([start, end]) => Math.hypot(end.x - start.x, end.y - start.y);

/** Returns the Urquhart graph: the Delaunay triangulation without each triangle's longest edge. */
function linkTowns(towns) {
  const { triangles, halfedges } = Delaunay.from(towns.map(({ x, y }) => [x, y]));
  const getSiblings = (edge) => [1, 2].map((step) => edge - (edge % 3) + ((edge + step) % 3));
  const getEnds = (edge) => [edge, getSiblings(edge)[0]].map((index) => towns[triangles[index]]);
  const lengths = Array.from(triangles, (_, edge) => getLength(getEnds(edge)));
  const isLongest = (edge) => getSiblings(edge).every((other) => lengths[other] < lengths[edge]);

  return [...halfedges.keys()]
    .filter((edge) => edge < halfedges[edge] && lengths[edge] < MAX_LINK_LENGTH)
    .filter((edge) => !isLongest(edge) && !isLongest(halfedges[edge]))
    .map((edge) => createShape(getEnds(edge)));
}

function bendLink({ points: [start, end] }) {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const frequency = 0.8 / getLength([start, end]);
  const points = Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const progress = index / (CURVE_POINT_COUNT - 1);
    const point = { x: start.x + deltaX * progress, y: start.y + deltaY * progress };
    const offset = 0.09 * Math.sin(Math.PI * progress) * getNoise(point, frequency, 3, 0.3);
    return { x: point.x - deltaY * offset, y: point.y + deltaX * offset };
  });
  return createShape(points);
}

function getVisibleCurves(frame, links) {
  return selectVisibleShapes(frame, links, MAX_LINK_LENGTH / 8).map(
    (link) => (link.curve ??= bendLink(link)),
  );
}

const highwayLinks = linkTowns(TOWNS.slice(0, HIGHWAY_TOWN_COUNT));
const roadLinks = linkTowns(TOWNS);

export const getHighways = (frame) => getVisibleCurves(frame, highwayLinks);
export const getRoads = (frame) => getVisibleCurves(frame, roadLinks);

/** Returns the visible segments of a grid that has `2 ** level` cells across the world. */
export function getStreets(frame, level) {
  const cellCount = 2 ** level;
  const { left, top, right, bottom } = getWorldBounds(frame);
  const getPoint = (column, row) => {
    const point = { x: column / cellCount, y: row / cellCount };
    const offset = (0.22 * getNoise(point, cellCount / 5)) / cellCount;
    return { x: point.x + offset, y: point.y - offset };
  };

  const streets = [];
  for (let row = Math.floor(top * cellCount) - 1; row < bottom * cellCount + 1; row++) {
    for (let column = Math.floor(left * cellCount) - 1; column < right * cellCount + 1; column++) {
      // Stretched noise keeps several segments in a row, so that a street continues.
      if (getNoise({ x: column / 9, y: row }, 0.9) > 0) {
        streets.push([0, 0.5, 1].map((step) => getPoint(column + step, row)));
      }
      if (getNoise({ x: column, y: row / 9 }, 0.9) > 0) {
        streets.push([0, 0.5, 1].map((step) => getPoint(column, row + step)));
      }
    }
  }
  return streets.map(createShape);
}
