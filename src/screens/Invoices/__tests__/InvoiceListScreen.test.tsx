import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInvoice, INVOICE_SCOPE } from '../../../../test/factories/invoices';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { InvoiceListScreen } from '../InvoiceListScreen';

const PROJECT = {
  id: 'project-1',
  name: 'Route 9',
  jobNumber: '2417',
  timeZone: 'America/Chicago',
};
const FLEETS = [
  { fleetCompanyId: 'fleet-0', fleetName: 'Demo Dirt', ticketCount: 0 },
  {
    fleetCompanyId: 'fleet-1',
    fleetName: 'Example Hauling',
    ticketCount: 3,
    firstWorkDate: INVOICE_SCOPE.periodStart,
    lastWorkDate: INVOICE_SCOPE.periodEnd,
  },
];

async function renderList(role: 'manager' | 'dispatcher') {
  const total = { state: 'issued', currency: 'USD', invoiceCount: 1, totalCents: 36_000 };
  const server = new FakeApi()
    .setRecords('/invoices', [createInvoice()])
    .setRecords('/projects', [PROJECT])
    .reply('GET /invoices/totals', { items: [total] })
    .reply('GET /projects/project-1/unbilled-fleets', { items: FLEETS });
  const rendered = await renderScreen(InvoiceListScreen, { server, user: createUser(role) });
  await screen.findByText('Issued 1');
  return rendered;
}

test('a new invoice starts with the unbilled dates of a fleet that has approved tickets', async () => {
  const { onNavigate } = await renderList('manager');

  fireEvent.press(screen.getByRole('button', { name: 'New invoice' }));
  fireEvent.press(await screen.findByText('Preview invoice'));

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'InvoicePreview',
    params: INVOICE_SCOPE,
  });
});

test('a chip filters by state', async () => {
  const { server } = await renderList('manager');

  fireEvent.press(screen.getByRole('radio', { name: 'Void' }));

  await waitFor(() => expect(server.requests.at(-1)?.query.get('state')).toBe('void'));
});

test('a dispatcher sees the contractor, and neither drafts nor a way to create one', async () => {
  await renderList('dispatcher');

  expect(await screen.findByText('Example Civil')).toBeOnTheScreen();
  expect(screen.queryByText('Draft')).toBeNull();
  expect(screen.queryByRole('button', { name: 'New invoice' })).toBeNull();
});
