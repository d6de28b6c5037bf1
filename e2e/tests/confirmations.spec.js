import { expect, test } from '../support/fixtures';
import { CANYON } from '../support/samples';

test('one confirmation takes a stale station from 35 to 80 on a second device', async ({
  device,
  otherDevice,
}) => {
  await otherDevice.launchOnList(CANYON);
  await expect(otherDevice.getSummary(CANYON)).toHaveAccessibleName(/Low confidence, score 35,/);

  await device.launchOnDetail(CANYON);
  await device.pressButton('It worked');
  await expect(device.getScore()).toHaveAccessibleName('Score 80 out of 100');
  await otherDevice.relaunch();
  await otherDevice.openTab('List');

  await expect(otherDevice.getSummary(CANYON)).toHaveAccessibleName(
    /High confidence, score 80, Confirmed (today|yesterday)/,
  );
});

test('a confirmation made offline is sent on reconnection', async ({ device, database }) => {
  await device.launchOnDetail(CANYON);
  await device.network.disconnect();
  await device.pressButton('It worked');
  await expect(device.getText('Your confirmation is pending send')).toBeVisible();

  await device.network.reconnect();

  await expect
    .poll(() => database.listAddedRows('confirmations'))
    .toMatchObject([{ station_id: CANYON.id }]);
});

test('withdrawing a confirmation restores the score', async ({ device }) => {
  await device.launchOnDetail(CANYON);
  await device.pressButton('It worked');
  await expect(device.getScore()).toHaveAccessibleName('Score 80 out of 100');
  await device.pressButton('Back');

  await device.openMyReports();
  await device.withdrawSubmission();
  await device.pressButton('Back');
  await device.openTab('List');

  await expect(device.getSummary(CANYON)).toHaveAccessibleName(/score 35,/);
});

test('a stale station stops saying that no one has checked it after a report', async ({
  device,
}) => {
  await device.launchOnDetail(CANYON);
  await expect(device.getText(/^No one has checked this station/)).toBeVisible();

  await device.sendReport('Fee wrong');

  await expect(device.getText('Tell the next traveler what you found.')).toBeVisible();
});

test.describe('half an hour after Directions', () => {
  const question = `Did ${CANYON.title} work?`;

  test.beforeEach(async ({ device, page }) => {
    await page.clock.install();
    await device.launchOnDetail(CANYON);
    await device.pressButton('Directions');
    await expect.poll(() => device.listLinkRequests()).toHaveLength(1);
    await page.clock.fastForward('30:00');
    await device.relaunch();
    await expect(device.getByRole('heading', question)).toBeVisible();
    // The card mounts below the screen, and a click during its slide can land on the backdrop.
    await expect(device.getButton('Didn’t go')).toBeInViewport({ ratio: 1 });
  });

  test('"It worked" on the visit card confirms the station', async ({ device, database }) => {
    await device.pressButton('It worked');

    await expect
      .poll(() => database.listAddedRows('confirmations'))
      .toMatchObject([{ station_id: CANYON.id }]);
  });

  test('"Report issue" on the visit card reports the station', async ({ device, database }) => {
    await device.openReportForm('Closed');
    await device.pressButton('Send report');

    await expect
      .poll(() => database.listAddedRows('reports'))
      .toMatchObject([{ station_id: CANYON.id, type: 'closed' }]);
  });

  test('the visit card asks only once', async ({ device }) => {
    await device.pressButton('Didn’t go');

    await device.relaunch();

    await expect(device.getByRole('heading', question)).toBeHidden();
  });
});
