import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STARTUP_TIMEOUT_MS = 180_000;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilServing(url: string, child: ChildProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(`${url} did not start; exit code ${child.exitCode}.`);
    }
    await sleep(200);
  }
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

interface DevServerOptions {
  port?: number;
  flags?: string[];
  env?: Record<string, string>;
}

/** Starts the dev API, by default on a free port and a database that is dropped on `stop`. */
export async function startDevServer(options: DevServerOptions = {}) {
  const { port = await findFreePort(), flags = ['--temporary'], env } = options;
  const child = spawn(PYTHON, ['-m', 'dev.main', ...flags], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, PORT: String(port), ...env },
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilServing(`${url}/health`, child);
  return { url, port, stop: (signal?: NodeJS.Signals) => stopProcess(child, signal) };
}
