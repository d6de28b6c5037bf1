import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.launch({ crash: 'map' });
  await device.pressButton('Not now');
  await expect(device.getText('DumpScout hit a problem')).toBeVisible();
});

test('a crash is reported once', async ({ page }) => {
  const capturedErrors = await page.evaluate(() => window.preview.capturedErrors);

  expect(capturedErrors).toEqual([expect.stringContaining('crash=map')]);
});

test('the crash screen restarts the app', async ({ device }) => {
  await device.pressButton('Restart');

  await expect(device.getMap()).toBeVisible();
});
