import { useQuery } from '@tanstack/react-query';

import { getScope, type Invoice, type InvoiceScope } from '@/domain/invoices';
import { getData } from '@/services/api/client';

import { usePagedQuery } from './usePagedQuery';
import { useApi } from './useRuntime';

const PDF_POLL_INTERVAL_MS = 1500;

export function getInvoiceParams(invoiceId: string) {
  return { params: { path: { invoice_id: invoiceId } } };
}

export function useInvoices(projectId: string | undefined, state: Invoice['state'] | undefined) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['invoices', 'list', projectId, state],
    fetchPage: (cursor) =>
      getData(api.GET('/invoices', { params: { query: { projectId, state, cursor } } })),
  });
}

/** The count and sum of invoices for each state and currency. */
export function useInvoiceTotals(projectId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['invoices', 'totals', projectId],
    queryFn: () => getData(api.GET('/invoices/totals', { params: { query: { projectId } } })),
    select: (page) => page.items,
  });
}

export function useInvoice(invoiceId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['invoices', 'detail', invoiceId],
    queryFn: () => getData(api.GET('/invoices/{invoice_id}', getInvoiceParams(invoiceId))),
  });
}

/** Polls until the server has stored the PDF. Voiding an invoice renders it again. */
export function useIsInvoicePdfReady({ id, voidedAt }: Invoice): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['invoices', 'pdfStatus', id, voidedAt],
    queryFn: () => getData(api.GET('/invoices/{invoice_id}/pdf-status', getInvoiceParams(id))),
    refetchInterval: ({ state }) => !state.data?.isReady && PDF_POLL_INTERVAL_MS,
  });
  return data?.isReady ?? false;
}

export function useInvoicePreview(scope: InvoiceScope) {
  const api = useApi();
  const body = getScope(scope);
  return useQuery({
    queryKey: ['invoices', 'preview', body],
    queryFn: () => getData(api.POST('/invoices/preview', { body })),
  });
}

export function useUnbilledFleets(projectId: string) {
  const api = useApi();
  const params = { path: { project_id: projectId } };
  return useQuery({
    queryKey: ['invoices', 'unbilledFleets', projectId],
    queryFn: () => getData(api.GET('/projects/{project_id}/unbilled-fleets', { params })),
    select: (page) => page.items,
  });
}
