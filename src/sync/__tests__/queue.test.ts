import { filterByKind, partitionQueue } from '@/domain/operations';
import { ApiError } from '@/services/api/errors';

import { FILL, moveNorth } from '../../../test/factories/driver';
import { createUser } from '../../../test/factories/users';
import { FakeDriverApi } from '../../../test/fakes/driverApi';
import { startFakeShift } from '../../../test/support/fakeDriverShift';
import { waitUntil } from '../../../test/support/waitUntil';

const FAST_RETRY = { minRetryDelayMs: 5, maxRetryDelayMs: 20 };
const ROAD = moveNorth(FILL, 2000);

function refuseQuantity(server: FakeDriverApi, quantity: string) {
  server.reply('POST /tickets', (request) =>
    (request.body as { quantity: string }).quantity === quantity
      ? new Response('{"code":"over_capacity"}', { status: 422 })
      : server.createTicket(request),
  );
}

async function startShiftWithRefusedLoad() {
  const { phone, server } = await startFakeShift();
  refuseQuantity(server, '26.00');
  const ticket = await phone.haulLoad({ quantityText: '26' });
  await phone.engine.refresh();
  return { phone, server, ticket, operationId: `${ticket.id}-load` };
}

test('a ticket filed offline arrives once, with its own times', async () => {
  const { phone, server } = await startFakeShift();
  phone.isOffline = true;
  const ticket = await phone.haulLoad();
  phone.now += 3_600_000;

  phone.isOffline = false;
  phone.connectivity.setOnline(true);
  await waitUntil(() => phone.state.operations.length === 0);

  expect(server.work.tickets).toMatchObject([{ ...ticket, state: 'submitted' }]);
});

test('a request carries its operation id and the time of the phone', async () => {
  const { phone, server } = await startFakeShift();
  const draft = phone.createDraft();

  await phone.engine.submitLoad(draft);
  await phone.engine.refresh();

  const headers = server.requests[0]?.headers;
  expect(headers?.get('Operation-Id')).toBe(`${draft.ticketId}-load`);
  expect(headers?.get('Device-Time')).toBe(new Date(phone.now).toISOString());
});

test('the fresh fix and the tickets go before old pings', async () => {
  const { phone, server } = await startFakeShift();
  phone.isOffline = true;
  await phone.stayAt(ROAD, 480 * 60);
  const [first, second] = [await phone.haulLoad(), await phone.haulLoad()];
  await phone.stayAt(ROAD, 5);
  await phone.engine.refresh();

  await phone.reconnect();

  expect(server.getPostedRoutes().slice(0, 6)).toEqual([
    'POST /pings',
    'POST /tickets',
    `POST /tickets/${first.id}/dump`,
    'POST /tickets',
    `POST /tickets/${second.id}/dump`,
    'POST /pings',
  ]);
  expect(server.requests[0]?.body).toMatchObject({
    pings: [{ recordedAt: new Date(phone.now).toISOString() }],
  });
  expect(server.getPings()).toHaveLength(481);
});

test('pings wait for the start of their shift', async () => {
  const { phone, server } = await startFakeShift();
  await phone.engine.endShift();
  await phone.engine.refresh();
  server.refuse('POST /assignments/assignment-1/start', 503, 'unavailable');
  phone.now += 1000;

  await phone.engine.startShift('assignment-1');
  await phone.stayAt(ROAD, 5);
  await phone.engine.refresh();

  expect(server.getPings()).toEqual([]);
  expect(filterByKind(phone.state.operations, 'pings')).toHaveLength(1);
});

test.each([
  ['an HTML page', () => new Response('<html>Wi-Fi sign-in</html>')],
  ['JSON without the operation id', () => new Response('{}')],
  ['a 403 page', () => new Response('<html>Blocked</html>', { status: 403 })],
])('a ticket that a Wi-Fi portal answers with %s stays queued', async (_, createResponse) => {
  const { phone, server } = await startFakeShift();
  server.reply('POST /tickets', createResponse);

  await phone.engine.submitLoad(phone.createDraft());
  await phone.engine.refresh();

  expect(partitionQueue(phone.state.operations).waiting).toMatchObject([{ kind: 'load' }]);
});

test('a hung request is retried unprompted, and a refused ticket blocks no other', async () => {
  const server = new FakeDriverApi();
  let hasHung = false;
  const { phone } = await startFakeShift(
    {
      ...FAST_RETRY,
      requestTimeoutMs: 300,
      fetch(request, { signal }) {
        if (hasHung || !request.url.endsWith('/tickets')) return server.fetch(request);
        hasHung = true;
        return new Promise((_, reject) => signal?.addEventListener('abort', reject));
      },
    },
    server,
  );
  refuseQuantity(server, '26.00');

  const first = await phone.haulLoad();
  const refused = await phone.haulLoad({ quantityText: '26' });
  const third = await phone.haulLoad();
  await waitUntil(() => partitionQueue(phone.state.operations).waiting.length === 0);

  expect(server.work.tickets).toMatchObject([third, first]);
  expect(phone.state.operations).toMatchObject([
    { kind: 'load', ticketId: refused.id, refusal: { status: 422, code: 'over_capacity' } },
    { kind: 'dump', ticketId: refused.id },
  ]);
});

test('a ticket outlasts 500, 429 and 401, and is sent after the next sign-in', async () => {
  const { phone, server } = await startFakeShift(FAST_RETRY);
  const statuses = [500, 429, 401];
  server.reply('POST /tickets', (request) => {
    const status = statuses.shift();
    return status ? new Response('{"code":"failure"}', { status }) : server.createTicket(request);
  });

  await phone.engine.submitLoad(phone.createDraft());
  await waitUntil(() => phone.session.store.getState().status === 'signedOut');
  await phone.signIn('token-2', createUser('driver'));

  expect(server.getBodies('POST /tickets')).toHaveLength(4);
  expect(server.work.tickets).toHaveLength(1);
  expect(phone.state.operations).toEqual([]);
});

test('another user of the phone neither sees nor sends a queued ticket', async () => {
  const { phone, server } = await startFakeShift();
  phone.isOffline = true;
  await phone.haulLoad();
  await phone.session.endSession();
  phone.isOffline = false;

  await phone.signIn('token-2', createUser('driver', { id: 'driver-2' }));

  expect(phone.state).toMatchObject({ operations: [], work: { tickets: [] } });
  expect(server.getBodies('POST /tickets')).toEqual([]);
});

test('a load whose reply was lost is sent again, and its dump follows', async () => {
  const { phone, server } = await startFakeShift();
  server.reply('POST /tickets', (request) => {
    server.createTicket(request);
    throw new TypeError('Connection reset');
  });
  const ticket = await phone.haulLoad();
  await phone.engine.refresh();

  server.acceptEverything();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([{ ...ticket, state: 'submitted' }]);
});

test('a server error on pings does not hold back a ticket', async () => {
  const { phone, server } = await startFakeShift();
  server.refuse('POST /pings', 500, 'failure');
  await phone.stayAt(ROAD, 5);

  const ticket = await phone.haulLoad();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([ticket]);
});

test('the load after a refused dump names the ticket that is still open', async () => {
  const { phone, server } = await startFakeShift();
  const first = phone.createDraft();
  await phone.engine.submitLoad(first);
  await phone.engine.refresh();
  server.refuse(`POST /tickets/${first.ticketId}/dump`, 422, 'invalid_site');
  await phone.engine.completeDump();

  await phone.haulLoad();
  await phone.engine.refresh();

  expect(server.getBodies('POST /tickets')[1]).toMatchObject({ previousTicketId: first.ticketId });
});

test('a corrected load keeps its times and releases its dump', async () => {
  const { phone, server, ticket, operationId } = await startShiftWithRefusedLoad();
  phone.now += 600_000;

  await phone.engine.correctLoad(operationId, phone.createDraft({ quantityText: '16' }));
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([{ ...ticket, quantity: '16.00' }]);
});

test('a corrected load waits until a later open ticket is dumped', async () => {
  const { phone, server, operationId } = await startShiftWithRefusedLoad();
  await phone.engine.submitLoad(phone.createDraft());
  await phone.engine.refresh();

  await phone.engine.correctLoad(operationId, phone.createDraft());
  await phone.engine.refresh();
  expect(server.work.tickets).toHaveLength(1);

  await phone.engine.completeDump();
  await phone.engine.refresh();
  expect(server.work.tickets).toMatchObject([{ state: 'submitted' }, { state: 'submitted' }]);
});

test('discarding a refused load also discards its dump', async () => {
  const { phone, operationId } = await startShiftWithRefusedLoad();

  await phone.engine.discardOperation(operationId);
  await phone.restart();

  expect(phone.state).toMatchObject({ operations: [], work: { tickets: [] } });
});

test('a removed driver uploads the queue, reads nothing, and then loses the token', async () => {
  const { phone, server } = await startFakeShift();
  phone.isOffline = true;
  const ticket = await phone.haulLoad();
  phone.session.handleUnauthorized('token-1', new ApiError(401, 'account_removed'));

  await phone.reconnect();

  expect(server.work.tickets).toMatchObject([ticket]);
  expect(server.requests.filter(({ route }) => route.startsWith('GET'))).toEqual([]);
  expect(phone.session.store.getState().lateUpload).toBeNull();
});

describe('photos', () => {
  async function submitLoadWithPhoto() {
    const { phone, server } = await startFakeShift();
    phone.isOffline = true;
    const draft = phone.createDraft();
    await phone.engine.addPhoto(draft);
    await phone.engine.submitLoad({ ...draft, photoName: 'photo-1.jpg' });
    await phone.engine.completeDump();
    return { phone, server, ticketId: draft.ticketId };
  }

  test('a photo is uploaded after the load and the dump, and then deleted', async () => {
    const { phone, server, ticketId } = await submitLoadWithPhoto();

    await phone.reconnect();

    expect(server.getPostedRoutes()).toEqual([
      'POST /tickets',
      `POST /tickets/${ticketId}/dump`,
      `POST /tickets/${ticketId}/photo`,
    ]);
    expect(phone.photos.files.size).toBe(0);
  });

  test('a missing photo needs attention, and its ticket arrives', async () => {
    const { phone, server } = await submitLoadWithPhoto();
    phone.photos.files.clear();

    await phone.reconnect();

    expect(server.work.tickets).toMatchObject([{ state: 'submitted' }]);
    expect(phone.state.operations).toMatchObject([{ refusal: { code: 'photo_missing' } }]);
  });
});
