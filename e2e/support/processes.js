import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Runs a module in the server's Python environment, and resolves once its output matches
 * `readyPattern`. The result has the pattern's named groups and `stop`.
 */
export async function startPythonModule(moduleArguments, { readyPattern, environment }) {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-u', '-m', ...moduleArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const closing = once(child, 'close');
  // Covers an exit that skips teardown, such as after a timeout during startup.
  process.once('exit', () => child.kill());

  let output = '';
  const readiness = new Promise((resolve) => {
    function readChunk(chunk) {
      output += chunk;
      const match = readyPattern.exec(output);
      if (match) resolve(match.groups);
    }
    child.stdout.on('data', readChunk);
    child.stderr.on('data', readChunk);
  });

  const groups = await Promise.race([readiness, closing.then(() => null)]);
  if (!groups) {
    throw new Error(`python -m ${moduleArguments[0]} exited with ${child.exitCode}:\n${output}`);
  }

  async function stop() {
    child.kill();
    await closing;
  }
  return { ...groups, stop };
}
