import { expect, test } from '../support/fixtures';
import { COTTONWOOD } from '../support/samples';
import { TABLET_VIEWPORT } from '../support/sharedConfig';

test.use({ viewport: TABLET_VIEWPORT });

test.beforeEach(({ device }) => device.launchOnResults());

test('the list is beside the map', async ({ device }) => {
  await expect(device.getSummary(COTTONWOOD)).toBeInViewport();

  const rowBox = await device.getSummary(COTTONWOOD).boundingBox();
  const mapBox = await device.getMap().boundingBox();
  expect(rowBox.x + rowBox.width).toBeLessThanOrEqual(mapBox.x);
});

test('a row selects its pin on the map', async ({ device }) => {
  await device.getSummary(COTTONWOOD).click();

  await expect(device.getPin(COTTONWOOD).locator('img')).toHaveAttribute('src', /selected/);
});
