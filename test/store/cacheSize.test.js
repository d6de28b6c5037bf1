import { createStation } from '../support/factories';
import { startStore } from '../support/startStore';

const MAX_STORED_BYTES = 1_500_000;
// Quotes are escaped twice in storage, and an emoji takes 4 bytes: about 10 KB per station.
const DESCRIPTION = '"é🚐'.repeat(1000);

const getCenter = (lat) => ({ lat, lon: -100 });
const getStoredBytes = (app) => Buffer.byteLength(app.phone.storage.values['persist:stationCache']);

function createStationsAt(lat, count) {
  return Array.from({ length: count }, (_, index) =>
    createStation({
      id: `node/${lat * 1000 + index}`,
      ...getCenter(lat + index / 1000),
      description: DESCRIPTION,
    }),
  );
}

/** Two of the three areas fit in the cache. */
function startWithThreeAreas() {
  return startStore({ stations: [40, 42, 44].flatMap((lat) => createStationsAt(lat, 60)) });
}

async function countSavedStations(app, lat) {
  await app.setOnline(false);
  await app.searchAround(getCenter(lat));
  return app.getResultIds().length;
}

test('the stored cache stays under 1.5 MB over several areas', async () => {
  const app = await startWithThreeAreas();

  for (const lat of [40, 42, 44]) await app.searchAround(getCenter(lat));

  expect(getStoredBytes(app)).toBeLessThan(MAX_STORED_BYTES);
  expect(await countSavedStations(app, 42)).toBe(60);
});

test('the least recently used area is evicted', async () => {
  const app = await startWithThreeAreas();
  for (const lat of [40, 42]) await app.searchAround(getCenter(lat));
  await countSavedStations(app, 40);
  await app.setOnline(true);

  await app.searchAround(getCenter(44));

  expect(await countSavedStations(app, 40)).toBe(60);
  expect(await countSavedStations(app, 42)).toBe(0);
});

test('one reply over the limit keeps its nearest stations', async () => {
  const app = await startStore({ stations: createStationsAt(40, 200) });

  await app.searchAround(getCenter(40));

  expect(getStoredBytes(app)).toBeLessThan(MAX_STORED_BYTES);
  expect(app.getResultIds().slice(0, 2)).toEqual(['node/40000', 'node/40001']);
});
