import type { Schemas } from '@/services/api/client';
import type { DisplayedStatus } from '@/theme/appearances';

import type { Coordinates } from './coordinates';
import { HAUL_STATUSES } from './statusTransitions';

export type TruckStatus = Schemas['TruckStatusOut'];
type TruckSignal = Pick<TruckStatus, 'status' | 'updatedAt' | 'locationIssue'>;
export type StatusCounts = Record<DisplayedStatus, number>;

export const NO_SIGNAL_AGE_MS = 5 * 60_000;
export const LONG_WAIT_MINUTES = 20;

export const DISPLAYED_STATUSES = [
  ...HAUL_STATUSES,
  'no_signal',
] as const satisfies DisplayedStatus[];

/** `now` is in epoch milliseconds, here and below. */
export function getDisplayedStatus(truck: TruckSignal, now: number): DisplayedStatus {
  const isStale = truck.updatedAt === null || now - Date.parse(truck.updatedAt) > NO_SIGNAL_AGE_MS;
  // A phone that reports any other issue has no usable position, however recent its last one is.
  const isUnlocatable = truck.locationIssue !== null && truck.locationIssue !== 'background_denied';
  return isStale || isUnlocatable ? 'no_signal' : truck.status;
}

export function countByStatus(trucks: readonly TruckSignal[], now: number): StatusCounts {
  const counts = { on_site: 0, loaded: 0, en_route: 0, dumping: 0, no_signal: 0 };
  for (const truck of trucks) counts[getDisplayedStatus(truck, now)] += 1;
  return counts;
}

export function getStatusDurationMs(truck: TruckStatus, now: number): number {
  return Math.max(0, now - Date.parse(truck.statusSince));
}

/** A truck without signal may have left, so it never counts as waiting. */
export function isWaitingLong(truck: TruckStatus, now: number): boolean {
  const status = getDisplayedStatus(truck, now);
  const isAtSite = status === 'on_site' || status === 'dumping';
  return isAtSite && getStatusDurationMs(truck, now) > LONG_WAIT_MINUTES * 60_000;
}

export function hasPosition(truck: TruckStatus): truck is TruckStatus & Coordinates {
  return truck.lat !== null && truck.lng !== null;
}

function isBefore(time: string | null, otherTime: string | null): boolean {
  return otherTime !== null && (time === null || Date.parse(time) < Date.parse(otherTime));
}

/** Keeps the later status and the later position, since events and replies overtake each other. */
export function mergeTruckStatus(known: TruckStatus | undefined, update: TruckStatus): TruckStatus {
  if (!known) return update;
  const { status, statusSince } = isBefore(update.statusSince, known.statusSince) ? known : update;
  const { lat, lng, updatedAt } = isBefore(update.updatedAt, known.updatedAt) ? known : update;
  return { ...update, status, statusSince, lat, lng, updatedAt };
}
