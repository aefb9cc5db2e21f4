import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { createMessageFeed, type Broadcast, type StoredFeed } from '@/sync/messageFeed';

import { usePagedQuery } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS } from './useRealtime';
import { useApi, useServices } from './useRuntime';
import { useSession, useUser } from './useSession';

export interface Message extends Broadcast {
  isRead: boolean;
}

const FEED_KEY = ['messageFeed'];
const STORED_FEED_KEY = ['storedMessageFeed'];

/** The driver's messages: from the server, or from the phone until the server answers. */
export function useMessageFeed() {
  const api = useApi();
  const { storage } = useServices();
  const userId = useUser().id;
  const enabled = useSession((state) => state.status === 'signedIn');
  const queryClient = useQueryClient();
  const feed = useMemo(() => createMessageFeed(api, storage, userId), [api, storage, userId]);

  const { data: stored } = useQuery({
    queryKey: STORED_FEED_KEY,
    queryFn: feed.loadStoredFeed,
    staleTime: 'static',
    enabled,
  });
  const query = usePagedQuery({
    queryKey: FEED_KEY,
    fetchPage: feed.fetchPage,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['broadcast:new'] },
    enabled,
  });

  const broadcasts = query.data ?? stored?.broadcasts;
  const readIds = stored?.readIds;
  const messages = useMemo(
    () =>
      broadcasts?.map((broadcast): Message => {
        const isRead = broadcast.readBy.includes(userId) || !!readIds?.includes(broadcast.id);
        return { ...broadcast, isRead };
      }),
    [broadcasts, readIds, userId],
  );

  const markRead = useCallback(
    async (broadcastIds: string[]) => {
      queryClient.setQueryData<StoredFeed>(STORED_FEED_KEY, (previous) => ({
        broadcasts: previous?.broadcasts,
        readIds: [...(previous?.readIds ?? []), ...broadcastIds],
      }));
      await feed.storeReads(broadcastIds);
      await queryClient.invalidateQueries({ queryKey: FEED_KEY });
    },
    [feed, queryClient],
  );

  return { query, messages, markRead };
}

export function useUnreadMessageCount(): number {
  return useMessageFeed().messages?.filter(({ isRead }) => !isRead).length ?? 0;
}
