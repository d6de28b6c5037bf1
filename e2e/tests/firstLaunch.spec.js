import { expect, test } from '../support/fixtures';
import { COAL_TOWN, getPositionNear, MEADOWLARK } from '../support/samples';

test('Acceptance check 1: first-run denial', async ({ device }) => {
  await device.launchWithLocation({ answer: 'denied' });

  await expect(device.getText('Search a town to see its dump stations')).toBeVisible();
  expect(device.network.listEndpoints()).toEqual([]);

  await device.searchTown('Rapid City, SD');

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
});

test('Acceptance check 2: nearby results', async ({ device }) => {
  await device.launchWithLocation({ position: getPositionNear(MEADOWLARK) });

  await expect(device.getPin(MEADOWLARK)).toBeVisible({ timeout: 15_000 });
  await device.openTab('List');
  await expect(device.getSummary(MEADOWLARK)).toContainText('0.7 mi');
});

test('a phone set to Canada shows kilometers', async ({ device }) => {
  await device.launchOnList(COAL_TOWN, { region: 'CA' });

  await expect(device.getSummary(COAL_TOWN)).toContainText('1.1 km');
});

test('"Locate me" reopens the explanation after "Not now"', async ({ device }) => {
  await device.launchWithoutLocation();

  await device.pressButton('Locate me');
  await device.pressButton('Allow location');

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
});

test('a permission granted in the OS settings is noticed on return', async ({ device, page }) => {
  await device.launchWithoutLocation({ permission: 'blocked' });

  await page.evaluate(() => window.preview.setPermission('granted'));
  await device.returnFromBackground();

  await expect(device.getPin(MEADOWLARK)).toBeVisible();
});
