import { expect, test } from '../support/fixtures';
import { ELK_CREEK, MEADOWLARK } from '../support/samples';

test('a report is stored as typed', async ({ device, database }) => {
  const note = `It's $5 now <b>🚐</b> & "100%" cash`;
  await device.launchOnDetail(ELK_CREEK);

  await device.sendReport('Fee wrong', note);

  await expect
    .poll(() => database.listAddedRows('reports'))
    .toMatchObject([{ station_id: ELK_CREEK.id, type: 'fee_wrong', note, state: 'submitted' }]);
});

test('a report lowers the score at once', async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);

  await device.sendReport('Fee wrong');

  await expect(device.getScore()).toHaveAccessibleName('Score 75 out of 100');
});

test('after a report, the new score is in view', async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);

  await device.sendReport('Fee wrong');

  await expect(device.getScore()).toBeInViewport({ ratio: 1 });
});

test('a report is refused, with the reason, if storage cannot be read', async ({
  device,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrThrow(key) {
      if (key === 'persist:submissions') throw new Error(`Cannot read ${key}.`);
      return getItem.call(this, key);
    };
  });
  await device.launchOnDetail(ELK_CREEK);

  await device.openReportForm('Fee wrong');
  await device.pressButton('Send report');

  await expect(device.getText(/^Couldn’t read DumpScout’s data/)).toBeVisible();
  expect(device.network.listEndpoints()).not.toContain('POST /reports');
});

test('the app and the server both accept a note of 500 emoji', async ({ device, database }) => {
  const note = '🚐'.repeat(500);
  await device.launchOnDetail(ELK_CREEK);

  await device.sendReport('Other', note);

  await expect.poll(() => database.listAddedRows('reports')).toMatchObject([{ note }]);
});

test('Acceptance check 5: closed from reports', async ({ device, otherDevice }) => {
  await otherDevice.launchOnDetail(MEADOWLARK);
  await otherDevice.sendReport('Closed');
  await expect(otherDevice.getText('1 open report')).toBeVisible();
  await expect(otherDevice.getText('Reported closed')).toBeHidden();

  await device.launchOnDetail(MEADOWLARK);
  await device.sendReport('Closed');

  await expect(device.getText('Reported closed')).toBeVisible();
  await device.pressButton('Back');
  await device.openTab('Map');
  await expect(device.getPin(MEADOWLARK)).toHaveAccessibleName(/, Reported closed$/);
  await expect(device.getPin(MEADOWLARK).locator('img')).toHaveAttribute('src', /pin-closed/);
});

test('Acceptance check 8: duplicate report', async ({ device, database }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.sendReport('Fee wrong');

  await device.openReportForm('Fee wrong');
  await device.pressButton('Send report');

  await expect(device.getText('You already reported this today.')).toBeVisible();
  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);
});

test('the server refuses a duplicate of a report that the phone has lost', async ({
  device,
  page,
}) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.sendReport('Fee wrong');
  await expect(device.getText('1 open report')).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem('persist:submissions'));
  await device.relaunch();
  await device.openTab('List');
  await device.openDetail(ELK_CREEK);

  await device.openReportForm('Fee wrong');
  await device.pressButton('Send report');

  await expect(device.getText('You already reported this today.')).toBeVisible();
  expect(device.network.listQueries('POST /reports')).toHaveLength(2);
});

test('a dragged pin is stored as the proposed location', async ({ device, database }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.openReportForm('Location wrong');

  await device.drag(device.getButton('Correct location'), { x: 40 });
  await device.pressButton('Send report');

  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);
  const [report] = await database.listAddedRows('reports');
  expect(report.proposed_lat).toBeCloseTo(ELK_CREEK.lat, 4);
  expect(report.proposed_lon).toBeGreaterThan(ELK_CREEK.lon + 0.005);
});

test('a pin beyond 2 km is refused before it is sent', async ({ device }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.openReportForm('Location wrong');

  await device.drag(device.getButton('Correct location'), { x: 150 });
  await device.pressButton('Send report');

  await expect(device.getText(/^That’s more than 2 km from the station/)).toBeVisible();
  expect(device.network.listEndpoints()).not.toContain('POST /reports');
});

test('withdrawing a report deletes it on the server', async ({ device, database }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.sendReport('Fee wrong');
  await device.pressButton('Back');
  await device.openMyReports();
  await expect(device.getText('Submitted')).toBeVisible();

  await device.withdrawSubmission();

  await expect(device.getText('No reports yet')).toBeVisible();
  await expect.poll(() => database.listAddedRows('reports')).toEqual([]);
});
