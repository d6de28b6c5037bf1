import { expect, test } from '../support/fixtures';
import { MEADOWLARK } from '../support/samples';

const SAVED_DATA_BANNER = /^Offline: showing saved data from (today|yesterday) at /;
const NO_CACHE_MESSAGE = 'No connection and no saved stations for this area.';

test('Acceptance check 9: offline cache', async ({ device }) => {
  await device.launchOnResults();

  await device.network.disconnect();
  await device.relaunch();

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
  await expect(device.getText(SAVED_DATA_BANNER)).toBeVisible();
});

test('a cold start draws the saved area while the server has not answered', async ({ device }) => {
  await device.launchOnResults();

  device.network.stall('GET /stations');
  await device.relaunch();

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
  await expect(device.getButton('Try again')).toBeHidden();
});

test('a search made offline loads by itself when the connection returns', async ({ device }) => {
  await device.launchWithoutLocation();
  await device.network.disconnect();
  await device.pressButton('Locate me');
  await device.pressButton('Allow location');
  await expect(device.getText(NO_CACHE_MESSAGE)).toBeVisible();

  await device.network.reconnect();

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
  await expect(device.getText(NO_CACHE_MESSAGE)).toBeHidden();
});

test('a busy server leaves the saved stations on the map', async ({ device }) => {
  await device.launchOnResults();

  device.network.respondWithError('GET /stations', 503, 'source_unavailable');
  await device.relaunch();

  await expect(device.getText('Station data is busy, try again shortly')).toBeVisible();
  await expect(device.getPin(MEADOWLARK)).toBeVisible();
});

test('a recent town opens offline', async ({ device }) => {
  await device.launchWithoutLocation();
  await device.searchTown('Rapid City, SD');
  await expect(device.getPin(MEADOWLARK)).toBeVisible();
  await device.searchTown('Moab, UT');
  await expect(device.getPin(MEADOWLARK)).toBeHidden();

  await device.network.disconnect();
  await device.searchTown('Rapid City, SD', 'rapid');

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
});
