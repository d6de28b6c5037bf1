import { getLatestTime, MIDNIGHT_UTC_HOUR } from '../support/clock';
import {
  BADLANDS,
  COTTONWOOD,
  ELK_CREEK,
  getPositionNear,
  KANSAS,
  MONTERREY,
  PINE_LAKE,
  VETERANS,
} from '../support/samples';
import { TABLET_VIEWPORT } from '../support/sharedConfig';

const BUSY_MESSAGE = 'Station data is busy, try again shortly';

export const FIRST_LAUNCH_FLOWS = [
  {
    'first-launch-prompt': async (device) => {
      await device.launch({ answer: 'never' });
      await device.waitForText('Allow location');
    },
    'first-launch-asking': (device) => device.pressButton('Allow location'),
  },
  {
    'first-launch-blocked': async (device) => {
      await device.launch({ permission: 'blocked' });
      await device.waitForText('Open settings');
    },
  },
  {
    'location-services-off': async (device) => {
      await device.launchWithLocation({ services: 'off' });
      await device.waitForText('Location is turned off on this phone');
    },
    'location-services-off-prompt': async (device) => {
      await device.pressButton('Locate me');
      await device.waitForText('Not now');
    },
  },
  {
    'location-no-fix': async (device) => {
      await device.launchWithLocation({ fix: 'error' });
      await device.waitForText('Couldn’t find your location');
    },
  },
];

export const RESULT_FLOWS = [
  {
    'map-continent': (device) => device.launchWithoutLocation(),
    'list-nothing-searched': (device) => device.openTab('List'),
  },
  { 'map-locating': (device) => device.launchWithLocation({ fix: 'never' }) },
  {
    'map-loading': async (device) => {
      device.network.stall('GET /stations');
      await device.launchWithLocation();
      await device.waitForText('Finding stations…');
    },
    'list-skeleton': (device) => device.openTab('List'),
  },
  {
    'map-results': (device) => device.launchOnResults(),
    'map-panned': async (device) => {
      await device.panMap();
      await device.waitForText('Search this area');
    },
    'list-by-distance': (device) => device.openTab('List'),
    'list-by-reliability': (device) => device.getByRole('radio', 'Sort by reliability').click(),
    'list-filtered': (device) => device.getByRole('checkbox', 'Free only').click(),
  },
  {
    'map-pin-selected': async (device) => {
      await device.launchOnResults({ position: getPositionNear(ELK_CREEK) });
      await device.chooseSetting('Search radius', '10 mi');
      await device.openTab('Map');
      await device.getPin(ELK_CREEK).click();
    },
  },
  {
    'map-clusters': async (device) => {
      await device.launchOnResults();
      await device.chooseSetting('Search radius', '100 mi');
      await device.openTab('Map');
    },
  },
  {
    'map-partly-saved': async (device) => {
      await device.launchOnResults();
      device.network.stall('GET /stations');
      await device.chooseSetting('Search radius', '50 mi');
      await device.openTab('Map');
    },
    'list-partly-saved': (device) => device.openTab('List'),
  },
  {
    'list-open-now': (device) => device.launchOnList(COTTONWOOD),
    'list-closed-now': async (device) => {
      await device.page.clock.setSystemTime(getLatestTime(MIDNIGHT_UTC_HOUR));
      await device.returnFromBackground();
    },
    'detail-closed-now': (device) => device.openDetail(COTTONWOOD),
  },
  { 'list-out-of-season': (device) => device.launchOnList(PINE_LAKE) },
  {
    'list-long-name': (device) => device.launchOnList(VETERANS),
    'map-long-name': async (device) => {
      await device.chooseSetting('Search radius', '10 mi');
      await device.openTab('Map');
      await device.getPin(VETERANS).click();
    },
    'detail-long-name': (device) => device.pressButton('Details'),
    'report-long-name': (device) => device.pressButton('Report issue'),
  },
  {
    'map-empty': async (device) => {
      await device.launchWithLocation({ position: KANSAS });
      await device.waitForText('Widen to 50 mi');
    },
    'list-empty': (device) => device.openTab('List'),
    'list-empty-at-100-miles': async (device) => {
      await device.pressButton('Widen to 50 mi');
      await device.pressButton('Widen to 100 mi');
      await device.waitForText('No stations found within 100 mi.');
    },
    'map-empty-at-100-miles': (device) => device.openTab('Map'),
  },
  {
    'map-outside-coverage': (device) => device.launchWithLocation({ position: MONTERREY }),
    'list-outside-coverage': (device) => device.openTab('List'),
  },
  {
    'map-offline-saved': async (device) => {
      await device.launchOnResults();
      await device.network.disconnect();
    },
    'list-offline-saved': (device) => device.openTab('List'),
    'list-busy-saved': async (device) => {
      device.network.respondWithError('GET /stations', 503, 'source_unavailable');
      await device.network.reconnect();
      await device.waitForText(BUSY_MESSAGE);
    },
    'map-busy-saved': (device) => device.openTab('Map'),
    'map-updating-old-data': async (device) => {
      device.network.stall('GET /stations');
      await device.page.clock.fastForward('48:00:00');
      await device.returnFromBackground();
      await device.waitForText(/^Updating: showing saved data/);
    },
    'list-updating-old-data': (device) => device.openTab('List'),
  },
  {
    'map-offline-unsaved': async (device) => {
      await device.launch({ position: BADLANDS });
      await device.network.disconnect();
      await device.pressButton('Allow location');
    },
    'list-offline-unsaved': (device) => device.openTab('List'),
    'list-busy': async (device) => {
      device.network.respondWithError('GET /stations', 503, 'source_unavailable');
      await device.network.reconnect();
      await device.waitForText(BUSY_MESSAGE);
    },
    'map-busy': (device) => device.openTab('Map'),
  },
];

export const PLACE_SEARCH_FLOWS = [
  {
    'search-too-short': async (device) => {
      await device.launchWithoutLocation();
      await device.openPlaceSearch();
      await device.typeTown('Sp');
    },
    'search-loading': async (device) => {
      device.network.stall('GET /places');
      await device.typeTown('Spri');
    },
    'search-suggestions': async (device) => {
      device.network.restore('GET /places');
      await device.typeTown('Springfield');
      await device.waitForText('Springfield, MO');
    },
    'search-no-match': async (device) => {
      await device.typeTown('Zzyzzqx');
      await device.waitForText(/^No town by that name/);
    },
    'search-outside-coverage': async (device) => {
      await device.typeTown('Tijuana');
      await device.waitForText('Coverage is US and Canada only');
    },
    'search-too-long': (device) => device.typeTown('Springfield '.repeat(10)),
    'search-recent-towns': async (device) => {
      await device.pressButton('Back');
      await device.searchTown('Moab, UT');
      await device.searchTown('Quartzsite, AZ');
      await device.openPlaceSearch();
    },
    'search-offline': (device) => device.network.disconnect(),
    'search-offline-new-town': (device) => device.typeTown('Ocala'),
  },
];

export const TABLET_FLOWS = [
  {
    'tablet-results': async (device) => {
      await device.page.setViewportSize(TABLET_VIEWPORT);
      await device.launchOnResults();
    },
    'tablet-selection': (device) => device.getSummary(COTTONWOOD).click(),
    'tablet-detail': (device) => device.pressButton('Details'),
  },
];
