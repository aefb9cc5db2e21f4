import { EventEmitter } from 'node:events';

import { NetworkError } from '@/services/api/errors';
import type { Realtime, ServerEvent } from '@/services/realtime/types';

/** A socket that replays scripted events. */
export class FakeSocket implements Realtime {
  readonly joinedProjectIds = new Set<string>();
  /** Answers `sendRequest`. By default no acknowledgement arrives. */
  acknowledge: (body: unknown) => Promise<unknown> = () => Promise.reject(new NetworkError());
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private connected = false;

  replayEvents(...events: [ServerEvent, unknown][]) {
    events.forEach(([event, payload]) => this.emitter.emit(event, payload));
  }

  connect = () => this.setConnected(true);
  disconnect = () => this.setConnected(false);
  isConnected = () => this.connected;
  onConnectionChange = (listener: (isConnected: boolean) => void) =>
    this.onEvent('connection', listener);

  joinProject(projectId: string) {
    this.joinedProjectIds.add(projectId);
    return () => void this.joinedProjectIds.delete(projectId);
  }

  onEvent<Payload>(event: string, listener: (payload: Payload) => void) {
    this.emitter.on(event, listener);
    return () => void this.emitter.off(event, listener);
  }

  sendRequest<Data>(_event: string, body: unknown) {
    return this.acknowledge(body) as Promise<Data>;
  }

  private setConnected(connected: boolean) {
    if (connected === this.connected) return;
    this.connected = connected;
    this.emitter.emit('connection', connected);
  }
}
