import { toast } from 'sonner-native';

import { i18n } from '@/i18n/i18n';
import type { NotificationSubject, PushService } from '@/services/push/types';

const BANNER_DURATION_MS = 5000;

/** Shows each notification as an in-app banner. */
export function createPreviewPush(): PushService {
  const tapListeners = new Set<(subject: NotificationSubject) => void>();

  return {
    enableNotifications: async () => {},
    getDeviceToken: async () => null,
    dismissNotifications: async () => void toast.dismiss(),

    async showNotification({ id, title, body, urgent, subject }) {
      const showBanner = urgent ? toast.warning : toast.info;
      showBanner(title, {
        id,
        description: body,
        duration: BANNER_DURATION_MS,
        action: subject && {
          label: i18n.t('messages.open'),
          onClick() {
            toast.dismiss(id);
            tapListeners.forEach((listener) => listener(subject));
          },
        },
      });
    },

    onNotificationTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
