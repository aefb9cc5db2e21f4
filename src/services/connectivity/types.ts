import type { Unsubscribe } from '@/services/realtime/types';

/** Hints about when a request is worth trying. A request's own result is the only proof. */
export interface Connectivity {
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}
