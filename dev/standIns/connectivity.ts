import type { Connectivity } from '@/services/connectivity/types';

function addListeners(target: EventTarget, events: string[], listener: () => void) {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
}

export const browserConnectivity: Connectivity = {
  onOnlineChange: (listener) =>
    addListeners(window, ['online', 'offline'], () => listener(navigator.onLine)),
  onForegroundChange: (listener) =>
    addListeners(document, ['visibilitychange'], () => listener(!document.hidden)),
};
