const path = require('node:path');

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_PATH_PATTERN = /^\/?(benchmark|dev|e2e|test)\//;

const EXPECTED_FONTS = [
  'Ionicons.ttf',
  'Manrope_400Regular.ttf',
  'Manrope_500Medium.ttf',
  'Manrope_600SemiBold.ttf',
  'Manrope_700Bold.ttf',
];

/** `sourcePaths` lists the bundle's modules and assets, relative to the project's root. */
function findBundleProblems({ byteCount, sourcePaths }) {
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  const unexpectedFonts = sourcePaths
    .map((source) => path.basename(source))
    .filter((name) => /\.[ot]tf$/.test(name) && !EXPECTED_FONTS.includes(name));

  return [
    ...(sourcePaths.includes('/App.jsx') ? [] : ['has no /App.jsx in its source map']),
    ...(byteCount > MAX_BUNDLE_BYTES ? [`is larger than ${MAX_BUNDLE_BYTES} bytes`] : []),
    ...developmentPaths.map((source) => `contains the development file ${source}`),
    ...unexpectedFonts.map((name) => `contains the font ${name}, which is not in EXPECTED_FONTS`),
  ];
}

module.exports = { findBundleProblems };
