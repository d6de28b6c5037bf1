import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's own, so it repeats those that make background requests.
const DISABLED_FEATURES = [
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Even headless, these render two address bar pages per window, which slows every test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** The browser's and the server's, so that the samples have their stated ages. */
export const TIME_ZONE = 'America/Denver';

export const TABLET_VIEWPORT = { width: 1024, height: 768 };

export const sharedConfig = {
  globalSetup: path.join(__dirname, 'servePreview.js'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    },
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
};
