import { expect, test } from '../support/fixtures';
import { BADLANDS, MEADOWLARK, MONTERREY, ROADRUNNER } from '../support/samples';

const COVERAGE_MESSAGE = 'Coverage is US and Canada only';

test('one request draws the map and the list', async ({ device }) => {
  await device.launchOnList(MEADOWLARK);

  expect(device.network.listEndpoints()).toEqual(['GET /stations']);
});

test('a search sends the position rounded to three decimals', async ({ device }) => {
  await device.launchOnResults({ position: { lat: 44.08061, lon: -103.23109 } });

  expect(device.network.listQueries('GET /stations')).toEqual([
    { lat: '44.081', lon: '-103.231', radiusMiles: '25' },
  ]);
});

test('panning fetches nothing until "Search this area"', async ({ device }) => {
  const countSearches = () => device.network.listQueries('GET /stations').length;
  await device.launchOnResults();

  await device.panMap();
  await expect(device.getButton('Search this area')).toBeVisible();
  expect(countSearches()).toBe(1);

  await device.pressButton('Search this area');
  await device.openTab('List');
  await expect(device.getText(/ of the map center/)).toBeVisible();
  await expect.poll(countSearches).toBe(2);
});

test('a pin opens its card, and the card opens the detail', async ({ device }) => {
  await device.launchOnResults();

  await device.getPin(MEADOWLARK).click();
  await device.getSummary(MEADOWLARK).click();

  await expect(device.getByRole('heading', MEADOWLARK.title)).toBeVisible();
});

test('a misspelled town is found, and its stations load', async ({ device }) => {
  await device.launchWithoutLocation();

  await device.searchTown('Quartzsite, AZ', 'quartzite');
  await device.openTab('List');

  await expect(device.getSummary(ROADRUNNER)).toBeVisible();
});

test('Acceptance check 10: outside coverage', async ({ device }) => {
  await device.launchWithoutLocation();

  await device.openPlaceSearch();
  await device.typeTown('Tijuana');

  await expect(device.getText(COVERAGE_MESSAGE)).toBeVisible();
  expect(device.network.listQueries('GET /stations')).toEqual([]);
});

test('a position in Mexico sends no request', async ({ device }) => {
  await device.launchWithLocation({ position: MONTERREY });

  await expect(device.getText(COVERAGE_MESSAGE)).toBeVisible();
  expect(device.network.listEndpoints()).toEqual([]);
});

test('Acceptance check 12: empty area', async ({ device }) => {
  await device.launchWithLocation({ position: BADLANDS });
  await device.openTab('List');
  await expect(
    device.getText('No stations found here. Widen the area or clear filters.'),
  ).toBeVisible();

  await device.pressButton('Widen to 50 mi');

  await expect(device.getSummary(MEADOWLARK)).toBeVisible();
  const radii = device.network.listQueries('GET /stations').map((query) => query.radiusMiles);
  expect(radii).toEqual(['25', '50']);
});

test('a partly saved area shows progress, and no count, while it loads', async ({ device }) => {
  await device.launchOnList(MEADOWLARK);
  device.network.stall('GET /stations');

  await device.chooseSetting('Search radius', '100 mi');
  await device.openTab('List');

  await expect(device.getText('Finding stations…')).toBeVisible();
  await expect(device.getText('Within 100 mi of your location')).toBeVisible();
  await expect(device.getSummary(MEADOWLARK)).toBeVisible();
});
