import {
  filterByKind,
  getTicketId,
  partitionQueue,
  type Operation,
  type OperationOf,
  type QueuedOperation,
} from './operations';
import type { DriverTicket, Work } from './work';
import { findOpenTicket } from './workQueries';

/** A server error holds up only the operations of its own lane. */
export type Lane = 'position' | 'liveStatus' | 'ordered' | 'statuses' | 'pings' | 'photos';

export interface Delivery {
  lane: Lane;
  operation: QueuedOperation;
}

interface QueueView {
  operations: QueuedOperation[];
  /** The work that the server has confirmed. */
  confirmedWork: Work;
  /** The time of the newest ping that the server has acknowledged, in ISO 8601. */
  lastPositionAt: string;
  skippedLanes: ReadonlySet<Lane>;
}

const MAX_CONCURRENT_REQUEST_COUNT = 5;
const ORDERED_KINDS: Operation['kind'][] = ['startShift', 'endShift', 'load', 'dump', 'notDumped'];

/** Returns the ticket, other than that of `load`, that the server holds open. */
export function findOtherOpenTicket(confirmedWork: Work, load: OperationOf<'load'>) {
  const ticket = findOpenTicket(confirmedWork);
  return ticket?.id === load.ticketId ? undefined : ticket;
}

/** A corrected load waits while a later ticket is open, because the server allows only one. */
function isLoadHeld(load: OperationOf<'load'>, openTicket: DriverTicket | undefined): boolean {
  return openTicket !== undefined && Date.parse(openTicket.loadedAt) > Date.parse(load.at);
}

function selectOrdered(waiting: QueuedOperation[], confirmedWork: Work): QueuedOperation[] {
  const heldTicketIds = filterByKind(waiting, 'load')
    .filter((load) => isLoadHeld(load, findOtherOpenTicket(confirmedWork, load)))
    .map(({ ticketId }): string | null => ticketId);
  return waiting
    .filter((operation) => ORDERED_KINDS.includes(operation.kind))
    .filter((operation) => !heldTicketIds.includes(getTicketId(operation)))
    .slice(0, 1);
}

function selectPosition(chunks: OperationOf<'pings'>[], view: QueueView): QueuedOperation[] {
  const chunk = chunks.at(-1);
  const ping = chunk?.pings.at(-1);
  if (!chunk || !ping || chunk.assignmentId !== view.confirmedWork.shift?.assignmentId) return [];
  return ping.recordedAt > view.lastPositionAt ? [{ ...chunk, pings: [ping] }] : [];
}

function selectLiveStatus(statuses: OperationOf<'status'>[], { shift }: Work): QueuedOperation[] {
  const latest = statuses.at(-1);
  if (!latest || latest.assignmentId !== shift?.assignmentId) return [];
  return Date.parse(latest.at) > shift.status.at ? [latest] : [];
}

/** Returns what to send next. The deliveries are independent, and may be sent at once. */
export function selectNextBatch(view: QueueView): Delivery[] {
  const { waiting } = partitionQueue(view.operations);
  // The server stores positions and statuses only within a shift that it knows.
  const unstartedIds = filterByKind(waiting, 'startShift').map(({ assignmentId }) => assignmentId);
  const started = waiting.filter(({ assignmentId }) => !unstartedIds.includes(assignmentId));
  const chunks = filterByKind(started, 'pings');
  const statuses = filterByKind(started, 'status');
  const unsentTicketIds = filterByKind(waiting, 'load').map(({ ticketId }) => ticketId);
  const photos = filterByKind(waiting, 'photo').filter(
    ({ ticketId }) => !unsentTicketIds.includes(ticketId),
  );

  const assignLane = (lane: Lane, operations: QueuedOperation[]) =>
    view.skippedLanes.has(lane) ? [] : operations.map((operation) => ({ lane, operation }));
  const batchesByPriority = [
    assignLane('position', selectPosition(chunks, view)),
    assignLane('liveStatus', selectLiveStatus(statuses, view.confirmedWork)),
    [
      ...assignLane('ordered', selectOrdered(waiting, view.confirmedWork)),
      ...assignLane('statuses', statuses),
    ],
    assignLane('pings', chunks),
    assignLane('photos', photos.slice(0, 1)),
  ];
  const batch = batchesByPriority.find((deliveries) => deliveries.length > 0) ?? [];
  return batch.slice(0, MAX_CONCURRENT_REQUEST_COUNT);
}
