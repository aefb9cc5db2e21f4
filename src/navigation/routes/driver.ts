import { LoadTicketScreen } from '@/screens/LoadTicket/LoadTicketScreen';
import { SyncQueueScreen } from '@/screens/SyncQueue/SyncQueueScreen';

export const driverRoutes = {
  LoadTicket: { screen: LoadTicketScreen, linking: 'driver/load' },
  SyncQueue: { screen: SyncQueueScreen, linking: 'sync' },
};
