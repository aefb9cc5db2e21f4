import type { QueuedOperation } from '@/domain/operations';
import type { Schemas } from '@/services/api/client';

import {
  createJob,
  createRequest,
  createTruck,
  inviteColleague,
  type Account,
  type Job,
} from '../support/scenario';
import { createFaultCounts } from './support/faults';
import { createFaultyPhone, type FaultyPhone } from './support/faultyPhone';
import { createRandom } from './support/random';
import { startRestartableServer, type RestartableServer } from './support/restartableServer';
import { createSimulatedDriver, type ReportedTicket } from './support/simulatedDriver';

const SEED = process.env.FAULT_SEED ?? '1';
const TICKET_COUNT = Number(process.env.FAULT_TICKET_COUNT ?? 200);
const CONCURRENT_DRIVER_COUNT = 5;
// 100 loads take under 9 hours on the phone's clock, so they fit in one shift.
const TICKETS_PER_DRIVER = Math.min(100, Math.ceil(TICKET_COUNT / CONCURRENT_DRIVER_COUNT));
const TICKETS_PER_SERVER_RESTART = Math.min(250, Math.ceil(TICKET_COUNT / 3));
const RUN_TIMEOUT_MS = 300_000 + TICKET_COUNT * 1000;

const faultCounts = createFaultCounts();
const devices: FaultyPhone[] = [];
const reportedTickets: ReportedTicket[] = [];
const remainingOperations: QueuedOperation[] = [];
let serverRestartCount = 0;
let server: RestartableServer;
let storedTickets: Schemas['TicketOut'][];

async function assignDriver({ manager, project, dispatcher }: Job, truckNumber: string) {
  const driver = await inviteColleague(dispatcher, 'driver', `Driver ${truckNumber}`);
  const truck = await createTruck(dispatcher, truckNumber);
  const request = await createRequest(manager, project, dispatcher);
  const body = { requestId: request.id, truckId: truck.id, driverId: driver.user.id };
  await dispatcher.post('/assignments', body);
  return driver;
}

/** Hauls the loads from `firstLoadIndex` on. Each has its index as the scale ticket number. */
async function runShift(account: Account, firstLoadIndex: number) {
  const seed = `${SEED}:${firstLoadIndex}`;
  const device = createFaultyPhone(account, createRandom(`${seed}:faults`), faultCounts);
  const driver = createSimulatedDriver(device, createRandom(`${seed}:driver`));
  const endIndex = Math.min(firstLoadIndex + TICKETS_PER_DRIVER, TICKET_COUNT);
  devices.push(device);

  await driver.startShift();
  for (let loadIndex = firstLoadIndex; loadIndex < endIndex; loadIndex++) {
    reportedTickets.push(await driver.haulLoad(String(loadIndex)));
    if (reportedTickets.length % TICKETS_PER_SERVER_RESTART === 0) {
      await server.restart();
      serverRestartCount += 1;
    }
  }
  await driver.endShift();
  await device.finishUploads();
  remainingOperations.push(...device.phone.state.operations);
  device.phone.kill();
}

async function runShifts(job: Job) {
  const shifts: { account: Account; firstLoadIndex: number }[] = [];
  for (let loadIndex = 0; loadIndex < TICKET_COUNT; loadIndex += TICKETS_PER_DRIVER) {
    shifts.push({ account: await assignDriver(job, `T${loadIndex}`), firstLoadIndex: loadIndex });
  }
  // The workers share one iterator, so each shift runs once.
  const pendingShifts = shifts.values();
  const runWorker = async () => {
    for (const { account, firstLoadIndex } of pendingShifts)
      await runShift(account, firstLoadIndex);
  };
  await Promise.all(Array.from({ length: CONCURRENT_DRIVER_COUNT }, runWorker));
}

async function fetchTickets({ manager, project }: Job) {
  const tickets: Schemas['TicketOut'][] = [];
  const query = new URLSearchParams({ projectId: project.id, limit: '200' });
  for (;;) {
    const { items, nextCursor } = await manager.get(`/tickets?${query}`);
    tickets.push(...items);
    if (!nextCursor) return tickets;
    query.set('cursor', nextCursor);
  }
}

function convertToReportedForm(ticket: Schemas['TicketOut']) {
  const normalizeTime = (time: string | null) => time && new Date(time).toISOString();
  const { id, state, scaleTicketNumber, quantity, unit, notDumpedReason } = ticket;
  return {
    ...{ id, state, scaleTicketNumber, quantity, unit, notDumpedReason },
    hasPhoto: ticket.photoUrl !== null,
    arrivedLoadAt: normalizeTime(ticket.arrivedLoadAt),
    loadedAt: normalizeTime(ticket.loadedAt),
    arrivedDumpAt: normalizeTime(ticket.arrivedDumpAt),
    dumpedAt: normalizeTime(ticket.dumpedAt),
    closedAt: normalizeTime(ticket.closedAt),
  };
}

describe(`${TICKET_COUNT} loads under random faults, with seed ${SEED}`, () => {
  beforeAll(async () => {
    server = await startRestartableServer();
    const job = await createJob(server.url);
    await runShifts(job);
    storedTickets = await fetchTickets(job);
    console.info({ storedTicketCount: storedTickets.length, serverRestartCount, ...faultCounts });
  }, RUN_TIMEOUT_MS);

  afterAll(async () => {
    devices.forEach(({ phone }) => phone.kill());
    await server.stop();
  });

  test('every kind of fault occurs', () => {
    expect(Object.entries(faultCounts).filter(([, count]) => count === 0)).toEqual([]);
  });

  test('no ticket is lost', () => {
    const storedIds = new Set(storedTickets.map(({ id }) => id));

    expect(reportedTickets).toHaveLength(TICKET_COUNT);
    expect(reportedTickets.filter(({ id }) => !storedIds.has(id))).toEqual([]);
  });

  test('no load has a second ticket', () => {
    const reportedIds = new Set(reportedTickets.map(({ id }) => id));

    expect(
      storedTickets.map(convertToReportedForm).filter(({ id }) => !reportedIds.has(id)),
    ).toEqual([]);
  });

  test('each ticket keeps its times, quantity, photo and outcome', () => {
    const storedById = new Map(
      storedTickets.map((ticket) => [ticket.id, convertToReportedForm(ticket)]),
    );

    for (const ticket of reportedTickets) expect(storedById.get(ticket.id)).toEqual(ticket);
  });

  test('ticket numbers have no gap or repeat', () => {
    const numbers = storedTickets
      .map(({ number }) => number)
      .sort((first, second) => first - second);

    expect(numbers).toEqual(storedTickets.map((_, index) => index + 1));
  });

  test('every queue ends empty, with nothing that needs attention', () => {
    expect(remainingOperations).toEqual([]);
  });
});
