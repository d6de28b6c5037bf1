import { mapColors } from '../../services/map/mapStyle';
import { fonts } from '../../theme';
import { getZoom, locateOnScreen, toScreenPoint } from './frame';
import { TOWNS } from './geography';

const MAJOR_TOWN_COUNT = 1200;
const LABEL_HEIGHT = 14;
const LABEL_GAP = { x: 22, y: 30 };
// A marker's image has a transparent margin.
const MARKER_GAP = { x: -4, y: -2 };

// A box is `{x, y, width, height}`, positioned by its center.
function isOverlapping(first, second, gap) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap.x &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap.y
  );
}

function isInView(frame, { x, y, width = 0, height = 0 }) {
  return (
    Math.abs(x - frame.width / 2) < (frame.width - width) / 2 &&
    Math.abs(y - frame.height / 2) < (frame.height - height) / 2
  );
}

function getMarkerBox(frame, marker) {
  const { x, y } = locateOnScreen(frame, marker);
  const { width, height, anchor } = marker.image;
  return { x: x + width * (0.5 - anchor.x), y: y + height * (0.5 - anchor.y), width, height };
}

/** Returns the boxes that a label may take, best first: on its town, then around it. */
function getLabelBoxes({ x, y }, width, isMajor) {
  const offsetsY = isMajor ? [0, 24, -24, 48, -48] : [0, 24, -24];
  const offsetsX = [0, width / 2 + 24, -width / 2 - 24];
  return offsetsX.flatMap((offsetX) =>
    offsetsY.map((offsetY) => ({ x: x + offsetX, y: y + offsetY, width, height: LABEL_HEIGHT })),
  );
}

/** Labels the most populous visible towns, clear of the markers and of each other. */
export function drawLabels(context, frame, markers) {
  const zoom = getZoom(frame);
  const markerBoxes = markers.map((marker) => getMarkerBox(frame, marker));
  const labelBoxes = [];
  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    strokeStyle: mapColors.land,
    lineWidth: 3,
  });

  for (const town of TOWNS.slice(0, Math.round(12 * 3 ** zoom))) {
    const point = toScreenPoint(frame, town);
    if (!isInView(frame, point)) continue;

    const isMajor = town.rank < MAJOR_TOWN_COUNT && zoom > 5;
    context.font = isMajor ? `14px ${fonts.semiBold}` : `12px ${fonts.medium}`;
    const box = getLabelBoxes(point, context.measureText(town.name).width, isMajor).find(
      (candidate) => !markerBoxes.some((other) => isOverlapping(candidate, other, MARKER_GAP)),
    );
    if (!box || !isInView(frame, box)) continue;
    if (labelBoxes.some((other) => isOverlapping(box, other, LABEL_GAP))) continue;

    labelBoxes.push(box);
    context.fillStyle = isMajor ? mapColors.label : mapColors.minorLabel;
    context.strokeText(town.name, box.x, box.y);
    context.fillText(town.name, box.x, box.y);
  }
}
