import { EventEmitter } from 'node:events';

import type { Connectivity } from '@/services/connectivity/types';

type Listener = (value: boolean) => void;

export class FakeConnectivity implements Connectivity {
  private readonly emitter = new EventEmitter();

  onOnlineChange = (listener: Listener) => this.subscribe('online', listener);
  onForegroundChange = (listener: Listener) => this.subscribe('foreground', listener);

  setOnline(isOnline: boolean) {
    this.emitter.emit('online', isOnline);
  }

  setForeground(isInForeground: boolean) {
    this.emitter.emit('foreground', isInForeground);
  }

  private subscribe(event: string, listener: Listener) {
    this.emitter.on(event, listener);
    return () => void this.emitter.off(event, listener);
  }
}
