import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createInvoice,
  createInvoiceLine,
  createInvoicePreview,
  INVOICE_SCOPE,
} from '../../../../test/factories/invoices';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { InvoicePreviewScreen } from '../InvoicePreviewScreen';

async function renderPreview(overrides = {}) {
  const server = new FakeApi()
    .reply('POST /invoices/preview', createInvoicePreview(overrides))
    .reply('POST /invoices', createInvoice());
  const rendered = await renderScreen(InvoicePreviewScreen, { server, params: INVOICE_SCOPE });
  await screen.findByText('Pay to');
  return rendered;
}

function pressIssue() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue invoice' }).at(-1)!);
}

function getNavigation(name: string, params: object) {
  return expect.objectContaining({ payload: expect.objectContaining({ name, params }) });
}

test('issuing confirms the total and tickets on screen', async () => {
  const { server, onNavigate } = await renderPreview();

  pressIssue();
  pressIssue();

  await screen.findByText('Invoice INV-0001 issued', {}, { timeout: 10_000 });
  expect(onNavigate).toHaveBeenCalledWith(
    getNavigation('InvoiceDetail', { invoiceId: 'invoice-1' }),
  );
  expect(server.getBodies('POST /invoices')).toMatchObject([
    {
      issue: {
        expectedTotalCents: 36_000,
        expectedTicketIds: ['ticket-1', 'ticket-2', 'ticket-3'],
      },
    },
  ]);
});

test('a retry after a lost reply sends the same id', async () => {
  const { server } = await renderPreview();
  server.fail('POST /invoices');
  pressIssue();
  pressIssue();

  fireEvent.press(await screen.findByText('Try again'));

  await waitFor(() => expect(server.getBodies('POST /invoices')).toHaveLength(2));
  const [first, second] = server.getBodies('POST /invoices');
  expect(first).toHaveProperty('id');
  expect(second).toEqual(first);
});

test('a stale preview is explained and replaced', async () => {
  const { server } = await renderPreview();
  const lines = [createInvoiceLine(1), createInvoiceLine(2)];
  server.refuse('POST /invoices', 409, 'stale_preview');
  server.reply('POST /invoices/preview', createInvoicePreview({ lines }));

  pressIssue();
  pressIssue();

  expect(await screen.findByText(/tickets or rates just changed/)).toBeOnTheScreen();
  expect(await screen.findByText('$240.00')).toBeOnTheScreen();
});

test('a preview without lines cannot be issued', async () => {
  await renderPreview({ lines: [] });

  expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
});

test('a missing rate leads to the fleet', async () => {
  const exclusions = [{ reason: 'no_rate', ticketCount: 2, firstWorkDate: '2026-09-02' }];
  const { onNavigate } = await renderPreview({ exclusions });

  fireEvent.press(screen.getByText('2 tickets in this period are left out: 2 with no rate.'));
  fireEvent.press(screen.getByText(/Set a rate that starts on Sep 2/));

  expect(onNavigate).toHaveBeenCalledWith(getNavigation('FleetDetail', { fleetLinkId: 'link-1' }));
});

test('earlier unbilled tickets can be taken into the period', async () => {
  const earlierUnbilled = { ticketCount: 1, firstWorkDate: '2026-08-20' };
  const { server } = await renderPreview({ earlierUnbilled });

  fireEvent.press(screen.getByText(/1 earlier ticket/));

  await waitFor(() =>
    expect(server.getBodies('POST /invoices/preview').at(-1)).toEqual({
      ...INVOICE_SCOPE,
      periodStart: '2026-08-20',
    }),
  );
});

test('a line shows its work date and material as typed, and opens its ticket', async () => {
  const lines = [createInvoiceLine(7, { description: '<img src="file:x">' })];
  const { onNavigate } = await renderPreview({ lines });

  fireEvent.press(screen.getByText(/^Sep 7.* · 18.2 tons · <img src="file:x">$/));

  expect(onNavigate).toHaveBeenCalledWith(getNavigation('TicketDetail', { ticketId: 'ticket-7' }));
});

test('only the visible part of 5,000 lines is rendered', async () => {
  const lines = Array.from({ length: 5000 }, (_, index) => createInvoiceLine(index + 1));

  await renderPreview({ lines });

  expect(screen.getByText('5,000 approved tickets')).toBeOnTheScreen();
  expect(screen.getAllByText(/^#\d+/).length).toBeLessThan(50);
});
