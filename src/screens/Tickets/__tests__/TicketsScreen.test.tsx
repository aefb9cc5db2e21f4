import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Ticket } from '@/hooks/useTickets';

import { createTicket } from '../../../../test/factories/tickets';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { TicketsScreen } from '../TicketsScreen';

const TOTALS = { loadCount: 2, tons: '36.20', cubicYards: '0.00' };

function renderTickets(tickets: Ticket[], user = createUser('manager')) {
  const server = new FakeApi()
    .setRecords('/projects', [])
    .setRecords('/tickets', tickets)
    .reply('GET /tickets/counts', { submitted: tickets.length, verified: tickets.length })
    .reply('GET /tickets/day-totals', {
      items: [{ workDate: '2026-09-07', ...TOTALS }],
      nextCursor: null,
    })
    .reply('GET /tickets/filter-options', { fleets: [], trucks: [] });
  return renderScreen(TicketsScreen, { server, user, params: { projectId: 'project-1' } });
}

function createTickets(ticketCount: number) {
  return Array.from({ length: ticketCount }, (_, index) =>
    createTicket({ id: `ticket-${index + 1}`, number: index + 1 }),
  );
}

function getLastListQuery(server: FakeApi) {
  return Object.fromEntries(
    server.requests.findLast(({ route }) => route === 'GET /tickets')?.query ?? [],
  );
}

test('a day shows the server’s totals', async () => {
  await renderTickets(createTickets(2));
  expect(await screen.findByText('2 loads · 36.2 tons')).toBeOnTheScreen();
});

test('a project without tickets says where they come from', async () => {
  await renderTickets([]);
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

test('a ticket:changed event adds the new ticket', async () => {
  const { server, services } = await renderTickets(createTickets(1));
  await screen.findByText('#0001 · Truck 214');
  server.setRecords('/tickets', createTickets(2));
  act(() => services.realtime.replayEvents(['ticket:changed', { projectId: 'project-1' }]));
  expect(await screen.findByText('#0002 · Truck 214')).toBeOnTheScreen();
});

test('a driver is offered neither office entry nor bulk approval', async () => {
  await renderTickets(createTickets(1), createUser('driver'));
  await screen.findByText('#0001 · Truck 214');
  expect(screen.queryByRole('button', { name: /Enter a ticket|^Approve/ })).toBeNull();
});

test('a search covers every state', async () => {
  const { server } = await renderTickets(createTickets(1));
  fireEvent.press(screen.getByLabelText('Search'));
  fireEvent.changeText(screen.getByLabelText('Ticket or scale ticket number'), ' #0912 ');
  await waitFor(() =>
    expect(getLastListQuery(server)).toEqual({ projectId: 'project-1', search: '#0912' }),
  );
});

test('the flagged filter reaches the server', async () => {
  const { server } = await renderTickets(createTickets(1));
  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(screen.getByText('Flagged only'));
  await waitFor(() => expect(getLastListQuery(server)).toMatchObject({ flagged: 'true' }));
});

test('bulk approval sends the tickets that were counted, not one that arrived since', async () => {
  const { server, runtime } = await renderTickets(createTickets(2));
  server
    .reply('GET /tickets/verified', { ...TOTALS, ticketIds: ['ticket-1', 'ticket-2'] })
    .reply('POST /tickets/bulk-approval', { approvedCount: 2, skippedCount: 0 });
  fireEvent.press(await screen.findByText('Approve 2 verified tickets'));
  await screen.findByText(/These passed every check/);

  server.reply('GET /tickets/verified', {
    ...TOTALS,
    ticketIds: ['ticket-1', 'ticket-2', 'ticket-3'],
  });
  await act(() => runtime.queryClient.invalidateQueries());
  fireEvent.press(screen.getAllByText('Approve 2 verified tickets')[0]);

  await screen.findByText('2 tickets approved');
  expect(server.getBodies('POST /tickets/bulk-approval')).toEqual([
    { ticketIds: ['ticket-1', 'ticket-2'] },
  ]);
});

test('a list of 10,000 tickets renders only the rows near the viewport', async () => {
  await renderTickets(createTickets(10_000));
  expect((await screen.findAllByText(/· Truck 214$/)).length).toBeLessThan(40);
});
