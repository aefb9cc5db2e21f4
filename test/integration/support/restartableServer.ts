import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createMutex } from '@/utils/mutex';

import { findFreePort, PYTHON, SERVER_DIRECTORY, waitUntilServing } from '../../support/processes';

const SERVER_ENV = {
  // A killed process always leaves its semaphores to the resource tracker.
  PYTHONWARNINGS: 'ignore:resource_tracker',
  // A driver signs in again after each injected 401.
  CODE_REQUESTS_PER_EMAIL_PER_10_MINUTES: '100000',
  CODE_REQUESTS_PER_EMAIL_PER_DAY: '100000',
  CODE_REQUESTS_PER_ADDRESS_PER_10_MINUTES: '100000',
};

/** Starts the dev API on a free port and a temporary database, which `restart` both keeps. */
export async function startRestartableServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const supervisor = spawn(PYTHON, ['-m', 'dev.supervisor'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, ...SERVER_ENV, PORT: String(port) },
  });
  const runExclusively = createMutex();
  await waitUntilServing(`${url}/health`, supervisor);

  /** Kills the API with SIGKILL, and resolves when its successor answers. */
  async function restart() {
    supervisor.stdin.write('\n');
    await once(supervisor.stdout, 'data');
    await waitUntilServing(`${url}/health`, supervisor);
  }

  async function stop() {
    supervisor.stdin.end();
    await once(supervisor, 'exit');
  }

  return { url, restart: () => runExclusively(restart), stop: () => runExclusively(stop) };
}

export type RestartableServer = Awaited<ReturnType<typeof startRestartableServer>>;
