import { getLatestTime, MIDDAY_UTC_HOUR, MIDNIGHT_UTC_HOUR } from '../support/clock';
import { expect, test } from '../support/fixtures';
import {
  BOXELDER,
  COTTONWOOD,
  ELK_CREEK,
  OLD_MILL,
  PINE_LAKE,
  SPRING_HOLLOW,
  VALLEY,
} from '../support/samples';

test('Acceptance check 3: freshness and score', async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);

  await expect(device.getText('Checked in the last 90 days')).toBeVisible();
  await expect(device.getScore()).toHaveAccessibleName('Score 90 out of 100');
  await expect(device.getText('High confidence')).toBeVisible();
});

test('Acceptance check 4: stale station with reports', async ({ device }) => {
  await device.launchOnList(BOXELDER);
  await expect(device.getSummary(BOXELDER)).toHaveAccessibleName(/Low confidence, score 0,/);

  await device.openDetail(BOXELDER);

  await expect(device.getText('Updated over a year ago')).toBeVisible();
  await expect(device.getText('2 open reports')).toBeVisible();
  await expect(device.getScore()).toHaveAccessibleName('Score 0 out of 100');
});

test('Acceptance check 6: missing phone', async ({ device }) => {
  await device.launchOnDetail(VALLEY);

  await device.pressButton('Directions');

  await expect(device.getButton('Call')).toBeHidden();
  await expect
    .poll(() => device.listLinkRequests())
    .toEqual([{ type: 'url', url: expect.stringContaining('geo:44.0668,-103.1562?') }]);
});

test("Call dials the facility's number in international format", async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);

  await device.pressButton('Call');

  await expect
    .poll(() => device.listLinkRequests())
    .toEqual([{ type: 'url', url: 'tel:+16055550142' }]);
});

test('a station that is shut for the night says when it opens', async ({ device, page }) => {
  await page.clock.install({ time: getLatestTime(MIDNIGHT_UTC_HOUR) });

  await device.launchOnList(COTTONWOOD);

  await expect(device.getSummary(COTTONWOOD)).toContainText('Closed now · opens 7 AM');
  await expect(device.getSummary(COTTONWOOD).getByText('Open', { exact: true })).toBeHidden();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("hours are on the station's clock", async ({ device, page }) => {
    await page.clock.install({ time: getLatestTime(MIDDAY_UTC_HOUR) });

    await device.launchOnList(COTTONWOOD);

    await expect(device.getSummary(COTTONWOOD)).toContainText('Open until 9 PM');
  });
});

test('a station that is out of season says when it reopens', async ({ device }) => {
  await device.launchOnList(PINE_LAKE);

  await expect(device.getSummary(PINE_LAKE)).toContainText(/Closed for the season · opens \w{3} 1/);
});

test('a closed station offers an alternative, which opens offline', async ({ device, page }) => {
  await page.clock.install({ time: getLatestTime(MIDDAY_UTC_HOUR) });
  await device.launchOnList(OLD_MILL);
  await device.network.disconnect();
  await device.openDetail(OLD_MILL);
  await expect(device.getByRole('heading', /4\.3 mi from this station$/)).toBeVisible();

  await device.getSummary(SPRING_HOLLOW).click();

  await expect(device.getByRole('heading', SPRING_HOLLOW.title)).toBeVisible();
});
