import {
  CLUSTER_LAYOUT,
  CLUSTER_THRESHOLDS,
  PIN_LAYOUT,
  SELECTED_PIN_LAYOUT,
  USER_DOT_LAYOUT,
} from './markerLayouts';
import { MARKER_SOURCES } from './markers';

// Equal arguments return the same object, so a memoized marker does not re-render.
const imagesByName = {};

function getImage(name, layout) {
  imagesByName[name] ??= { name, source: MARKER_SOURCES[name], ...layout };
  return imagesByName[name];
}

/** @param {'high' | 'medium' | 'low' | 'closed' | 'accent'} tone */
export function getPinImage(tone, isSelected) {
  return isSelected
    ? getImage(`pin-${tone}-selected`, SELECTED_PIN_LAYOUT)
    : getImage(`pin-${tone}`, PIN_LAYOUT);
}

/** @param {'high' | 'medium' | 'low' | 'closed'} tone */
export function getClusterImage(tone, count) {
  const threshold = Math.max(...CLUSTER_THRESHOLDS.filter((minimum) => minimum <= count));
  return getImage(`cluster-${tone}-${threshold}`, CLUSTER_LAYOUT);
}

export function getUserDotImage() {
  return getImage('user-dot', USER_DOT_LAYOUT);
}
