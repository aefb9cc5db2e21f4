/** Keeps a driver's latest messages on the phone, with the reads that the server has not seen. */
import { getData, type Api, type Schemas } from '@/services/api/client';
import type { KeyValueStorage } from '@/services/storage/types';

export type Broadcast = Schemas['BroadcastOut'];

export interface StoredFeed {
  /** Undefined until the feed has loaded once on this phone. */
  broadcasts: Broadcast[] | undefined;
  readIds: string[];
}

// The server takes at most this many ids in one request.
const MAX_READ_BATCH_SIZE = 200;

export function createMessageFeed(api: Api, storage: KeyValueStorage, userId: string) {
  const broadcastsKey = `messages.v1.${userId}.broadcasts`;
  // Each unsent read has its own key, so that concurrent writes cannot lose one.
  const readKeyPrefix = `messages.v1.${userId}.read.`;

  async function listUnsentReadIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(readKeyPrefix))
      .map((key) => key.slice(readKeyPrefix.length));
  }

  async function loadStoredFeed(): Promise<StoredFeed> {
    const json = await storage.getItem(broadcastsKey);
    return { broadcasts: json ? JSON.parse(json) : undefined, readIds: await listUnsentReadIds() };
  }

  async function storeReads(broadcastIds: string[]): Promise<void> {
    await Promise.all(broadcastIds.map((id) => storage.setItem(readKeyPrefix + id, 'true')));
  }

  /** Fetches a page. The first page also sends the unsent reads and replaces the stored feed. */
  async function fetchPage(cursor: string | undefined) {
    if (cursor) return getData(api.GET('/broadcasts', { params: { query: { cursor } } }));

    const broadcastIds = (await listUnsentReadIds()).slice(0, MAX_READ_BATCH_SIZE);
    if (broadcastIds.length > 0) {
      await getData(api.POST('/broadcasts/read', { body: { broadcastIds } }));
    }
    const page = await getData(api.GET('/broadcasts'));
    await storage.setItem(broadcastsKey, JSON.stringify(page.items));
    await Promise.all(broadcastIds.map((id) => storage.removeItem(readKeyPrefix + id)));
    return page;
  }

  /** Removes the messages. Unsent reads stay, and are sent after the user's next sign-in. */
  function removeStoredBroadcasts(): Promise<void> {
    return storage.removeItem(broadcastsKey);
  }

  return { loadStoredFeed, storeReads, fetchPage, removeStoredBroadcasts };
}
