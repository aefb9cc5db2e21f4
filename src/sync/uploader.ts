import type { OperationOf, QueuedOperation } from '@/domain/operations';
import { findOtherOpenTicket, selectNextBatch, type Lane } from '@/domain/sendOrder';
import { EMPTY_WORK } from '@/domain/work';
import type { Schemas } from '@/services/api/client';
import { ApiError, isTransientError } from '@/services/api/errors';
import type { DriverStore } from '@/store/driver';

import type { Queue } from './queue';
import { createTransport, type Transport } from './transport';
import type { Credentials, EngineOptions, EngineServices } from './types';

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

/**
 * Sends the queue and then refetches the work. The two never overlap, so a fetched state cannot
 * predate an operation that has already left the queue.
 */
export function createUploader(
  services: EngineServices,
  options: EngineOptions,
  credentials: Credentials,
  store: DriverStore,
  queue: Queue,
) {
  let isWorkStale = true;
  let lastPositionAt = '';
  let lastIssueReport = '';

  const getConfirmedWork = () => store.getState().confirmedWork ?? EMPTY_WORK;
  const getLocationIssue = () => store.getState().locationAccess?.issue ?? null;
  const describeIssueReport = () => `${getConfirmedWork().shift?.startedAt}:${getLocationIssue()}`;

  async function sendPings(
    transport: Transport,
    upload: Pick<OperationOf<'pings'>, 'id' | 'assignmentId' | 'pings'>,
    isLive: boolean,
  ): Promise<void> {
    const { id, assignmentId, pings } = upload;
    const issueReport = describeIssueReport();
    const body: Schemas['PingUpload'] = { assignmentId, pings, locationIssue: getLocationIssue() };
    const reply = await transport.sendPings(id, body, isLive && credentials.isSignedIn());
    if (assignmentId === getConfirmedWork().shift?.assignmentId) {
      lastIssueReport = issueReport;
      isWorkStale ||= reply.assignmentEnded;
    }
    if (isLive) lastPositionAt = pings.at(-1)?.recordedAt ?? lastPositionAt;
    await credentials.deliverNotifications(reply.notifications);
  }

  async function sendOperation(transport: Transport, operation: QueuedOperation, lane: Lane) {
    if (operation.kind === 'pings') return sendPings(transport, operation, lane === 'position');
    const openTicket =
      operation.kind === 'load' ? findOtherOpenTicket(getConfirmedWork(), operation) : undefined;
    isWorkStale ||= lane === 'ordered';
    await transport.sendOperation(operation, openTicket?.id);
  }

  async function deliverOperation(transport: Transport, operation: QueuedOperation, lane: Lane) {
    try {
      await sendOperation(transport, operation, lane);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusal = { status: error.status, code: error.code, params: error.params };
      return queue.update(operation.id, (queued) => ({ ...queued, refusal }));
    }
    await queue.acknowledge(operation);
    if (operation.kind === 'photo') await services.photos.deletePhoto(operation.photoName);
  }

  /** Returns the failure of a lane that the server could not take, after trying the others. */
  async function drainQueue(transport: Transport, token: string): Promise<unknown> {
    const skippedLanes = new Set<Lane>();
    let laneError: unknown = null;
    while (credentials.getToken() === token) {
      const { operations } = store.getState();
      const confirmedWork = getConfirmedWork();
      const batch = selectNextBatch({ operations, confirmedWork, lastPositionAt, skippedLanes });
      if (batch.length === 0) break;
      const deliveries = batch.map(({ operation, lane }) =>
        deliverOperation(transport, operation, lane).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.status >= 500)) throw error;
          skippedLanes.add(lane);
          laneError = error;
        }),
      );
      // No request may still be in flight when a failure ends the pass.
      await Promise.allSettled(deliveries);
      await Promise.all(deliveries);
    }
    return laneError;
  }

  async function refetchWork(transport: Transport): Promise<void> {
    isWorkStale = false;
    try {
      await queue.saveFetchedWork(await transport.fetchWork());
    } catch (error) {
      isWorkStale = true;
      throw error;
    }
  }

  /** A phone without fixes sends no pings, so it tells the map why with an empty upload. */
  async function reportLocationIssue(transport: Transport): Promise<void> {
    const { shift } = getConfirmedWork();
    const hasNews = lastIssueReport
      ? lastIssueReport !== describeIssueReport()
      : getLocationIssue();
    if (!shift || !hasNews) return;
    const upload = { id: services.createId(), assignmentId: shift.assignmentId, pings: [] };
    await sendPings(transport, upload, false);
  }

  /** Runs one pass. Throws the failure that left something unsent. */
  async function upload(token: string): Promise<void> {
    const transport = createTransport(services, options, token);
    const laneError = await drainQueue(transport, token);
    if (credentials.getToken() === token && credentials.isSignedIn()) {
      if (isWorkStale) await refetchWork(transport);
      await reportLocationIssue(transport);
    }
    if (laneError) throw laneError;
  }

  return { upload, markWorkStale: () => void (isWorkStale = true) };
}
