import { test as base, expect } from '@playwright/test';

import { Database } from './Database';
import { Device } from './Device';
import { Network } from './Network';
import { startPythonModule } from './processes';
import { TIME_ZONE } from './sharedConfig';

const API_STARTUP_TIMEOUT_MS = 180_000;

function startApi(stationFixturePath) {
  return startPythonModule(['dev', '--port', '0', '--temporary-database'], {
    readyPattern: /^(?=.*DATABASE_URL=(?<databaseUrl>\S+)\s)(?=.*running on (?<url>http:\S+) )/s,
    environment: {
      OVERPASS_URL: '',
      STATION_FIXTURE_PATH: stationFixturePath,
      TZ: TIME_ZONE,
      WRITE_RATE_LIMIT: '1000/minute',
    },
  });
}

/** Runs `callback` with a device on `page`, and fails the test on an uncaught error or a 404. */
async function runWithDevice(page, parameters, callback) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.on('response', (response) => {
    const isMissingFile = response.status() === 404 && !response.url().startsWith(parameters.api);
    if (isMissingFile) pageErrors.push(new Error(`The preview has no file ${response.url()}`));
  });
  const network = await Network.attach(page, parameters.api);
  await callback(new Device({ page, network, parameters }));
  expect(pageErrors, 'page errors').toEqual([]);
}

/** Each worker has an API and a database of its own, and each test starts from the seeds. */
export const test = base.extend({
  stationFixturePath: ['', { option: true, scope: 'worker' }],
  previewParameters: [{}, { option: true }],

  api: [
    async ({ stationFixturePath }, provide) => {
      const api = await startApi(stationFixturePath);
      await provide(api);
      await api.stop();
    },
    { scope: 'worker', timeout: API_STARTUP_TIMEOUT_MS },
  ],

  database: [
    async ({ api }, provide) => {
      const database = await Database.connect(api.databaseUrl);
      await provide(database);
      await database.disconnect();
    },
    { scope: 'worker' },
  ],

  seededDatabase: [
    ({ database }, provide) => database.restoreSeeds().then(provide),
    { auto: true },
  ],

  async device({ page, api, previewParameters }, provide) {
    await runWithDevice(page, { api: api.url, ...previewParameters }, provide);
  },

  /** A second traveler's phone, with its own storage and so its own deviceId. */
  async otherDevice({ browser, api }, provide) {
    const context = await browser.newContext();
    await runWithDevice(await context.newPage(), { api: api.url }, provide);
    await context.close();
  },
});

export { expect };
