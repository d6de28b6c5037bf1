import { mapColors } from '../../services/map/mapStyle';
import { colors, getTint } from '../../theme';
import { drawLabels } from './drawLabels';
import { getZoom, locateOnScreen } from './frame';
import { COUNTRY_BORDERS, COUNTY_BORDERS, LAKES, LAND, RIVERS, STATE_BORDERS } from './geography';
import { getHighways, getRoads, getStreets } from './roads';
import { fillShapes, strokeShapes } from './shapes';
import { getWoodland } from './woodland';

const EQUATOR_LENGTH_METERS = 40_075_017;

// Each grid appears at its minimum zoom, where its cells are about 20 pixels wide.
const STREET_GRIDS = [
  { level: 18, minZoom: 14.5 },
  { level: 16, minZoom: 12.5 },
  { level: 14, minZoom: 10.5 },
  { level: 12, minZoom: 8.5 },
];

function drawLandDetail(context, frame) {
  const zoom = getZoom(frame);
  const strokeLayer = (...layer) => strokeShapes(context, frame, ...layer);

  if (zoom > 6.5) fillShapes(context, frame, getWoodland(frame), mapColors.park);
  if (zoom > 6) strokeLayer(COUNTY_BORDERS, mapColors.street, 0.8);
  for (const { level, minZoom } of STREET_GRIDS) {
    if (zoom < minZoom) continue;
    strokeLayer(getStreets(frame, level), mapColors.street, 0.7 * (zoom - minZoom + 1));
  }
  strokeLayer(RIVERS, mapColors.water, Math.max(0.6, zoom / 2 - 1.5));
  if (zoom > 6.5) strokeLayer(getRoads(frame), mapColors.road, (zoom - 5.5) / 2.2);
  if (zoom > 4.5) strokeLayer(getHighways(frame), mapColors.highway, (zoom - 4) / 1.9);
  fillShapes(context, frame, LAKES, mapColors.water);
  strokeLayer(STATE_BORDERS, mapColors.border, 0.6);
  strokeLayer(COUNTRY_BORDERS, mapColors.border, 1.4);
}

function drawCircle(context, frame, circle) {
  const { x, y } = locateOnScreen(frame, circle);
  const parallelMeters = EQUATOR_LENGTH_METERS * Math.cos((circle.lat * Math.PI) / 180);
  context.beginPath();
  context.arc(x, y, (circle.radiusMeters / parallelMeters) * frame.k, 0, 2 * Math.PI);
  context.fillStyle = getTint(colors.accent);
  context.strokeStyle = colors.accent;
  context.lineWidth = 2;
  context.fill();
  context.stroke();
}

/** Draws everything but the sea, which is the background of the canvas. */
export function drawMap(canvas, frame, { circle, markers }) {
  canvas.width = frame.width * devicePixelRatio;
  canvas.height = frame.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  fillShapes(context, frame, LAND, mapColors.land);
  // Clips the detail to the land.
  context.globalCompositeOperation = 'source-atop';
  drawLandDetail(context, frame);
  context.globalCompositeOperation = 'source-over';

  if (circle) drawCircle(context, frame, circle);
  drawLabels(context, frame, markers);
}
