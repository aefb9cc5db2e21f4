import { filterByKind } from '@/domain/operations';
import { countPings } from '@/domain/pingChunks';

import { DriverPhone } from '../support/driverPhone';
import { haulOfflineShift } from '../support/offlineShift';
import { startDevServer } from '../support/processes';
import { createJob, LOAD_SITE } from '../support/scenario';
import { waitUntil } from '../support/waitUntil';

let server: Awaited<ReturnType<typeof startDevServer>>;
let phone: DriverPhone;

beforeAll(async () => {
  server = await startDevServer();
}, 240_000);
afterEach(() => phone.kill());
afterAll(() => server.stop());

async function signInDriver(startedHoursAgo: number, fetchReply = fetch) {
  const job = await createJob(server.url);
  phone = new DriverPhone({
    apiUrl: server.url,
    fetch: fetchReply,
    now: Date.now() - startedHoursAgo * 3_600_000,
  });
  await phone.signIn(job.driver.token, job.driver.user);
  const listTickets = async () =>
    (await job.manager.get(`/tickets?projectId=${job.project.id}`)).items;
  return { job, listTickets };
}

function getTimes({ id, loadedAt, dumpedAt }: Record<'id' | 'loadedAt' | 'dumpedAt', string>) {
  return [id, Date.parse(loadedAt), Date.parse(dumpedAt)];
}

test('a whole offline shift with a restart arrives once, verified, with its own times', async () => {
  const { job, listTickets } = await signInDriver(12);
  const tickets = await haulOfflineShift(phone, job.assignment.id, 22);
  await phone.restart();
  expect(countPings(filterByKind(phone.state.operations, 'pings'))).toBeGreaterThan(2000);

  phone.now = Date.now();
  await phone.reconnect();
  await waitUntil(() => phone.state.operations.length === 0);

  expect((await listTickets()).reverse().map(getTimes)).toEqual(tickets.map(getTimes));
  // The server checks the tickets again after it has acknowledged the late pings.
  await waitUntil(async () =>
    (await listTickets()).every(({ isVerified }: { isVerified: boolean }) => isVerified),
  );
}, 180_000);

test('a load whose reply was lost becomes one submitted ticket', async () => {
  let isReplyLost = true;
  const { job, listTickets } = await signInDriver(1, async (request, init) => {
    const response = await fetch(request, init);
    if (isReplyLost && response.url.endsWith('/tickets')) throw new TypeError('Connection reset');
    return response;
  });
  await phone.engine.startShift(job.assignment.id);
  const ticket = await phone.haulLoad();
  await phone.engine.refresh();

  isReplyLost = false;
  await phone.engine.refresh();

  expect((await listTickets()).map(getTimes)).toEqual([getTimes(ticket)]);
});

test('a removed driver delivers the tickets that were still on the phone', async () => {
  const { job, listTickets } = await signInDriver(1);
  phone.isOffline = true;
  await phone.engine.startShift(job.assignment.id);
  await phone.driveTo(LOAD_SITE);
  const ticket = await phone.haulLoad();
  await job.dispatcher.post(`/users/${job.driver.user.id}/remove`);

  phone.isOffline = false;
  await phone.session.refreshUser();
  await phone.engine.refresh();

  expect((await listTickets()).map(getTimes)).toEqual([getTimes(ticket)]);
  expect(phone.session.store.getState()).toMatchObject({ status: 'signedOut', lateUpload: null });
});
