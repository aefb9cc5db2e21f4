import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

export function CancelRequestButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { path: { request_id: requestId } };
  const { save, isSaving } = useSave({
    request: () => getData(api.POST('/truck-requests/{request_id}/cancel', { params })),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        variant="dangerTinted"
        label={t('dispatch.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('dispatch.cancel.title')}
          message={t('dispatch.cancel.message')}
          confirmLabel={t('dispatch.cancel.action')}
          cancelLabel={t('dispatch.cancel.keep')}
          isLoading={isSaving}
          onConfirm={() => save()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
