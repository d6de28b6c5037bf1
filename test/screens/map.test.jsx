import { screen } from '@testing-library/react-native';

import { getPinImage } from '../../assets/markerImages';
import { createStation } from '../support/factories';
import { moveMap } from '../support/fakeViews';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  fireAndSettle,
  getAnnouncements,
  getButton,
  getMap,
  getRowLabels,
  getRowTitles,
  openTab,
  panMap,
  press,
  queryButton,
} from '../support/userActions';

const PIN = 'Elk Creek Campground, Medium confidence';
const BUSY_TEXT = 'Station data is busy, try again shortly';
const WALL = { lat: 43.99, lon: -102.24 };

describe('pins', () => {
  test('Acceptance check 2: nearby results', async () => {
    await renderApp({ stations: [createStation({ lat: 44.18 })] });
    expect(getButton(PIN)).toBeVisible();

    await openTab('List');

    expect(getRowTitles()).toEqual(['Elk Creek Campground']);
    expect(screen.getByText('6.9 mi')).toBeVisible();
  });

  test('each pin has the image of its confidence, and a closed one is grey', async () => {
    await renderApp({
      stations: [
        createStation({ title: 'A', checkDate: '2026-06-01' }),
        createStation({ id: 'node/2', title: 'B', lat: 44.2, checkDate: '2020-01-01' }),
        createStation({ id: 'node/3', title: 'C', lat: 44.3 }),
      ],
      prepare: ({ server }) =>
        server.database.addOverride({ stationId: 'node/3', status: 'closed' }),
    });

    expect(getButton('A, High confidence')).toHaveProp('image', getPinImage('high', false));
    expect(getButton('B, Low confidence')).toHaveProp('image', getPinImage('low', false));
    expect(getButton('C, Closed')).toHaveProp('image', getPinImage('closed', false));
  });

  test('a tap on a cluster zooms in until its pins separate', async () => {
    await renderApp({
      stations: [createStation(), createStation({ id: 'node/2', title: 'B', lat: 44.085 })],
    });

    await press('2 stations, zoom in');

    expect(getButton(PIN)).toBeVisible();
    expect(getButton('B, Medium confidence')).toBeVisible();
  });
});

describe('the card', () => {
  test('a pin opens it, with an announcement', async () => {
    await renderApp();

    await press(PIN);

    expect(getRowLabels()).toEqual([
      'Elk Creek Campground, 0.0 mi, Near Rapid City, SD, Status unknown, Medium confidence, score 50, Updated 5 months ago',
    ]);
    expect(getAnnouncements().at(-1)).toBe(`Selected ${PIN}`);
  });

  test('a tap on it opens the detail', async () => {
    await renderApp();
    await press(PIN);

    await press(/score 50/);

    expect(screen.getByRole('heading', { name: 'Why this score' })).toBeVisible();
  });

  test('a tap on the map closes it', async () => {
    await renderApp();
    await press(PIN);

    await fireAndSettle(getMap(), 'press', WALL);

    expect(queryButton('Details')).toBeNull();
  });
});

describe('panning', () => {
  test('a move by the app does not offer "Search this area"', async () => {
    await renderApp();

    expect(moveMap).toHaveBeenCalledWith(expect.objectContaining({ lat: 44.08, lon: -103.23 }));
    expect(queryButton('Search this area')).toBeNull();
  });

  test('a pan fetches nothing until "Search this area"', async () => {
    const { server } = await renderApp({ stations: [createStation(WALL)] });
    await panMap(WALL);
    expect(server.requests).toHaveLength(1);

    await press('Search this area');

    expect(server.requests[1].query).toEqual({ ...WALL, radiusMiles: 22 });
    expect(getButton(PIN)).toBeVisible();
    expect(queryButton('Search this area')).toBeNull();
  });

  test('a search over Mexico shows the coverage message', async () => {
    await renderApp();
    await panMap({ lat: 25.68, lon: -100.32 });

    await press('Search this area');

    expect(screen.getByText('Coverage is US and Canada only')).toBeVisible();
  });
});

describe('notices', () => {
  test('a first search shows progress, and the busy message after 15 s', async () => {
    await renderApp({ prepare: ({ server }) => server.injectFault('timeout') });
    expect(screen.getByRole('progressbar', { name: 'Finding stations…' })).toBeVisible();

    await advanceTime(15_000);

    expect(screen.getByText(BUSY_TEXT)).toBeVisible();
  });

  test('"Try again" reloads after a busy reply', async () => {
    await renderApp({ prepare: ({ server }) => server.injectFault('unavailable', { count: 1 }) });

    await press('Try again');

    expect(getButton(PIN)).toBeVisible();
    expect(screen.queryByText(BUSY_TEXT)).toBeNull();
  });

  test('offline, saved pins show under a banner with their time', async () => {
    const app = await renderApp();
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByText('Offline: showing saved data from today at 12:00 PM')).toBeVisible();
    expect(getButton(PIN)).toBeVisible();
  });

  test('offline with nothing saved, the message clears when the connection returns', async () => {
    const message = 'No connection and no saved stations for this area.';
    const app = await renderApp({ isOnline: false });
    expect(screen.getByText(message)).toBeVisible();

    await app.setOnline(true);

    expect(screen.queryByText(message)).toBeNull();
    expect(getButton(PIN)).toBeVisible();
  });

  test('data over 24 hours old is labeled while it updates', async () => {
    const app = await renderApp();
    jest.setSystemTime(Date.parse('2026-06-16T19:00:00Z'));
    app.server.delayReplies(5000);

    await app.restart();

    expect(
      screen.getByText('Updating: showing saved data from yesterday at 12:00 PM'),
    ).toBeVisible();
  });

  test('a notice is announced once, although the Map and the List both show it', async () => {
    const app = await renderApp();
    await openTab('List');

    await app.setOnline(false);

    const message = 'Offline: showing saved data from today at 12:00 PM';
    expect(screen.getByText(message)).toBeVisible();
    expect(getAnnouncements().filter((text) => text === message)).toEqual([message]);
  });

  test('an empty area offers a wider search', async () => {
    await renderApp({ stations: [] });

    expect(getButton('Widen to 50 mi')).toBeVisible();
  });
});
