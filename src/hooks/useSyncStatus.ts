import { countItems, partitionQueue } from '@/domain/operations';

import { useDriver } from './useDriver';
import { useRuntime } from './useRuntime';

export function useSyncStatus() {
  const { driver } = useRuntime();
  const operations = useDriver((state) => state.operations);
  const { refused, waiting } = partitionQueue(operations);
  return {
    /** Every item that is only on this phone, including the refused ones. */
    unsentCount: countItems(operations),
    waitingCount: countItems(waiting),
    attentionCount: refused.length,
    isSending: useDriver((state) => state.isSending),
    syncError: useDriver((state) => state.syncError),
    sendNow: driver.refresh,
  };
}
