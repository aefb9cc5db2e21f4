import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_PRESENCE, endVisitsBefore, type Presence } from '@/domain/geofence';
import type { QueuedOperation } from '@/domain/operations';
import type { Situation, TicketDraft } from '@/domain/ticketOperations';
import { EMPTY_WORK, type Work } from '@/domain/work';
import type { LocationAccess } from '@/services/location/types';

/** An older fix is not the truck's position. */
const MAX_FIX_AGE_MS = 2 * 60_000;

/** A mirror of one user's stored data, for display. Only src/sync writes to it. */
export interface DriverState {
  /** The queue, oldest first. */
  operations: QueuedOperation[];
  /** The work as the server has confirmed it; null before the first fetch on this phone. */
  confirmedWork: Work | null;
  /** `confirmedWork` with the queued operations applied. */
  work: Work;
  presence: Presence;
  draft: TicketDraft | null;
  /** Null until it has been read. */
  locationAccess: LocationAccess | null;
  isSending: boolean;
  /** Why the latest attempt to reach the server failed, or null if it succeeded. */
  syncError: unknown;
}

export type DriverStore = StoreApi<DriverState>;

export const INITIAL_DRIVER_STATE: DriverState = {
  operations: [],
  confirmedWork: null,
  work: EMPTY_WORK,
  presence: EMPTY_PRESENCE,
  draft: null,
  locationAccess: null,
  isSending: false,
  syncError: null,
};

export function createDriverStore(): DriverStore {
  return createStore<DriverState>(() => INITIAL_DRIVER_STATE);
}

export function getSituation(
  { work, presence }: Pick<DriverState, 'work' | 'presence'>,
  now: number,
): Situation {
  const { lastFix } = presence.filter;
  const isFixRecent = work.shift && lastFix && Math.abs(now - lastFix.at) <= MAX_FIX_AGE_MS;
  return {
    work,
    visits: endVisitsBefore(presence.visits, work.shift?.startedAt ?? Infinity),
    fix: isFixRecent ? lastFix : null,
    now,
  };
}
