import { findCurrentVisit, type Visit } from './geofence';

export const HAUL_STATUSES = ['on_site', 'loaded', 'en_route', 'dumping'] as const;

export type HaulStatus = (typeof HAUL_STATUSES)[number];

export interface StatusChange {
  status: HaulStatus;
  /** Epoch milliseconds. */
  at: number;
  isManual: boolean;
}

function findEntryChange(current: StatusChange, visits: Visit[], hasOpenTicket: boolean) {
  const status: HaulStatus = hasOpenTicket ? 'dumping' : 'on_site';
  const visit = findCurrentVisit(visits, hasOpenTicket ? 'dump' : 'load');
  if (!visit || current.status === status) return null;
  // The second case is a shift start or a late dump inside the site, where no entry will follow.
  const isDue =
    visit.enteredAt > current.at || (current.status === 'en_route' && !current.isManual);
  return isDue ? { status, at: Math.max(visit.enteredAt, current.at + 1), isManual: false } : null;
}

function findExitChange(current: StatusChange, visits: Visit[]): StatusChange | null {
  if (current.status === 'en_route') return null;
  if (findCurrentVisit(visits, current.status === 'dumping' ? 'dump' : 'load')) return null;
  const leftAt = Math.max(...visits.map((visit) => visit.leftAt ?? 0));
  return leftAt > current.at ? { status: 'en_route', at: leftAt, isManual: false } : null;
}

/**
 * Returns the automatic status change that `visits` call for, if any. It depends on state and not
 * on the latest fix, so a change that a crash interrupted is found again, and never found twice.
 */
export function findStatusChange(
  current: StatusChange,
  visits: Visit[],
  hasOpenTicket: boolean,
): StatusChange | null {
  return findEntryChange(current, visits, hasOpenTicket) ?? findExitChange(current, visits);
}
