import { createStore } from 'zustand/vanilla';

import { NetworkError } from '@/services/api/errors';
import type { Services } from '@/services/services';

export const connectionSwitch = createStore(() => ({ isCut: false }));

function refuseWhileCut(): void {
  if (connectionSwitch.getState().isCut) throw new NetworkError();
}

/** Makes `services` behave as in airplane mode while the switch is cut. */
export function addConnectionSwitch(services: Services): Services {
  const { realtime, connectivity, photos } = services;
  let socketToken: string | null = null;

  function updateSocket(): void {
    if (socketToken && !connectionSwitch.getState().isCut) realtime.connect(socketToken);
    else realtime.disconnect();
  }

  function setSocketToken(token: string | null): void {
    socketToken = token;
    updateSocket();
  }

  connectionSwitch.subscribe(updateSocket);

  return {
    ...services,
    async fetch(request, init) {
      refuseWhileCut();
      return services.fetch(request, init);
    },
    photos: {
      ...photos,
      async postForm(...parameters) {
        refuseWhileCut();
        return photos.postForm(...parameters);
      },
    },
    realtime: { ...realtime, connect: setSocketToken, disconnect: () => setSocketToken(null) },
    connectivity: {
      ...connectivity,
      onOnlineChange(listener) {
        const subscriptions = [
          connectivity.onOnlineChange(listener),
          connectionSwitch.subscribe(({ isCut }) => listener(!isCut)),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
