import { io } from 'socket.io-client';

import { createApiError, NetworkError } from '@/services/api/errors';

import type { Realtime } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const RETRY_DELAY_MS = 2000;
const DATABASE_UNAVAILABLE = 'database_unavailable';

function getRetryDelayMs(): number {
  // The jitter keeps every phone from retrying at once.
  return RETRY_DELAY_MS * (0.5 + Math.random());
}

export function createSocketRealtime(apiUrl: string): Realtime {
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  // One entry per caller, so a room is left when its last caller unsubscribes.
  const memberships = new Set<{ projectId: string }>();
  let handshakeTimer: ReturnType<typeof setTimeout> | undefined;

  function getProjectIds(): Set<string> {
    return new Set([...memberships].map(({ projectId }) => projectId));
  }

  // Socket.IO buffers an emit without limit while disconnected, so none is made then.
  function joinRoom(projectId: string): void {
    if (!socket.connected || !getProjectIds().has(projectId)) return;
    socket.emit('join', { projectId }, (reply: { error?: { code: string } }) => {
      if (reply.error?.code === DATABASE_UNAVAILABLE) {
        setTimeout(() => joinRoom(projectId), getRetryDelayMs());
      }
    });
  }

  function leaveRoom(projectId: string): void {
    if (socket.connected && !getProjectIds().has(projectId)) socket.emit('leave', { projectId });
  }

  socket.on('connect', () => getProjectIds().forEach(joinRoom));
  // Socket.IO stops reconnecting after any refused handshake, also one that can succeed later.
  socket.on('connect_error', ({ message }) => {
    if (message !== DATABASE_UNAVAILABLE) return;
    handshakeTimer = setTimeout(() => socket.connect(), getRetryDelayMs());
  });

  return {
    connect(token) {
      clearTimeout(handshakeTimer);
      socket.auth = { token };
      socket.connect();
    },
    disconnect() {
      clearTimeout(handshakeTimer);
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    onConnectionChange(listener) {
      const reportState = () => listener(socket.connected);
      socket.on('connect', reportState).on('disconnect', reportState);
      return () => void socket.off('connect', reportState).off('disconnect', reportState);
    },
    joinProject(projectId) {
      const membership = { projectId };
      memberships.add(membership);
      joinRoom(projectId);
      return () => {
        memberships.delete(membership);
        leaveRoom(projectId);
      };
    },
    onEvent(event, listener) {
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
    async sendRequest(event, body) {
      if (!socket.connected) throw new NetworkError();
      const reply = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, body)
        .catch((cause: unknown) => {
          throw new NetworkError(cause);
        });
      if (reply.error) throw createApiError(reply.status, reply.error);
      return reply.data;
    },
  };
}
