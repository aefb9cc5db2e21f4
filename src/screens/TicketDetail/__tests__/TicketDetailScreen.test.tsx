import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TicketDetail } from '@/hooks/useTickets';
import type { User } from '@/store/session';

import { createTicket, createTicketDetail } from '../../../../test/factories/tickets';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { TicketDetailScreen } from '../TicketDetailScreen';

const APPROVE_ROUTE = 'POST /tickets/ticket-1/approve';
const DISPUTE_ROUTE = 'POST /tickets/ticket-1/dispute';
const OVERLAP = {
  requiresOverlapConfirmation: true,
  overlappingTickets: [createTicket({ id: 'ticket-2', number: 1084, state: 'approved' })],
};

async function renderTicket(overrides: Partial<TicketDetail> = {}, role: User['role'] = 'manager') {
  const server = new FakeApi()
    .setRecords('/tickets', [createTicketDetail(overrides)])
    .reply(APPROVE_ROUTE, createTicket({ state: 'approved' }))
    .reply(DISPUTE_ROUTE, createTicket({ state: 'disputed' }));
  await renderScreen(TicketDetailScreen, {
    server,
    user: createUser(role),
    params: { ticketId: 'ticket-1' },
  });
  await screen.findByText('Ticket #1085');
  return server;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('times are shown in project time', async () => {
  await renderTicket();
  expect(screen.getByText(/^8:52\sAM$/)).toBeOnTheScreen();
});

test('an arrival that an office entry did not give is a dash', async () => {
  await renderTicket({ waitSeconds: null });
  expect(screen.queryByText(/^8:46\sAM$/)).toBeNull();
  expect(screen.getByText('–')).toBeOnTheScreen();
});

test('an invoiced ticket opens its invoice', async () => {
  const invoice = { id: 'invoice-1', number: 'INV-0007', state: 'issued' } as const;
  const { onNavigate } = await renderScreen(TicketDetailScreen, {
    server: new FakeApi().setRecords('/tickets', [
      createTicketDetail({ state: 'invoiced', invoice }),
    ]),
    params: { ticketId: 'ticket-1' },
  });
  fireEvent.press(await screen.findByText('Invoice INV-0007'));
  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'InvoiceDetail',
    params: { invoiceId: 'invoice-1' },
  });
});

test('a flag is worded as a fact', async () => {
  await renderTicket({
    flags: [
      { code: 'off_site', stage: 'dump', siteName: 'North Fill', distanceM: 420, source: 'point' },
    ],
  });
  expect(screen.getByText('Dumped 420 m outside North Fill')).toBeOnTheScreen();
});

test('a record that no longer matches its signature is not shown as verified', async () => {
  await renderTicket({ signature: { ...createTicketDetail().signature, status: 'altered' } });
  expect(screen.getByText('This ticket no longer matches its signed record')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});

test.each(['=SUM(A1)', '<img src="file:x">', 'Señal 3/4"'])(
  'the material %s is shown as typed',
  async (material) => {
    await renderTicket({ material });
    expect(screen.getByText(`${material} · Truck 214`)).toBeOnTheScreen();
  },
);

test('approving names the version that the reviewer saw', async () => {
  const server = await renderTicket();
  pressButton('Approve');
  await waitFor(() =>
    expect(server.getBodies(APPROVE_ROUTE)).toEqual([
      { expectedVersion: 2, confirmOverlap: false },
    ]),
  );
});

test('losing a race to another reviewer is explained', async () => {
  const server = await renderTicket();
  server.refuse(APPROVE_ROUTE, 409, 'ticket_changed');
  pressButton('Approve');
  expect(await screen.findByText(/Someone else just changed this ticket/)).toBeOnTheScreen();
});

test('a dispute without a note is not sent', async () => {
  const server = await renderTicket();
  pressButton('Dispute');
  pressButton('Dispute ticket');
  await screen.findByText('Add a note, so the fleet knows what’s wrong.');
  expect(server.getBodies(DISPUTE_ROUTE)).toEqual([]);
});

test('a failed dispute keeps its note', async () => {
  const server = await renderTicket();
  server.fail(DISPUTE_ROUTE);
  pressButton('Dispute');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Short load');
  pressButton('Dispute ticket');
  await screen.findByText('Try again');
  expect(screen.getByDisplayValue('Short load')).toBeOnTheScreen();
});

test('approving a load that was not dumped says that it is paid in full', async () => {
  const server = await renderTicket({ dumpedAt: null, closedAt: '2026-09-07T14:30:00Z' });
  pressButton('Approve');
  expect(
    screen.getByText(/pays it as a full load, and its hours end at 9:30\sAM/),
  ).toBeOnTheScreen();
  expect(server.getBodies(APPROVE_ROUTE)).toEqual([]);
});

test('an overlapping ticket is approved once both are confirmed real', async () => {
  const server = await renderTicket(OVERLAP);
  pressButton('Approve');
  pressButton('Both are real, approve');
  await waitFor(() =>
    expect(server.getBodies(APPROVE_ROUTE)).toMatchObject([{ confirmOverlap: true }]),
  );
});

test('an overlapping ticket can be disputed as a duplicate', async () => {
  const server = await renderTicket(OVERLAP);
  pressButton('Approve');
  pressButton('Dispute as a duplicate');
  await waitFor(() =>
    expect(server.getBodies(DISPUTE_ROUTE)).toMatchObject([{ note: 'Duplicate of ticket #1084.' }]),
  );
});

test('a dispatcher replies to a dispute', async () => {
  const server = await renderTicket({ state: 'disputed', disputeNote: 'Short load' }, 'dispatcher');
  server.reply('POST /tickets/ticket-1/reply', createTicket());
  pressButton('Reply');
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'See the scale slip');
  pressButton('Send reply');
  await waitFor(() =>
    expect(server.getBodies('POST /tickets/ticket-1/reply')).toEqual([
      { note: 'See the scale slip' },
    ]),
  );
});

test.each([
  ['a driver', {}, 'driver'],
  ['a dispatcher', {}, 'dispatcher'],
  ['a manager, once it is invoiced,', { state: 'invoiced' }, 'manager'],
] as const)('%s cannot change the ticket', async (_description, overrides, role) => {
  await renderTicket(overrides, role);
  expect(screen.queryByText(/^(Approve|Dispute|Correct ticket)$/)).toBeNull();
});
