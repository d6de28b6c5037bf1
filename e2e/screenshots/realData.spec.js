import { expect } from '../support/fixtures';
import { captureFlows } from './capture';

const TOWNS = [
  { slug: 'rapid-city', placeName: 'Rapid City, SD' },
  { slug: 'quartzsite', placeName: 'Quartzsite, AZ' },
  { slug: 'tacoma', placeName: 'Tacoma, WA' },
];

async function openRow(device, index) {
  await device
    .getButton(/ confidence, score /)
    .nth(index)
    .click();
  await expect(device.getScore()).toBeVisible();
}

function createFlow({ slug, placeName }) {
  return {
    [`${slug}-map`]: async (device) => {
      await device.launchWithoutLocation();
      await device.chooseSetting('Search radius', '100 mi');
      await device.openTab('Map');
      await device.searchTown(placeName);
      await expect(device.getClusters().first()).toBeVisible();
    },
    [`${slug}-detail-nearest`]: async (device) => {
      await device.openTab('List');
      await openRow(device, 0);
    },
    [`${slug}-detail-second-nearest`]: async (device) => {
      await device.pressButton('Back');
      await openRow(device, 1);
    },
    [`${slug}-detail-most-reliable`]: async (device) => {
      await device.pressButton('Back');
      await device.getByRole('radio', 'Sort by reliability').click();
      // The list recycles its rows, so only a new one has them in order in the DOM.
      await device.relaunch();
      await device.openTab('List');
      await expect(device.getByRole('radio', 'Sort by reliability')).toBeChecked();
      await openRow(device, 0);
    },
    [`${slug}-list-by-reliability`]: (device) => device.pressButton('Back'),
    [`${slug}-list-by-distance`]: (device) => device.getByRole('radio', 'Sort by distance').click(),
  };
}

const flows = TOWNS.map(createFlow);
const scrolledStates = flows.flatMap(Object.keys).filter((name) => !name.endsWith('-map'));

captureFlows(flows, { scrolledStates, prefix: 'real-' });
