import type { Schemas } from '@/services/api/client';
import type { Unsubscribe } from '@/services/realtime/types';

/** The record that a tap on a notification opens. */
export interface NotificationSubject {
  type: Schemas['SubjectType'];
  id: string;
}

export interface LocalNotification {
  /** A later notification with the same `id` replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  urgent?: boolean;
  subject?: NotificationSubject;
}

/** The names that Android shows in its notification settings. */
interface ChannelNames {
  normal: string;
  urgent: string;
}

export interface PushService {
  /** Creates the notification channels, and asks for permission if the user has not answered. */
  enableNotifications(channelNames: ChannelNames): Promise<void>;
  /** Returns the native push token, or null where the platform gives none. */
  getDeviceToken(): Promise<string | null>;
  /** Displays `notification` now, also while the app is in the background. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationTap(listener: (subject: NotificationSubject) => void): Unsubscribe;
}
