import { getClusterImage, getPinImage } from '../../assets/markerImages';
import * as palette from '../../assets/palette';
import { colors, sceneColors } from '../../theme';

// Jest turns every image into the same value, so each source here is its own name.
jest.mock('../../assets/markers', () => {
  const names = Object.keys(jest.requireActual('../../assets/markers').MARKER_SOURCES);
  return { MARKER_SOURCES: Object.fromEntries(names.map((name) => [name, name])) };
});

test("the build tools' palette matches the theme", () => {
  expect({ colors, sceneColors }).toMatchObject({
    colors: palette.colors,
    sceneColors: palette.sceneColors,
  });
});

test.each(['high', 'medium', 'low', 'closed', 'accent'])('the %s pin has both images', (tone) => {
  expect(getPinImage(tone, false).source).toBe(`pin-${tone}`);
  expect(getPinImage(tone, true).source).toBe(`pin-${tone}-selected`);
});

test.each([
  [2, 'cluster-low-2'],
  [9, 'cluster-low-9'],
  [10, 'cluster-low-10'],
  [19, 'cluster-low-10'],
  [20, 'cluster-low-20'],
  [200, 'cluster-low-50'],
])('a cluster of %i uses %s', (count, expectedName) => {
  expect(getClusterImage('low', count).source).toBe(expectedName);
});

test('equal arguments return the same image object', () => {
  expect(getPinImage('high', true)).toBe(getPinImage('high', true));
});
