import type { LocalNotification, NotificationSubject, PushService } from '@/services/push/types';

/** Keeps the displayed notifications in `shownNotifications`, and taps one on demand. */
export function createFakePush() {
  const shownNotifications: LocalNotification[] = [];
  const tapListeners = new Set<(subject: NotificationSubject) => void>();

  const push: PushService = {
    enableNotifications: async () => {},
    getDeviceToken: async () => 'device-token-1',
    showNotification: async (notification) => void shownNotifications.push(notification),
    dismissNotifications: async () => void shownNotifications.splice(0),
    onNotificationTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  function tapNotification(subject: NotificationSubject) {
    tapListeners.forEach((listener) => listener(subject));
  }

  return { ...push, shownNotifications, tapNotification };
}
