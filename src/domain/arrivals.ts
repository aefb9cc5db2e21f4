import { findCurrentVisit, isCurrentVisit, type SiteType, type Visit } from './geofence';

/** A longer absence from a site resets the arrival time. */
const MAX_ABSENCE_MS = 10 * 60_000;
/** A shorter visit to a dump site is a drive-through, not a dump. */
const MIN_DUMP_VISIT_MS = 45_000;

interface ArrivalQuery {
  visits: Visit[];
  siteId: string;
  /** The previous dump for a load, or the load for a dump. Times are epoch milliseconds. */
  since: number;
  /** The time of the load or dump itself. */
  until: number;
  /** When the driver tapped the site's status by hand. */
  tappedAt: number | null;
}

function findEntryTime({ visits, siteId, since, until }: ArrivalQuery): number | null {
  const siteVisits = visits.filter((visit) => visit.siteId === siteId && visit.enteredAt <= until);
  let entryTime: number | null = null;
  for (const visit of siteVisits.reverse()) {
    const endedAt = isCurrentVisit(visit) ? until : visit.lastInside.at;
    if (endedAt < since || (entryTime ?? until) - endedAt > MAX_ABSENCE_MS) break;
    entryTime = visit.enteredAt;
  }
  return entryTime;
}

/** Returns the first entry into the site, else the manual status tap, else `until`. */
export function getArrivalTime(query: ArrivalQuery): number {
  const { since, until, tappedAt } = query;
  const tapTime = tappedAt !== null && tappedAt >= since ? tappedAt : null;
  return Math.min(Math.max(findEntryTime(query) ?? tapTime ?? until, since), until);
}

/** Returns the site of `siteType` that the truck is in, preferring the assigned one. */
export function getTicketSiteId(visits: Visit[], siteType: SiteType, assignedId: string): string {
  const isInAssignedSite = visits.some(
    (visit) => isCurrentVisit(visit) && visit.siteId === assignedId,
  );
  return isInAssignedSite ? assignedId : (findCurrentVisit(visits, siteType)?.siteId ?? assignedId);
}

/** Returns the dump site visit that the truck has left with the load of `loadedAt` still open. */
export function findUnconfirmedDumpVisit(visits: Visit[], loadedAt: number): Visit | undefined {
  if (findCurrentVisit(visits, 'dump')) return undefined;
  return visits
    .filter(({ siteType, enteredAt, lastInside }) => {
      const durationMs = lastInside.at - Math.max(enteredAt, loadedAt);
      return siteType === 'dump' && durationMs >= MIN_DUMP_VISIT_MS;
    })
    .at(-1);
}
