import { useTranslation } from 'react-i18next';

import { NoteSheet } from '@/components/shared/NoteSheet';
import type { TruckRequest } from '@/domain/requests';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

import { useRequestText } from '../useRequestText';

export function DeclineSheet({ request, onClose }: { request: TruckRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const { fullText } = useRequestText(request);
  const params = { path: { request_id: request.id } };
  const { save, isSaving } = useSave({
    request: (reason: string) =>
      getData(api.POST('/truck-requests/{request_id}/decline', { params, body: { reason } })),
    onSuccess: onClose,
  });

  return (
    <NoteSheet
      isDestructive
      title={t('dispatch.decline.title')}
      subtitle={fullText}
      label={t('dispatch.decline.reason')}
      placeholder={t('dispatch.decline.placeholder')}
      requiredMessage="dispatch.decline.required"
      submitLabel={t('dispatch.decline.title')}
      isLoading={isSaving}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
