import type { LocationService } from './types';

export function createDeviceLocation(): LocationService {
  return { getCurrentPosition: async () => null };
}
