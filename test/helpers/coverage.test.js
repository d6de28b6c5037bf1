import { isInCoverage } from '../../helpers/coverage';

test.each([
  ['El Paso', 31.759, -106.487],
  ['Key West', 24.555, -81.78],
  ['Hilo', 19.707, -155.088],
  ['Point Roberts', 48.985, -123.078],
  ['Adak', 51.88, -176.658],
  ['Attu, west of the antimeridian', 52.9, 172.9],
  ['Whitehorse', 60.721, -135.057],
])('%s is in coverage', (_, lat, lon) => {
  expect(isInCoverage({ lat, lon })).toBe(true);
});

test.each([
  ['Ciudad Juárez', 31.72, -106.46],
  ['Tijuana', 32.503, -117.004],
  ['Havana', 23.113, -82.366],
  ['the mid-Atlantic', 35, -45],
])('%s is outside coverage', (_, lat, lon) => {
  expect(isInCoverage({ lat, lon })).toBe(false);
});
