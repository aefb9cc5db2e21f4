import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSummary } from '@/components/DeletionSummary';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';
import { createAuthorization } from '@/store/session';

interface FormerMemberDeletionProps {
  /** The sign-up token. */
  token: string;
  onDeleted: () => void;
}

/** The deletion request of someone who was removed from a company, and cannot open Settings. */
export function FormerMemberDeletion({ token, onDeleted }: FormerMemberDeletionProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const { save, isSaving } = useSave({
    request: () => getData(api.POST('/auth/deletion-request', createAuthorization(token))),
    onSuccess: onDeleted,
  });

  return (
    <>
      <Button
        variant="plain"
        label={t('settings.deletion.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.introduction')}
          confirmLabel={t('settings.deletion.action')}
          isLoading={isSaving}
          onConfirm={save}
          onClose={() => setIsConfirming(false)}
        >
          <DeletionSummary />
        </ConfirmSheet>
      )}
    </>
  );
}
