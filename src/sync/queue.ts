import {
  filterByKind,
  findDependents,
  type Operation,
  type OperationOf,
  type QueuedOperation,
} from '@/domain/operations';
import { MAX_CHUNK_SIZE, thinChunks } from '@/domain/pingChunks';
import { applyOperation, EMPTY_WORK, mergeFetchedWork, type Work } from '@/domain/work';
import type { Schemas } from '@/services/api/client';
import type { DriverStore } from '@/store/driver';
import { createMutex } from '@/utils/mutex';

import type { Records } from './records';

const OPERATION_PREFIX = 'queue.';
const WORK_RECORD = 'work';

type PingsOperation = Extract<Operation, { kind: 'pings' }>;

/**
 * The durable queue, and the cached work that acknowledged operations are folded into.
 *
 * Every change is written before it is mirrored in `store`. An operation's key is removed last,
 * after everything that follows from it is stored, so an interruption can only cause a resend.
 */
export function createQueue(records: Records, store: DriverStore) {
  const runExclusively = createMutex();
  let lastSequence = 0;
  let failedAppendId: string | null = null;

  const getOperations = () => store.getState().operations;
  const findOperation = (id: string) => getOperations().find((operation) => operation.id === id);
  const omitOperation = (id: string) => getOperations().filter((operation) => operation.id !== id);

  function mirror(operations: QueuedOperation[], confirmedWork = store.getState().confirmedWork) {
    operations.sort((first, second) => first.sequence - second.sequence);
    const work = operations.reduce(applyOperation, confirmedWork ?? EMPTY_WORK);
    store.setState({ operations, confirmedWork, work });
  }

  async function writeOperation(operation: QueuedOperation): Promise<void> {
    await records.writeRecord(OPERATION_PREFIX + operation.id, operation);
    mirror([...omitOperation(operation.id), operation]);
  }

  async function removeOperation({ id }: Operation): Promise<void> {
    await records.removeRecord(OPERATION_PREFIX + id);
    mirror(omitOperation(id));
  }

  async function writeWork(work: Work): Promise<void> {
    if (work === store.getState().confirmedWork) return;
    await records.writeRecord(WORK_RECORD, work);
    mirror([...getOperations()], work);
  }

  /**
   * A write that fails may still have taken effect. Its record is removed before another operation
   * is stored, or the next launch would send it beside the operation that the driver entered again.
   */
  async function appendOperation(operation: Operation): Promise<void> {
    if (failedAppendId) await records.removeRecord(OPERATION_PREFIX + failedAppendId);
    failedAppendId = findOperation(operation.id) ? null : operation.id;
    await writeOperation({ ...operation, sequence: ++lastSequence });
    failedAppendId = null;
  }

  function replacePings(chunk: OperationOf<'pings'>): Promise<void> {
    return chunk.pings.length > 0 ? writeOperation(chunk) : removeOperation(chunk);
  }

  async function load(): Promise<void> {
    const operations = await records.readRecords<QueuedOperation>(OPERATION_PREFIX);
    const confirmedWork = await records.readRecord<Work>(WORK_RECORD);
    lastSequence = Math.max(0, ...operations.map(({ sequence }) => sequence));
    mirror(operations, confirmedWork);
  }

  async function appendPings(operation: PingsOperation): Promise<void> {
    const chunk = filterByKind(getOperations(), 'pings').at(-1);
    const pings = [...(chunk?.pings ?? []), ...operation.pings];
    const canExtend = chunk?.assignmentId === operation.assignmentId && !chunk.refusal;
    await (canExtend && pings.length <= MAX_CHUNK_SIZE
      ? writeOperation({ ...chunk, pings })
      : appendOperation(operation));

    const thinnedChunk = thinChunks(filterByKind(getOperations(), 'pings'));
    if (thinnedChunk) await replacePings(thinnedChunk);
  }

  /** The chunk may have grown while `sent` was in flight, so only the sent pings leave it. */
  async function acknowledgePings(sent: PingsOperation): Promise<void> {
    const chunk = findOperation(sent.id);
    if (chunk?.kind !== 'pings') return;
    const sentTimes = new Set(sent.pings.map(({ recordedAt }) => recordedAt));
    const pings = chunk.pings.filter(({ recordedAt }) => !sentTimes.has(recordedAt));
    await replacePings({ ...chunk, pings });
  }

  async function acknowledge(operation: QueuedOperation): Promise<void> {
    if (operation.kind === 'pings') return acknowledgePings(operation);
    if (operation.kind === 'load' && operation.photoName) {
      const { ticketId, assignmentId, timeZone, at, photoName } = operation;
      const id = `${ticketId}-photo`;
      await appendOperation({ kind: 'photo', id, ticketId, assignmentId, timeZone, at, photoName });
    }
    await writeWork(applyOperation(store.getState().confirmedWork ?? EMPTY_WORK, operation));
    await removeOperation(operation);
  }

  async function discard(id: string): Promise<void> {
    const operation = findOperation(id);
    if (!operation) return;
    for (const dependent of findDependents(getOperations(), operation)) {
      await removeOperation(dependent);
    }
    await removeOperation(operation);
  }

  return {
    findOperation,
    load: () => runExclusively(load),
    /** Resolves once `operation` is stored. */
    enqueue: (operation: Operation) =>
      runExclusively(() =>
        operation.kind === 'pings' ? appendPings(operation) : appendOperation(operation),
      ),
    update: (id: string, change: (operation: QueuedOperation) => QueuedOperation) =>
      runExclusively(async () => {
        const operation = findOperation(id);
        if (operation) await writeOperation(change(operation));
      }),
    acknowledge: (operation: QueuedOperation) => runExclusively(() => acknowledge(operation)),
    /** Removes an operation and its dependents without sending them. */
    discard: (id: string) => runExclusively(() => discard(id)),
    saveFetchedWork: (fetched: Schemas['DriverWorkOut']) =>
      runExclusively(() => {
        const { confirmedWork, operations } = store.getState();
        return writeWork(mergeFetchedWork(confirmedWork ?? EMPTY_WORK, fetched, operations));
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
