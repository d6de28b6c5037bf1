import { findBundleProblems } from '../../scripts/bundleRules';

function findProblemsWith(sourcePath, byteCount = 5_000_000) {
  return findBundleProblems({ byteCount, sourcePaths: ['/App.jsx', sourcePath] });
}

test("accepts a library's own dev directory", () => {
  expect(findProblemsWith('/node_modules/library/dev/index.js')).toEqual([]);
});

test.each(['/dev/linking.js', '/test/setup.js'])('rejects %s', (sourcePath) => {
  expect(findProblemsWith(sourcePath)).toEqual([`contains the development file ${sourcePath}`]);
});

test('rejects a font that the app does not use', () => {
  expect(findProblemsWith('/node_modules/manrope/Manrope_300Light.ttf')).toEqual([
    'contains the font Manrope_300Light.ttf, which is not in EXPECTED_FONTS',
  ]);
});

test('rejects a bundle over 7 MB', () => {
  expect(findProblemsWith('/index.js', 7_000_001)).toEqual(['is larger than 7000000 bytes']);
});

test('rejects a source map whose paths it cannot interpret', () => {
  expect(findBundleProblems({ byteCount: 1, sourcePaths: ['/home/app/App.jsx'] })).toEqual([
    'has no /App.jsx in its source map',
  ]);
});
