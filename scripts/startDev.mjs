import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment.mjs';

const {
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
  REACT_NATIVE_PACKAGER_HOSTNAME: lanHost = findLanAddress(),
  STATION_FIXTURE_PATH,
  // npm runs a script in the project's root, and puts the caller's directory here.
  INIT_CWD = '.',
} = process.env;

// Docker and VPN interfaces use the other private ranges more often than a home network does.
function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function assertServerInstalled() {
  const { error, status } = spawnSync('poetry', ['-C', 'server', 'run', 'dumpscout', '--help']);
  if (error) exitWithError('Poetry is not on PATH. Install it, then run: poetry -C server install');
  if (status !== 0) {
    exitWithError("The server's packages are not installed. Run: poetry -C server install");
  }
}

assertServerInstalled();

const apiUrl = `http://${lanHost}:${API_PORT}`;

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Metro)    http://${lanHost}:${METRO_PORT}
  API              ${apiUrl}

  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -C server run python -m dev --host 0.0.0.0 --port ${API_PORT}`,
      env: {
        PYTHONUNBUFFERED: '1',
        STATION_FIXTURE_PATH: STATION_FIXTURE_PATH && path.resolve(INIT_CWD, STATION_FIXTURE_PATH),
      },
    },
    {
      name: 'phone',
      command: `expo start --port ${METRO_PORT}`,
      env: {
        ...OFFLINE_EXPO_ENVIRONMENT,
        API_URL: apiUrl,
        APP_VARIANT: 'development',
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { ...OFFLINE_EXPO_ENVIRONMENT, BROWSER: 'none', EXPO_PUBLIC_API_PORT: API_PORT },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: ['auto'], padPrefix: true },
);

result.catch(() => process.exit(1));
