import StationSummary from '../../components/station/StationSummary';
import { MINUTE_MS } from '../../helpers/dates';
import { createStation } from '../support/factories';
import { fakeViews } from '../support/fakeViews';
import { advanceTime, renderApp } from '../support/renderApp';
import { panMap, press, typeText } from '../support/userActions';

// The real component, wrapped to count its renders. It is the content of each row and of the card.
jest.mock('../../components/station/StationSummary', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/station/StationSummary').default),
}));

const getUnique = (titles) => [...new Set(titles)].sort();

/** Returns the titles of the rows and the labels of the markers rendered since the last call. */
function takeRenders() {
  const renders = {
    rows: getUnique(StationSummary.mock.calls.map(([{ result }]) => result.station.title)),
    markers: getUnique(fakeViews.MapMarker.mock.calls.map(([{ label }]) => label.split(',')[0])),
  };
  StationSummary.mockClear();
  fakeViews.MapMarker.mockClear();
  return renders;
}

// A tablet shows rows and pins together. C and D share a cluster.
beforeEach(async () => {
  await renderApp({
    windowSize: { width: 768, height: 1024 },
    stations: [
      createStation({ title: 'A' }),
      createStation({ id: 'node/2', title: 'B', lat: 44.2 }),
      createStation({ id: 'node/3', title: 'C', lat: 44.35 }),
      createStation({ id: 'node/4', title: 'D', lat: 44.351 }),
    ],
  });
});

test('the first results render every row and marker', () => {
  expect(takeRenders()).toEqual({
    rows: ['A', 'B', 'C', 'D'],
    markers: expect.arrayContaining(['2 stations', 'A', 'B']),
  });
});

test('selecting a pin renders only its row and pin', async () => {
  takeRenders();

  await press('B, Medium confidence');

  expect(takeRenders()).toEqual({ rows: ['B'], markers: ['B'] });
});

test('typing in the search renders no row or marker', async () => {
  await press('Search a town');
  takeRenders();

  await typeText('Town name', 'wall');
  await advanceTime(1000);

  expect(takeRenders()).toEqual({ rows: [], markers: [] });
});

test('panning renders no row or marker', async () => {
  await panMap({ lat: 44.08, lon: -103.23 }, 1);
  takeRenders();

  await panMap({ lat: 44.3, lon: -103.5 }, 1);

  expect(takeRenders()).toEqual({ rows: [], markers: [] });
});

test('a tick of the clock renders no row or marker', async () => {
  takeRenders();

  await advanceTime(MINUTE_MS);

  expect(takeRenders()).toEqual({ rows: [], markers: [] });
});
