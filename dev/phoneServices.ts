import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { API_PORT } from './ports';

/** On a phone: the real adapters, against the dev server on the machine that serves the bundle. */
export function createDevServices(): Services {
  const [host = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  return createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${API_PORT}`);
}
