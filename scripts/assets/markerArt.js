import { colors } from '../../assets/palette';

// The tip is at the origin, and the head is a circle of radius 14 centered on (0, -23).
export const PIN_PATH = 'M0 0C-1.2 0-14-12.6-14-23a14 14 0 0 1 28 0C14-12.6 1.2 0 0 0Z';

// Strokes centered on the origin.
const GLYPH_PATHS = {
  high: 'M-5.5 .4l3.8 3.8 7.2-8',
  medium: 'M-5.5 0h11',
  low: 'M-3.6-3.4a3.7 3.7 0 1 1 5.6 3.1C.7 .5 0 1.1 0 2.4M0 6.6v.1',
  closed: 'M-4.4-4.4l8.8 8.8m0-8.8l-8.8 8.8',
  accent: 'M-6 0h12M0-6v12',
};

const SHADOW_FILTER = `
  <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.55"/>
  </filter>`;

const USER_DOT_COLOR = '#4C9AFF';

function wrapInSvg({ width, height, anchor }, content) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      ${SHADOW_FILTER}
      <g transform="translate(${width * anchor.x} ${height * anchor.y})">${content}</g>
    </svg>`;
}

export function drawPin(layout, { tone, isSelected }) {
  const edge = isSelected ? `stroke="${colors.text}" stroke-width="1.8"` : '';
  return wrapInSvg(
    layout,
    `<g transform="scale(${isSelected ? 1.42 : 1})" stroke-linecap="round" stroke-linejoin="round">
      <path d="${PIN_PATH}" fill="${colors[tone]}" ${edge} filter="url(#shadow)"/>
      <path d="${GLYPH_PATHS[tone]}" transform="translate(0 -23)"
        fill="none" stroke="${colors.background}" stroke-width="2.6"/>
    </g>`,
  );
}

const CLUSTER_CENTER_Y = -19;

export function drawCluster(layout, { tone, label }) {
  const fontSize = label.length > 1 ? 13 : 16;
  return wrapInSvg(
    layout,
    `<circle cy="${CLUSTER_CENTER_Y}" r="18" fill="${colors.background}" stroke="${colors[tone]}" stroke-width="3"
      filter="url(#shadow)"/>
    <text y="${CLUSTER_CENTER_Y + fontSize * 0.36}" text-anchor="middle" fill="${colors.text}"
      font-family="Manrope" font-weight="700" font-size="${fontSize}">${label}</text>`,
  );
}

export function drawUserDot(layout) {
  return wrapInSvg(
    layout,
    `<circle r="16" fill="${USER_DOT_COLOR}" opacity="0.22"/>
    <circle r="7" fill="${USER_DOT_COLOR}" stroke="${colors.text}" stroke-width="2.5"/>`,
  );
}
