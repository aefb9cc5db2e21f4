import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInvoice, INVOICE_SCOPE } from '../../../../test/factories/invoices';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { InvoiceDetailScreen } from '../InvoiceDetailScreen';

const PDF_STATUS = 'GET /invoices/invoice-1/pdf-status';

function renderInvoice({
  invoice = createInvoice(),
  user = createUser('manager'),
  isReady = true,
}) {
  const server = new FakeApi().setRecords('/invoices', [invoice]).reply(PDF_STATUS, { isReady });
  return renderScreen(InvoiceDetailScreen, { server, user, params: { invoiceId: invoice.id } });
}

test('the PDF can be shared once it is prepared', async () => {
  const { server, services } = await renderInvoice({ isReady: false });
  expect(await screen.findByRole('button', { name: 'Preparing PDF' })).toBeDisabled();

  server.reply(PDF_STATUS, { isReady: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }, { timeout: 10_000 }));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      url: 'https://api.example.com/invoices/invoice-1/pdf',
      token: 'token-1',
      fileName: 'INV-0001.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('a dispatcher can only read and share', async () => {
  await renderInvoice({ user: createUser('dispatcher') });

  expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
  expect(screen.queryByText(/Mark paid|Void invoice/)).toBeNull();
});

test('voiding needs a reason', async () => {
  const { server } = await renderInvoice({});
  fireEvent.press(await screen.findByText('Void invoice'));

  fireEvent.press(screen.getAllByText('Void invoice').at(-1)!);

  expect(await screen.findByText('Tell the fleet why it’s void.')).toBeOnTheScreen();
  expect(server.getBodies('POST /invoices/invoice-1/void')).toEqual([]);
});

test('a paid invoice can be marked unpaid, but not voided', async () => {
  await renderInvoice({
    invoice: createInvoice({ state: 'paid', paidAt: '2026-09-20T15:00:00Z' }),
  });

  expect(await screen.findByText('Mark unpaid')).toBeOnTheScreen();
  expect(screen.queryByText('Void invoice')).toBeNull();
});

test('a link to a draft opens its preview', async () => {
  const invoice = createInvoice({ state: 'draft', number: null, issuedAt: null });

  const { onNavigate } = await renderInvoice({ invoice });

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.calls[0][0].payload).toEqual({
    name: 'InvoicePreview',
    params: INVOICE_SCOPE,
  });
});
