import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { NetworkError } from '@/services/api/errors';

import { createSocketRealtime } from '../socketRealtime';

jest.mock('socket.io-client');

function createAdapter() {
  const emitter = new EventEmitter();
  const socket = {
    connected: false,
    auth: {},
    on: emitter.on.bind(emitter),
    off: emitter.off.bind(emitter),
    connect: jest.fn(),
    disconnect: jest.fn(),
    emit: jest.fn(),
    emitWithAck: jest.fn(),
    timeout: (): object => socket,
  };
  jest.mocked(io).mockReturnValue(socket as never);
  const realtime = createSocketRealtime('https://api.example.com');
  realtime.connect('token-1');

  return {
    realtime,
    socket,
    acceptHandshake() {
      socket.connected = true;
      emitter.emit('connect');
    },
    refuseHandshake: (code: string) => emitter.emit('connect_error', new Error(code)),
    getEmittedEvents: () =>
      socket.emit.mock.calls.map(([event, body]) => `${event} ${body.projectId}`),
  };
}

beforeEach(() => jest.useFakeTimers());

test('the handshake carries the token', () => {
  expect(createAdapter().socket.auth).toEqual({ token: 'token-1' });
});

test('a room is joined at each connection, and never while disconnected', () => {
  const { realtime, acceptHandshake, getEmittedEvents } = createAdapter();
  realtime.joinProject('a');
  acceptHandshake();
  acceptHandshake();
  expect(getEmittedEvents()).toEqual(['join a', 'join a']);
});

test('a room is left only by its last member', () => {
  const { realtime, acceptHandshake, getEmittedEvents } = createAdapter();
  const memberships = [realtime.joinProject('a'), realtime.joinProject('a')];
  acceptHandshake();
  memberships.forEach((leaveProject) => leaveProject());
  expect(getEmittedEvents()).toEqual(['join a', 'leave a']);
});

test('a join is repeated when the database was unavailable', () => {
  const { realtime, socket, acceptHandshake, getEmittedEvents } = createAdapter();
  acceptHandshake();
  realtime.joinProject('a');
  socket.emit.mock.calls[0][2]({ error: { code: 'database_unavailable' }, status: 503 });
  jest.runAllTimers();
  expect(getEmittedEvents()).toEqual(['join a', 'join a']);
});

test.each([
  ['database_unavailable', 2],
  ['unauthenticated', 1],
])('a handshake refused with %s leads to %d attempts', (code, attemptCount) => {
  const { socket, refuseHandshake } = createAdapter();
  refuseHandshake(code);
  jest.runAllTimers();
  expect(socket.connect).toHaveBeenCalledTimes(attemptCount);
});

test('disconnecting cancels a pending handshake retry', () => {
  const { realtime, socket, refuseHandshake } = createAdapter();
  refuseHandshake('database_unavailable');
  realtime.disconnect();
  jest.runAllTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

describe('sendRequest', () => {
  function sendPing(acknowledge: () => Promise<unknown>) {
    const { realtime, socket, acceptHandshake } = createAdapter();
    acceptHandshake();
    socket.emitWithAck.mockImplementation(acknowledge);
    return realtime.sendRequest('ping', {});
  }

  test('returns the acknowledged data', async () => {
    await expect(sendPing(async () => ({ data: 'stored' }))).resolves.toBe('stored');
  });

  test('throws a refusal with its status and code', async () => {
    const refusal = { error: { code: 'forbidden' }, status: 403 };
    await expect(sendPing(async () => refusal)).rejects.toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  test('throws NetworkError after a timeout', async () => {
    await expect(sendPing(() => Promise.reject(new Error('timed out')))).rejects.toThrow(
      NetworkError,
    );
  });

  test('throws NetworkError instead of buffering while disconnected', async () => {
    await expect(createAdapter().realtime.sendRequest('ping', {})).rejects.toThrow(NetworkError);
  });
});
