import { createSocketRealtime } from '@/services/realtime/socketRealtime';
import type { Realtime } from '@/services/realtime/types';

import { createJob, startShift, type Job } from '../support/scenario';
import { sendStatus } from '../support/trucks';
import { waitUntil } from '../support/waitUntil';
import { startRestartableServer, type RestartableServer } from './support/restartableServer';

let server: RestartableServer;
let realtime: Realtime;

beforeAll(async () => {
  server = await startRestartableServer();
  realtime = createSocketRealtime(server.url);
}, 240_000);

afterAll(async () => {
  realtime.disconnect();
  await server.stop();
});

/** Changes the status until its event arrives, since the adapter does not report a finished join. */
async function waitForStatusEvent(job: Job, status: string) {
  let isReceived = false;
  const unsubscribe = realtime.onEvent<{ status: string }>('truck:status', (event) => {
    isReceived ||= event.status === status;
  });
  await waitUntil(async () => {
    await sendStatus(job, 'en_route');
    await sendStatus(job, status);
    return isReceived;
  });
  unsubscribe();
}

test('after a server restart the socket reconnects and receives its project again', async () => {
  const job = await createJob(server.url);
  await startShift(job);
  const connectionStates: boolean[] = [];
  realtime.onConnectionChange((isConnected) => connectionStates.push(isConnected));
  realtime.connect(job.manager.token);
  realtime.joinProject(job.project.id);
  await waitForStatusEvent(job, 'on_site');

  await server.restart();

  await waitForStatusEvent(job, 'dumping');
  expect(connectionStates).toEqual([true, false, true]);
}, 240_000);
