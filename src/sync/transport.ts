import type { Operation, OperationOf, QueuedOperation } from '@/domain/operations';
import { createApi, getData, getReply, type Schemas } from '@/services/api/client';
import { ApiError, createApiError, NetworkError } from '@/services/api/errors';

import type { EngineOptions, EngineServices } from './types';

const OPERATION_ID_HEADER = 'Operation-Id';
const MAX_PHOTO_MEGABYTES = 10;

type Call<Data> = Promise<{ data?: Data; error?: unknown; response: Response }>;
type TicketOrShiftOperation = Exclude<Operation, { kind: 'pings' | 'photo' }>;

/** Returns the data of a reply. Only our server echoes the id; a Wi-Fi portal does not. */
async function getConfirmedData<Data>(call: Call<Data>, operationId: string): Promise<Data> {
  const reply = await call.catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  const isOurs = reply.response.headers.get(OPERATION_ID_HEADER) === operationId;
  const error = createApiError(reply.response.status, reply.error);
  const isKnownFailure = error.code !== undefined || error.status === 413 || error.status >= 500;
  if (!isOurs && (reply.response.ok || !isKnownFailure)) throw new NetworkError();
  return (await getReply(Promise.resolve(reply))).data;
}

/** The requests of one session token. Each throws ApiError or NetworkError. */
export function createTransport(services: EngineServices, options: EngineOptions, token: string) {
  const { apiUrl, fetch, photos, realtime } = services;
  const api = createApi({ apiUrl, fetch, getToken: () => token });

  function createInit(operationId: string, timeoutMs = options.requestTimeoutMs) {
    const deviceTime = new Date(options.getNow()).toISOString();
    return {
      headers: { [OPERATION_ID_HEADER]: operationId, 'Device-Time': deviceTime },
      signal: AbortSignal.timeout(timeoutMs),
    };
  }

  function post(operation: TicketOrShiftOperation, previousTicketId?: string): Call<unknown> {
    const { id, assignmentId, at } = operation;
    const init = createInit(id);
    const onAssignment = { ...init, params: { path: { assignment_id: assignmentId } } };
    const onTicket = (ticketId: string) => ({ ...init, params: { path: { ticket_id: ticketId } } });

    switch (operation.kind) {
      case 'startShift':
        return api.POST('/assignments/{assignment_id}/start', {
          ...onAssignment,
          body: { startedAt: at },
        });
      case 'endShift':
        return api.POST('/assignments/{assignment_id}/end', {
          ...onAssignment,
          body: { endedAt: at },
        });
      case 'status':
        return api.POST('/status-events', {
          ...init,
          body: { ...operation.body, id, assignmentId, at },
        });
      case 'load':
        return api.POST('/tickets', {
          ...init,
          body: {
            ...operation.body,
            id: operation.ticketId,
            assignmentId,
            loadedAt: at,
            previousTicketId,
          },
        });
      case 'dump':
        return api.POST('/tickets/{ticket_id}/dump', {
          ...onTicket(operation.ticketId),
          body: { ...operation.body, dumpedAt: at },
        });
      case 'notDumped':
        return api.POST('/tickets/{ticket_id}/not-dumped', {
          ...onTicket(operation.ticketId),
          body: { reason: operation.reason, closedAt: at },
        });
    }
  }

  async function postPhoto(operation: OperationOf<'photo'>, photo: Blob): Call<unknown> {
    const form = new FormData();
    form.append('photo', photo);
    const { headers, signal } = createInit(operation.id, options.photoTimeoutMs);
    const response = await photos.postForm(`${apiUrl}/tickets/${operation.ticketId}/photo`, form, {
      headers: { ...headers, Authorization: `Bearer ${token}` },
      signal,
    });
    return { response, error: await response.json().catch(() => null) };
  }

  async function sendPhoto(operation: OperationOf<'photo'>): Promise<void> {
    const photo = await photos.readPhoto(operation.photoName);
    if (!photo) throw new ApiError(410, 'photo_missing');
    // A refused body can reach the phone as a connection error, which would be retried forever.
    if (photo.size > MAX_PHOTO_MEGABYTES * 1024 * 1024) {
      throw new ApiError(413, 'photo_too_large', { maxMegabytes: MAX_PHOTO_MEGABYTES });
    }
    await getConfirmedData(postPhoto(operation, photo), operation.id);
  }

  /** `previousTicketId` names the open ticket that a load closes, when its dump was refused. */
  async function sendOperation(
    operation: Exclude<QueuedOperation, { kind: 'pings' }>,
    previousTicketId?: string,
  ): Promise<void> {
    if (operation.kind === 'photo') return sendPhoto(operation);
    await getConfirmedData(post(operation, previousTicketId), operation.id);
  }

  async function sendPings(operationId: string, body: Schemas['PingUpload'], useSocket: boolean) {
    // A locked phone's socket can be dead before it reports so. HTTP then decides.
    const socketReply =
      useSocket && realtime.isConnected()
        ? await realtime.sendRequest<Schemas['PingUploadOut']>('ping', body).catch(() => null)
        : null;
    return (
      socketReply ??
      getConfirmedData(api.POST('/pings', { ...createInit(operationId), body }), operationId)
    );
  }

  async function fetchWork(): Promise<Schemas['DriverWorkOut']> {
    const signal = AbortSignal.timeout(options.requestTimeoutMs);
    const work = await getData(api.GET('/driver/work', { signal }));
    if (!Array.isArray(work?.assignments)) throw new NetworkError();
    return work;
  }

  return { sendOperation, sendPings, fetchWork };
}

export type Transport = ReturnType<typeof createTransport>;
