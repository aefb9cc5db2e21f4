import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

interface ArchiveTruckSheetProps {
  truck: Schemas['TruckOut'];
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveTruckSheet({ truck, onArchived, onClose }: ArchiveTruckSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { save, isSaving } = useSave({
    request: () =>
      getData(api.POST('/trucks/{truck_id}/archive', { params: { path: { truck_id: truck.id } } })),
    onSuccess: onArchived,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('fleets.archive.title', { number: truck.number })}
      message={t('fleets.archive.message')}
      confirmLabel={t('fleets.archive.action')}
      isLoading={isSaving}
      onConfirm={save}
      onClose={onClose}
    />
  );
}
