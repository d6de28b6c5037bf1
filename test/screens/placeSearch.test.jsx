import { screen } from '@testing-library/react-native';

import { createStation } from '../support/factories';
import { moveMap } from '../support/fakeViews';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  fireAndSettle,
  getButton,
  openTab,
  press,
  queryButton,
  typeText,
} from '../support/userActions';

const DEBOUNCE_MS = 250;
const WALL = { lat: 43.993, lon: -102.242 };

const getQueries = (server) => server.getRequests('GET /places').map(({ query }) => query.q);

async function renderSearch() {
  const app = await renderApp({ stations: [createStation(WALL)] });
  await press('Search a town');
  return app;
}

async function searchFor(text) {
  await typeText('Town name', text);
  await advanceTime(DEBOUNCE_MS);
}

async function renderWithRecentTown() {
  const app = await renderSearch();
  await searchFor('wall');
  await press('Wall, SD, USA');
  await press('Search a town, showing Wall, SD');
  return app;
}

test('a suggestion moves the map and loads the town’s stations', async () => {
  await renderSearch();
  await searchFor('wall');

  await press('Wall, SD, USA');

  expect(moveMap).toHaveBeenLastCalledWith(expect.objectContaining(WALL));
  expect(getButton('Elk Creek Campground, Medium confidence')).toBeVisible();
});

test('the List says that distances count from the town', async () => {
  await renderSearch();
  await searchFor('wall');
  await press('Wall, SD, USA');

  await openTab('List');

  expect(screen.getByText('1 within 25 mi of Wall, SD\nDistances from Wall, SD')).toBeVisible();
});

test('the keyboard’s search key takes the first suggestion', async () => {
  await renderSearch();
  await searchFor('trois rivieres');

  await fireAndSettle(screen.getByLabelText('Town name'), 'submitEditing');

  expect(getButton('Search a town, showing Trois-Rivières, QC')).toBeVisible();
});

test('fast typing sends one request', async () => {
  const { server } = await renderSearch();

  await typeText('Town name', 'qua');
  await typeText('Town name', 'quar');
  await searchFor('quart ');

  expect(getQueries(server)).toEqual(['quart']);
});

test('a late reply does not replace newer suggestions', async () => {
  const { server } = await renderSearch();
  server.delayReplies(3000, { count: 1 });
  await searchFor('wall');
  await searchFor('moab');

  await advanceTime(3000);

  expect(getButton('Moab, UT, USA')).toBeVisible();
  expect(queryButton('Wall, SD, USA')).toBeNull();
});

test('a skeleton shows until the reply', async () => {
  const { server } = await renderSearch();
  server.delayReplies(3000);

  await searchFor('wall');

  expect(screen.getByRole('progressbar', { name: 'Searching towns' })).toBeVisible();
});

test.each([
  ['under 3 characters', ' wa ', 'Where are you headed?'],
  ['over 100 characters', 'a'.repeat(101), 'That’s too long for a town name'],
])('text %s sends nothing', async (description, text, expectedMessage) => {
  const { server } = await renderSearch();

  await searchFor(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getQueries(server)).toEqual([]);
});

test.each([
  ['xyzzy', 'No town by that name in the US or Canada. Try a nearby town.'],
  ['Tijuana', 'Coverage is US and Canada only'],
])('"%s" says: %s', async (text, expectedMessage) => {
  await renderSearch();

  await searchFor(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('"Try again" repeats a search that met a busy server', async () => {
  const { server } = await renderSearch();
  server.injectFault('unavailable', { count: 1 });
  await searchFor('moab');

  await press('Try again');

  expect(getButton('Moab, UT, USA')).toBeVisible();
});

test('recent towns return when the text is cleared', async () => {
  await renderWithRecentTown();
  await searchFor('moab');

  await press('Clear search');

  expect(screen.getByRole('heading', { name: 'Recent towns' })).toBeVisible();
  expect(getButton('Wall, SD, USA')).toBeVisible();
});

test('offline, a recent town still opens its saved stations', async () => {
  const app = await renderWithRecentTown();
  await app.setOnline(false);
  await searchFor('wal');
  expect(screen.getByText('No connection')).toBeVisible();

  await press('Wall, SD, USA');

  expect(getButton('Elk Creek Campground, Medium confidence')).toBeVisible();
});
