import type { Schemas } from '@/services/api/client';

export interface Ping {
  recordedAt: string;
  lat: number;
  lng: number;
  accuracyM?: number;
  mocked?: boolean;
}

/** What the phone shows of a ticket that the server has not confirmed yet. */
type TicketLabels = Pick<
  Schemas['DriverTicketOut'],
  'projectId' | 'workDate' | 'loadSiteName' | 'dumpSiteName'
>;

type OperationContent =
  | { kind: 'startShift' }
  | { kind: 'endShift' }
  | { kind: 'status'; body: Omit<Schemas['StatusEventCreate'], 'id' | 'assignmentId' | 'at'> }
  | {
      kind: 'load';
      ticketId: string;
      body: Omit<Schemas['TicketCreate'], 'id' | 'assignmentId' | 'loadedAt'>;
      labels: TicketLabels;
      /** Becomes a `photo` operation once the load is accepted. */
      photoName: string | null;
    }
  | {
      kind: 'dump';
      ticketId: string;
      body: Omit<Schemas['DumpCreate'], 'dumpedAt'>;
      dumpSiteName: string;
    }
  | { kind: 'notDumped'; ticketId: string; reason: Schemas['NotDumpedCreate']['reason'] }
  | { kind: 'photo'; ticketId: string; photoName: string }
  | { kind: 'pings'; pings: Ping[] };

/** One driver write. This is a stored format: see docs/offline.md before changing it. */
export type Operation = OperationContent & {
  /** The storage key's suffix and the `Operation-Id` header. */
  id: string;
  assignmentId: string;
  timeZone: string;
  /** When it happened by the phone's clock, in ISO 8601. */
  at: string;
};

interface Refusal {
  status: number;
  code?: string;
  params: Record<string, unknown>;
}

export type QueuedOperation = Operation & { sequence: number; refusal?: Refusal };
export type OperationOf<Kind extends Operation['kind']> = Extract<QueuedOperation, { kind: Kind }>;

export function filterByKind<Kind extends Operation['kind']>(
  operations: QueuedOperation[],
  kind: Kind,
): OperationOf<Kind>[] {
  return operations.filter((operation): operation is OperationOf<Kind> => operation.kind === kind);
}

export function getTicketId(operation: Operation): string | null {
  return 'ticketId' in operation ? operation.ticketId : null;
}

/** Returns the queued operations that cannot be sent before `operation`. */
export function findDependents(operations: QueuedOperation[], operation: Operation) {
  if (operation.kind !== 'load') return [];
  return operations.filter(
    (other) => other.id !== operation.id && getTicketId(other) === operation.ticketId,
  );
}

/** Splits the queue into the refused operations with their dependents, and the rest. */
export function partitionQueue(operations: QueuedOperation[]) {
  const refused = operations.filter((operation) => operation.refusal);
  const blocked = new Set([
    ...refused,
    ...refused.flatMap((operation) => findDependents(operations, operation)),
  ]);
  return { refused, waiting: operations.filter((operation) => !blocked.has(operation)) };
}

/** Counts items as a driver does: all queued pings together are one item, the GPS trail. */
export function countItems(operations: QueuedOperation[]): number {
  const chunkCount = filterByKind(operations, 'pings').length;
  return operations.length - chunkCount + Math.min(chunkCount, 1);
}

export function getTicketSyncState(operations: QueuedOperation[], ticketId: string) {
  const ticketOperations = operations.filter((operation) => getTicketId(operation) === ticketId);
  if (ticketOperations.some((operation) => operation.refusal)) return 'refused';
  if (ticketOperations.some(({ kind }) => kind !== 'photo')) return 'waiting';
  return ticketOperations.length > 0 ? 'photoWaiting' : 'sent';
}
