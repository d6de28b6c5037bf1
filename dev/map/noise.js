import { createNoise2D } from 'simplex-noise';

// A fixed permutation, so that every run draws the same map.
let callCount = 0;
const getSimplexNoise = createNoise2D(() => (++callCount * Math.SQRT2) % 1);

/** Returns smooth noise of about -1 to 1 at a world point. `frequency` is in cycles per world. */
export function getNoise({ x, y }, frequency, octaveCount = 1, persistence = 0.5) {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    const scale = frequency * 2 ** octave;
    sum += getSimplexNoise(x * scale, y * scale) * persistence ** octave;
  }
  return sum;
}
