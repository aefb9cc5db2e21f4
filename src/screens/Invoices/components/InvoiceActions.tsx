import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { Invoice } from '@/domain/invoices';
import { getInvoiceParams, useIsInvoicePdfReady } from '@/hooks/useInvoices';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useHasRole } from '@/hooks/useSession';
import { useShareFile } from '@/hooks/useShareFile';
import { getData } from '@/services/api/client';

/** The footer of an invoice that is not a draft. */
export function InvoiceActions({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const api = useApi();
  const isManager = useHasRole('manager');
  const isPdfReady = useIsInvoicePdfReady(invoice);
  const { shareFile, isSharing } = useShareFile();
  const payment = useSave({
    request: (action: 'mark-paid' | 'mark-unpaid') =>
      getData(api.POST(`/invoices/{invoice_id}/${action}`, getInvoiceParams(invoice.id))),
  });
  const isPaid = invoice.state === 'paid';
  const canMarkPayment = isManager && invoice.state !== 'void';

  function sharePdf(): void {
    shareFile({
      path: `/invoices/${invoice.id}/pdf`,
      fileName: `${invoice.number}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  return (
    <>
      <Button
        fill
        variant={canMarkPayment ? 'secondary' : 'primary'}
        icon={canMarkPayment ? undefined : Share}
        label={t(isPdfReady ? 'invoices.detail.sharePdf' : 'invoices.detail.preparingPdf')}
        isLoading={!isPdfReady || isSharing}
        onPress={sharePdf}
      />
      {canMarkPayment && (
        <Button
          fill
          variant={isPaid ? 'tinted' : 'primary'}
          label={t(isPaid ? 'invoices.detail.markUnpaid' : 'invoices.detail.markPaid')}
          isLoading={payment.isSaving}
          onPress={() => payment.save(isPaid ? 'mark-unpaid' : 'mark-paid')}
        />
      )}
    </>
  );
}
