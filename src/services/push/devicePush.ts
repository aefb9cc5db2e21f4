import * as Notifications from 'expo-notifications';

import type { NotificationSubject, PushService } from './types';

const CHANNEL_IDS = { normal: 'updates', urgent: 'urgent' };
const URGENT_VIBRATION_PATTERN_MS = [0, 500, 200, 500];

export function createDevicePush(): PushService {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async enableNotifications(channelNames) {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_IDS.normal, {
        name: channelNames.normal,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync(CHANNEL_IDS.urgent, {
        name: channelNames.urgent,
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    // An Android build without Firebase has no token, and delivery does not depend on one.
    getDeviceToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),

    async showNotification({ id, title, body, urgent, subject }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: subject ? { subject } : {},
          sound: true,
          interruptionLevel: urgent ? 'timeSensitive' : 'active',
        },
        trigger: { channelId: urgent ? CHANNEL_IDS.urgent : CHANNEL_IDS.normal },
      });
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    onNotificationTap(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const subject = notification.request.content.data?.subject;
        if (subject) listener(subject as NotificationSubject);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
