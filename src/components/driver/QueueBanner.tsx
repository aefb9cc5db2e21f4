import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { NetworkError } from '@/services/api/errors';

/** Online, a few items leave the queue too quickly to be worth a banner. */
const MIN_BACKLOG_COUNT = 5;

/** Says how many items are only on this phone, whenever that is not about to change. */
export function QueueBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waitingCount: count, attentionCount, syncError } = useSyncStatus();
  const openQueue = () => navigation.navigate('SyncQueue');

  function getWaitingMessage(): string | null {
    if (syncError instanceof NetworkError) {
      return count > 0 ? t('driver.queue.offlineCount', { count }) : t('driver.queue.offline');
    }
    if (syncError) return count > 0 ? t('driver.queue.delayedCount', { count }) : null;
    return count >= MIN_BACKLOG_COUNT ? t('driver.queue.sendingCount', { count }) : null;
  }

  const message = getWaitingMessage();
  return (
    <>
      {attentionCount > 0 && (
        <Notice
          tone="danger"
          message={t('driver.queue.attentionCount', { count: attentionCount })}
          onPress={openQueue}
        />
      )}
      {message && (
        <Notice
          tone={syncError ? 'warning' : 'accent'}
          icon={syncError ? CloudOff : CloudUpload}
          message={message}
          onPress={openQueue}
        />
      )}
    </>
  );
}
