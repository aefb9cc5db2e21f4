import type { LocationService } from '@/services/location/types';

export function createFakeLocation(): LocationService {
  return { getCurrentPosition: async () => null };
}
