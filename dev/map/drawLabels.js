import { mapColors } from '../../services/map/mapStyle';
import { fonts } from '../../theme';
import { getZoom, toScreenPoint } from './frame';
import { TOWNS } from './geography';

const MAJOR_TOWN_COUNT = 1200;
const LABEL_GAP = { x: 22, y: 44 };

// A label starts below its town, clear of a pin or the user's dot at the same position.
const LABEL_OFFSET_Y = 22;

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP.x &&
    Math.abs(first.y - second.y) < LABEL_GAP.y
  );
}

/** Labels the most populous visible towns, and skips each one that would overlap another. */
export function drawLabels(context, frame) {
  const zoom = getZoom(frame);
  const candidates = TOWNS.slice(0, Math.round(12 * 3 ** zoom));
  const labels = [];
  Object.assign(context, { textAlign: 'center', strokeStyle: mapColors.land, lineWidth: 3 });

  for (const town of candidates) {
    const point = toScreenPoint(frame, town);
    const { x, y } = { x: point.x, y: point.y + (zoom > 7 ? LABEL_OFFSET_Y : 0) };
    if (x < 0 || x > frame.width || y < 12 || y > frame.height - 4) continue;

    const isMajor = town.rank < MAJOR_TOWN_COUNT && zoom > 5;
    context.font = isMajor ? `14px ${fonts.semiBold}` : `12px ${fonts.medium}`;
    const label = { x, y, width: context.measureText(town.name).width };
    const isClipped = x < label.width / 2 || x > frame.width - label.width / 2;
    if (isClipped || labels.some((other) => isOverlapping(label, other))) continue;

    labels.push(label);
    context.fillStyle = isMajor ? mapColors.label : mapColors.minorLabel;
    context.strokeText(town.name, x, y);
    context.fillText(town.name, x, y);
  }
}
