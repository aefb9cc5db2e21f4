import { spawn } from 'node:child_process';

import { findFreePort, REPOSITORY_ROOT, stopProcess, waitUntilServing } from '../support/processes';

/** Serves the browser preview, unless PREVIEW_URL names one that is already running. */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) return;
  const port = await findFreePort();
  const expoArguments = ['start', 'dev', '--dev-client', '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const previewUrl = `http://localhost:${port}`;
  await waitUntilServing(previewUrl, expo);

  // The first request builds the bundle, which would otherwise count against a test's timeout.
  const page = await (await fetch(previewUrl)).text();
  await (await fetch(previewUrl + /<script src="([^"]+)"/.exec(page)?.[1])).arrayBuffer();

  process.env.PREVIEW_URL = previewUrl;
  return () => stopProcess(expo);
}
