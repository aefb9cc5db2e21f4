import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

/** Removes an active fleet, or revokes the invite of one that has not joined. */
export function RemoveFleetButton({ link }: { link: Schemas['FleetLinkOut'] }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = link.status === 'invited' ? 'revoke' : 'remove';
  const { save, isSaving } = useSave({
    request: () =>
      getData(
        api.POST('/fleet-links/{link_id}/remove', { params: { path: { link_id: link.id } } }),
      ),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        variant="dangerTinted"
        icon={Ban}
        label={t(`fleets.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t(`fleets.${action}.title`, { name: link.companyName })}
          message={t(`fleets.${action}.message`)}
          confirmLabel={t(`fleets.${action}.action`)}
          isLoading={isSaving}
          onConfirm={save}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
