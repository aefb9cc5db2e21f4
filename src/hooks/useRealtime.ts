import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { ServerEvent } from '@/services/realtime/types';
import { throttle } from '@/utils/throttle';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

/** Events can be lost, so a live screen also refetches at this interval. */
export const LIVE_REFETCH_INTERVAL_MS = 30_000;

const MIN_EVENT_REFETCH_INTERVAL_MS = 1500;
const REFETCH_EVENTS: ServerEvent[] = [
  'truck:status',
  'ticket:changed',
  'request:changed',
  'assignment:changed',
  'broadcast:new',
  'broadcast:read',
];

declare module '@tanstack/react-query' {
  interface Register {
    /** `refetchOn` lists the server events that make a query stale. */
    queryMeta: { refetchOn?: ServerEvent[] };
  }
}

/** Keeps the socket connected while signed in, and refetches the queries that events outdate. */
export function useRealtimeConnection(): void {
  const { realtime, connectivity } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((state) => state.token);

  useEffect(() => {
    if (!token) return;
    let hasConnected = false;

    const subscriptions = [
      ...REFETCH_EVENTS.flatMap((event) => {
        const refetch = throttle(MIN_EVENT_REFETCH_INTERVAL_MS, () =>
          queryClient.invalidateQueries({
            predicate: (query) => query.meta?.refetchOn?.includes(event) ?? false,
          }),
        );
        return [realtime.onEvent(event, refetch.run), refetch.cancel];
      }),
      realtime.onConnectionChange((isConnected) => {
        if (isConnected && hasConnected) void queryClient.invalidateQueries();
        hasConnected ||= isConnected;
      }),
      connectivity.onOnlineChange((isOnline) => {
        onlineManager.setOnline(isOnline);
        if (isOnline) realtime.connect(token);
      }),
      connectivity.onForegroundChange((isInForeground) => {
        focusManager.setFocused(isInForeground);
        if (isInForeground) realtime.connect(token);
      }),
    ];
    realtime.connect(token);

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      realtime.disconnect();
    };
  }, [connectivity, queryClient, realtime, token]);
}

/** Receives the events of these projects while the component is mounted. */
export function useProjectRooms(projectIds: readonly string[]): void {
  const { realtime } = useServices();
  const joinedIds = [...new Set(projectIds)].sort().join();

  useEffect(() => {
    const memberships = joinedIds ? joinedIds.split(',').map((id) => realtime.joinProject(id)) : [];
    return () => memberships.forEach((leaveProject) => leaveProject());
  }, [realtime, joinedIds]);
}

export function useIsLive(): boolean {
  const { realtime } = useServices();
  return useSyncExternalStore(realtime.onConnectionChange, realtime.isConnected);
}
