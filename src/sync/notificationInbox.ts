import { getData, type Schemas } from '@/services/api/client';
import type { Services } from '@/services/services';
import type { Session } from '@/store/session';
import { createMutex } from '@/utils/mutex';

type Notification = Schemas['NotificationOut'];

// The server acknowledges at most this many ids in one request.
const MAX_ID_COUNT = 200;

function getDisplayedIdsKey(userId: string): string {
  return `notifications.v1.${userId}.displayedIds`;
}

/**
 * Displays each notification once, whether it arrives on the socket, in a ping reply or from a
 * fetch. No function rejects: the server delivers a notification again until it is acknowledged.
 */
export function createNotificationInbox({ push, storage }: Services, { api, store }: Session) {
  // The socket and a ping reply may carry the same notification at once.
  const runExclusively = createMutex();

  function getSignedInUserId(): string | undefined {
    const { status, user } = store.getState();
    return status === 'signedIn' ? user?.id : undefined;
  }

  async function displayNew(userId: string, notifications: Notification[]): Promise<void> {
    const key = getDisplayedIdsKey(userId);
    const displayedIds: string[] = JSON.parse((await storage.getItem(key)) ?? '[]');
    for (const { id, title, body, urgent, subjectType, subjectId } of notifications) {
      if (displayedIds.includes(id) || getSignedInUserId() !== userId) continue;
      const subject = { type: subjectType, id: subjectId };
      await push.showNotification({ id, title, body, urgent, subject });
      displayedIds.push(id);
      await storage.setItem(key, JSON.stringify(displayedIds.slice(-MAX_ID_COUNT)));
    }
  }

  async function deliverNotifications(notifications: Notification[]): Promise<void> {
    const userId = getSignedInUserId();
    if (!userId || notifications.length === 0) return;
    const oldestFirst = [...notifications]
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .slice(-MAX_ID_COUNT);

    try {
      await runExclusively(() => displayNew(userId, oldestFirst));
      if (getSignedInUserId() !== userId) return;
      const body = { notificationIds: oldestFirst.map(({ id }) => id) };
      await getData(api.POST('/notifications/acknowledge', { body }));
    } catch {
      // The next ping reply or fetch carries these notifications again.
    }
  }

  async function fetchNotifications(): Promise<void> {
    const userId = getSignedInUserId();
    const page = await getData(api.GET('/notifications')).catch(() => null);
    if (page && getSignedInUserId() === userId) await deliverNotifications(page.items);
  }

  return { deliverNotifications, fetchNotifications };
}

export type NotificationInbox = ReturnType<typeof createNotificationInbox>;
