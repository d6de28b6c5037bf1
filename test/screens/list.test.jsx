import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../helpers/dates';
import { createStation } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { getRowTitles, openTab, press, pullToRefresh, queryButton } from '../support/userActions';

const EMPTY_TEXT = 'No stations found here. Widen the area or clear filters.';

async function renderList(options) {
  const app = await renderApp(options);
  await openTab('List');
  return app;
}

describe('rows', () => {
  const stations = [
    createStation({ title: 'Stale', checkDate: '2020-01-01', potableWater: true }),
    createStation({ id: 'node/2', title: 'Free', lat: 44.1, fee: 'no' }),
    createStation({ id: 'node/3', title: 'Fresh', lat: 44.2, checkDate: '2026-06-01' }),
    createStation({ id: 'node/4', title: 'Always', lat: 44.3, isOpen24h: true }),
  ];

  test('sort by distance, and by reliability on request', async () => {
    await renderList({ stations });
    expect(getRowTitles()).toEqual(['Stale', 'Free', 'Fresh', 'Always']);

    await press('Sort by reliability', 'radio');

    expect(getRowTitles()).toEqual(['Fresh', 'Free', 'Always', 'Stale']);
  });

  test.each([
    ['Free only', ['Free']],
    ['Open 24h', ['Always']],
    ['Potable water', ['Stale']],
    ['Hide low confidence', ['Free', 'Fresh', 'Always']],
  ])('"%s" leaves %j', async (filter, expectedTitles) => {
    await renderList({ stations });

    await press(filter, 'checkbox');

    expect(getRowTitles()).toEqual(expectedTitles);
  });

  test('show kilometers in Canada', async () => {
    await renderList({ stations: [createStation({ lat: 44.18 })], regionCode: 'CA' });

    expect(screen.getByText('11 km')).toBeVisible();
    expect(screen.getByText('1 within 40 km of your location')).toBeVisible();
  });

  test('reload on a pull', async () => {
    const { database } = await renderList();
    database.stations = [createStation({ title: 'Renamed' })];

    await pullToRefresh();

    expect(getRowTitles()).toEqual(['Renamed']);
  });
});

describe('open now', () => {
  const station = createStation({
    openingHours: '08:00-12:01',
    schedule: {
      validUntil: '2026-06-16T12:00:00-06:00',
      periods: [
        { startsAt: '2026-06-15T08:00:00-06:00', state: 'open' },
        { startsAt: '2026-06-15T12:01:00-06:00', state: 'closed' },
        { startsAt: '2026-06-16T08:00:00-06:00', state: 'open' },
      ],
    },
  });

  test('a row changes at closing time, and drops its "Open" badge', async () => {
    await renderList({ stations: [station] });
    expect(screen.getByText('Open until 12:01 PM')).toBeVisible();
    expect(screen.getByText('Open')).toBeVisible();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Closed now · opens 8 AM')).toBeVisible();
    expect(screen.queryByText('Open')).toBeNull();
  });

  test('a row claims nothing once its schedule has expired', async () => {
    const app = await renderApp({ stations: [station] });
    await app.setOnline(false);
    jest.setSystemTime(Date.parse('2026-06-16T12:00:00-06:00'));

    await app.restart();
    await openTab('List');

    expect(getRowTitles()).toEqual(['Elk Creek Campground']);
    expect(screen.queryByText(/Open now|Open until|Closed now/)).toBeNull();
  });
});

describe('without rows', () => {
  test('Acceptance check 12: empty area', async () => {
    const { server } = await renderList({ stations: [createStation({ lat: 44.58 })] });
    expect(screen.getByText(EMPTY_TEXT)).toBeVisible();

    await press('Widen to 50 mi');

    expect(server.requests.map(({ query }) => query.radiusMiles)).toEqual([25, 50]);
    expect(getRowTitles()).toEqual(['Elk Creek Campground']);
  });

  test('widening stops at 100 miles and says so', async () => {
    await renderList({ stations: [] });

    await press('Widen to 50 mi');
    await press('Widen to 100 mi');

    expect(screen.getByText('No stations found within 100 mi.')).toBeVisible();
    expect(queryButton(/^Widen/)).toBeNull();
  });

  test('"Clear filters" brings back the rows that a filter hid', async () => {
    await renderList();
    await press('Free only', 'checkbox');

    await press('Clear filters');

    expect(getRowTitles()).toEqual(['Elk Creek Campground']);
  });

  test('before any search, it leads to the town search', async () => {
    await renderList({ location: { permission: 'denied' } });

    await press('Choose a town');

    expect(screen.getByLabelText('Town name')).toBeVisible();
  });

  test('a skeleton shows while the first search loads', async () => {
    await renderList({ prepare: ({ server }) => server.delayReplies(5000) });

    expect(screen.getByRole('progressbar', { name: 'Loading stations' })).toBeVisible();
  });

  test('a partly saved area is not called empty before its reply', async () => {
    const { server } = await renderList();
    await press('Free only', 'checkbox');
    server.delayReplies(5000);

    await press('Widen to 50 mi');

    expect(screen.getByRole('progressbar', { name: 'Loading stations' })).toBeVisible();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  test('a failed search is not shown as an empty area', async () => {
    await renderList({ prepare: ({ server }) => server.injectFault('rate_limited') });

    expect(screen.getByText('Station data is busy, try again shortly')).toBeVisible();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });
});
