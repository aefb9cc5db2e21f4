import { getCalendarDate, toInstant } from './dates';
import { parseHundredths } from './decimals';
import type { DriverAssignment, DriverTicket, Work } from './work';

/** The phone and the server each end a shift after this long. */
export const SHIFT_TIMEOUT_MS = 16 * 3_600_000;

const RECENT_MATERIAL_COUNT = 5;

export function findAssignment(work: Work, id: string | undefined): DriverAssignment | undefined {
  return work.assignments.find((assignment) => assignment.id === id);
}

export function findOpenTicket({ tickets }: Work): DriverTicket | undefined {
  return tickets.find(({ state }) => state === 'open');
}

export function getSiteName({ sites }: DriverAssignment, siteId: string): string {
  return sites.find(({ id }) => id === siteId)?.name ?? '';
}

/** Returns when the latest finished ticket was dumped or closed, or 0. */
export function getLastUnloadTime({ tickets }: Work): number {
  const times = tickets.map(({ dumpedAt, closedAt }) => Date.parse(dumpedAt ?? closedAt ?? ''));
  return Math.max(0, ...times.filter(Number.isFinite));
}

/** True on the work date, and past midnight for as long as a night shift could still be running. */
function isWorkDate({ date, startTime, project }: DriverAssignment, now: number): boolean {
  const elapsedMs = now - Date.parse(toInstant({ date, time: startTime }, project.timeZone));
  const isWithinShift = elapsedMs >= 0 && elapsedMs < SHIFT_TIMEOUT_MS;
  return isWithinShift || getCalendarDate(now, project.timeZone) === date;
}

/** Returns the assignments, other than the running one, that can start now or on a later date. */
export function groupAssignments({ assignments, shift }: Work, now: number) {
  const available = assignments.filter(
    ({ id, isWithdrawn }) => !isWithdrawn && id !== shift?.assignmentId,
  );
  const today = available.filter((assignment) => isWorkDate(assignment, now));
  return {
    today: [...today.filter(({ endedAt }) => !endedAt), ...today.filter(({ endedAt }) => endedAt)],
    upcoming: available.filter(
      ({ date, project }) => date > getCalendarDate(now, project.timeZone),
    ),
  };
}

export function findLastLoad({ tickets }: Work, projectId: string): DriverTicket | undefined {
  return tickets.find((ticket) => ticket.projectId === projectId);
}

/** Returns the latest distinct materials, those of `projectId` first. */
export function getRecentMaterials({ tickets }: Work, projectId: string): string[] {
  const projectTickets = tickets.filter((ticket) => ticket.projectId === projectId);
  const materials = [...projectTickets, ...tickets].map(({ material }) => material);
  return [...new Set(materials)].slice(0, RECENT_MATERIAL_COUNT);
}

/** Sums quantities exactly, keeping tons and cubic yards apart. */
export function sumQuantities(tickets: DriverTicket[]) {
  const hundredths = { t: 0, yd3: 0 };
  for (const { unit, quantity } of tickets) hundredths[unit] += parseHundredths(quantity) ?? 0;
  return { t: hundredths.t / 100, yd3: hundredths.yd3 / 100 };
}
