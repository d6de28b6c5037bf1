import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { sharedConfig } from './support/sharedConfig';

// npm runs a script in the project's root, and puts the caller's directory in INIT_CWD.
const { STATION_FIXTURE_PATH, INIT_CWD = '.' } = process.env;
const stationFixturePath = STATION_FIXTURE_PATH ? path.resolve(INIT_CWD, STATION_FIXTURE_PATH) : '';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig(sharedConfig, {
  testDir: 'screenshots',
  testMatch: stationFixturePath ? 'realData.spec.js' : 'states.spec.js',
  outputDir: '../test-results/screenshots',
  timeout: 240_000,
  use: { deviceScaleFactor: 2, stationFixturePath },
  projects: [
    { name: '390x844', use: PHONE },
    { name: '320x568', use: SMALL_PHONE },
    { name: '390x844-large-text', use: { ...PHONE, previewParameters: { textScale: 2 } } },
  ],
});
