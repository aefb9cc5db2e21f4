import type { Schemas } from '@/services/api/client';

import type { SiteType } from './geofence';
import type { Operation, OperationOf, QueuedOperation } from './operations';
import type { HaulStatus, StatusChange } from './statusTransitions';

export type DriverAssignment = Schemas['DriverAssignmentOut'];

/** `number` is null until the server has reported it. */
export type DriverTicket = Omit<Schemas['DriverTicketOut'], 'number'> & { number: number | null };

interface Shift {
  assignmentId: string;
  /** Epoch milliseconds. */
  startedAt: number;
  status: StatusChange;
  /** The latest manual On-Site and Dumping taps, which stand in for a missing site entry. */
  tappedAt: Partial<Record<SiteType, number>>;
}

/** A driver's assignments, running shift and latest tickets (newest first). */
export interface Work {
  assignments: DriverAssignment[];
  shift: Shift | null;
  tickets: DriverTicket[];
}

export const EMPTY_WORK: Work = { assignments: [], shift: null, tickets: [] };

const TAPPED_SITE_TYPES: Partial<Record<HaulStatus, SiteType>> = {
  on_site: 'load',
  dumping: 'dump',
};

function applyStatus(work: Work, operation: Operation, status: HaulStatus, isManual = false): Work {
  const { shift } = work;
  if (shift?.assignmentId !== operation.assignmentId) return work;
  const at = Date.parse(operation.at);
  const siteType = isManual && TAPPED_SITE_TYPES[status];
  const tappedAt = siteType
    ? { ...shift.tappedAt, [siteType]: Math.max(at, shift.tappedAt[siteType] ?? at) }
    : shift.tappedAt;
  const latestStatus = at >= shift.status.at ? { status, at, isManual } : shift.status;
  return { ...work, shift: { ...shift, tappedAt, status: latestStatus } };
}

function addTicket(work: Work, load: OperationOf<'load'>): Work {
  if (work.tickets.some(({ id }) => id === load.ticketId)) return work;
  const ticket: DriverTicket = {
    ...load.labels,
    id: load.ticketId,
    number: null,
    state: 'open',
    assignmentId: load.assignmentId,
    timeZone: load.timeZone,
    material: load.body.material,
    quantity: String(load.body.quantity),
    unit: load.body.unit,
    loadedAt: load.at,
    dumpedAt: null,
    closedAt: null,
  };
  const tickets = [ticket, ...work.tickets].sort(
    (first, second) => Date.parse(second.loadedAt) - Date.parse(first.loadedAt),
  );
  return { ...work, tickets };
}

function closeTicket(work: Work, ticketId: string, changes: Partial<DriverTicket>): Work {
  const tickets = work.tickets.map((ticket) =>
    ticket.id === ticketId && ticket.state === 'open'
      ? { ...ticket, ...changes, state: 'submitted' as const }
      : ticket,
  );
  return { ...work, tickets };
}

function startShift(work: Work, { assignmentId, at }: Operation): Work {
  const startedAt = Date.parse(at);
  if (work.shift?.assignmentId === assignmentId && work.shift.startedAt === startedAt) return work;
  const status = { status: 'en_route', at: startedAt, isManual: false } as const;
  return { ...work, shift: { assignmentId, startedAt, status, tappedAt: {} } };
}

function endShift(work: Work, { assignmentId, at }: Operation): Work {
  const assignments = work.assignments.map((assignment) =>
    assignment.id === assignmentId ? { ...assignment, endedAt: at } : assignment,
  );
  const isEnding =
    work.shift?.assignmentId === assignmentId && work.shift.startedAt <= Date.parse(at);
  return { ...work, assignments, shift: isEnding ? null : work.shift };
}

/** Returns `work` as the server will hold it after `operation`. Applying it twice is harmless. */
export function applyOperation(work: Work, operation: QueuedOperation): Work {
  switch (operation.kind) {
    case 'startShift':
      return operation.refusal ? work : startShift(work, operation);
    case 'endShift':
      return endShift(work, operation);
    case 'status':
      return applyStatus(
        work,
        operation,
        operation.body.status,
        operation.body.source === 'manual',
      );
    case 'load':
      return applyStatus(addTicket(work, operation), operation, 'loaded');
    case 'dump': {
      const changes = { dumpedAt: operation.at, dumpSiteName: operation.dumpSiteName };
      return applyStatus(closeTicket(work, operation.ticketId, changes), operation, 'en_route');
    }
    case 'notDumped': {
      const changes = { closedAt: operation.at };
      return applyStatus(closeTicket(work, operation.ticketId, changes), operation, 'en_route');
    }
    case 'photo':
    case 'pings':
      return work;
  }
}

function mergeShift(cached: Shift | null, fetched: Schemas['DriverShiftOut']): Shift {
  const { assignmentId } = fetched;
  const startedAt = Date.parse(fetched.startedAt);
  const status = { status: fetched.status, at: Date.parse(fetched.statusSince), isManual: false };
  if (cached?.assignmentId !== assignmentId || cached.startedAt !== startedAt) {
    return { assignmentId, startedAt, status, tappedAt: {} };
  }
  return status.at > cached.status.at ? { ...cached, status } : cached;
}

/** Replaces the cached work with the server's, keeping what only the phone knows or still needs. */
export function mergeFetchedWork(
  cached: Work,
  fetched: Schemas['DriverWorkOut'],
  operations: QueuedOperation[],
): Work {
  const retainedAssignments = cached.assignments
    .filter(({ id }) => operations.some(({ assignmentId }) => assignmentId === id))
    .filter(({ id }) => !fetched.assignments.some((assignment) => assignment.id === id))
    .map((assignment) => ({ ...assignment, isWithdrawn: true }));
  return {
    assignments: [...fetched.assignments, ...retainedAssignments],
    shift: fetched.shift && mergeShift(cached.shift, fetched.shift),
    tickets: fetched.tickets,
  };
}
