import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createSocketRealtime } from '@/services/realtime/socketRealtime';
import type { Services } from '@/services/services';

import type { DevPlatform } from './devPlatform';
import { API_PORT } from './ports';
import { browserConnectivity } from './standIns/connectivity';
import {
  createPreviewLocation,
  getPreviewLocationIssue,
  getPreviewTruckPosition,
  movePreviewTruck,
  setPreviewLocationIssue,
} from './standIns/location';
import { PreviewMap } from './standIns/map/PreviewMap';
import { createPreviewPhotos } from './standIns/photos';
import { createPreviewPush } from './standIns/push';
import { browserSharing } from './standIns/sharing';
import { PreviewTimePicker } from './standIns/PreviewTimePicker';

// End-to-end tests set this key, to point the preview at their own server.
const API_URL_KEY = 'dev.apiUrl';

/** In the browser preview: stand-ins for every adapter that needs a phone. */
function createPreviewServices(): Services {
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${API_PORT}`;
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    realtime: createSocketRealtime(apiUrl),
    connectivity: browserConnectivity,
    storage: AsyncStorage,
    secretStorage: AsyncStorage,
    location: createPreviewLocation(),
    photos: createPreviewPhotos(),
    push: createPreviewPush(),
    sharing: browserSharing,
    haptics: { playTap() {}, playSuccess() {}, playError() {} },
    createId: randomUUID,
    Map: PreviewMap,
    TimePicker: PreviewTimePicker,
  };
}

export function createDevPlatform(): DevPlatform {
  return {
    services: createPreviewServices(),
    truck: { getPosition: getPreviewTruckPosition, setPosition: movePreviewTruck },
    locationIssue: { get: getPreviewLocationIssue, set: setPreviewLocationIssue },
  };
}
