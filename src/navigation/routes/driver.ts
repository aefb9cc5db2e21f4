import { SyncQueueScreen } from '@/screens/SyncQueue/SyncQueueScreen';

export const driverRoutes = {
  SyncQueue: { screen: SyncQueueScreen, linking: 'sync' },
};
