import { expect, test } from '../support/fixtures';
import { ELK_CREEK } from '../support/samples';

async function findQueuedReport(database) {
  const queue = await database.runModerationSql('Read the queue');
  return queue.find((row) => row.station_id === ELK_CREEK.id);
}

test.beforeEach(async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.sendReport('Closed', 'The gate is chained.');
  await expect(device.getScore()).toHaveAccessibleName('Score 75 out of 100');
  await device.pressButton('Back');
});

test("a report reaches the moderator's queue", async ({ database }) => {
  expect(await findQueuedReport(database)).toMatchObject({
    station_title: ELK_CREEK.title,
    type: 'closed',
    note: 'The gate is chained.',
  });
});

test('the reporter sees that a report was resolved', async ({ device, database }) => {
  await database.runModerationSql('Close a station', { stationId: ELK_CREEK.id });

  await device.openMyReports();

  await expect(device.getText('Resolved')).toBeVisible();
  await expect(device.getButton('Withdraw')).toBeHidden();
});

test("a closed station shows the moderator's note", async ({ device, database }) => {
  await database.runModerationSql('Close a station', { stationId: ELK_CREEK.id });

  await device.openDetail(ELK_CREEK);

  await expect(device.getText(/^A moderator marked this closed/)).toBeVisible();
  await expect(device.getText('The drain is capped.')).toBeVisible();
});

test('a rejected report no longer lowers the score', async ({ device, database }) => {
  const { report_id: reportId } = await findQueuedReport(database);
  await database.runModerationSql('Reject a report', { reportId });

  await device.openDetail(ELK_CREEK);

  await expect(device.getScore()).toHaveAccessibleName('Score 90 out of 100');
});
