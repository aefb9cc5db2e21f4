import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { getInvoiceParams } from '@/hooks/useInvoices';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

export function DeleteDraftButton({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const { save, isSaving } = useSave({
    request: () => getData(api.DELETE('/invoices/{invoice_id}', getInvoiceParams(draftId))),
    onSuccess() {
      setIsConfirming(false);
      navigation.dispatch(StackActions.pop());
    },
  });
  const label = t('invoices.preview.deleteDraft');

  return (
    <>
      <IconButton icon={Trash2} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('invoices.preview.deleteTitle')}
          message={t('invoices.preview.deleteMessage')}
          confirmLabel={label}
          isLoading={isSaving}
          onConfirm={save}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
