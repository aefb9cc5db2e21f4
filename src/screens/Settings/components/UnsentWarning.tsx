import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown while the offline queue holds items. `consequence` says what happens to them. */
export function UnsentWarning({ consequence }: { consequence: string }) {
  const { t } = useTranslation();
  const { unsentCount, isSending, sendNow } = useSyncStatus();

  if (unsentCount === 0) return null;
  return (
    <>
      <Notice title={t('settings.unsent.title', { count: unsentCount })} message={consequence} />
      <Button
        variant="tinted"
        size="driver"
        icon={CloudUpload}
        label={t('settings.unsent.sendNow')}
        isLoading={isSending}
        onPress={() => void sendNow()}
      />
    </>
  );
}
