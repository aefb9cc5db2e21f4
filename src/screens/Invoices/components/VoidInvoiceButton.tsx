import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { NoteSheet } from '@/components/shared/NoteSheet';
import type { Invoice } from '@/domain/invoices';
import { getInvoiceParams } from '@/hooks/useInvoices';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

export function VoidInvoiceButton({ invoice: { id, number } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const { save, isSaving } = useSave({
    request: (reason: string) =>
      getData(
        api.POST('/invoices/{invoice_id}/void', { ...getInvoiceParams(id), body: { reason } }),
      ),
    onSuccess: () => setIsOpen(false),
  });
  const label = t('invoices.detail.void');

  return (
    <>
      <Button size="small" variant="secondary" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NoteSheet
          isDestructive
          title={t('invoices.detail.voidTitle', { number })}
          subtitle={t('invoices.detail.voidSubtitle')}
          label={t('invoices.detail.voidReason')}
          requiredMessage="invoices.detail.voidReasonRequired"
          submitLabel={label}
          isLoading={isSaving}
          onSubmit={save}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
