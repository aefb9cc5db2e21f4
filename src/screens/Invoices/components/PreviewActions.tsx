import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { getConfirmation, getScope, type InvoicePreview } from '@/domain/invoices';
import { useClientId } from '@/hooks/useClientId';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';
import { isTransientError } from '@/services/api/errors';

/** Mount one per scope, because it holds the id that makes a retried save idempotent. */
export function PreviewActions({ preview }: { preview: InvoicePreview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const api = useApi();
  const newId = useClientId();
  // A copy, so that a refetch cannot change what the manager is confirming.
  const [previewToIssue, setPreviewToIssue] = useState<InvoicePreview | null>(null);

  function saveInvoice(source: InvoicePreview, issue?: Schemas['InvoiceIssue']) {
    const body = { ...getScope(source), id: source.draftId ?? newId, issue };
    return getData(api.POST('/invoices', { body }));
  }

  const drafting = useSave({
    request: () => saveInvoice(preview),
    onSuccess() {
      toast.success(t('invoices.preview.draftSaved'));
      navigation.dispatch(StackActions.pop());
    },
  });
  const issuing = useSave({
    request: (source: InvoicePreview) => saveInvoice(source, getConfirmation(source)),
    onSuccess({ id, number }) {
      setPreviewToIssue(null);
      toast.success(t('invoices.preview.issued', { number }));
      navigation.dispatch(StackActions.replace('InvoiceDetail', { invoiceId: id }));
    },
    onError(error) {
      if (!isTransientError(error)) setPreviewToIssue(null);
    },
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t('invoices.preview.saveDraft')}
        isLoading={drafting.isSaving}
        onPress={drafting.save}
      />
      <Button
        fill
        label={t('invoices.preview.issue')}
        disabled={preview.lines.length === 0}
        onPress={() => setPreviewToIssue(preview)}
      />
      {previewToIssue && (
        <ConfirmSheet
          title={t('invoices.preview.issueTitle', {
            total: formatMoney(previewToIssue.totalCents, previewToIssue.currency),
          })}
          message={t('invoices.preview.issueMessage', { fleet: previewToIssue.fleetName })}
          confirmLabel={t('invoices.preview.issue')}
          isLoading={issuing.isSaving}
          onConfirm={() => issuing.save(previewToIssue)}
          onClose={() => setPreviewToIssue(null)}
        />
      )}
    </>
  );
}
