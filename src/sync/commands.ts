import type { Visit } from '@/domain/geofence';
import type { OperationOf } from '@/domain/operations';
import type { HaulStatus } from '@/domain/statusTransitions';
import {
  buildClosing,
  buildDump,
  buildLoad,
  convertLoadInput,
  type LoadInput,
  type TicketDraft,
} from '@/domain/ticketOperations';
import type { DriverAssignment } from '@/domain/work';
import { findAssignment, findOpenTicket } from '@/domain/workQueries';
import { getSituation, type DriverStore } from '@/store/driver';

import type { Drafts } from './drafts';
import type { Queue } from './queue';
import type { Tracker } from './tracker';
import type { EngineOptions, EngineServices } from './types';

interface CommandContext extends Pick<EngineServices, 'photos'>, Pick<EngineOptions, 'getNow'> {
  store: DriverStore;
  queue: Queue;
  tracker: Tracker;
  drafts: Drafts;
}

/**
 * What a driver can do. Each command stores at most one operation, resolves once it is stored,
 * and does nothing when it is repeated. Callers run one command at a time.
 */
export function createCommands({ photos, getNow, store, queue, tracker, drafts }: CommandContext) {
  const getWork = () => store.getState().work;

  function getAssignment(assignmentId: string): DriverAssignment {
    const assignment = findAssignment(getWork(), assignmentId);
    if (!assignment) throw new Error(`Assignment ${assignmentId} is not cached on this phone.`);
    return assignment;
  }

  async function startShift(assignmentId: string): Promise<void> {
    if (getWork().shift?.assignmentId === assignmentId) return;
    const header = tracker.createHeader(getAssignment(assignmentId), getNow());
    await queue.enqueue({ ...header, kind: 'startShift' });
  }

  async function endShift(): Promise<void> {
    const running = tracker.getRunningShift();
    if (!running) return;
    const at = Math.max(getNow(), running.shift.startedAt);
    await queue.enqueue({ ...tracker.createHeader(running.assignment, at), kind: 'endShift' });
  }

  async function setStatus(status: HaulStatus): Promise<void> {
    const running = tracker.getRunningShift();
    if (!running || running.shift.status.status === status) return;
    const at = Math.max(getNow(), running.shift.status.at + 1);
    await tracker.recordStatus(running.assignment, { status, at, isManual: true });
  }

  async function submitLoad(draft: TicketDraft): Promise<void> {
    if (!getWork().tickets.some(({ id }) => id === draft.ticketId)) {
      const openTicket = findOpenTicket(getWork());
      if (openTicket) throw new Error(`Ticket ${openTicket.id} is still open.`);
      const situation = getSituation(store.getState(), getNow());
      await queue.enqueue(buildLoad(situation, getAssignment(draft.assignmentId), draft));
    }
    await drafts.releaseDraft();
  }

  /** With `lateVisit`, the dump is recorded at the time when the truck left that site. */
  async function completeDump(lateVisit?: Visit): Promise<void> {
    const ticket = findOpenTicket(getWork());
    if (!ticket) return;
    const situation = getSituation(store.getState(), getNow());
    await queue.enqueue(
      buildDump(situation, getAssignment(ticket.assignmentId), ticket, lateVisit),
    );
  }

  async function reportNotDumped(reason: OperationOf<'notDumped'>['reason']): Promise<void> {
    const ticket = findOpenTicket(getWork());
    if (!ticket) return;
    await queue.enqueue({ ...buildClosing(ticket, getNow()), kind: 'notDumped', reason });
  }

  function retryOperation(operationId: string): Promise<void> {
    return queue.update(operationId, (operation) => ({ ...operation, refusal: undefined }));
  }

  /** Replaces the entered values of a refused load, and keeps its times and position. */
  function correctLoad(operationId: string, input: LoadInput): Promise<void> {
    return queue.update(operationId, (operation) => {
      if (operation.kind !== 'load' || !operation.refusal) return operation;
      const body = { ...operation.body, ...convertLoadInput(input) };
      return { ...operation, body, refusal: undefined };
    });
  }

  /** Deletes a refused operation with its dependents. One that is still waiting stays. */
  async function discardOperation(operationId: string): Promise<void> {
    const operation = queue.findOperation(operationId);
    if (!operation?.refusal) return;
    await queue.discard(operationId);
    if ('photoName' in operation && operation.photoName) {
      await photos.deletePhoto(operation.photoName);
    }
  }

  return {
    startShift,
    endShift,
    setStatus,
    submitLoad,
    completeDump,
    reportNotDumped,
    retryOperation,
    correctLoad,
    discardOperation,
  };
}

export type Commands = ReturnType<typeof createCommands>;
