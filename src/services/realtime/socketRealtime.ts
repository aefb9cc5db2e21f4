import { io } from 'socket.io-client';

import { createApiError, NetworkError } from '@/services/api/errors';

import type { Realtime } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;

export function createSocketRealtime(apiUrl: string): Realtime {
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  // One entry per caller, so a room is left when its last caller unsubscribes.
  const memberships = new Set<{ projectId: string }>();

  function getProjectIds(): Set<string> {
    return new Set([...memberships].map(({ projectId }) => projectId));
  }

  // Socket.IO buffers an emit without limit while disconnected, so none is made then.
  function emitWhileConnected(event: 'join' | 'leave', projectId: string): void {
    if (socket.connected) socket.emit(event, { projectId });
  }

  socket.on('connect', () => getProjectIds().forEach((id) => emitWhileConnected('join', id)));

  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
    },
    disconnect: () => void socket.disconnect(),
    isConnected: () => socket.connected,
    onConnectionChange(listener) {
      const reportState = () => listener(socket.connected);
      socket.on('connect', reportState).on('disconnect', reportState);
      return () => void socket.off('connect', reportState).off('disconnect', reportState);
    },
    joinProject(projectId) {
      const membership = { projectId };
      memberships.add(membership);
      emitWhileConnected('join', projectId);
      return () => {
        memberships.delete(membership);
        if (!getProjectIds().has(projectId)) emitWhileConnected('leave', projectId);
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
