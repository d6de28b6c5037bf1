import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment.mjs';
import { PROJECT_DIRECTORY, startPythonModule } from './processes';

/** Global setup: exports the preview, serves it on a free port and sets PREVIEW_URL. */
export default async function servePreview() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dumpscout-preview-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', directory, 'dev'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const server = await startPythonModule(
    ['http.server', '0', '--bind', '127.0.0.1', '--protocol', 'HTTP/1.1', '--directory', directory],
    { readyPattern: /\((?<url>http:\S+)\)/ },
  );
  process.env.PREVIEW_URL = server.url;
  return server.stop;
}
