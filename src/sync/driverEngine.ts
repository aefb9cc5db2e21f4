import type { Services } from '@/services/services';
import type { Session } from '@/store/session';

import type { NotificationInbox } from './notificationInbox';

export function createDriverEngine(
  _services: Services,
  _session: Session,
  _inbox: NotificationInbox,
) {
  return {};
}

export type DriverEngine = ReturnType<typeof createDriverEngine>;
