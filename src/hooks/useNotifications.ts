import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime';
import { getData, type Schemas } from '@/services/api/client';
import { createMessageFeed } from '@/sync/messageFeed';

import { useNotificationTaps } from './useNotificationTaps';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

async function registerDevice({ services, session }: Runtime): Promise<void> {
  const deviceToken = await services.push.getDeviceToken();
  if (!deviceToken) return;
  // Delivery does not depend on the token, and the next launch registers it again.
  await getData(session.api.POST('/device-tokens', { body: { deviceToken } })).catch(() => {});
}

/** Delivers notifications until the result is called. */
function startDelivery(runtime: Runtime): () => void {
  const { push, realtime, connectivity } = runtime.services;
  const { deliverNotifications, fetchNotifications } = runtime.notificationInbox;
  let isStopped = false;

  // Nothing is delivered while the permission prompt is open, since it would not be displayed.
  const enabling = push.enableNotifications({
    normal: i18n.t('messages.channels.normal'),
    urgent: i18n.t('messages.channels.urgent'),
  });
  const runWhenEnabled = (run: () => Promise<void>) =>
    void enabling.then(() => (isStopped ? undefined : run()));

  const subscriptions = [
    realtime.onEvent<Schemas['NotificationOut']>('notification:new', (notification) =>
      runWhenEnabled(() => deliverNotifications([notification])),
    ),
    realtime.onConnectionChange((isConnected) => isConnected && runWhenEnabled(fetchNotifications)),
    connectivity.onForegroundChange(
      (isInForeground) => isInForeground && runWhenEnabled(fetchNotifications),
    ),
  ];
  runWhenEnabled(fetchNotifications);
  runWhenEnabled(() => registerDevice(runtime));

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** The next user of a shared phone must not see this user's notifications or messages. */
async function removeDelivered({ services, session }: Runtime, userId: string): Promise<void> {
  await services.push.dismissNotifications();
  await createMessageFeed(session.api, services.storage, userId).removeStoredBroadcasts();
}

/** Receives the signed-in user's notifications, and opens the ones that are tapped. */
export function useNotifications(): void {
  const runtime = useRuntime();
  const userId = useSession(({ status, user }) => (status === 'signedIn' ? user?.id : undefined));

  useNotificationTaps();
  useEffect(() => {
    if (!userId) return;
    const stopDelivery = startDelivery(runtime);
    return () => {
      stopDelivery();
      const isSignedOut = runtime.session.store.getState().status !== 'signedIn';
      if (isSignedOut) void removeDelivered(runtime, userId);
    };
  }, [runtime, userId]);
}
