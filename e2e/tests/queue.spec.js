import { expect, test } from '../support/fixtures';
import { ELK_CREEK } from '../support/samples';

test.beforeEach(async ({ device, page }) => {
  await page.clock.install();
  await device.launchOnDetail(ELK_CREEK);
});

test('Acceptance check 7: offline report queue', async ({ device, database }) => {
  await device.network.disconnect();
  await device.sendReport('Closed');
  await device.pressButton('See my reports');
  await expect(device.getText('Pending send')).toBeVisible();
  expect(await database.listAddedRows('reports')).toEqual([]);

  await device.network.reconnect();

  await expect(device.getText('Submitted')).toBeVisible();
  expect(await database.listAddedRows('reports')).toMatchObject([{ type: 'closed' }]);
});

test('a queued report survives a restart', async ({ device, database }) => {
  await device.network.disconnect();
  await device.sendReport('Closed');

  await device.relaunch();
  await device.network.reconnect();

  await expect.poll(() => database.listAddedRows('reports')).toMatchObject([{ type: 'closed' }]);
});

test('a lost reply makes no second report', async ({ device, database }) => {
  device.network.dropResponses('POST /reports');
  await device.sendReport('Closed');
  await expect(device.getText('Your report is pending send')).toBeVisible();
  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);

  device.network.restore('POST /reports');
  await device.returnFromBackground();
  await expect(device.getText('Your report is pending send')).toBeHidden();

  await device.pressButton('Back');
  await device.openMyReports();
  await expect(device.getText('Submitted')).toHaveCount(1);
  expect(await database.listAddedRows('reports')).toHaveLength(1);
});

test('withdrawing a report whose reply was lost deletes it', async ({ device, database }) => {
  device.network.dropResponses('POST /reports');
  await device.sendReport('Closed');
  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);
  await device.network.disconnect();
  await device.pressButton('See my reports');
  await expect(device.getText('Pending send')).toBeVisible();

  await device.withdrawSubmission();
  await device.network.reconnect();

  await expect.poll(() => database.listAddedRows('reports')).toEqual([]);
});

test('after three failed tries, the retry button sends the report', async ({ device }) => {
  device.network.respondWithError('POST /reports', 503, 'database_unavailable');
  await device.sendReport('Closed');
  await device.pressButton('See my reports');
  await device.returnFromBackground();
  await device.returnFromBackground();
  await expect(device.getButton('Retry')).toBeVisible();
  expect(device.network.listQueries('POST /reports')).toHaveLength(3);

  device.network.restore('POST /reports');
  await device.pressButton('Retry');

  await expect(device.getText('Submitted')).toBeVisible();
});

test('a failed report keeps its tries until the server answers again', async ({ device, page }) => {
  device.network.respondWithError('POST /reports', 503, 'database_unavailable');
  await device.sendReport('Closed');
  for (let minute = 0; minute < 3; minute += 1) await page.clock.fastForward('01:00');

  device.network.restore('POST /reports');
  await device.pressButton('See my reports');

  await expect(device.getText('Submitted')).toBeVisible();
  expect(device.network.listQueries('POST /reports')).toHaveLength(2);
});
