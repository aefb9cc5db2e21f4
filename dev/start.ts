/** `npm run dev`: prepares the database, then runs the API, the truck simulator and Expo. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { TEST_ROLES } from './testRoles';

const RUN_PYTHON_MODULE = 'poetry -C server run python -m';

const apiPort = process.env.PORT ?? '8000';
const expoPort = process.env.RCT_METRO_PORT ?? '8081';

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const { status } = spawnSync(`${RUN_PYTHON_MODULE} dev.databases`, {
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) process.exit(1);

const host = findLanHost();
const apiUrl = process.env.PUBLIC_URL ?? `http://${host}:${apiPort}`;
console.log(`
  Browser preview    http://localhost:${expoPort}
  Development build  http://${host}:${expoPort}
  API                ${apiUrl}
  Test logins        ${TEST_ROLES.map((role) => `${role}@example.com`).join(', ')}
                     Tap one on the sign-in screen. Mailed codes appear in this log.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${RUN_PYTHON_MODULE} dev.main --host 0.0.0.0 --seed`,
      env: { PORT: apiPort, PUBLIC_URL: apiUrl },
    },
    { name: 'trucks', command: `${RUN_PYTHON_MODULE} dev.simulator`, env: { PORT: apiPort } },
    {
      name: 'expo',
      command: `expo start dev --dev-client --port ${expoPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      // Expo needs the terminal for its QR code and its key commands.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: 'auto' },
);
result.catch(() => (process.exitCode = 1));
