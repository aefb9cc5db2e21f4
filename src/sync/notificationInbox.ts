import type { Services } from '@/services/services';
import type { Session } from '@/store/session';

export function createNotificationInbox(_services: Services, _session: Session) {
  return { async deliverNotifications(_notifications: unknown[]): Promise<void> {} };
}

export type NotificationInbox = ReturnType<typeof createNotificationInbox>;
