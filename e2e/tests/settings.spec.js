import { expect, test } from '../support/fixtures';
import { ELK_CREEK } from '../support/samples';

async function deleteData(device) {
  await device.openTab('Settings');
  await device.pressButton('Delete my data');
  await device.pressButton('Delete everything');
}

test('Acceptance check 11: delete my data', async ({ device, database }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.pressButton('It worked');
  await device.sendReport('Fee wrong');
  await device.pressButton('Back');
  await expect.poll(() => database.listAddedRows('confirmations')).toHaveLength(1);
  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);

  await deleteData(device);
  await device.openMyReports();

  await expect(device.getText('No reports yet')).toBeVisible();
  expect(await database.listAddedRows('reports')).toEqual([]);
  expect(await database.listAddedRows('confirmations')).toEqual([]);
});

test('a deletion that failed offline succeeds on the next try', async ({ device, database }) => {
  await device.launchOnDetail(ELK_CREEK);
  await device.sendReport('Fee wrong');
  await device.pressButton('Back');
  await expect.poll(() => database.listAddedRows('reports')).toHaveLength(1);
  await device.network.disconnect();
  await deleteData(device);
  await expect(device.getByRole('heading', 'Couldn’t delete your data')).toBeVisible();

  await device.network.reconnect();
  await device.pressButton('Try again');

  await expect.poll(() => database.listAddedRows('reports')).toEqual([]);
});

test('the units and the radius survive a restart', async ({ device }) => {
  await device.launchOnResults();
  await device.chooseSetting('Search radius', '50 mi');
  await device.chooseSetting('Units', 'Kilometers');

  await device.relaunch();
  await device.openTab('List');

  await expect(device.getText(/^\d+ within 80 km of your location/)).toBeVisible();
});

test('cleared stations are gone after an offline restart', async ({ device }) => {
  await device.launchOnResults();
  await device.openTab('Settings');
  await device.pressButton(/^Clear cached stations/);

  await device.network.disconnect();
  await device.relaunch();

  await expect(device.getText('No connection and no saved stations for this area.')).toBeVisible();
});
