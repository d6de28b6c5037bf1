import { PIN_PATH } from './markerArt';
import { colors, sceneColors } from '../../assets/palette';

const SKY_OFFSETS = [0.1, 0.5, 0.68, 0.84];

// A motorhome in the pin's coordinates. As a mask, black cuts it out of the pin.
const MOTORHOME = `
  <g transform="translate(0 -23.2)">
    <path fill="black" d="M-8-6.2H5.4a2.6 2.6 0 0 1 2.6 2.6v.2a.9.9 0 0 1-.9.9H5.8
      L8 .4l1 .3a1.2 1.2 0 0 1 .8 1.1v1.6a1 1 0 0 1-1 1H-8.6a1 1 0 0 1-1-1v-8A1.6 1.6 0 0 1-8-6.2Z"/>
    <g fill="white">
      <rect x="-7.6" y="-4" width="5.2" height="3.2" rx=".8"/>
      <rect x="-1.1" y="-4" width="2.6" height="3.2" rx=".8"/>
      <path d="M3.3-1.9h1.5L6.5.4H3.3Z" stroke="white" stroke-width=".3" stroke-linejoin="round"/>
    </g>
    <g fill="black" stroke="white" stroke-width=".7">
      <circle cx="-5" cy="4.5" r="2.3"/>
      <circle cx="5.4" cy="4.5" r="2.3"/>
    </g>
  </g>`;

function wrapInSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
}

/** Draws the pin centered on the canvas. The motorhome is `detailColor`, or transparent. */
function drawLogo({ scale, color, detailColor = 'none' }) {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(0 18.5)">
      <mask id="motorhome"><path d="${PIN_PATH}" fill="white"/>${MOTORHOME}</mask>
      <circle cy="-23" r="13" fill="${detailColor}"/>
      <path d="${PIN_PATH}" fill="${color}" mask="url(#motorhome)"/>
    </g>`;
}

function drawDuskScene({ scale }) {
  const stops = sceneColors.sky.map(
    (color, index) => `<stop offset="${SKY_OFFSETS[index]}" stop-color="${color}"/>`,
  );
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="900">
        ${stops.join('')}
      </linearGradient>
      <rect x="-300" y="-300" width="1624" height="1624" fill="url(#sky)"/>
      <path fill="${sceneColors.farRidge}"
        d="M-300 660L-60 760 150 630 330 730 520 600 700 720 860 610 1080 760 1324 660V1324H-300Z"/>
      <path fill="${sceneColors.nearRidge}"
        d="M-300 840L40 760 220 800 480 680 760 800 960 740 1324 860V1324H-300Z"/>
      <path fill="${colors.background}" d="M-300 960Q512 700 1324 960V1324H-300Z"/>
    </g>`;
}

const LOGO_COLORS = { color: colors.accent, detailColor: colors.background };
const ICON_LOGO_SCALE = 19;

// A launcher shows the middle 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;
const ADAPTIVE_LOGO_SCALE = ICON_LOGO_SCALE * ADAPTIVE_SCALE;

/** SVG source by file name. */
export const ICONS = {
  icon: wrapInSvg(
    drawDuskScene({ scale: 1 }) + drawLogo({ scale: ICON_LOGO_SCALE, ...LOGO_COLORS }),
  ),
  'adaptive-background': wrapInSvg(drawDuskScene({ scale: ADAPTIVE_SCALE })),
  'adaptive-foreground': wrapInSvg(drawLogo({ scale: ADAPTIVE_LOGO_SCALE, ...LOGO_COLORS })),
  'adaptive-monochrome': wrapInSvg(drawLogo({ scale: ADAPTIVE_LOGO_SCALE, color: colors.text })),
  splash: wrapInSvg(drawLogo({ scale: 22, ...LOGO_COLORS })),
};
