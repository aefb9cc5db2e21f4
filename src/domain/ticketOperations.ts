import { getArrivalTime, getTicketSiteId } from './arrivals';
import { formatHundredths, parseHundredths } from './decimals';
import type { Fix } from './fixFilter';
import type { Visit } from './geofence';
import type { Operation } from './operations';
import { getDumpTime, type Unit } from './ticketRules';
import type { DriverAssignment, DriverTicket, Work } from './work';
import { findLastLoad, getLastUnloadTime, getSiteName } from './workQueries';

export interface LoadInput {
  material: string;
  quantityText: string;
  unit: Unit;
  scaleTicketNumber: string;
}

/** A load that is being entered. This is a stored format. */
export interface TicketDraft extends LoadInput {
  ticketId: string;
  assignmentId: string;
  photoName: string | null;
}

/** What the phone knows at the moment of a tap. */
export interface Situation {
  work: Work;
  visits: Visit[];
  /** The current position, or null without a recent fix. */
  fix: Fix | null;
  now: number;
}

/** Returns a draft that repeats the last load on the project. */
export function createDraft(
  work: Work,
  assignment: DriverAssignment,
  ticketId: string,
): TicketDraft {
  const lastLoad = findLastLoad(work, assignment.project.id);
  const canRepeatQuantity = lastLoad && !assignment.requiresQuantityEntry;
  return {
    ticketId,
    assignmentId: assignment.id,
    material: lastLoad?.material ?? '',
    quantityText: canRepeatQuantity ? String(Number(lastLoad.quantity)) : '',
    unit: lastLoad?.unit ?? 't',
    scaleTicketNumber: '',
    photoName: null,
  };
}

export function convertLoadInput({ material, quantityText, unit, scaleTicketNumber }: LoadInput) {
  return {
    material: material.trim(),
    quantity: formatHundredths(parseHundredths(quantityText) ?? 0),
    unit,
    scaleTicketNumber: scaleTicketNumber.trim() || null,
  };
}

export function getLoadArrival({ work, visits, now }: Situation, assignment: DriverAssignment) {
  const siteId = getTicketSiteId(visits, 'load', assignment.loadSiteId);
  const since = Math.max(getLastUnloadTime(work), work.shift?.startedAt ?? 0);
  const tappedAt = work.shift?.tappedAt.load ?? null;
  return { siteId, arrivedAt: getArrivalTime({ visits, siteId, since, until: now, tappedAt }) };
}

export function getDumpArrival(
  { work, visits, now }: Situation,
  assignment: DriverAssignment,
  ticket: DriverTicket,
  siteId = getTicketSiteId(visits, 'dump', assignment.dumpSiteId),
) {
  const since = Date.parse(ticket.loadedAt);
  const tappedAt = work.shift?.tappedAt.dump ?? null;
  return { siteId, arrivedAt: getArrivalTime({ visits, siteId, since, until: now, tappedAt }) };
}

function getFixQuality(fix: Fix | null) {
  return { accuracyM: fix?.accuracyM, mocked: fix?.mocked };
}

export function buildLoad(
  situation: Situation,
  assignment: DriverAssignment,
  draft: TicketDraft,
): Operation {
  const { fix, now } = situation;
  const { siteId, arrivedAt } = getLoadArrival(situation, assignment);
  return {
    kind: 'load',
    // A fixed id makes a second attempt overwrite a write whose outcome was unknown.
    id: `${draft.ticketId}-load`,
    ticketId: draft.ticketId,
    assignmentId: assignment.id,
    timeZone: assignment.project.timeZone,
    at: new Date(now).toISOString(),
    photoName: draft.photoName,
    body: {
      ...convertLoadInput(draft),
      ...getFixQuality(fix),
      arrivedLoadAt: new Date(arrivedAt).toISOString(),
      loadSiteId: siteId,
      loadLat: fix?.lat,
      loadLng: fix?.lng,
    },
    labels: {
      projectId: assignment.project.id,
      workDate: assignment.date,
      loadSiteName: getSiteName(assignment, siteId),
      dumpSiteName: getSiteName(assignment, assignment.dumpSiteId),
    },
  };
}

/** Returns the fields that a dump and a "Couldn't dump" share. A ticket has one or the other. */
export function buildClosing({ id, assignmentId, timeZone, loadedAt }: DriverTicket, at: number) {
  const time = new Date(getDumpTime(Date.parse(loadedAt), at)).toISOString();
  return { id: `${id}-close`, ticketId: id, assignmentId, timeZone, at: time };
}

/** With `lateVisit`, the dump takes the time and position at which the truck left that site. */
export function buildDump(
  situation: Situation,
  assignment: DriverAssignment,
  ticket: DriverTicket,
  lateVisit?: Visit,
): Operation {
  const fix = lateVisit?.lastInside ?? situation.fix;
  const closing = buildClosing(ticket, lateVisit?.lastInside.at ?? situation.now);
  const atDump = { ...situation, now: Date.parse(closing.at) };
  const { siteId, arrivedAt } = getDumpArrival(atDump, assignment, ticket, lateVisit?.siteId);
  return {
    ...closing,
    kind: 'dump',
    dumpSiteName: getSiteName(assignment, siteId),
    body: {
      ...getFixQuality(fix),
      arrivedDumpAt: new Date(arrivedAt).toISOString(),
      dumpSiteId: siteId,
      dumpLat: fix?.lat,
      dumpLng: fix?.lng,
      completedLate: lateVisit !== undefined,
    },
  };
}
