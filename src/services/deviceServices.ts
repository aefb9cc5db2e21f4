import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { deviceSharing } from './files/deviceSharing';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createDeviceLocation } from './location/deviceLocation';
import { DeviceMap } from './map/DeviceMap';
import { createDevicePhotos } from './photos/devicePhotos';
import { createDevicePush } from './push/devicePush';
import { createSocketRealtime } from './realtime/socketRealtime';
import type { Services } from './services';
import { deviceSecretStorage } from './storage/deviceSecretStorage';
import { DeviceTimePicker } from './timePicker/DeviceTimePicker';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    realtime: createSocketRealtime(apiUrl),
    connectivity: createDeviceConnectivity(apiUrl),
    storage: AsyncStorage,
    secretStorage: deviceSecretStorage,
    location: createDeviceLocation(),
    photos: createDevicePhotos(),
    push: createDevicePush(),
    sharing: deviceSharing,
    haptics: deviceHaptics,
    createId: randomUUID,
    Map: DeviceMap,
    TimePicker: DeviceTimePicker,
  };
}
