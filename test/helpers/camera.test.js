import fc from 'fast-check';

import { fitCamera, getViewport, getVisibleRegion } from '../../helpers/camera';

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });

test('a 256 dp view shows 45 degrees of longitude at zoom 3', () => {
  const region = { lat: 0, lon: -100, latDelta: 1, lonDelta: 45 };

  expect(fitCamera(region, { width: 256, height: 256 })).toEqual({
    lat: expect.closeTo(0),
    lon: expect.closeTo(-100),
    zoom: expect.closeTo(3),
  });
});

test('a region with no extent gets the maximum zoom', () => {
  const region = { lat: 44, lon: -103, latDelta: 0, lonDelta: 0 };

  expect(fitCamera(region, { width: 390, height: 600 }).zoom).toBe(18);
});

test('padding that is taller than the view leaves a usable viewport', () => {
  const viewport = getViewport({ width: 320, height: 400 }, { top: 250, bottom: 250 });

  expect(viewport).toEqual({ width: 320, height: 48 });
});

test('a fitted camera shows the whole region and fills one axis', () => {
  const regions = fc.record({
    lat: createDouble(18, 71),
    lon: createDouble(-179, 179),
    latDelta: createDouble(0.01, 5),
    lonDelta: createDouble(0.01, 10),
  });
  const viewports = fc.record({ width: createDouble(320, 1000), height: createDouble(100, 1000) });

  const property = fc.property(regions, viewports, (region, viewport) => {
    const visible = getVisibleRegion(fitCamera(region, viewport), viewport);
    const ratios = [visible.latDelta / region.latDelta, visible.lonDelta / region.lonDelta];
    expect(Math.min(...ratios)).toBeCloseTo(1);
  });

  fc.assert(property, { seed: 1 });
});
