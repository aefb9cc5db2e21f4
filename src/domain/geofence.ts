import { getDistanceM, type Coordinates } from './coordinates';
import { EMPTY_FIX_FILTER, filterFix, type Fix, type FixFilter } from './fixFilter';

export type SiteType = 'load' | 'dump';

export interface Geofence extends Coordinates {
  id: string;
  type: SiteType;
  radiusM: number;
}

/** One stay in a site. Times are epoch milliseconds. */
export interface Visit {
  siteId: string;
  siteType: SiteType;
  enteredAt: number;
  /** The latest fix within the site's radius. */
  lastInside: Fix;
  /** The start of the current run of fixes beyond the exit margin. */
  outsideSince: number | null;
  /** When the exit was confirmed; null while the truck is in the site. */
  leftAt: number | null;
}

export interface Presence {
  filter: FixFilter;
  /** In order of entry. Sites may overlap, so several visits can be current. */
  visits: Visit[];
}

export const EMPTY_PRESENCE: Presence = { filter: EMPTY_FIX_FILTER, visits: [] };

const MIN_EXIT_MARGIN_M = 25;
const EXIT_CONFIRMATION_MS = 10_000;
const MAX_ENDED_VISIT_COUNT = 30;

export function isCurrentVisit(visit: Visit): boolean {
  return visit.leftAt === null;
}

/** Returns the latest-entered current visit to a site of `siteType`. */
export function findCurrentVisit(visits: Visit[], siteType: SiteType): Visit | undefined {
  return visits.filter((visit) => isCurrentVisit(visit) && visit.siteType === siteType).at(-1);
}

function updateVisit(visit: Visit, site: Geofence | undefined, fix: Fix, hasNewEntry: boolean) {
  if (!site) return { ...visit, leftAt: fix.at };
  const distanceBeyondM = getDistanceM(site, fix) - site.radiusM;
  if (distanceBeyondM <= 0) return { ...visit, lastInside: fix, outsideSince: null };
  if (hasNewEntry) return { ...visit, leftAt: fix.at };
  if (distanceBeyondM <= Math.max(MIN_EXIT_MARGIN_M, fix.accuracyM ?? 0)) {
    return { ...visit, outsideSince: null };
  }
  const outsideSince = Math.min(visit.outsideSince ?? fix.at, fix.at);
  const hasLeft = fix.at - outsideSince >= EXIT_CONFIRMATION_MS;
  return { ...visit, outsideSince, leftAt: hasLeft ? fix.at : null };
}

function dropOldVisits(visits: Visit[]): Visit[] {
  const firstKeptIndex = visits.length - MAX_ENDED_VISIT_COUNT;
  return visits.filter((visit, index) => index >= firstKeptIndex || isCurrentVisit(visit));
}

/** Applies one raw fix. An entry counts at once; an exit only when later fixes confirm it. */
export function updatePresence(presence: Presence, fix: Fix, sites: Geofence[]): Presence {
  const filter = filterFix(presence.filter, fix);
  if (filter.lastFix !== fix) return { ...presence, filter };

  const currentSiteIds = presence.visits.filter(isCurrentVisit).map(({ siteId }) => siteId);
  const newVisits = sites
    .filter((site) => !currentSiteIds.includes(site.id) && getDistanceM(site, fix) <= site.radiusM)
    .map((site) => ({
      siteId: site.id,
      siteType: site.type,
      enteredAt: fix.at,
      lastInside: fix,
      outsideSince: null,
      leftAt: null,
    }));
  const earlierVisits = presence.visits.map((visit) => {
    if (!isCurrentVisit(visit)) return visit;
    const site = sites.find(({ id }) => id === visit.siteId);
    return updateVisit(visit, site, fix, newVisits.length > 0);
  });
  return { filter, visits: dropOldVisits([...earlierVisits, ...newVisits]) };
}

/** Ends the visits that were last confirmed before `time`, such as those of an earlier shift. */
export function endVisitsBefore(visits: Visit[], time: number): Visit[] {
  return visits.map((visit) =>
    isCurrentVisit(visit) && visit.lastInside.at < time
      ? { ...visit, leftAt: visit.lastInside.at }
      : visit,
  );
}
